import { IconButton } from '../../../components/ui/IconButton';
import { useAppSelector } from '../../../state/hooks';
import { selectPerfumeCount } from '../../../state/selectors/records';
import { useWaysToAdd } from './useWaysToAdd';

export function AddActions() {
  const { byHand, byImport } = useWaysToAdd();
  // An empty library offers both itself, in words.
  return (
    useAppSelector(selectPerfumeCount) > 0 && (
      <>
        <IconButton look="quiet" {...byImport} />
        <IconButton look="primary" {...byHand} />
      </>
    )
  );
}
