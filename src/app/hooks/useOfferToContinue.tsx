import { useEffect, useEffectEvent } from 'react';
import { useOpenInLibrary } from '../../components/navigation/useOpenInLibrary';
import { useOpenOverlay } from '../../components/overlays/contexts';
import { useDialogs } from '../../components/overlays/useDialogs';
import { useWearSheet } from '../../components/overlays/useWearSheet';
import { changedFields } from '../../domain/forms/values';
import { PastEmptySheet } from '../../screens/library/empties/past/PastEmptySheet';
import { useAppStore } from '../../state/hooks';
import { selectBottle, selectPerfume } from '../../state/selectors/records';
import { draftClosed, type Draft } from '../../state/slices/draftsSlice';
import { finishSheetOpened } from '../../state/slices/finishingSlice';

interface Unsaved {
  what: string;
  perfumeName?: string;
  reopen(): void;
}

const describe = ({ what, perfumeName }: Unsaved): string =>
  `Lastdrop closed before you saved this ${what}${perfumeName ? `: ${perfumeName}` : ''}.`;

/** At launch, offers each form that was unsaved when the app last closed. */
export function useOfferToContinue(): void {
  const store = useAppStore();
  const { ask } = useDialogs();
  const openInLibrary = useOpenInLibrary();
  const openWearSheet = useWearSheet();
  const open = useOpenOverlay();
  const nameOf = (id?: string) => selectPerfume(store.getState(), id)?.name;

  // A level or a parting is quicker to enter again than to be asked about.
  function unsavedIn({
    kind,
    id,
    initial,
    values,
  }: Draft): Unsaved | undefined {
    switch (kind) {
      case 'perfume':
        return {
          what: kind,
          perfumeName: values.name.trim(),
          reopen: () => openInLibrary('PerfumeEditor', { perfumeId: id }),
        };
      case 'bottle':
        return {
          what: kind,
          perfumeName: nameOf(values.perfumeId),
          reopen: () =>
            openInLibrary('BottleEditor', { bottleId: id, preset: initial }),
        };
      case 'wear':
        return {
          what: kind,
          perfumeName: nameOf(values.perfumeId),
          reopen: () => openWearSheet({ id, perfumeId: initial.perfumeId }),
        };
      case 'pastEmpty':
        return {
          what: 'past empty',
          perfumeName: nameOf(values.perfumeId) ?? values.name.trim(),
          reopen: () => open(<PastEmptySheet bottleId={id} />),
        };
      case 'finish': {
        const bottle = selectBottle(store.getState(), id);
        return bottle?.status === 'empty'
          ? {
              what: 'final note',
              perfumeName: nameOf(bottle.perfumeId),
              reopen: () => store.dispatch(finishSheetOpened({ bottle })),
            }
          : undefined;
      }
    }
  }

  const offer = useEffectEvent(async () => {
    for (const draft of Object.values(store.getState().drafts)) {
      const unsaved = unsavedIn(draft);
      const answer =
        !unsaved || changedFields<object>(draft).length === 0
          ? 'discard'
          : await ask({
              title: 'Continue where you left off?',
              message: describe(unsaved),
              answers: [
                { value: 'discard', label: 'Discard', look: 'danger' },
                { value: 'continue', label: 'Continue' },
              ],
            });
      if (answer === 'continue') {
        unsaved?.reopen();
      } else if (answer === 'discard') {
        store.dispatch(draftClosed(draft));
      }
    }
  });

  useEffect(() => {
    offer();
  }, []);
}
