import { Text } from '../../../components/ui/Text';
import { describeBottle } from '../../../domain/bottles/wording';
import { formatMoney } from '../../../domain/money/formatMoney';
import { counted, dotted } from '../../../domain/text/wording';
import { useAppSelector } from '../../../state/hooks';
import { selectBestValues } from '../../../state/selectors/collectionStats';
import { PerfumeRow } from './PerfumeRow';
import { Section } from './Section';

export function BestValues() {
  const { best, leftOut } = useAppSelector(selectBestValues);

  return (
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
      {leftOut > 0 && (
        <Text variant="caption" color="muted">
          Leaves out {counted(leftOut, 'empty', 'empties')} with no price paid
          or no wear logged
        </Text>
      )}
    </Section>
  );
}
