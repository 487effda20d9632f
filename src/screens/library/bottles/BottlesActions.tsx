import { IconButton } from '../../../components/ui/IconButton';
import { useAppSelector } from '../../../state/hooks';
import { selectHoldings } from '../../../state/selectors/supply';
import { useAddBottle } from './useAddBottle';

export function BottlesActions() {
  const add = useAddBottle();
  return (
    useAppSelector(state => selectHoldings(state).length > 0) && (
      <IconButton look="primary" {...add} />
    )
  );
}
