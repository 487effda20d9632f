import type { FormState, WearValues } from '../../domain/forms/values';
import { checkWear, savedWear } from '../../domain/forms/wearForm';
import { wearSource } from '../../domain/forms/wearSource';
import { newTags } from '../../domain/perfumes/tags';
import { dayOf } from '../../domain/time/stamp';
import { newId, now } from '../fresh';
import { wearSaved } from '../slices/journalSlice';
import { markEmpty } from './bottles';
import type { SaveThunk } from './saveThunk';

export const saveWear =
  (id: string, form: FormState<WearValues>): SaveThunk<WearValues> =>
  (dispatch, getState) => {
    const { journal } = getState();
    const at = now();
    const saved = savedWear(journal, id, form);
    const { record: wear, errors } = checkWear(journal, form, {
      id,
      saved,
      at,
    });
    const lastDrop =
      wear?.bottleId !== undefined &&
      wear.bottleId === form.values.lastDropOf &&
      wearSource(journal, form.values, saved, dayOf(at)).canBeLastDrop;

    if (wear && wear !== saved) {
      const tags = newTags(journal, 'scene', [wear.scene ?? ''], newId);
      dispatch(wearSaved({ wear, previous: saved, tags, at }));
    }
    if (wear?.bottleId && lastDrop) {
      dispatch(markEmpty(wear.bottleId, wear.wornAt));
    }
    return errors;
  };
