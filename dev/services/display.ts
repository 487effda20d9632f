import type { Display } from '../../src/services/display';
import { createSignal } from '../../src/services/signal';
import { moveFocusInto } from './focus';
import { fold } from './fold';
import { onPosed } from './pose';

export const display: Display = {
  fold,
  fontScale: createSignal(1, report => onPosed('fontScale', report)),
  keyboardHeight: createSignal(0, report => onPosed('keyboardHeight', report)),
  moveFocusInto,
  // In a browser, the alert and status roles do this.
  announce() {},
  applyTheme(theme) {
    document.documentElement.style.colorScheme =
      theme === 'system' ? 'light dark' : theme;
  },
};
