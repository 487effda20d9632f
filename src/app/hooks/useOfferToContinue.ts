import { useEffect, useEffectEvent } from 'react';
import { useOpenInLibrary } from '../../components/navigation/useOpenInLibrary';
import { useDialogs } from '../../components/overlays/useDialogs';
import { useWearSheet } from '../../components/overlays/useWearSheet';
import { changedFields } from '../../domain/forms/values';
import { useAppStore } from '../../state/hooks';
import { selectPerfume } from '../../state/selectors/records';
import { draftClosed, type Draft } from '../../state/slices/draftsSlice';
import type { RootState } from '../../state/store';

function describe(draft: Draft, state: RootState): string {
  const name =
    draft.kind === 'perfume'
      ? draft.values.name.trim()
      : selectPerfume(state, draft.values.perfumeId)?.name;
  return `Lastdrop closed before you saved this ${draft.kind}${name ? `: ${name}` : ''}.`;
}

/** At launch, offers each form that was unsaved when the app last closed. */
export function useOfferToContinue(): void {
  const store = useAppStore();
  const { ask } = useDialogs();
  const openInLibrary = useOpenInLibrary();
  const openWearSheet = useWearSheet();

  const reopen = ({ kind, id, initial }: Draft) => {
    if (kind === 'perfume') {
      openInLibrary('PerfumeEditor', { perfumeId: id });
    } else if (kind === 'bottle') {
      openInLibrary('BottleEditor', { bottleId: id, preset: initial });
    } else {
      openWearSheet({ id, perfumeId: initial.perfumeId });
    }
  };

  const offer = useEffectEvent(async () => {
    for (const draft of Object.values(store.getState().drafts)) {
      const answer =
        changedFields<object>(draft).length === 0
          ? 'discard'
          : await ask({
              title: 'Continue where you left off?',
              message: describe(draft, store.getState()),
              answers: [
                { value: 'discard', label: 'Discard', look: 'danger' },
                { value: 'continue', label: 'Continue' },
              ],
            });
      if (answer === 'continue') {
        reopen(draft);
      } else if (answer === 'discard') {
        store.dispatch(draftClosed(draft));
      }
    }
  });

  useEffect(() => {
    offer();
  }, []);
}
