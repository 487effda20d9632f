import { Sheet } from '../../../components/overlays/Sheet';
import { Text } from '../../../components/ui/Text';
import type { Period } from '../../../domain/stats/period';
import type { WearBar } from '../../../domain/stats/wearBars';
import {
  describeScentType,
  describeWears,
} from '../../../domain/stats/wording';
import { dotted } from '../../../domain/text/wording';
import { useAppSelector } from '../../../state/hooks';
import { selectTaste } from '../../../state/selectors/wearStats';
import type { OpenPerfume } from '../hooks/useOpenPerfume';
import { LabelRows } from './LabelRows';
import { RankedRows } from './RankedRow';
import { Section } from './Section';

interface Props {
  bar: WearBar;
  period: Period;
  onOpen: OpenPerfume;
}

export function TasteSheet({ bar, period, onOpen }: Props) {
  const { perfumes, notes } = useAppSelector(state => selectTaste(state, bar));

  return (
    <Sheet title={bar.label}>
      <Text variant="detail" color="muted">
        {dotted(describeWears(bar.wears, period), describeScentType(bar))}
      </Text>
      {perfumes.length > 0 && (
        <Section title="Most worn perfumes">
          <RankedRows ranking={perfumes} onOpen={onOpen} />
        </Section>
      )}
      {notes.length > 0 && (
        <Section title="Most worn notes">
          <LabelRows labels={notes} unit="wear" color="accent" />
        </Section>
      )}
    </Sheet>
  );
}
