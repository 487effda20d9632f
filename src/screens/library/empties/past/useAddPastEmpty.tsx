import { useOpenOverlay } from '../../../../components/overlays/contexts';
import { newId } from '../../../../state/fresh';
import { PastEmptySheet } from './PastEmptySheet';

export function useAddPastEmpty() {
  const open = useOpenOverlay();
  const onPress = () => open(<PastEmptySheet bottleId={newId()} />);

  return { label: 'Add a past empty', icon: 'plus', onPress } as const;
}
