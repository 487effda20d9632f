import { Scroll } from '../../../components/layout/Scroll';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { useAppSelector } from '../../../state/hooks';
import { selectHasBottles } from '../../../state/selectors/empties';
import { useAddPastEmpty } from './past/useAddPastEmpty';
import { YearCard } from './year/YearCard';

export function NoEmpties() {
  return (
    <Scroll>
      {useAppSelector(selectHasBottles) && <YearCard />}
      <EmptyState
        icon="check-decagram-outline"
        title="No empties yet"
        message="Every bottle you wear to the last drop gets a place on this shelf. So do the ones you finished long ago."
      >
        <Button {...useAddPastEmpty()} />
      </EmptyState>
    </Scroll>
  );
}
