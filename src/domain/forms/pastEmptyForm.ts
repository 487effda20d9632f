import type { Journal } from '../journal/journal';
import { findPerfume } from '../journal/lookups';
import type { Bottle } from '../records/bottle';
import type { Perfume } from '../records/perfume';
import type { Stamp } from '../time/stamp';
import { bottleValues, checkBottle } from './bottleForm';
import type { Checked } from './check';
import { checkPerfume, perfumeValues } from './perfumeForm';
import type { FormState, PastEmptyValues } from './values';

export const BLANK_PAST_EMPTY: PastEmptyValues = {
  name: '',
  brand: '',
  kind: 'bottle',
  sizeMl: '',
};

const asForm = <Values>(values: Values): FormState<Values> => ({
  initial: values,
  values,
});

export function checkPastEmpty(
  journal: Journal,
  { perfumeId = '', kind, sizeMl, emptiedOn, ...newPerfume }: PastEmptyValues,
  { at, ...ids }: { bottleId: string; perfumeId: string; at: Stamp },
): Checked<PastEmptyValues, { bottle: Bottle; perfume?: Perfume }> {
  const known = findPerfume(journal, perfumeId);
  const empty = bottleValues({
    perfumeId: known?.id ?? ids.perfumeId,
    currency: journal.settings.defaultCurrency,
    status: 'empty',
    kind,
    emptiedOn,
  });
  const bottle = checkBottle(asForm({ ...empty, sizeMl }), {
    id: ids.bottleId,
    at,
  });
  const perfume = known
    ? undefined
    : checkPerfume(asForm(perfumeValues(newPerfume)), {
        id: ids.perfumeId,
        at,
      });
  const unanswered =
    known || newPerfume.ownership
      ? undefined
      : { ownership: 'Say whether you own it now.' };

  return bottle.errors || perfume?.errors || unanswered
    ? { errors: { ...bottle.errors, ...perfume?.errors, ...unanswered } }
    : { record: { bottle: bottle.record, perfume: perfume?.record } };
}
