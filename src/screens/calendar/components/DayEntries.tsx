import { useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import { Flow } from '../../../components/layout/Flow';
import { useAppNavigation } from '../../../components/navigation/routes';
import { useWearSheet } from '../../../components/overlays/useWearSheet';
import { usePickOrAddPerfume } from '../../../components/perfume/usePickOrAddPerfume';
import { IconButton } from '../../../components/ui/IconButton';
import { Row } from '../../../components/ui/Stack';
import { Heading } from '../../../components/ui/Text';
import type { CalendarMode } from '../../../domain/calendar/mode';
import type { CalendarEntry } from '../../../domain/calendar/monthEntries';
import { weekdayName } from '../../../domain/calendar/monthGrid';
import { dayOfMonth, monthName } from '../../../domain/time/format';
import type { Day } from '../../../domain/time/stamp';
import { newId } from '../../../state/fresh';
import { useAppSelector } from '../../../state/hooks';
import { selectToday } from '../../../state/slices/todaySlice';
import { TOUCH_TARGET } from '../../../theme/spacing';
import { BottleEntryCard } from './BottleEntryCard';
import { DayPlaceholder } from './DayPlaceholder';
import { WearEntryCard } from './WearEntryCard';

interface Props {
  day: Day;
  mode: CalendarMode;
  entries?: readonly CalendarEntry[];
}

const DRAWN_AT_ONCE = 3;

export function DayEntries({ day, mode, entries = [] }: Props) {
  const { navigate } = useAppNavigation();
  const openWearSheet = useWearSheet();
  const pickOrAddPerfume = usePickOrAddPerfume('name');
  const isToCome = day > useAppSelector(selectToday);
  // The rest of a crowded day follows the first paint, and gives way to the next tap.
  const drawn = useDeferredValue(Infinity, DRAWN_AT_ONCE);

  const add = {
    wear: { label: 'Add wear', onPress: () => openWearSheet({ day }) },
    acquisitions: {
      label: 'Add bottle',
      onPress: () =>
        pickOrAddPerfume(perfumeId =>
          navigate('BottleEditor', {
            bottleId: newId(),
            preset: { perfumeId, acquiredOn: day },
          }),
        ),
    },
  }[mode];

  return (
    <>
      <Row gap="sm" justify="space-between" style={styles.title}>
        <Heading variant="title">{`${weekdayName(day)} ${dayOfMonth(day)} ${monthName(day)}`}</Heading>
        {!isToCome && <IconButton look="primary" icon="plus" {...add} />}
      </Row>
      {entries.length === 0 ? (
        <DayPlaceholder reason={isToCome ? 'future' : mode} />
      ) : (
        <Flow narrowest={340}>
          {entries
            .slice(0, drawn)
            .map(entry =>
              entry.kind === 'wear' ? (
                <WearEntryCard
                  key={entry.key}
                  perfume={entry.perfume}
                  wear={entry.wear}
                />
              ) : (
                <BottleEntryCard key={entry.key} entry={entry} />
              ),
            )}
        </Flow>
      )}
    </>
  );
}

const styles = StyleSheet.create({ title: { minHeight: TOUCH_TARGET } });
