import { useAppNavigation } from '../../../components/navigation/routes';
import { usePickOrAddPerfume } from '../../../components/perfume/usePickOrAddPerfume';
import { newId } from '../../../state/fresh';

export function useAddBottle() {
  const { navigate } = useAppNavigation();
  const pickOrAdd = usePickOrAddPerfume('name', 'A bottle of which perfume?');
  const onPress = () =>
    pickOrAdd(perfumeId =>
      navigate('BottleEditor', { bottleId: newId(), preset: { perfumeId } }),
    );

  return { label: 'Add a bottle', icon: 'plus', onPress } as const;
}
