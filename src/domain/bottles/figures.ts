import { oncePer } from '../cache';
import type { Journal } from '../journal/journal';
import { bottlesOf, findPerfume } from '../journal/lookups';
import type { Bottle } from '../records/bottle';
import { daysSpanned } from '../time/relative';
import { yearOf, type Day } from '../time/stamp';
import { isOnHand } from './onHand';
import { perBottle } from './perBottle';

// A figure that needs a missing size, price, date or wear is undefined.

/** Oldest first. */
export const wearsFrom = perBottle((_, wears) => wears);

export const costPerWear = (
  { price }: Bottle,
  wears: number,
): number | undefined =>
  price === undefined || wears === 0 ? undefined : price / wears;

export const pricePerMl = ({ price, sizeMl }: Bottle): number | undefined =>
  price === undefined || !sizeMl ? undefined : price / sizeMl;

/** From opened to emptied, both days included. */
export function daysLasted({
  openedOn,
  emptiedOn,
}: Bottle): number | undefined {
  return openedOn && emptiedOn && openedOn <= emptiedOn
    ? daysSpanned(openedOn, emptiedOn)
    : undefined;
}

/** Oldest first. */
export function bottlesOnHand(journal: Journal, perfumeId: string): Bottle[] {
  const perfume = findPerfume(journal, perfumeId);
  return bottlesOf(journal, perfumeId).filter(
    bottle => perfume && isOnHand(bottle, perfume),
  );
}

/** The same perfume's other bottles that are still sealed, oldest first. */
export const sealedBackups = (journal: Journal, bottle: Bottle): Bottle[] =>
  bottlesOnHand(journal, bottle.perfumeId).filter(
    ({ id, status }) => id !== bottle.id && status === 'unopened',
  );

const emptiesIn = oncePer((bucket: readonly Bottle[]) =>
  bucket.filter(({ status }) => status === 'empty'),
);

export const allEmpties = oncePer((bottles: Journal['bottles']) =>
  Object.values(bottles).flatMap(emptiesIn),
);

/** 7 when six others were emptied in the same year, by that day. */
export function placeAmongEmpties(
  journal: Journal,
  bottleId: string,
  day: Day,
): number {
  const newYear = `${yearOf(day)}-01-01`;
  const earlier = allEmpties(journal.bottles).filter(
    ({ id, emptiedOn = '' }) =>
      id !== bottleId && newYear <= emptiedOn && emptiedOn <= day,
  );
  return earlier.length + 1;
}
