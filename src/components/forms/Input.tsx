import { useContext, useEffect, useRef, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { space } from '../../theme/spacing';
import { useColors, useScheme } from '../../theme/useTheme';
import { useTypography } from '../../theme/useTypography';
import { ScrollPlaceContext } from '../layout/scrollPlace';
import { useFocusable } from '../ui/Hidden';
import { useBoxStyles } from './useBoxStyles';

export interface InputProps extends Omit<
  TextInputProps,
  'onChange' | 'onChangeText' | 'onFocus' | 'onBlur'
> {
  label: string;
  value: string;
  invalid?: boolean;
  maxScale?: number;
  onChange(text: string): void;
}

/** A bare text box, which stays in view while it is typed in. */
export function Input({
  label,
  invalid,
  maxScale,
  onChange,
  style,
  ...props
}: InputProps) {
  const colors = useColors();
  const boxes = useBoxStyles();
  const { fontSize } = useTypography('body', maxScale);
  const place = useContext(ScrollPlaceContext);
  const input = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);

  // Again with each key, which can grow the field or add a row of chips above it.
  useEffect(() => {
    if (focused && input.current) {
      return place?.keepInView(input.current);
    }
  }, [focused, place, props.value]);

  return (
    <TextInput
      ref={input}
      aria-label={label}
      aria-invalid={invalid}
      allowFontScaling={false}
      disableFullscreenUI
      focusable={useFocusable()}
      autoComplete="off"
      keyboardAppearance={useScheme()}
      placeholderTextColor={colors.muted}
      cursorColor={colors.primary}
      onChangeText={onChange}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      style={[
        boxes.box,
        { fontSize, color: colors.text },
        props.multiline && styles.multiline,
        focused && boxes.active,
        invalid && boxes.invalid,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  multiline: { maxHeight: 220, paddingTop: space.md, textAlignVertical: 'top' },
});
