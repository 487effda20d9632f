import { useAppNavigation } from '../../../components/navigation/routes';

export type OpenPerfume = (perfumeId: string) => void;

export function useOpenPerfume(): OpenPerfume {
  const { navigate } = useAppNavigation();
  return perfumeId => navigate('Perfume', { perfumeId });
}
