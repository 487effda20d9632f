import { useAppNavigation } from '../../../components/navigation/routes';
import { newId } from '../../../state/fresh';

export function useWaysToAdd() {
  const { navigate } = useAppNavigation();
  return {
    byHand: {
      label: 'Add perfume',
      icon: 'plus',
      onPress: () => navigate('PerfumeEditor', { perfumeId: newId() }),
    },
    byImport: {
      label: 'Import',
      icon: 'import',
      onPress: () => navigate('Import'),
    },
  } as const;
}
