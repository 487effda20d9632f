import { Swatch } from '../../../components/perfume/Swatch';
import { MenuRow } from '../../../components/ui/MenuRow';
import type { Perfume } from '../../../domain/records/perfume';
import { spoken } from '../../../domain/text/wording';
import { useOpenPerfume } from '../hooks/useOpenPerfume';
import { SWATCH_SIZE } from './RankedRow';

interface Props {
  perfume: Perfume;
  note: string;
}

export function PerfumeRow({ perfume, note }: Props) {
  const openPerfume = useOpenPerfume();
  return (
    <MenuRow
      label={perfume.name}
      note={note}
      aria-label={spoken(perfume.name, note)}
      accessibilityHint={undefined}
      picture={<Swatch perfume={perfume} size={SWATCH_SIZE} />}
      onPress={() => openPerfume(perfume.id)}
    />
  );
}
