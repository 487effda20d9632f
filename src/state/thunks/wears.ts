import type { FormState, WearValues } from '../../domain/forms/values';
import { checkWear, savedWear } from '../../domain/forms/wearForm';
import { wearSource } from '../../domain/forms/wearSource';
import { newTags } from '../../domain/perfumes/tags';
import { dayOf } from '../../domain/time/stamp';
import type { LoggedWear } from '../../domain/wears/wearRules';
import { newId, now } from '../fresh';
import { wearSaved } from '../slices/journalSlice';
import { watchingBottle } from './finishing';
import type { SaveThunk } from './saveThunk';

/** `onLogged` is called once for a new wear, with what `wearUndone` needs. */
export const saveWear =
  (
    id: string,
    form: FormState<WearValues>,
    onLogged?: (logged: LoggedWear) => void,
  ): SaveThunk<WearValues> =>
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
      form.values.lastDropOf === wear?.bottleId &&
      wearSource(journal, form.values, saved, dayOf(at)).canBeLastDrop;

    if (wear && (wear !== saved || lastDrop)) {
      const tags = newTags(journal, 'scene', [wear.scene ?? ''], newId);
      const action = wearSaved({ wear, previous: saved, lastDrop, tags, at });
      const bottle = dispatch(watchingBottle(wear.bottleId, action));
      if (!saved) {
        onLogged?.({ wear, bottle });
      }
    }
    return errors;
  };
