import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import {
  allEmptiesShown,
  selectEmptiesFilters,
} from '../../../state/slices/shelfSlice';

const NO_MATCHES = {
  icon: 'filter-variant',
  title: 'No matches',
  message: 'None of your empties fits these filters.',
} as const;

const NOTHING_TO_BUY = {
  icon: 'repeat',
  title: 'Nothing to buy again yet',
  message:
    'Say yes to “Buy it again?” on an empty, and its perfume joins your shopping list here.',
} as const;

export function NoMatches() {
  const dispatch = useAppDispatch();
  const { kind } = useAppSelector(selectEmptiesFilters);
  return (
    <EmptyState {...(kind === 'any' ? NOTHING_TO_BUY : NO_MATCHES)}>
      <Button
        look="tonal"
        label="Show all empties"
        onPress={() => dispatch(allEmptiesShown())}
      />
    </EmptyState>
  );
}
