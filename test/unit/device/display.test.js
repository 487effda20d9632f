import { emitOnPhone, loadOnPhone, nativeEvent } from '../../support/phone';

const resizeTo = (width, height, fontScale = 1) =>
  emitOnPhone('didUpdateDimensions', {
    window: { width, height, fontScale, scale: 3 },
  });

/** One of our Android modules, which reports this as soon as it is watched. */
function reporting(first) {
  const onChange = nativeEvent();
  return { onChange, watch: () => onChange.emit(first) };
}

describe('on Android', () => {
  const android = { os: 'android' };

  test('a phone that starts half-folded has its fold, until it is closed', () => {
    const fold = {
      orientation: 'vertical',
      separating: true,
      x: 420.5,
      y: 0,
      width: 0,
      height: 701,
    };
    const HingeAndroid = reporting({ fold });
    const display = loadOnPhone('display', { HingeAndroid }, android);
    expect(display.fold.get()).toEqual(fold);

    HingeAndroid.onChange.emit({});
    expect(display.fold.get()).toBeUndefined();
  });

  test('the keyboard is as high as the front window says', () => {
    const modules = { KeyboardInsetAndroid: reporting(336) };
    const display = loadOnPhone('display', modules, android);
    emitOnPhone('keyboardDidShow', { endCoordinates: { height: 312 } });

    expect(display.keyboardHeight.get()).toBe(336);
  });
});

describe('on iOS', () => {
  let display;
  const showKeyboard = (screenY, height) =>
    emitOnPhone('keyboardWillShow', { endCoordinates: { screenY, height } });

  beforeEach(() => {
    display = loadOnPhone('display', {});
    resizeTo(390, 844);
  });

  test('there is no fold', () => {
    expect(display.fold.get()).toBeUndefined();
  });

  test('the text size follows the system', () => {
    resizeTo(390, 844, 1.35);

    expect(display.fontScale.get()).toBe(1.35);
  });

  test.each([
    ['fills the screen', 508, 336],
    ['floats partly behind it', 744, 100],
    ['floats above it', 900, 0],
  ])(
    'the keyboard covers only its part of a window that %s',
    (_, top, covered) => {
      showKeyboard(top, 336);
      expect(display.keyboardHeight.get()).toBe(covered);

      emitOnPhone('keyboardWillHide', {});
      expect(display.keyboardHeight.get()).toBe(0);
    },
  );

  test('the keyboard may rotate before the window does', () => {
    showKeyboard(508, 336);
    resizeTo(844, 390);
    showKeyboard(181, 209);
    expect(display.keyboardHeight.get()).toBe(209);

    showKeyboard(508, 336);
    resizeTo(390, 844);
    expect(display.keyboardHeight.get()).toBe(336);
  });
});
