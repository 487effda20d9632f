import { ColumnChart } from '../../../components/charts/ColumnChart';
import { useAppSelector } from '../../../state/hooks';
import { selectSeasonBars } from '../../../state/selectors/wearStats';
import { selectPeriod } from '../../../state/slices/statsSlice';
import { seasonColors } from '../../../theme/illustration';
import { useWearBars } from '../hooks/useWearBars';
import { StatsCard, type Hint } from './StatsCard';

const HINT: Hint = {
  icon: 'leaf',
  text: 'Your wears will show how your taste turns with the year.',
};

export function SeasonsCard() {
  const period = useAppSelector(selectPeriod);
  const bars = useAppSelector(state => selectSeasonBars(state, period));
  const propsOf = useWearBars(period);

  return (
    <StatsCard
      title="By season"
      subject={{ kind: 'seasons', period }}
      isEmpty={bars.every(bar => bar.wears === 0)}
      hint={HINT}
      footnote="Tap a season for its perfumes and notes"
    >
      <ColumnChart
        columns={bars.map(bar => ({
          ...propsOf(bar),
          amount: bar.wears,
          color: seasonColors[bar.key],
        }))}
      />
    </StatsCard>
  );
}
