import { groupBy } from '../groupBy';
import { kindOf, type Bottle, type BottleKind } from '../records/bottle';
import { yearOf } from '../time/stamp';

export interface EmptiesOfYear {
  /** Absent for the empties with no date. */
  year?: number;
  total: number;
  byKind: Record<BottleKind, number>;
}

/** Newest year first, and the undated last. */
export function emptiesByYear(empties: readonly Bottle[]): EmptiesOfYear[] {
  const years = groupBy(empties, ({ emptiedOn }) =>
    emptiedOn ? yearOf(emptiedOn) : undefined,
  );
  return [...years]
    .map(([year, bottles]) => {
      const byKind = { bottle: 0, decant: 0, sample: 0 };
      bottles.forEach(bottle => byKind[kindOf(bottle)]++);
      return { year, total: bottles.length, byKind };
    })
    .sort((a, b) => (b.year ?? 0) - (a.year ?? 0));
}
