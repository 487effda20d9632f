import { BarRow } from '../../../components/charts/BarRow';
import { Swatch } from '../../../components/perfume/Swatch';
import { Column } from '../../../components/ui/Stack';
import type { RankedPerfume } from '../../../domain/stats/ranking';
import { counted, formatNumber } from '../../../domain/text/wording';
import { swatchOf } from '../../../theme/swatches';
import type { OpenPerfume } from '../hooks/useOpenPerfume';

interface Props {
  row: RankedPerfume;
  index: number;
  ranking: readonly RankedPerfume[];
  numbered?: boolean;
  onOpen: OpenPerfume;
}

export const SWATCH_SIZE = 36;

export function RankedRow({
  row: { perfume, wears },
  index,
  ranking,
  numbered,
  onOpen,
}: Props) {
  const placed = `${index + 1}. ${perfume.name}`;
  return (
    <BarRow
      label={numbered ? placed : perfume.name}
      value={formatNumber(wears)}
      name={`${placed}, ${counted(wears, 'wear')}`}
      picture={<Swatch perfume={perfume} size={SWATCH_SIZE} />}
      fills={[{ amount: wears, color: swatchOf(perfume).soft }]}
      most={ranking[0]?.wears ?? wears}
      onPress={() => onOpen(perfume.id)}
    />
  );
}

/** A ranking that is short enough to need no `List`. */
export function RankedRows(props: Pick<Props, 'ranking' | 'onOpen'>) {
  return (
    <Column>
      {props.ranking.map((row, index) => (
        <RankedRow key={index} row={row} index={index} {...props} />
      ))}
    </Column>
  );
}
