import { useAppSelector } from '../../../state/hooks';
import { selectShelves } from '../../../state/selectors/empties';
import { selectEmptiesFilters } from '../../../state/slices/shelfSlice';
import { EmptiesFilters } from './EmptiesFilters';
import { NoEmpties } from './NoEmpties';
import { Shelves } from './Shelves';
import { ShoppingList } from './ShoppingList';

export function Empties() {
  const { buyAgain } = useAppSelector(selectEmptiesFilters);

  return useAppSelector(state => selectShelves(state).length > 0) ? (
    <>
      <EmptiesFilters />
      {buyAgain ? <ShoppingList /> : <Shelves />}
    </>
  ) : (
    <NoEmpties />
  );
}
