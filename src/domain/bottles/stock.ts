import type { Journal } from '../journal/journal';
import { bottlesOf } from '../journal/lookups';
import { oncePer } from '../cache';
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

/** Undefined for a perfume that never had a bottle. */
export function stockOf(
  journal: Journal,
  perfumeId: string,
): Stock | undefined {
  if (bottlesOf(journal, perfumeId).length === 0) {
    return undefined;
  }
  const onHand = bottlesOnHand(journal, perfumeId);
  const current = lastWorn(
    journal,
    onHand.filter(({ status }) => status === 'in_use'),
  );
  if (current) {
    return inUse(levelOf(journal, current));
  }
  return onHand.length > 0 ? SEALED : ALL_GONE;
}
