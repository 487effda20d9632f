import { useAppNavigation } from '../../../components/navigation/routes';
import { useOpenOverlay } from '../../../components/overlays/contexts';
import { PerfumePicker } from '../../../components/perfume/PerfumePicker';
import { Button } from '../../../components/ui/Button';
import { newId } from '../../../state/fresh';
import { useWaysToAdd } from '../perfumes/useWaysToAdd';

export function useAddBottle() {
  const open = useOpenOverlay();
  const { navigate } = useAppNavigation();
  const { byHand } = useWaysToAdd();

  function onPress() {
    const close = open(
      <PerfumePicker
        title="A bottle of which perfume?"
        onPick={({ id: perfumeId }) =>
          navigate('BottleEditor', { bottleId: newId(), preset: { perfumeId } })
        }
        footer={
          <Button
            look="tonal"
            {...byHand}
            onPress={() => {
              close();
              byHand.onPress();
            }}
          />
        }
      />,
    );
  }

  return { label: 'Add a bottle', icon: 'plus', onPress } as const;
}
