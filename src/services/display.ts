import type { HostInstance } from 'react-native';
import type { Fold } from '../domain/layout/layout';
import type { ThemeChoice } from '../domain/records/settings';
import type { Signal } from './signal';

export interface Display {
  fold: Signal<Fold | undefined>;
  fontScale: Signal<number>;
  /** How far the keyboard reaches up from the window's bottom edge, in dp. */
  keyboardHeight: Signal<number>;
  /** Takes the screen reader or keyboard to a pane or sheet that came to the front. */
  moveFocusInto(view: HostInstance, title: HostInstance | null): void;
  /** Has the screen reader say this once it has finished speaking. */
  announce(message: string): void;
  /** Has the system's own dialogs and keyboard follow the app's theme. */
  applyTheme(theme: ThemeChoice): void;
}
