import { useBottleFacts } from '../../../components/bottle/useBottleFacts';
import { showToast } from '../../../components/overlays/toast';
import { useDialogs } from '../../../components/overlays/useDialogs';
import { Button } from '../../../components/ui/Button';
import { counted } from '../../../domain/text/wording';
import { useAppDispatch } from '../../../state/hooks';
import { deleteBottle } from '../../../state/thunks/bottles';

export function DeleteBottleButton({ bottleId }: { bottleId: string }) {
  const dispatch = useAppDispatch();
  const { confirm } = useDialogs();
  const wears = useBottleFacts(bottleId)?.wears;

  const askAndDelete = async () => {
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

  return (
    <Button
      look="danger"
      icon="trash-can-outline"
      label="Delete bottle"
      onPress={askAndDelete}
    />
  );
}
