import SystemPicker from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import { useColors, useScheme } from '../../theme/useTheme';
import type { DateTimePickerProps } from '../views';

/** The picker of iOS, which takes its clock and first weekday from the region by itself. */
export function InlineDateTimePicker({
  mode,
  label,
  value,
  maximumDate,
  onChange,
}: DateTimePickerProps) {
  const scheme = useScheme();
  const colors = useColors();

  // A tap on the marked day reports nothing, so a blank field could never become today.
  const chooseMarkedDay = useEffectEvent(() => onChange(value));
  useEffect(() => {
    if (mode === 'date') {
      chooseMarkedDay();
    }
  }, [mode]);

  return (
    <SystemPicker
      accessibilityLabel={label}
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={value}
      maximumDate={maximumDate}
      themeVariant={scheme}
      accentColor={colors.primary}
      onValueChange={(_event, picked) => onChange(picked)}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
