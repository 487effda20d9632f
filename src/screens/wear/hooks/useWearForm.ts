import { useDraft } from '../../../components/forms/useDraft';
import { withUndoToast } from '../../../components/overlays/toast';
import type { WearSheetProps } from '../../../components/overlays/useWearSheet';
import { wearValues } from '../../../domain/forms/wearForm';
import { findWear } from '../../../domain/journal/lookups';
import { now } from '../../../state/fresh';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { selectPerfume } from '../../../state/selectors/records';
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

  const report = saved ? 'Wear saved' : `${perfume?.name} logged`;
  const save = () =>
    form.submit(draft => dispatch(withUndoToast(report, saveWear(id, draft))));

  return { form, saved, perfume, save };
}
