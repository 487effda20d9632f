import { perfumeSchema, type Perfume } from '../records/perfume';
import { revise } from '../records/revise';
import { splitLabels, uniqueLabels } from '../text/labels';
import {
  checkRecord,
  editsIn,
  unlessBlank,
  type Checked,
  type Target,
} from './check';
import type { ChipField, FormState, PerfumeValues } from './values';

/** The form for a saved perfume, for an imported one, or a blank form. */
export const perfumeValues = (
  perfume: Partial<Perfume> = {},
): PerfumeValues => ({
  name: perfume.name ?? '',
  brand: perfume.brand ?? '',
  perfumer: perfume.perfumer ?? '',
  concentration: perfume.concentration,
  topNotes: perfume.topNotes ?? [],
  topNotesText: '',
  middleNotes: perfume.middleNotes ?? [],
  middleNotesText: '',
  baseNotes: perfume.baseNotes ?? [],
  baseNotesText: '',
  scentTypes: perfume.scentTypes ?? [],
  scentTypesText: '',
  scenes: perfume.scenes ?? [],
  scenesText: '',
  seasons: perfume.seasons ?? [],
  timesOfDay: perfume.timesOfDay ?? [],
  rating: perfume.rating,
  ownership: perfume.ownership ?? 'owned',
  memory: perfume.memory ?? '',
});

function readFields(values: PerfumeValues) {
  const chips = (field: ChipField) =>
    uniqueLabels([...values[field], ...splitLabels(values[`${field}Text`])]);
  return {
    name: values.name.trim(),
    brand: unlessBlank(values.brand),
    perfumer: unlessBlank(values.perfumer),
    concentration: values.concentration,
    topNotes: chips('topNotes'),
    middleNotes: chips('middleNotes'),
    baseNotes: chips('baseNotes'),
    scentTypes: chips('scentTypes'),
    seasons: values.seasons,
    timesOfDay: values.timesOfDay,
    scenes: chips('scenes'),
    rating: values.rating,
    ownership: values.ownership,
    memory: unlessBlank(values.memory),
  };
}

export const checkPerfume = (
  form: FormState<PerfumeValues>,
  { id, saved, at }: Target<Perfume>,
): Checked<PerfumeValues, Perfume> =>
  checkRecord(
    perfumeSchema,
    saved
      ? revise(saved, editsIn(form, readFields), at)
      : { id, ...readFields(form.values), createdAt: at, updatedAt: at },
  );
