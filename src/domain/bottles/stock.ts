import type { Journal } from '../journal/journal';
import { bottlesOf } from '../journal/lookups';
import { oncePer } from '../cache';
import type { Bottle } from '../records/bottle';
import { lastWorn } from '../wears/bottleChoice';
import { isLow, levelOf, type Level } from './estimate';
import { bottlesOnHand } from './figures';
import { describeLevel } from './wording';

/** What a Library card says of a perfume's bottles. */
export interface Stock {
  text: string;
  low: boolean;
}

const SEALED: Stock = { text: 'Sealed', low: false };
const ALL_GONE: Stock = { text: 'No bottles left', low: false };

const inUse = oncePer((level: Level): Stock => ({
  text: `${describeLevel(level)} left`,
  low: isLow(level),
}));

/** The bottle that stands for a perfume: the open one last worn, or else the next. */
export function currentBottle(
  journal: Journal,
  perfumeId: string,
): Bottle | undefined {
  const onHand = bottlesOnHand(journal, perfumeId);
  const open = onHand.filter(({ status }) => status === 'in_use');
  return lastWorn(journal, open) ?? onHand[0];
}

/** Undefined for a perfume that never had a bottle. */
export function stockOf(
  journal: Journal,
  perfumeId: string,
): Stock | undefined {
  if (bottlesOf(journal, perfumeId).length === 0) {
    return undefined;
  }
  const bottle = currentBottle(journal, perfumeId);
  if (!bottle) {
    return ALL_GONE;
  }
  return bottle.status === 'in_use' ? inUse(levelOf(journal, bottle)) : SEALED;
}
