import { BarRow } from '../../../components/charts/BarRow';
import { Legend } from '../../../components/charts/Legend';
import { Column } from '../../../components/ui/Stack';
import { BOTTLE_KINDS } from '../../../domain/records/bottle';
import { BOTTLE_KIND_NAMES } from '../../../domain/records/names';
import { describeKinds, describeYear } from '../../../domain/stats/wording';
import { formatNumber } from '../../../domain/text/wording';
import { useAppSelector } from '../../../state/hooks';
import { selectEmptiesByYear } from '../../../state/selectors/collectionStats';
import { kindColors } from '../../../theme/illustration';
import { StatsCard, type Hint } from './StatsCard';

const HINT: Hint = {
  icon: 'check-decagram-outline',
  text: 'Wear a bottle to its last drop, and it will be counted here.',
};

export function EmptiesCard() {
  const years = useAppSelector(selectEmptiesByYear);
  const most = Math.max(...years.map(year => year.total));

  return (
    <StatsCard
      title="Empties by year"
      subject={{ kind: 'empties' }}
      isEmpty={years.length === 0}
      hint={HINT}
    >
      <Column gap="md">
        {years.map(year => (
          <BarRow
            key={describeYear(year)}
            label={describeYear(year)}
            note={describeKinds(year)}
            value={formatNumber(year.total)}
            name={`${describeYear(year)}: ${describeKinds(year)} emptied`}
            fills={BOTTLE_KINDS.map(kind => ({
              amount: year.byKind[kind],
              color: kindColors[kind],
            }))}
            most={most}
          />
        ))}
        <Legend names={BOTTLE_KIND_NAMES} colors={kindColors} />
      </Column>
    </StatsCard>
  );
}
