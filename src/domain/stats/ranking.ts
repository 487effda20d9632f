import type { Buckets } from '../journal/buckets';
import { perfumesById, wearsByPerfume } from '../journal/lookups';
import type { Perfume } from '../records/perfume';
import type { Wear } from '../records/wear';
import { compareText, fold } from '../text/fold';
import { instantOf } from '../time/stamp';
import { leadersOf, sumCounts } from './counts';
import type { Tally } from './wearTallies';

export interface RankedPerfume {
  perfume: Perfume;
  wears: number;
}

export const compareNames = (a: Perfume, b: Perfume): number =>
  compareText(fold(a.name), fold(b.name)) || compareText(a.id, b.id);

/** Most worn first. A tie goes to the one worn last, and then by name. */
export function ranking(
  tally: Tally,
  perfumes: Buckets<Perfume>,
  allWears: Buckets<Wear>,
  limit: number,
): RankedPerfume[] {
  const byId = perfumesById(perfumes);
  const histories = wearsByPerfume(allWears);

  return leadersOf(sumCounts(tally), limit)
    .flatMap(([id, wears]) => {
      const perfume = byId.get(id);
      const latest = histories.get(id)?.at(-1);
      return perfume && latest
        ? { perfume, wears, lastWorn: instantOf(latest.wornAt) }
        : [];
    })
    .sort(
      (a, b) =>
        b.wears - a.wears ||
        b.lastWorn - a.lastWorn ||
        compareNames(a.perfume, b.perfume),
    )
    .slice(0, limit);
}
