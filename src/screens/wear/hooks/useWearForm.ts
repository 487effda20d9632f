import { useDraft } from '../../../components/forms/useDraft';
import { showToast } from '../../../components/overlays/toast';
import type { WearSheetProps } from '../../../components/overlays/useWearSheet';
import { wearValues } from '../../../domain/forms/wearForm';
import { findWear } from '../../../domain/journal/lookups';
import type { LoggedWear } from '../../../domain/wears/wearRules';
import { now } from '../../../state/fresh';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { selectPerfume } from '../../../state/selectors/records';
import { wearUndone } from '../../../state/slices/journalSlice';
import { saveWear } from '../../../state/thunks/wears';
import { useOnOpening } from './useOnOpening';

export function useWearForm({ id, perfumeId, day }: WearSheetProps) {
  const dispatch = useAppDispatch();
  const { saved, initial } = useOnOpening(({ journal }) => {
    const wear = perfumeId ? findWear(journal, { id, perfumeId }) : undefined;
    const values = wearValues(wear ?? { wornAt: now(), perfumeId });
    return { saved: wear, initial: { ...values, day: day ?? values.day } };
  });
  const form = useDraft('wear', id, initial);
  const perfume = useAppSelector(state =>
    selectPerfume(state, form.values.perfumeId),
  );

  const offerUndo = (logged: LoggedWear) =>
    showToast(`${perfume?.name ?? 'Wear'} logged`, () =>
      dispatch(wearUndone(logged)),
    );

  const save = (): boolean => {
    const done = form.submit(draft => dispatch(saveWear(id, draft, offerUndo)));
    if (done && saved) {
      showToast('Wear saved');
    }
    return done;
  };

  return { form, saved, perfume, save };
}
