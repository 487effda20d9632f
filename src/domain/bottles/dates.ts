import type { Bottle } from '../records/bottle';
import { formatDay } from '../time/format';
import type { Day } from '../time/stamp';

type BottleDate = 'acquiredOn' | 'openedOn' | 'emptiedOn' | 'partedOn';

// Emptying and parting both end a bottle's life, so neither comes first.
const lifeOf = (bottle: Bottle) => ({
  acquiredOn: { stage: 0, verb: 'acquired', day: bottle.acquiredOn },
  openedOn: { stage: 1, verb: 'opened', day: bottle.openedOn },
  emptiedOn: { stage: 2, verb: 'emptied', day: bottle.emptiedOn },
  partedOn: { stage: 2, verb: 'parted with', day: bottle.parted?.on },
});

export const FUTURE_DATE = 'Choose a date that is not in the future.';

/** What is wrong with one of a bottle's dates, if anything. */
export function dateError(
  bottle: Bottle,
  field: BottleDate,
  today: Day,
): string | undefined {
  const life = lifeOf(bottle);
  const { stage, day } = life[field];
  if (!day) {
    return undefined;
  }
  if (day > today) {
    return FUTURE_DATE;
  }
  for (const other of Object.values(life)) {
    if (other.day && other.day !== day && other.stage !== stage) {
      const isBefore = day < other.day;
      if (isBefore !== stage < other.stage) {
        return `That is ${isBefore ? 'before' : 'after'} it was ${other.verb}, on ${formatDay(other.day)}.`;
      }
    }
  }
  return undefined;
}
