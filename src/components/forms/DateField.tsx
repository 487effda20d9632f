import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { formatClockTime, formatDay } from '../../domain/time/format';
import { nameOfRecentDay } from '../../domain/time/relative';
import {
  clockTimeOf,
  toDate,
  toDay,
  toStamp,
  type ClockTime,
  type Day,
} from '../../domain/time/stamp';
import { useServices } from '../../services/useServices';
import { useAppSelector } from '../../state/hooks';
import { selectToday } from '../../state/slices/todaySlice';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Stack';
import { Field, type FieldProps } from './Field';
import { PickerButton } from './PickerButton';

interface Props extends FieldProps {
  value: Day | undefined;
  onChange(day: Day): void;
  /** For a date that may be unknown. */
  onClear?(): void;
  /** Adds a clock time beside the date. */
  time?: { value: ClockTime; onChange(time: ClockTime): void };
}

export function DateField({ value, onChange, onClear, time, ...field }: Props) {
  const { DateTimePicker, region } = useServices();
  const today = useAppSelector(selectToday);
  const [picking, setPicking] = useState<'date' | 'time'>();
  const stopPicking = () => setPicking(undefined);

  const buttonFor = (mode: 'date' | 'time') => ({
    open: picking === mode,
    invalid: Boolean(field.error),
    style: styles.button,
    onPress() {
      Keyboard.dismiss();
      setPicking(picking === mode ? undefined : mode);
    },
  });

  return (
    <Field {...field}>
      <Row wrap gap="sm">
        <PickerButton
          label={field.label}
          icon="calendar"
          value={value && (nameOfRecentDay(value, today) ?? formatDay(value))}
          {...buttonFor('date')}
        />
        {time && (
          <PickerButton
            label="Time"
            icon="clock-outline"
            value={formatClockTime(time.value, region.uses24HourClock)}
            {...buttonFor('time')}
          />
        )}
        {onClear && value !== undefined && (
          <IconButton
            look="quiet"
            label={`Clear ${field.label.toLowerCase()}`}
            icon="close"
            onPress={() => {
              stopPicking();
              onClear();
            }}
          />
        )}
      </Row>
      {picking === 'date' && (
        <DateTimePicker
          mode="date"
          label={field.label}
          value={toDate(value ?? today)}
          maximumDate={toDate(today, '23:59')}
          onChange={date => onChange(toDay(date))}
          onClose={stopPicking}
        />
      )}
      {picking === 'time' && time && (
        <DateTimePicker
          mode="time"
          label="Time"
          value={toDate(value ?? today, time.value)}
          onChange={date => time.onChange(clockTimeOf(toStamp(date)))}
          onClose={stopPicking}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1 } });
