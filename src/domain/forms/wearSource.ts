import { wearsFrom } from '../bottles/figures';
import { isOnHand, wasOnHand } from '../bottles/onHand';
import type { Journal } from '../journal/journal';
import { bottlesOf, findPerfume } from '../journal/lookups';
import type { Bottle } from '../records/bottle';
import type { Wear } from '../records/wear';
import { dayOf, instantOf, stampAt, type Day, type Stamp } from '../time/stamp';
import { likeliestBottle } from '../wears/bottleChoice';
import { movedTo } from '../wears/wearTime';
import type { WearValues } from './values';

export interface WearSource {
  /** The one that Save records. */
  bottle?: Bottle;
  /** Those the user may pick, oldest first. */
  choices: Bottle[];
  canBeLastDrop: boolean;
}

// A form shows no seconds, so what happened within its minute is not later.
const MINUTE_MS = 60_000;

function wasUsedAfter(
  journal: Journal,
  bottle: Bottle,
  wornAt: Stamp,
  saved: Wear | undefined,
): boolean {
  const others = wearsFrom(journal, bottle).filter(
    ({ id }) => id !== saved?.id,
  );
  return [others.at(-1)?.wornAt, bottle.readings?.at(-1)?.at].some(
    at => at && instantOf(at) - instantOf(wornAt) >= MINUTE_MS,
  );
}

export function wearSource(
  journal: Journal,
  { perfumeId = '', bottleId, day, time }: WearValues,
  saved: Wear | undefined,
  today: Day,
): WearSource {
  const perfume = findPerfume(journal, perfumeId);
  if (!perfume) {
    return { choices: [], canBeLastDrop: false };
  }
  const bottles = bottlesOf(journal, perfumeId);
  const had = (bottle: Bottle) => wasOnHand(bottle, perfume, day);

  const unmoved = saved?.perfumeId === perfumeId && dayOf(saved.wornAt) === day;
  const chosen =
    bottles.find(bottle => bottle.id === bottleId && had(bottle) !== 'no') ??
    (unmoved
      ? bottles.find(bottle => bottle.id === saved.bottleId)
      : likeliestBottle(journal, perfume, day, today));
  const wornAt = saved ? movedTo(saved.wornAt, day, time) : stampAt(day, time);

  return {
    bottle: chosen,
    choices: bottles.filter(
      bottle =>
        bottle === chosen ||
        (day < today ? had(bottle) !== 'no' : had(bottle) === 'yes'),
    ),
    canBeLastDrop:
      chosen !== undefined &&
      isOnHand(chosen, perfume) &&
      !wasUsedAfter(journal, chosen, wornAt, saved),
  };
}
