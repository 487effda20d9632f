import { oncePer } from '../cache';
import { groupBy } from '../groupBy';
import type { Buckets } from '../journal/buckets';
import { perfumesById, wearsByPerfume } from '../journal/lookups';
import { compareByName } from '../library/alphabet';
import type { Perfume } from '../records/perfume';
import type { Wear } from '../records/wear';
import { instantOf } from '../time/stamp';
import { addTo, leadersOf, sumCounts, type Counts } from './counts';
import type { Tally } from './wearTallies';

export interface RankedPerfume {
  perfume: Perfume;
  wears: number;
}

const tiersOf = oncePer((counts: Counts) =>
  [...groupBy([...counts.keys()], id => counts.get(id) ?? 0)].sort(
    ([a], [b]) => b - a,
  ),
);

/** Only a perfume that led the bulk, or has changed since, can be leading now. */
function contendersIn(
  [bulk = new Map(), ...since]: Tally,
  limit: number,
): Counts {
  const changes = sumCounts(since);
  const contenders = new Map<string, number>();
  for (const [wears, ids] of tiersOf(bulk)) {
    if (contenders.size >= limit) {
      break;
    }
    ids.filter(id => !changes.has(id)).forEach(id => contenders.set(id, wears));
  }
  changes.forEach((change, id) =>
    addTo(contenders, id, (bulk.get(id) ?? 0) + change),
  );
  return contenders;
}

/** Most worn first. A tie goes to the one worn last, and then by name. */
export function ranking(
  tally: Tally,
  perfumes: Buckets<Perfume>,
  allWears: Buckets<Wear>,
  limit: number,
): RankedPerfume[] {
  const byId = perfumesById(perfumes);
  const histories = wearsByPerfume(allWears);

  return leadersOf(contendersIn(tally, limit), limit)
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
        compareByName(a.perfume, b.perfume),
    )
    .slice(0, limit);
}
