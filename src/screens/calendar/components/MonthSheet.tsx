import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOverlay } from '../../../components/overlays/contexts';
import { Sheet } from '../../../components/overlays/Sheet';
import { Button } from '../../../components/ui/Button';
import { Chip } from '../../../components/ui/Chip';
import { Row } from '../../../components/ui/Stack';
import { shiftMonth } from '../../../domain/calendar/monthGrid';
import { formatMonth, shortMonthName } from '../../../domain/time/format';
import { yearOf } from '../../../domain/time/stamp';
import { space } from '../../../theme/spacing';
import { useCalendarPage } from '../hooks/useCalendarPage';
import { Pager } from './Pager';

const PLACES = [...Array(12).keys()];

/** Twelve months at a time, or twelve years. */
export function MonthSheet() {
  const { close } = useOverlay();
  const { month: shown, today, showDay, showMonth } = useCalendarPage();
  const [year, setYear] = useState(yearOf(shown));
  // Set while the years are on show.
  const [firstYear, setFirstYear] = useState<number>();

  const months = (
    <>
      <Pager
        title={String(year)}
        unit="year"
        hint="Shows the years"
        onTurn={step => setYear(year + step)}
        onPressTitle={() =>
          setFirstYear(Math.min(year, yearOf(today) + 1 - PLACES.length))
        }
      />
      <Grid
        cellAt={place => {
          const month = shiftMonth(`${year}-01`, place);
          return {
            label: shortMonthName(month),
            'aria-label': formatMonth(month),
            selected: month === shown,
            onPress() {
              showMonth(month);
              close();
            },
          };
        }}
      />
    </>
  );

  const yearsFrom = (first: number) => (
    <>
      <Pager
        title={`${first}–${first + PLACES.length - 1}`}
        unit="years"
        hint="Shows the months"
        onTurn={step => setFirstYear(first + step * PLACES.length)}
        onPressTitle={() => setFirstYear(undefined)}
      />
      <Grid
        cellAt={place => ({
          label: String(first + place),
          selected: first + place === year,
          onPress() {
            setYear(first + place);
            setFirstYear(undefined);
          },
        })}
      />
    </>
  );

  const showToday = () => {
    showDay(today);
    close();
  };

  return (
    <Sheet
      title="Go to a month"
      footer={<Button look="tonal" label="Today" onPress={showToday} />}
    >
      {firstYear === undefined ? months : yearsFrom(firstYear)}
    </Sheet>
  );
}

interface Cell {
  label: string;
  selected: boolean;
  onPress(): void;
}

function Grid({ cellAt }: { cellAt(place: number): Cell }) {
  return (
    <Row wrap>
      {PLACES.map(cellAt).map((cell, place) => (
        <View key={place} style={styles.cell}>
          <Chip look={cell.selected ? 'primary' : 'quiet'} {...cell} />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { width: '33.33%', paddingHorizontal: space.xs },
});
