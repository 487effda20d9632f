import { BarRow } from '../../../components/charts/BarRow';
import { Column } from '../../../components/ui/Stack';
import type { LabelCount } from '../../../domain/stats/topLabels';
import { counted, formatNumber } from '../../../domain/text/wording';
import type { ColorName } from '../../../theme/colors';
import { useColors } from '../../../theme/useTheme';

interface Props {
  labels: readonly LabelCount[];
  unit: 'perfume' | 'wear';
  color: ColorName;
}

export function LabelRows({ labels, unit, color }: Props) {
  const colors = useColors();
  return (
    <Column gap="md">
      {labels.map(({ label, count }, index) => (
        <BarRow
          key={label}
          label={label}
          value={formatNumber(count)}
          name={`${index + 1}. ${label}, ${counted(count, unit)}`}
          fills={[{ amount: count, color: colors[color] }]}
          most={labels[0]?.count ?? count}
        />
      ))}
    </Column>
  );
}
