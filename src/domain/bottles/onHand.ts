import type { Bottle, Parting } from '../records/bottle';
import type { Ownership, Perfume } from '../records/perfume';
import type { Day } from '../time/stamp';

/** A perfume that was sold or given away took its unfinished bottles with it. */
export const LEFT_WITH_PERFUME: Partial<Record<Ownership, Parting>> = {
  sold: 'sold',
  gifted_away: 'gifted',
};

export const isOnHand = (bottle: Bottle, { ownership }: Perfume): boolean =>
  bottle.status !== 'empty' && !bottle.parted && !LEFT_WITH_PERFUME[ownership];

/** The day it was emptied or parted with, if that is known. */
export const dayGone = (bottle: Bottle): Day | undefined =>
  bottle.status === 'empty' ? bottle.emptiedOn : bottle.parted?.on;

/** Both ends count. It is `perhaps` for a bottle that went on an unknown date. */
export function wasOnHand(
  bottle: Bottle,
  perfume: Perfume,
  day: Day,
): 'yes' | 'no' | 'perhaps' {
  if (bottle.acquiredOn && day < bottle.acquiredOn) {
    return 'no';
  }
  if (isOnHand(bottle, perfume)) {
    return 'yes';
  }
  const goneOn = dayGone(bottle);
  if (!goneOn) {
    return 'perhaps';
  }
  return day <= goneOn ? 'yes' : 'no';
}
