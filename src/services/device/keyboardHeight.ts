import {
  Dimensions,
  Keyboard,
  Platform,
  type KeyboardMetrics,
} from 'react-native';
import { createSignal } from '../signal';
import NativeKeyboardInset from './specs/NativeKeyboardInset';

type Report = (height: number) => void;

// `Keyboard` leaves out the navigation bar, and does not watch a Modal's window.
function watchAndroid(report: Report) {
  NativeKeyboardInset?.onChange(report);
  NativeKeyboardInset?.watch();
}

// An iPad's window may end above the bottom of the screen, where the keyboard is.
function overlapWithWindow({ screenY, height }: KeyboardMetrics) {
  const reach = Dimensions.get('window').height - screenY;
  return Math.max(0, Math.min(reach, height));
}

function watchIos(report: Report) {
  let frame: KeyboardMetrics | undefined;
  const measure = (shown?: KeyboardMetrics) => {
    frame = shown;
    report(frame ? overlapWithWindow(frame) : 0);
  };

  Keyboard.addListener('keyboardWillShow', event =>
    measure(event.endCoordinates),
  );
  Keyboard.addListener('keyboardWillHide', () => measure());
  // In a rotation, the keyboard's new frame may arrive before the window's.
  Dimensions.addEventListener('change', () => measure(frame));
}

export const keyboardHeight = createSignal(
  0,
  Platform.OS === 'android' ? watchAndroid : watchIos,
);
