import { isOnHand, wasOnHand } from '../bottles/onHand';
import type { Journal } from '../journal/journal';
import { bottlesOf, wearsOf } from '../journal/lookups';
import type { Bottle } from '../records/bottle';
import type { Perfume } from '../records/perfume';
import type { Day } from '../time/stamp';

/** Of one perfume's bottles. If none of them has been worn, the first. */
export function lastWorn(
  journal: Journal,
  bottles: readonly Bottle[],
): Bottle | undefined {
  const [first, second] = bottles;
  if (!first || !second) {
    return first;
  }
  const worn = wearsOf(journal, first.perfumeId).map(wear => wear.bottleId);
  return bottles.reduce((latest, bottle) =>
    worn.lastIndexOf(bottle.id) > worn.lastIndexOf(latest.id) ? bottle : latest,
  );
}

/** The bottle that a wear on `day` comes from, unless the user picks another. */
export function likeliestBottle(
  journal: Journal,
  perfume: Perfume,
  day: Day,
  today: Day,
): Bottle | undefined {
  const had = bottlesOf(journal, perfume.id).filter(
    bottle => wasOnHand(bottle, perfume, day) === 'yes',
  );
  const opened = had.filter(({ status }) => status !== 'unopened');
  const openThatDay = opened.filter(({ openedOn = day }) => openedOn <= day);
  // A bottle finished this morning gives way to the backup opened after it.
  const stillOpen = openThatDay.filter(
    bottle => day < today || isOnHand(bottle, perfume),
  );
  return (
    lastWorn(journal, stillOpen) ??
    lastWorn(journal, openThatDay) ??
    opened[0] ??
    had[0]
  );
}
