import { counted } from '../../domain/text/wording';
import { useAppDispatch } from '../../state/hooks';
import { selectBottleFacts } from '../../state/selectors/bottles';
import { deleteBottle } from '../../state/thunks/bottles';
import { showToast } from '../overlays/toast';
import { useDialogs } from '../overlays/useDialogs';

/** Asks first, and says what stays. */
export function useDeleteBottle() {
  const dispatch = useAppDispatch();
  const { confirm } = useDialogs();

  return async (bottleId: string): Promise<void> => {
    const wears = dispatch(
      (_, getState) => selectBottleFacts(getState(), bottleId)?.wears,
    );
    const kept = wears
      ? ` Your journal keeps the ${counted(wears, 'wear')} from it.`
      : '';
    const agreed = await confirm({
      title: 'Delete this bottle?',
      message: `Its price, dates and readings go for good.${kept}`,
      confirm: 'Delete',
      danger: true,
    });
    if (agreed) {
      dispatch(deleteBottle(bottleId));
      showToast('Bottle deleted');
    }
  };
}
