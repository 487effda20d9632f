import type { ReactNode } from 'react';
import { usePane } from '../../../../components/layout/contexts';
import { Grid } from '../../../../components/layout/Grid';
import { useSelection } from '../../../../components/navigation/selection';
import { Column } from '../../../../components/ui/Stack';
import { columnsIn } from '../../../../domain/layout/pane';
import { useAppSelector } from '../../../../state/hooks';
import { selectShownShelves } from '../../../../state/selectors/empties';
import { selectEmptiesFilters } from '../../../../state/slices/shelfSlice';
import { useFontScale } from '../../../../theme/useTypography';

import { EmptyBottle } from './EmptyBottle';
import { NoMatches } from '../NoMatches';
import { ShelfHeading } from './ShelfHeading';
import { ShelfRow } from './ShelfRow';
import { YearCard } from '../year/YearCard';

const NARROWEST_SLOT = 96;

export function Shelves({ above }: { above: ReactNode }) {
  const shelves = useAppSelector(selectShownShelves);
  const { kind } = useAppSelector(selectEmptiesFilters);
  const { bottleId } = useSelection();
  const columns = columnsIn(usePane(), {
    narrowest: NARROWEST_SLOT * Math.min(useFontScale(), 1.5),
    most: 8,
    gap: 0,
  }).widths.length;

  return (
    <Grid
      header={
        <Column gap="sm">
          {above}
          <YearCard />
        </Column>
      }
      whenEmpty={<NoMatches />}
      sections={shelves}
      query={kind}
      columns={columns}
      RowFrame={ShelfRow}
      headingFor={shelf => <ShelfHeading shelf={shelf} />}
      cellFor={bottle => (
        <EmptyBottle bottle={bottle} selected={bottle.id === bottleId} />
      )}
    />
  );
}
