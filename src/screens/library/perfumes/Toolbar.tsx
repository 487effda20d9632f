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
import { space, TOUCH_TARGET } from '../../../theme/spacing';
import { useFontScale } from '../../../theme/useTypography';
import { FilterSheet } from './FilterSheet';

const SORTS = valuesOf(SORT_NAMES).map(value => ({
  value,
  label: SORT_NAMES[value],
}));

const THREE_BUTTONS = 3 * (TOUCH_TARGET + space.sm);
const NARROWEST_SEARCH = 104;

export function Toolbar() {
  const dispatch = useAppDispatch();
  const open = useOpenOverlay();
  const { choose } = useDialogs();
  const { short, contentWidth } = usePane();
  const fontScale = useFontScale();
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

  const sortButton = {
    label: 'Sort',
    icon: 'sort',
    onPress: chooseSort,
  } as const;
  const gridButton = {
    label: grid ? 'Show as list' : 'Show as grid',
    icon: grid ? 'format-list-bulleted' : 'view-grid-outline',
    onPress: () => dispatch(gridToggled()),
  } as const;

  const chooseEither = async () => {
    const items = [sortButton, gridButton].map(({ onPress, ...item }) => ({
      ...item,
      value: onPress,
    }));
    (await choose({ title: 'Arrange', items }))?.();
  };

  return (
    <Band style={short ? styles.slim : styles.toolbar}>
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
        {contentWidth <
        THREE_BUTTONS + NARROWEST_SEARCH * Math.sqrt(fontScale) ? (
          <IconButton
            look="quiet"
            label="Arrange"
            icon="tune-variant"
            onPress={chooseEither}
          />
        ) : (
          <>
            <IconButton look="quiet" {...sortButton} />
            <IconButton look="quiet" {...gridButton} />
          </>
        )}
      </Row>
    </Band>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingTop: space.sm, paddingBottom: space.xs },
  slim: { paddingBottom: space.xs },
});
