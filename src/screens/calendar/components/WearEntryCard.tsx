import { memo } from 'react';
import { useAppNavigation } from '../../../components/navigation/routes';
import { useSelection } from '../../../components/navigation/selection';
import { Swatch } from '../../../components/perfume/Swatch';
import { EntryMenu } from '../../../components/wear/EntryMenu';
import { useWearEntry } from '../../../components/wear/useWearEntry';
import type { WearEntry } from '../../../domain/calendar/monthEntries';
import { spoken } from '../../../domain/text/wording';
import { EntryCard } from './EntryCard';

type Props = Pick<WearEntry, 'perfume' | 'wear'>;

export const WearEntryCard = memo(({ perfume, wear }: Props) => {
  const { navigate } = useAppNavigation();
  const { time, details, actions } = useWearEntry(wear);
  return (
    <EntryCard
      picture={<Swatch perfume={perfume} size={44} />}
      name={perfume.name}
      details={details}
      note={wear.note}
      menu={<EntryMenu title={spoken(perfume.name, time)} {...actions} />}
      selected={useSelection().perfumeId === perfume.id}
      onOpen={() => navigate('Perfume', { perfumeId: perfume.id })}
    />
  );
});
