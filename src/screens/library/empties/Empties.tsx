import { Band } from '../../../components/layout/Band';
import { usePane } from '../../../components/layout/contexts';
import { SHORT_BELOW } from '../../../domain/layout/pane';
import { useAppSelector } from '../../../state/hooks';
import { selectShelves } from '../../../state/selectors/empties';
import { selectEmptiesFilters } from '../../../state/slices/shelfSlice';
import { useFontScale } from '../../../theme/useTypography';
import { EmptiesFilters } from './EmptiesFilters';
import { NoEmpties } from './NoEmpties';
import { Shelves } from './shelves/Shelves';
import { ShoppingList } from './shopping/ShoppingList';

export function Empties() {
  const { buyAgain } = useAppSelector(selectEmptiesFilters);
  const hasEmpties = useAppSelector(state => selectShelves(state).length > 0);
  // In a low pane or in large text, the filters scroll away with the list.
  const pinned = usePane().height >= SHORT_BELOW * useFontScale();
  const Listing = buyAgain ? ShoppingList : Shelves;

  return hasEmpties ? (
    <>
      {pinned && (
        <Band>
          <EmptiesFilters />
        </Band>
      )}
      <Listing above={!pinned && <EmptiesFilters />} />
    </>
  ) : (
    <NoEmpties />
  );
}
