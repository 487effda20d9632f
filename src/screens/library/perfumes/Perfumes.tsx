import { Scroll } from '../../../components/layout/Scroll';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { useAppSelector } from '../../../state/hooks';
import { selectPerfumeCount } from '../../../state/selectors/records';
import { PerfumeList } from './PerfumeList';
import { Toolbar } from './Toolbar';
import { useWaysToAdd } from './useWaysToAdd';

export function Perfumes() {
  const { byHand, byImport } = useWaysToAdd();

  return useAppSelector(selectPerfumeCount) > 0 ? (
    <>
      <Toolbar />
      <PerfumeList />
    </>
  ) : (
    <Scroll>
      <EmptyState
        icon="flower-tulip-outline"
        title="Your library is empty"
        message="Start with the one you are wearing today. A name is all it takes."
      >
        <Button {...byHand} />
        <Button look="tonal" {...byImport} />
      </EmptyState>
    </Scroll>
  );
}
