import { describeBottle } from '../../../domain/bottles/wording';
import { formatMoney } from '../../../domain/money/formatMoney';
import { describeRebought } from '../../../domain/stats/wording';
import { counted, dotted } from '../../../domain/text/wording';
import { useAppSelector } from '../../../state/hooks';
import {
  selectBestValues,
  selectMostRebought,
} from '../../../state/selectors/collectionStats';
import { PerfumeRow } from './PerfumeRow';
import { Section } from './Section';
import { StatsCard, type Hint } from './StatsCard';

const HINT: Hint = {
  icon: 'repeat',
  text: 'Finish a bottle with a price and some wears, or buy one again, to see which were worth it.',
};

export function BestEmptiesCard() {
  const rebought = useAppSelector(selectMostRebought);
  const { best, leftOut } = useAppSelector(selectBestValues);

  return (
    <StatsCard
      title="Best of the empties"
      subject={{ kind: 'empties' }}
      isEmpty={rebought.length === 0 && best.length === 0}
      hint={HINT}
      footnote={
        leftOut > 0
          ? `Cost per wear leaves out ${counted(leftOut, 'empty', 'empties')} with no price paid or no wears`
          : undefined
      }
    >
      {rebought.length > 0 && (
        <Section title="Most rebought">
          {rebought.map(row => (
            <PerfumeRow
              key={row.perfume.id}
              perfume={row.perfume}
              note={describeRebought(row)}
            />
          ))}
        </Section>
      )}
      {best.length > 0 && (
        <Section title="Best cost per wear">
          {best.map(({ currency, costPerWear, wears, bottle, perfume }) => (
            <PerfumeRow
              key={currency}
              perfume={perfume}
              note={dotted(
                `${formatMoney(costPerWear, currency)} a wear`,
                counted(wears, 'wear'),
                describeBottle(bottle),
              )}
            />
          ))}
        </Section>
      )}
    </StatsCard>
  );
}
