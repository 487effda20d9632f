import { dateError } from '../bottles/dates';
import { firstReading, withReadingsRedated } from '../bottles/level';
import { numberText } from '../money/typedNumber';
import { priceText, readPrice } from '../money/typedPrice';
import {
  bottleSchema,
  type Bottle,
  type BottleStatus,
} from '../records/bottle';
import { revise } from '../records/revise';
import { dayOf, type Stamp } from '../time/stamp';
import {
  settleLevel,
  withSettledLevel,
  type SettledLevel,
} from './bottleLevel';
import {
  checkRecord,
  editsIn,
  unlessBlank,
  type Checked,
  type Target,
} from './check';
import { readSize } from './typedAmounts';
import {
  changedFields,
  type BottleValues,
  type FinishValues,
  type FormErrors,
  type FormState,
} from './values';

/** The form for a saved bottle, or for a new one: sealed and full. */
export const bottleValues = (
  bottle: Partial<Bottle> & Pick<Bottle, 'perfumeId' | 'currency'>,
): BottleValues => ({
  perfumeId: bottle.perfumeId,
  kind: bottle.kind ?? 'bottle',
  sizeMl: numberText(bottle.sizeMl),
  remainingPct: numberText(bottle.remainingPct ?? 100),
  status: bottle.status ?? 'unopened',
  acquiredOn: bottle.acquiredOn,
  openedOn: bottle.openedOn,
  emptiedOn: bottle.emptiedOn,
  price: priceText(bottle.price),
  currency: bottle.currency,
  source: bottle.source ?? '',
  buyAgain: bottle.buyAgain,
  finalNote: bottle.finalNote ?? '',
  markOwned: true,
});

export const finishValues = ({
  emptiedOn,
  buyAgain,
  finalNote = '',
}: Bottle): FinishValues => ({
  emptiedOn,
  buyAgain,
  finalNote,
  openBackup: false,
});

/** Fields that the editor hides for a status are not saved with it. */
const readFields = (values: BottleValues, status: BottleStatus) => ({
  kind: values.kind,
  sizeMl: readSize(values.sizeMl).value,
  acquiredOn: values.acquiredOn,
  price: readPrice(values.price, values.currency).value,
  currency: values.currency,
  source: unlessBlank(values.source),
  ...(status !== 'unopened' && { openedOn: values.openedOn }),
  ...(status === 'empty' && {
    emptiedOn: values.emptiedOn,
    buyAgain: values.buyAgain,
    finalNote: unlessBlank(values.finalNote),
  }),
});

const created = (
  id: string,
  values: BottleValues,
  { status, pct }: SettledLevel,
  at: Stamp,
): Bottle => ({
  id,
  perfumeId: values.perfumeId,
  ...readFields(values, status),
  status,
  remainingPct: pct,
  readings: [firstReading(pct, values.acquiredOn, at)],
  updatedAt: at,
});

function edited(
  saved: Bottle,
  form: FormState<BottleValues>,
  level: SettledLevel,
  at: Stamp,
): Bottle {
  const levelled = withSettledLevel(saved, level, at);
  const edits = editsIn(form, values => readFields(values, level.status));
  return withReadingsRedated(revise(levelled, edits, at), levelled, at);
}

export function checkBottle(
  form: FormState<BottleValues>,
  { id, saved, at }: Target<Bottle>,
): Checked<BottleValues, Bottle> {
  const { values } = form;
  const level = settleLevel(form, saved);
  const bottle = saved
    ? edited(saved, form, level, at)
    : created(id, values, level, at);

  const changed = changedFields(form);
  const applies = (field: keyof BottleValues) =>
    !saved || changed.includes(field);
  const errors: FormErrors<BottleValues> = { remainingPct: level.error };
  if (saved?.parted && saved.status !== 'empty' && level.status === 'empty') {
    errors.status = 'You parted with this one. Take it back to finish it.';
  }
  if (applies('sizeMl')) {
    errors.sizeMl = readSize(values.sizeMl).error;
  }
  if (applies('price') || applies('currency')) {
    errors.price = readPrice(values.price, values.currency).error;
  }
  for (const field of ['acquiredOn', 'openedOn', 'emptiedOn'] as const) {
    if (applies(field)) {
      errors[field] = dateError(bottle, field, dayOf(at));
    }
  }
  return checkRecord(bottleSchema, bottle, errors);
}
