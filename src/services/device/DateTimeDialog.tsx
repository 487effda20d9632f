import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DateTimePickerProps } from '../views';
import { region } from './region';

/** Android's picker. The library's own component reopens whenever a handler changes. */
export function DateTimeDialog({
  mode,
  value,
  maximumDate,
  onChange,
  onClose,
}: DateTimePickerProps) {
  const finish = useEffectEvent((picked?: Date) => {
    if (picked) {
      onChange(picked);
    }
    onClose();
  });

  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate,
      is24Hour: region.uses24HourClock,
      firstDayOfWeek: region.firstWeekday,
      onValueChange: (_event, picked) => finish(picked),
      onDismiss: () => finish(),
      onError: () => finish(),
    }),
  );

  useEffect(() => {
    open();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}
