import { useEffect } from 'react';
import { useOpenOverlay } from '../../components/overlays/contexts';
import { FinishSheet } from '../../screens/bottle/FinishSheet';
import { useAppSelector } from '../../state/hooks';
import { selectFinishing } from '../../state/slices/finishingSlice';

/** However a bottle is emptied, and from whichever screen, the same sheet follows. */
export function useFinishSheet(): void {
  const open = useOpenOverlay();
  const finishing = useAppSelector(selectFinishing);

  useEffect(
    () => finishing && open(<FinishSheet {...finishing} />),
    [finishing, open],
  );
}
