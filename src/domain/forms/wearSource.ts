import { isOnHand, wasOnHand } from '../bottles/onHand';
import type { Journal } from '../journal/journal';
import { bottlesOf, findPerfume } from '../journal/lookups';
import type { Bottle } from '../records/bottle';
import type { Wear } from '../records/wear';
import { dayOf, type Day } from '../time/stamp';
import { likeliestBottle } from '../wears/bottleChoice';
import type { WearValues } from './values';

export interface WearSource {
  /** The one that Save records. */
  bottle?: Bottle;
  /** Those the user may pick, oldest first. */
  choices: Bottle[];
  canBeLastDrop: boolean;
}

export function wearSource(
  journal: Journal,
  { perfumeId = '', bottleId, day }: WearValues,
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

  return {
    bottle: chosen,
    choices: bottles.filter(
      bottle =>
        bottle === chosen ||
        (day < today ? had(bottle) !== 'no' : had(bottle) === 'yes'),
    ),
    canBeLastDrop: chosen !== undefined && isOnHand(chosen, perfume),
  };
}
