import { Button } from '../../../components/ui/Button';
import { useAppSelector } from '../../../state/hooks';
import { selectRanking } from '../../../state/selectors/wearStats';
import { selectPeriod } from '../../../state/slices/statsSlice';
import { useOpenPerfume } from '../hooks/useOpenPerfume';
import { usePerfumesSheet } from '../hooks/usePerfumesSheet';
import { RankedRows } from './RankedRow';
import { RankingSheet } from './RankingSheet';
import { StatsCard } from './StatsCard';

const SHOWN = 5;

export function RankingCard() {
  const openPerfume = useOpenPerfume();
  const openSheet = usePerfumesSheet();
  const period = useAppSelector(selectPeriod);
  const ranking = useAppSelector(state =>
    selectRanking(state, period, SHOWN + 1),
  );

  const showAll = () =>
    openSheet(onOpen => <RankingSheet period={period} onOpen={onOpen} />);

  return (
    <StatsCard
      title="Most worn"
      subject={{ kind: 'ranking', period }}
      isEmpty={ranking.length === 0}
      hint={{ icon: 'spray', text: 'Log wear to see trends' }}
    >
      <RankedRows ranking={ranking.slice(0, SHOWN)} onOpen={openPerfume} />
      {ranking.length > SHOWN && (
        <Button look="tonal" label="Full ranking" onPress={showAll} />
      )}
    </StatsCard>
  );
}
