import { useMemo, useState } from 'react';
import { searchPerfumes } from '../../domain/library/search';
import type { LibrarySort } from '../../domain/library/sorting';
import type { Perfume } from '../../domain/records/perfume';
import { useAppSelector } from '../../state/hooks';
import { selectSortedPerfumes } from '../../state/selectors/library';
import { useOverlay } from '../overlays/contexts';
import { SearchSheet } from '../overlays/SearchSheet';
import { Button } from '../ui/Button';
import { MenuRow } from '../ui/MenuRow';
import { Swatch } from './Swatch';

interface Props {
  title?: string;
  sort?: LibrarySort;
  only?(perfume: Perfume): boolean;
  /** Offers a new perfume too, named as the search is. */
  onNew?(name: string): void;
  onPick(perfume: Perfume): void;
}

/** A sheet of the user's perfumes, which closes when one is picked. */
export function PerfumePicker({
  title = 'Choose a perfume',
  sort = 'name',
  only,
  onNew,
  onPick,
}: Props) {
  const { close } = useOverlay();
  const [search, setSearch] = useState('');
  const sorted = useAppSelector(state => selectSortedPerfumes(state, sort));
  const offered = useMemo(
    () => (only ? sorted.filter(only) : sorted),
    [sorted, only],
  );

  return (
    <SearchSheet
      title={title}
      footer={
        onNew && (
          <Button
            look="tonal"
            icon="plus"
            label="New perfume"
            onPress={() => {
              close();
              onNew(search.trim());
            }}
          />
        )
      }
      search={search}
      onSearch={setSearch}
      matches={searchPerfumes(offered, search)}
      rowFor={perfume => (
        <MenuRow
          label={perfume.name}
          note={perfume.brand}
          picture={<Swatch perfume={perfume} size={40} />}
          onPress={() => {
            close();
            onPick(perfume);
          }}
        />
      )}
    />
  );
}
