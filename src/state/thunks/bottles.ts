import { dateError } from '../../domain/bottles/dates';
import { checkBottle } from '../../domain/forms/bottleForm';
import { NO_PERFUME } from '../../domain/forms/check';
import { checkPastEmpty } from '../../domain/forms/pastEmptyForm';
import type {
  BottleValues,
  FormState,
  PartingValues,
  PastEmptyValues,
} from '../../domain/forms/values';
import { markedOwned } from '../../domain/perfumes/perfumeRules';
import { offersToMarkOwned } from '../../domain/perfumes/warnings';
import type { Bottle } from '../../domain/records/bottle';
import { dayOf, type Stamp } from '../../domain/time/stamp';
import { newId, now } from '../fresh';
import { selectBottle, selectPerfume } from '../selectors/records';
import {
  bottleDeleted,
  bottleReopened,
  bottleSaved,
  levelUpdated,
  partingChanged,
  readingRemoved,
} from '../slices/journalSlice';
import { watchingBottle } from './finishing';
import type { SaveThunk } from './saveThunk';

export const saveBottle =
  (id: string, form: FormState<BottleValues>): SaveThunk<BottleValues> =>
  (dispatch, getState) => {
    const at = now();
    const saved = selectBottle(getState(), id);
    const owner = selectPerfume(getState(), (saved ?? form.values).perfumeId);
    const { record: bottle, errors } = checkBottle(form, { id, saved, at });
    if (!owner) {
      return { ...errors, perfumeId: NO_PERFUME };
    }
    if (bottle && bottle !== saved) {
      const owned =
        !saved &&
        form.values.markOwned &&
        offersToMarkOwned(owner, bottle.status) &&
        markedOwned(getState().journal, owner, at);
      dispatch(watchingBottle(id, bottleSaved({ bottle, ...owned })));
    }
    return errors;
  };

export const savePastEmpty =
  (id: string, values: PastEmptyValues): SaveThunk<PastEmptyValues> =>
  (dispatch, getState) => {
    const fresh = { bottleId: id, perfumeId: newId(), at: now() };
    const { record, errors } = checkPastEmpty(
      getState().journal,
      values,
      fresh,
    );
    // A second tap on Save must not create the perfume again.
    if (record && !selectBottle(getState(), id)) {
      dispatch(bottleSaved(record));
    }
    return errors;
  };

export const deleteBottle = (bottleId: string) =>
  bottleDeleted({ bottleId, at: now() });

export const updateLevel = (bottleId: string, pct: number, seenAt?: Stamp) =>
  watchingBottle(bottleId, levelUpdated({ bottleId, pct, seenAt, at: now() }));

export const markEmpty = (bottleId: string, seenAt?: Stamp) =>
  updateLevel(bottleId, 0, seenAt);

export const removeReading = (bottleId: string, index: number) =>
  watchingBottle(bottleId, readingRemoved({ bottleId, index, at: now() }));

export const reopenBottle = (bottleId: string) =>
  watchingBottle(bottleId, bottleReopened({ bottleId, at: now() }));

export const partWith =
  (bottle: Bottle, parted: PartingValues): SaveThunk<PartingValues> =>
  dispatch => {
    const at = now();
    const error = dateError({ ...bottle, parted }, 'partedOn', dayOf(at));
    if (error) {
      return { on: error };
    }
    dispatch(partingChanged({ bottleId: bottle.id, parted, at }));
  };

export const takeBack = (bottleId: string) =>
  watchingBottle(bottleId, partingChanged({ bottleId, at: now() }));
