import type { StyleProp, ViewStyle } from 'react-native';

/** A childless fill, from the top left corner to the bottom right. */
export interface GradientProps {
  colors: readonly string[];
  style: StyleProp<ViewStyle>;
}

/**
 * The system's picker, open for as long as it is mounted under its field. It
 * may be a dialog or lie in the form, and may report several values.
 */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  maximumDate?: Date;
  onChange(value: Date): void;
  onClose(): void;
}
