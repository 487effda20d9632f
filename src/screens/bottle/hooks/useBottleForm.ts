import { useState } from 'react';
import { useDraft } from '../../../components/forms/useDraft';
import { bottleValues } from '../../../domain/forms/bottleForm';
import { settleLevel } from '../../../domain/forms/bottleLevel';
import type { BottleValues } from '../../../domain/forms/values';
import { useAppSelector } from '../../../state/hooks';
import {
  selectBottle,
  selectPerfume,
  selectSettings,
} from '../../../state/selectors/records';
import { selectDraft } from '../../../state/slices/draftsSlice';

/** `perfume` is undefined once the bottle or the perfume has been deleted. */
export function useBottleForm(id: string, preset?: Partial<BottleValues>) {
  const saved = useAppSelector(state => selectBottle(state, id));
  const [isNew] = useState(!saved);
  const currency = useAppSelector(selectSettings).defaultCurrency;
  const initial = saved
    ? bottleValues(saved)
    : { ...bottleValues({ perfumeId: '', currency }), ...preset };

  const form = useDraft('bottle', id, initial);
  const draft = useAppSelector(state =>
    selectDraft(state, { kind: 'bottle', id }),
  );
  const perfume = useAppSelector(state =>
    saved || isNew ? selectPerfume(state, form.values.perfumeId) : undefined,
  );
  const settled = settleLevel(draft ?? { initial, values: initial }, saved);

  return { form, saved, perfume, settled };
}
