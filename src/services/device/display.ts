import { AccessibilityInfo, Appearance, Dimensions } from 'react-native';
import type { Fold } from '../../domain/layout/layout';
import type { Display } from '../display';
import { createSignal } from '../signal';
import { keyboardHeight } from './keyboardHeight';
import NativeHinge from './specs/NativeHinge';

export const display: Display = {
  // iOS has no such module, and so never reports a fold.
  fold: createSignal<Fold | undefined>(undefined, report => {
    NativeHinge?.onChange(({ fold }) => report(fold));
    NativeHinge?.watch();
  }),
  fontScale: createSignal(Dimensions.get('window').fontScale, report =>
    Dimensions.addEventListener('change', ({ window }) =>
      report(window.fontScale),
    ),
  ),
  keyboardHeight,
  moveFocusInto: (view, title) =>
    AccessibilityInfo.sendAccessibilityEvent(title ?? view, 'focus'),
  announce: message =>
    AccessibilityInfo.announceForAccessibilityWithOptions(message, {
      queue: true,
    }),
  applyTheme: theme =>
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
};
