import { StyleSheet } from 'react-native';
import { usePane } from '../../../components/layout/contexts';
import { useOpenOverlay } from '../../../components/overlays/contexts';
import { Card } from '../../../components/ui/Card';
import { Column, Row } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import type { CalendarMode } from '../../../domain/calendar/mode';
import type { MonthEntries } from '../../../domain/calendar/monthEntries';
import {
  monthGrid,
  shiftMonth,
  weekdayNames,
} from '../../../domain/calendar/monthGrid';
import { formatMonth } from '../../../domain/time/format';
import { useServices } from '../../../services/useServices';
import { space } from '../../../theme/spacing';
import { useCalendarPage } from '../hooks/useCalendarPage';
import { DayCell } from './DayCell';
import { MarkKey } from './Mark';
import { MonthSheet } from './MonthSheet';
import { Pager } from './Pager';

interface Props extends Pick<MonthEntries, 'byDay'> {
  mode: CalendarMode;
  /** Has a tall pane to itself. */
  roomy: boolean;
}

const NARROWEST_WEEK = 7 * 36;

/** In a narrow pane the days keep their width: the card gives up its padding, then its margins. */
function sidesWithin(contentWidth: number) {
  const spare = (contentWidth - NARROWEST_WEEK) / 2;
  return {
    paddingHorizontal: Math.max(0, Math.min(spare, space.md)),
    marginHorizontal: Math.min(0, Math.max(spare, -space.lg)),
  };
}

export function MonthCard({ mode, byDay, roomy }: Props) {
  const open = useOpenOverlay();
  const { firstWeekday } = useServices().region;
  const { month, day: selected, today, showDay, showMonth } = useCalendarPage();

  return (
    <Card style={[styles.card, sidesWithin(usePane().contentWidth)]}>
      <Pager
        title={formatMonth(month)}
        unit="month"
        hint="Goes to any month"
        onTurn={step => showMonth(shiftMonth(month, step))}
        onPressTitle={() => open(<MonthSheet />)}
      />
      <Row style={styles.weekdays}>
        {weekdayNames(firstWeekday).map(name => (
          <Column key={name} fill accessible role="img" aria-label={name}>
            <Text variant="caption" color="muted" align="center" maxScale={1.4}>
              {name.charAt(0)}
            </Text>
          </Column>
        ))}
      </Row>
      {/* Keyed by place, so that turning the month reuses every cell. */}
      {monthGrid(month, firstWeekday).map((week, row) => (
        <Row key={row} align="stretch" style={roomy && styles.roomyWeek}>
          {week.map((day, column) => (
            <Column key={column} fill>
              {day ? (
                <DayCell
                  day={day}
                  today={today}
                  entries={byDay.get(day)}
                  selected={day === selected}
                  onChoose={showDay}
                />
              ) : null}
            </Column>
          ))}
        </Row>
      ))}
      {mode === 'acquisitions' && <MarkKey />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: space.xs, paddingBottom: space.sm },
  roomyWeek: { height: 64 },
  weekdays: { paddingBottom: space.xs },
});
