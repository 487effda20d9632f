import { FUTURE_DATE } from '../bottles/dates';
import type { Journal } from '../journal/journal';
import { findPerfume, findWear } from '../journal/lookups';
import { numberText } from '../money/typedNumber';
import { revise } from '../records/revise';
import { wearSchema, type Wear } from '../records/wear';
import {
  clockTimeOf,
  compareStamps,
  dayOf,
  instantOf,
  type Stamp,
} from '../time/stamp';
import { lastStampAt, movedTo, suggestedTimeOfDay } from '../wears/wearTime';
import {
  checkRecord,
  editsIn,
  NO_PERFUME,
  unlessBlank,
  type Checked,
  type Target,
} from './check';
import { readSprays } from './typedAmounts';
import type { FormErrors, FormState, WearValues } from './values';
import { wearSource } from './wearSource';

type KnownWear = Partial<Wear> & Pick<Wear, 'wornAt'>;

// One that followed the clock goes on following it.
const chosenTimeOfDay = ({ timeOfDay, wornAt }: KnownWear) =>
  timeOfDay === suggestedTimeOfDay(clockTimeOf(wornAt)) ? undefined : timeOfDay;

/** The form for a saved wear, or for a new one: `{ wornAt: now }`. */
export const wearValues = (wear: KnownWear): WearValues => ({
  perfumeId: wear.perfumeId,
  bottleId: wear.bottleId,
  day: dayOf(wear.wornAt),
  time: clockTimeOf(wear.wornAt),
  timeOfDay: chosenTimeOfDay(wear),
  scene: wear.scene ?? '',
  sprays: numberText(wear.sprays),
  note: wear.note ?? '',
});

/** After a first tap on Save, the wear is filed under the form's new perfume. */
export const savedWear = (
  journal: Journal,
  id: string,
  { initial, values }: FormState<WearValues>,
): Wear | undefined =>
  findWear(journal, { id, perfumeId: initial.perfumeId ?? '' }) ??
  findWear(journal, { id, perfumeId: values.perfumeId ?? '' });

const readFields = (values: WearValues) => ({
  perfumeId: values.perfumeId ?? '',
  timeOfDay: values.timeOfDay ?? suggestedTimeOfDay(values.time),
  scene: unlessBlank(values.scene),
  sprays: readSprays(values.sprays).value,
  note: unlessBlank(values.note),
});

// A form left for longer, or continued after a restart, keeps the time it shows.
const STILL_NOW_MS = 5 * 60_000;

function readWornAt(
  { initial, values: { day, time } }: FormState<WearValues>,
  { saved, at }: Target<Wear>,
): Stamp {
  const untouched = day === initial.day && time === initial.time;
  if (saved) {
    return untouched ? saved.wornAt : movedTo(saved.wornAt, day, time);
  }
  const shown = lastStampAt(day, time, at);
  const isFresh = instantOf(at) - instantOf(shown) < STILL_NOW_MS;
  return untouched && isFresh && day === dayOf(at) ? at : shown;
}

export function checkWear(
  journal: Journal,
  form: FormState<WearValues>,
  target: Target<Wear>,
): Checked<WearValues, Wear> {
  const { values } = form;
  const { id, saved, at } = target;
  const wornAt = readWornAt(form, target);
  const bottleId = wearSource(journal, values, saved, dayOf(at)).bottle?.id;
  const wear: Wear = saved
    ? revise(saved, { ...editsIn(form, readFields), wornAt, bottleId }, at)
    : {
        id,
        ...readFields({ ...values, time: clockTimeOf(wornAt) }),
        wornAt,
        bottleId,
        updatedAt: at,
      };

  const errors: FormErrors<WearValues> = {
    sprays: readSprays(values.sprays).error,
  };
  if (!findPerfume(journal, wear.perfumeId)) {
    errors.perfumeId = NO_PERFUME;
  }
  if (wornAt !== saved?.wornAt && compareStamps(wornAt, at) > 0) {
    if (values.day > dayOf(at)) {
      errors.day = FUTURE_DATE;
    } else {
      errors.time = 'Choose a time that is not in the future.';
    }
  }
  return checkRecord(wearSchema, wear, errors);
}
