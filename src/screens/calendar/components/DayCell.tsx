import { memo } from 'react';
import { View } from 'react-native';
import { usePerfumeInk } from '../../../components/bottle/usePerfumeInk';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import type { CalendarEntry } from '../../../domain/calendar/monthEntries';
import { counted, spoken } from '../../../domain/text/wording';
import { dayOfMonth, formatLongDay } from '../../../domain/time/format';
import type { Day } from '../../../domain/time/stamp';
import { radius, TOUCH_TARGET } from '../../../theme/spacing';
import { themedStyles, useColors } from '../../../theme/useTheme';
import { Mark } from './Mark';

interface Props {
  day: Day;
  today: Day;
  entries?: readonly CalendarEntry[];
  selected: boolean;
  onChoose(day: Day): void;
}

const MOST_MARKS = 3;

// Emptied bottles come last in a day, so the last entry always has its mark.
const markedIn = (entries: readonly CalendarEntry[]) =>
  entries.length > MOST_MARKS
    ? [...entries.slice(0, MOST_MARKS - 1), ...entries.slice(-1)]
    : entries;

export const DayCell = memo(
  ({ day, today, entries = [], selected, onChoose }: Props) => {
    const styles = useStyles();
    const restingInk = day > today ? 'muted' : 'text';

    return (
      <Touchable
        aria-label={spoken(
          formatLongDay(day),
          counted(entries.length, 'entry', 'entries'),
        )}
        accessibilityHint={day === today ? 'Today' : undefined}
        selected={selected}
        onPress={() => onChoose(day)}
        style={[
          styles.cell,
          day === today && styles.today,
          selected && styles.selected,
        ]}
      >
        <Text color={selected ? 'onPrimary' : restingInk} maxScale={1.4}>
          {dayOfMonth(day)}
        </Text>
        <View style={styles.marks}>
          {markedIn(entries).map((entry, place) => (
            <EntryMark key={place} entry={entry} inverted={selected} />
          ))}
        </View>
      </Touchable>
    );
  },
);

function EntryMark({
  entry,
  inverted,
}: {
  entry: CalendarEntry;
  inverted: boolean;
}) {
  const ink = usePerfumeInk(entry.perfume);
  const { onPrimary } = useColors();
  return <Mark kind={entry.kind} color={inverted ? onPrimary : ink} />;
}

const useStyles = themedStyles(colors => ({
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    borderWidth: 2,
    borderRadius: radius.control,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  today: { borderColor: colors.primary },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  marks: { flexDirection: 'row', alignItems: 'center', gap: 2, height: 10 },
}));
