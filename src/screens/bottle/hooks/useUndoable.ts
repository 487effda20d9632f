import { showToast } from '../../../components/overlays/toast';
import type { BottleChange } from '../../../domain/bottles/bottleRules';
import { useAppDispatch } from '../../../state/hooks';
import { bottleRestored } from '../../../state/slices/journalSlice';
import type { AppThunk } from '../../../state/store';

/** Changes a bottle, and reports it in a toast with Undo. */
export function useUndoable() {
  const dispatch = useAppDispatch();
  return (action: AppThunk<BottleChange | undefined>, message: string) => {
    const change = dispatch(action);
    if (change) {
      showToast(message, () => dispatch(bottleRestored(change)));
    }
  };
}
