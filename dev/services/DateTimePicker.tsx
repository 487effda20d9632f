import { format, parse } from 'date-fns';
import type { DateTimePickerProps } from '../../src/services/views';
import { radius, space, TOUCH_TARGET } from '../../src/theme/spacing';
import { useColors } from '../../src/theme/useTheme';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function DateTimePicker({
  mode,
  label,
  value,
  maximumDate,
  onChange,
  onClose,
}: DateTimePickerProps) {
  const colors = useColors();
  const pattern = PATTERNS[mode];
  const style = {
    minHeight: TOUCH_TARGET,
    paddingInline: space.md,
    border: 0,
    borderRadius: radius.control,
    font: '15px Roboto',
    color: colors.text,
    background: colors.variant,
  };

  return (
    <input
      autoFocus
      type={mode}
      aria-label={label}
      defaultValue={format(value, pattern)}
      min={mode === 'date' ? '1900-01-01' : undefined}
      max={maximumDate && format(maximumDate, pattern)}
      onChange={({ target }) => {
        // A year passes through 0002 and 0020 as it is typed.
        if (target.value && !target.validity.rangeUnderflow) {
          onChange(parse(target.value, pattern, value));
        }
      }}
      // The date that it opens on could not be chosen otherwise.
      onFocus={() => onChange(value)}
      onKeyDown={({ key }) => key === 'Enter' && onClose()}
      style={style}
    />
  );
}
