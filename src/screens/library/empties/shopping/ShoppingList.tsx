import type { ReactNode } from 'react';
import { useSelection } from '../../../../components/navigation/selection';
import { Button } from '../../../../components/ui/Button';
import { Column } from '../../../../components/ui/Stack';
import { Text } from '../../../../components/ui/Text';
import { NEED_NAMES } from '../../../../domain/shelf/shoppingList';
import { counted } from '../../../../domain/text/wording';
import { useAppDispatch, useAppSelector } from '../../../../state/hooks';
import {
  selectMaybeCount,
  selectShoppingList,
} from '../../../../state/selectors/empties';
import {
  emptiesFiltered,
  selectEmptiesFilters,
} from '../../../../state/slices/shelfSlice';
import { CardSections } from '../../CardSections';
import { NoMatches } from '../NoMatches';
import { WantedCard } from './WantedCard';

export function ShoppingList({ above }: { above: ReactNode }) {
  const dispatch = useAppDispatch();
  const sections = useAppSelector(selectShoppingList);
  const maybeCount = useAppSelector(selectMaybeCount);
  const { kind, maybes } = useAppSelector(selectEmptiesFilters);
  const { bottleId } = useSelection();

  return (
    <CardSections
      header={
        <Column gap="sm">
          {above}
          {sections.length > 0 && (
            <Text variant="detail" color="muted">
              Your shopping list. Adding a bottle ticks its perfume off.
            </Text>
          )}
        </Column>
      }
      sections={sections}
      query={kind}
      titles={NEED_NAMES}
      cardFor={({ perfume, bottle }) => (
        <WantedCard
          perfume={perfume}
          bottle={bottle}
          selected={bottle.id === bottleId}
        />
      )}
      whenEmpty={<NoMatches />}
      footer={
        maybeCount > 0 ? (
          <Button
            look="text"
            label={`${maybes ? 'Hide' : 'Show'} ${counted(maybeCount, 'maybe')}`}
            onPress={() => dispatch(emptiesFiltered({ maybes: !maybes }))}
          />
        ) : undefined
      }
    />
  );
}
