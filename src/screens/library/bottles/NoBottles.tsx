import { Scroll } from '../../../components/layout/Scroll';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { useAppSelector } from '../../../state/hooks';
import { selectPerfumeCount } from '../../../state/selectors/records';
import { useWaysToAdd } from '../perfumes/useWaysToAdd';
import { useAddBottle } from './useAddBottle';

export function NoBottles() {
  const addBottle = useAddBottle();
  const addPerfume = useWaysToAdd().byHand;
  const hasPerfumes = useAppSelector(selectPerfumeCount) > 0;
  const firstStep = hasPerfumes
    ? 'Add a bottle, a decant or a sample.'
    : 'Add a perfume, then its bottle.';

  return (
    <Scroll>
      <EmptyState
        icon="bottle-tonic-outline"
        title="No bottles on hand"
        message={`${firstStep} Its level goes down by itself as you log wears.`}
      >
        <Button {...(hasPerfumes ? addBottle : addPerfume)} />
      </EmptyState>
    </Scroll>
  );
}
