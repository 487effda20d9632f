import { useDeferredValue, useMemo } from 'react';
import { usePane } from '../../../components/layout/contexts';
import { Grid } from '../../../components/layout/Grid';
import { useSelection } from '../../../components/navigation/selection';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { columnsIn } from '../../../domain/layout/pane';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { selectShownPerfumes } from '../../../state/selectors/library';
import {
  allPerfumesShown,
  selectFilters,
  selectGrid,
  selectSearch,
  selectSort,
} from '../../../state/slices/librarySlice';
import { space } from '../../../theme/spacing';
import { useFontScale } from '../../../theme/useTypography';
import { PerfumeCard } from './PerfumeCard';

const NARROWEST_TILE = 124;
const NARROWEST_ROW = 304;

export function PerfumeList() {
  const dispatch = useAppDispatch();
  // The typed letter is painted first, and the next one interrupts the rows.
  const search = useDeferredValue(useAppSelector(selectSearch));
  const perfumes = useAppSelector(state => selectShownPerfumes(state, search));
  const sections = useMemo(() => [{ key: 'all', items: perfumes }], [perfumes]);
  const query = useAppSelector(state =>
    JSON.stringify([search, selectFilters(state), selectSort(state)]),
  );
  const grid = useAppSelector(selectGrid);
  const { perfumeId } = useSelection();
  const pane = usePane();
  const fontScale = useFontScale();
  const rowShape =
    pane.contentWidth < NARROWEST_ROW * fontScale ? 'narrowRow' : 'row';
  const { widths } = columnsIn(pane, {
    narrowest: NARROWEST_TILE * fontScale,
    most: grid ? 6 : 1,
    gap: space.sm,
  });

  return (
    <Grid
      sections={sections}
      query={query}
      columns={widths.length}
      cellFor={perfume => (
        <PerfumeCard
          perfume={perfume}
          shape={grid ? 'tile' : rowShape}
          selected={perfume.id === perfumeId}
        />
      )}
      whenEmpty={
        <EmptyState
          icon="magnify"
          title="No matches"
          message="Nothing in your library fits. Search looks in names, brands, perfumers and notes."
        >
          <Button
            look="tonal"
            label="Show all perfumes"
            onPress={() => dispatch(allPerfumesShown())}
          />
        </EmptyState>
      }
    />
  );
}
