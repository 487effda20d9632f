import { DISCARD_QUESTION } from '../../../../components/forms/useDraft';
import { useOverlay } from '../../../../components/overlays/contexts';
import { showToast } from '../../../../components/overlays/toast';
import { useDialogs } from '../../../../components/overlays/useDialogs';
import { BLANK_PAST_EMPTY } from '../../../../domain/forms/pastEmptyForm';
import {
  changedFields,
  type PastEmptyValues,
} from '../../../../domain/forms/values';
import { yearOf } from '../../../../domain/time/stamp';
import { useAppDispatch, useAppSelector } from '../../../../state/hooks';
import {
  allEmptiesShown,
  pastEmptyEdited,
  pastEmptyRefused,
  selectPastEmpty,
} from '../../../../state/slices/shelfSlice';
import { savePastEmpty } from '../../../../state/thunks/bottles';

export function usePastEmptyForm(bottleId: string) {
  const dispatch = useAppDispatch();
  const { close } = useOverlay();
  const { confirm } = useDialogs();
  const form = useAppSelector(selectPastEmpty);
  const { values } = form;

  return {
    ...form,

    change(patch: Partial<PastEmptyValues>) {
      dispatch(pastEmptyEdited(patch));
    },

    save() {
      const errors = dispatch(savePastEmpty(bottleId, values));
      if (errors) {
        dispatch(pastEmptyRefused(errors));
        return;
      }
      close();
      dispatch(allEmptiesShown());
      const shelf = values.emptiedOn ? yearOf(values.emptiedOn) : 'undated';
      showToast(`Added to the ${shelf} shelf`);
    },

    async dismiss() {
      const typed = changedFields({ initial: BLANK_PAST_EMPTY, values });
      if (typed.length === 0 || (await confirm(DISCARD_QUESTION))) {
        close();
      }
    },
  };
}
