import { Band } from '../../../components/layout/Band';
import { List } from '../../../components/layout/List';
import { Sheet } from '../../../components/overlays/Sheet';
import { Text } from '../../../components/ui/Text';
import { PERIOD_PHRASES, type Period } from '../../../domain/stats/period';
import { counted } from '../../../domain/text/wording';
import { useAppSelector } from '../../../state/hooks';
import { selectRanking } from '../../../state/selectors/wearStats';
import type { OpenPerfume } from '../hooks/useOpenPerfume';
import { RankedRow } from './RankedRow';

interface Props {
  period: Period;
  onOpen: OpenPerfume;
}

export function RankingSheet({ period, onOpen }: Props) {
  const ranking = useAppSelector(state =>
    selectRanking(state, period, Infinity),
  );

  return (
    <Sheet tall title="Full ranking">
      <Band>
        <Text variant="detail" color="muted">
          {counted(ranking.length, 'perfume')} worn {PERIOD_PHRASES[period]}
        </Text>
      </Band>
      <List
        data={ranking}

        renderItem={({ item, index }) => (
          <RankedRow
            numbered
            row={item}
            index={index}
            ranking={ranking}
            onOpen={onOpen}
          />
        )}
      />
    </Sheet>
  );
}
