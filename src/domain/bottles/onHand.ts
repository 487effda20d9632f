import type { Bottle } from '../records/bottle';
import type { Perfume } from '../records/perfume';
import type { Day } from '../time/stamp';

export const isOnHand = (bottle: Bottle, { ownership }: Perfume): boolean =>
  bottle.status !== 'empty' &&
  !bottle.parted &&
  ownership !== 'sold' &&
  ownership !== 'gifted_away';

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
  const goneOn =
    bottle.status === 'empty' ? bottle.emptiedOn : bottle.parted?.on;
  if (!goneOn) {
    return 'perhaps';
  }
  return day <= goneOn ? 'yes' : 'no';
}
