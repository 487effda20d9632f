import { useOpenOverlay } from '../../../../components/overlays/contexts';
import { newId } from '../../../../state/fresh';
import { useAppDispatch } from '../../../../state/hooks';
import { pastEmptyStarted } from '../../../../state/slices/shelfSlice';
import { PastEmptySheet } from './PastEmptySheet';

export function useAddPastEmpty() {
  const dispatch = useAppDispatch();
  const open = useOpenOverlay();

  function onPress() {
    dispatch(pastEmptyStarted());
    open(<PastEmptySheet bottleId={newId()} />);
  }

  return { label: 'Add a past empty', icon: 'plus', onPress } as const;
}
