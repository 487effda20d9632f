import { useCallback, type ComponentType } from 'react';
import type { Day } from '../../domain/time/stamp';
import { requiredContext } from '../../services/requiredContext';
import { newId } from '../../state/fresh';
import { useOpenOverlay } from './contexts';

/** An `id` and `perfumeId` that name a wear edit it. Any others start a new one. */
export interface WearSheetProps {
  id: string;
  perfumeId?: string;
  day?: Day;
}

// Every area opens this sheet and none may import it, so the app hands it down.
const [WearSheetContext, useWearSheetComponent] =
  requiredContext<ComponentType<WearSheetProps>>('WearSheet');

export { WearSheetContext };

export function useWearSheet() {
  const open = useOpenOverlay();
  const WearSheet = useWearSheetComponent();
  return useCallback(
    ({ id = newId(), perfumeId, day }: Partial<WearSheetProps> = {}) => {
      open(<WearSheet id={id} perfumeId={perfumeId} day={day} />);
    },
    [open, WearSheet],
  );
}
