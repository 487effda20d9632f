import { StyleSheet, View } from 'react-native';
import { Card } from '../../../../components/ui/Card';
import { IconButton } from '../../../../components/ui/IconButton';
import { Text } from '../../../../components/ui/Text';
import { MOVEMENTS, UNDATED } from '../../../../domain/shelf/movements';
import { describeUndated } from '../../../../domain/shelf/wording';
import { useAppDispatch, useAppSelector } from '../../../../state/hooks';
import {
  selectActiveYears,
  selectInAndOut,
  selectShownYear,
} from '../../../../state/selectors/empties';
import { yearChosen } from '../../../../state/slices/shelfSlice';
import { space, TOUCH_TARGET } from '../../../../theme/spacing';
import { MovementBar } from './MovementBar';

export function YearCard() {
  const dispatch = useAppDispatch();
  const years = useAppSelector(selectActiveYears);
  const year = useAppSelector(selectShownYear);
  const figures = useAppSelector(state => selectInAndOut(state, year));
  const hint = MOVEMENTS.some(movement => figures[movement].count > 0)
    ? 'Tap a line to see its bottles.'
    : 'Nothing yet this year.';
  const leftOut = useAppSelector(
    state =>
      year !== UNDATED && describeUndated(selectInAndOut(state, UNDATED)),
  );

  function stepBack(steps: number) {
    const other = years[years.indexOf(year) + steps];
    return {
      disabled: other === undefined,
      onPress: () => dispatch(yearChosen(other ?? year)),
    };
  }

  return (
    <Card
      title={`${year === UNDATED ? 'No date' : year}: in and out`}
      actions={
        <>
          <IconButton
            label="Previous year"
            icon="chevron-left"
            {...stepBack(1)}
          />
          <IconButton
            label="Next year"
            icon="chevron-right"
            {...stepBack(-1)}
          />
        </>
      }
    >
      <View style={styles.lines}>
        {MOVEMENTS.map(movement => (
          <View key={movement} style={styles.line}>
            <MovementBar movement={movement} year={year} />
          </View>
        ))}
      </View>
      <Text variant="caption" color="muted">
        {hint} {leftOut}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  lines: { marginBottom: -space.sm },
  // A line with nothing to open is as tall as the rest, so the card holds still between years.
  line: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
});
