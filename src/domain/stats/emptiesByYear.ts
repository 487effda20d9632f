import { groupBy } from '../groupBy';
import { kindOf, type Bottle, type BottleKind } from '../records/bottle';
import { UNDATED, yearMoved } from '../shelf/movements';
import { shelvesOf } from '../shelf/shelves';

export interface EmptiesOfYear {
  /** Absent for the empties with no date. */
  year?: number;
  total: number;
  byKind: Record<BottleKind, number>;
}

/** A count of each shelf. It is grouped afresh, since counting needs no sorting. */
export const emptiesByYear = (empties: readonly Bottle[]): EmptiesOfYear[] =>
  shelvesOf(groupBy(empties, yearMoved('emptied')), 'any').map(
    ({ key, items }) => {
      const byKind = { bottle: 0, decant: 0, sample: 0 };
      items.forEach(bottle => byKind[kindOf(bottle)]++);
      return {
        year: key === UNDATED ? undefined : key,
        total: items.length,
        byKind,
      };
    },
  );
