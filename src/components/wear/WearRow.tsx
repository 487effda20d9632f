import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { weekdayName } from '../../domain/calendar/monthGrid';
import type { Wear } from '../../domain/records/wear';
import { spoken } from '../../domain/text/wording';
import { formatDay } from '../../domain/time/format';
import { nameOfRecentDay } from '../../domain/time/relative';
import { dayOf } from '../../domain/time/stamp';
import { useAppSelector } from '../../state/hooks';
import { selectToday } from '../../state/slices/todaySlice';
import { space } from '../../theme/spacing';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { EntryMenu } from './EntryMenu';
import { useWearEntry } from './useWearEntry';

/** A wear among others of the same perfume. */
export const WearRow = memo(({ wear }: { wear: Wear }) => {
  const { time, details, actions } = useWearEntry(wear);
  const today = useAppSelector(selectToday);
  const day = dayOf(wear.wornAt);
  const date =
    nameOfRecentDay(day, today) ??
    `${weekdayName(day)} ${formatDay(day, today)}`;

  return (
    <Row align="flex-start" style={styles.row}>
      <Column accessible fill style={styles.words}>
        <Text variant="strong">{date}</Text>
        <Text variant="caption" color="muted">
          {details}
        </Text>
        {wear.note ? <Text variant="detail">{wear.note}</Text> : null}
      </Column>
      <EntryMenu title={spoken(date, time)} {...actions} />
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { marginRight: -space.md, paddingVertical: space.xs },
  words: { gap: 2, paddingVertical: space.xs },
});
