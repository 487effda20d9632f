import { Appearance, Dimensions } from 'react-native';
import type { Settings } from '../../domain/records/settings';
import type { Fold } from '../display';
import { createSignal } from '../signal';
import { keyboardHeight } from './keyboardHeight';
import NativeHinge from './specs/NativeHinge';

export const display = {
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
  applyTheme: (theme: Settings['theme']) =>
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
};
