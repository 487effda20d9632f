import { checkPerfume } from '../../domain/forms/perfumeForm';
import type { FormState, PerfumeValues } from '../../domain/forms/values';
import { findPerfume } from '../../domain/journal/lookups';
import { newTagsOf } from '../../domain/perfumes/tags';
import { newId, now } from '../fresh';
import { perfumeSaved } from '../slices/journalSlice';
import type { SaveThunk } from './saveThunk';

export const savePerfume =
  (id: string, form: FormState<PerfumeValues>): SaveThunk<PerfumeValues> =>
  (dispatch, getState) => {
    const { journal } = getState();
    const target = { id, saved: findPerfume(journal, id), at: now() };
    const { record: perfume, errors } = checkPerfume(form, target);
    if (perfume && perfume !== target.saved) {
      const tags = newTagsOf(journal, perfume, newId);
      dispatch(perfumeSaved({ perfume, tags }));
    }
    return errors;
  };
