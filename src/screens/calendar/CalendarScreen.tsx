import { Segmented } from '../../components/forms/Segmented';
import { usePane } from '../../components/layout/contexts';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';
import { TwoPart } from '../../components/layout/TwoPart';
import { useAppNavigation } from '../../components/navigation/routes';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { describeMonth } from '../../domain/calendar/describeMonth';
import { CALENDAR_MODE_NAMES } from '../../domain/calendar/mode';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectMonthEntries } from '../../state/selectors/monthEntries';
import {
  calendarModeChosen,
  selectCalendarMode,
} from '../../state/slices/calendarSlice';
import { DayEntries } from './components/DayEntries';
import { MonthCard } from './components/MonthCard';
import { useCalendarPage } from './hooks/useCalendarPage';

const ROOMY_FROM = 680;

export function CalendarScreen() {
  const dispatch = useAppDispatch();
  const { navigate } = useAppNavigation();
  const { month, day, today, showDay } = useCalendarPage();
  const { split, height } = usePane();
  const roomy = split?.direction === 'row' && height >= ROOMY_FROM;
  const mode = useAppSelector(selectCalendarMode);
  const { byDay, counts } = useAppSelector(state =>
    selectMonthEntries(state, month, mode),
  );

  const header = (
    <TabHeader
      title="Calendar"
      subtitle={describeMonth(month, mode, counts)}
      actions={
        <>
          {day !== today && (
            <IconButton
              look="tonal"
              label="Today"
              icon="calendar-today-outline"
              onPress={() => showDay(today)}
            />
          )}
          <IconButton
            look="quiet"
            label="Share"
            icon="share-variant-outline"
            onPress={() =>
              navigate('Share', { subject: { kind: 'month', month, mode } })
            }
          />
        </>
      }
    >
      <Segmented
        label="Show"
        names={CALENDAR_MODE_NAMES}
        value={mode}
        onChange={chosen => dispatch(calendarModeChosen(chosen))}
      />
    </TabHeader>
  );

  return (
    <Screen header={header}>
      <TwoPart
        first={<MonthCard mode={mode} byDay={byDay} roomy={roomy} />}
        second={
          day ? (
            <DayEntries
              key={mode + day}
              day={day}
              mode={mode}
              entries={byDay.get(day)}
            />
          ) : (
            <EmptyState
              icon="gesture-tap"
              title="Choose a day"
              message="Its entries open here."
            />
          )
        }
      />
    </Screen>
  );
}
