import { StyleSheet } from 'react-native';
import { SearchBox } from '../../../components/forms/SearchBox';
import { Band } from '../../../components/layout/Band';
import { usePane } from '../../../components/layout/contexts';
import { useOpenOverlay } from '../../../components/overlays/contexts';
import { useDialogs } from '../../../components/overlays/useDialogs';
import { IconButton } from '../../../components/ui/IconButton';
import { Column, Row } from '../../../components/ui/Stack';
import { countFilters } from '../../../domain/library/filters';
import { SORT_NAMES } from '../../../domain/library/sorting';
import { valuesOf } from '../../../domain/records/names';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import {
  gridToggled,
  searchTyped,
  selectFilters,
  selectGrid,
  selectSearch,
  selectSort,
  sortChosen,
} from '../../../state/slices/librarySlice';
import { space } from '../../../theme/spacing';
import { FilterSheet } from './FilterSheet';

const SORTS = valuesOf(SORT_NAMES).map(value => ({
  value,
  label: SORT_NAMES[value],
}));

export function Toolbar() {
  const dispatch = useAppDispatch();
  const open = useOpenOverlay();
  const { choose } = useDialogs();
  const search = useAppSelector(selectSearch);
  const filtersOn = countFilters(useAppSelector(selectFilters));
  const sort = useAppSelector(selectSort);
  const grid = useAppSelector(selectGrid);

  const chooseSort = async () => {
    const chosen = await choose({
      title: 'Sort by',
      items: SORTS,
      chosen: sort,
    });
    dispatch(sortChosen(chosen ?? sort));
  };

  return (
    <Band style={usePane().short ? styles.slim : styles.toolbar}>
      <Row gap="sm">
        <Column fill>
          <SearchBox
            value={search}
            onChange={text => dispatch(searchTyped(text))}
          />
        </Column>
        <IconButton
          look={filtersOn > 0 ? 'primary' : 'quiet'}
          label={filtersOn > 0 ? `Filter, ${filtersOn} on` : 'Filter'}
          icon={filtersOn > 0 ? 'filter-check' : 'filter-variant'}
          onPress={() => open(<FilterSheet />)}
        />
        <IconButton
          look="quiet"
          label="Sort"
          icon="sort"
          onPress={chooseSort}
        />
        <IconButton
          look="quiet"
          label={grid ? 'Show as list' : 'Show as grid'}
          icon={grid ? 'format-list-bulleted' : 'view-grid-outline'}
          onPress={() => dispatch(gridToggled())}
        />
      </Row>
    </Band>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingTop: space.sm, paddingBottom: space.xs },
  slim: { paddingBottom: space.xs },
});
