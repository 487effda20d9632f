import { oncePer } from '../cache';
import type { Bottle } from '../records/bottle';
import { toMicrolitres, toMl } from './sums';

export interface Amount {
  count: number;
  /** Absent when none of them has a size. */
  ml?: number;
  /** How many are left out of `ml` for having no size. */
  unsized: number;
}

/** Bottles by number and by their full size. */
export const amountOf = oncePer((bottles: readonly Bottle[]): Amount => {
  let microlitres = 0;
  let unsized = 0;
  for (const { sizeMl } of bottles) {
    if (sizeMl) {
      microlitres += toMicrolitres(sizeMl);
    } else {
      unsized++;
    }
  }
  return { count: bottles.length, ml: toMl(microlitres) || undefined, unsized };
});
