import { describeRebought } from '../../../domain/stats/wording';
import { useAppSelector } from '../../../state/hooks';
import { selectMostRebought } from '../../../state/selectors/collectionStats';
import { PerfumeRow } from './PerfumeRow';
import { Section } from './Section';

export function MostRebought() {
  const rebought = useAppSelector(selectMostRebought);

  return rebought.length > 0 ? (
    <Section title="Most rebought">
      {rebought.map(row => (
        <PerfumeRow
          key={row.perfume.id}
          perfume={row.perfume}
          note={describeRebought(row)}
        />
      ))}
    </Section>
  ) : null;
}
