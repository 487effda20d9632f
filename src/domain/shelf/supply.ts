import { isLow, levelOf, type Level } from '../bottles/estimate';
import { bottlesOnHand } from '../bottles/figures';
import type { Journal } from '../journal/journal';
import { perfumeByPerfume } from '../journal/perfumeByPerfume';
import { compareByName } from '../library/alphabet';
import type { Bottle } from '../records/bottle';
import type { Names } from '../records/names';
import type { Perfume } from '../records/perfume';
import { regroup, type Groups } from '../regroup';
import { adjustSums, toMicrolitres } from './sums';

export type Standing = 'low' | 'inUse' | 'sealed';

export const STANDING_NAMES: Names<Standing> = {
  low: 'Running low',
  inUse: 'In use',
  sealed: 'Sealed',
};

const NO_SUMS = { count: 0, microlitres: 0, unsized: 0, estimated: 0 };

type Sums = typeof NO_SUMS;

/** A bottle on hand, with its share of the totals. */
export interface Holding extends Sums {
  bottle: Bottle;
  perfume: Perfume;
  level: Level;
}

export interface Supply {
  /** Lowest first, then by name. */
  groups: Groups<Standing, Holding>;
  sums: Sums;
}

const holdingsOf = (journal: Journal, perfume: Perfume): Holding[] =>
  bottlesOnHand(journal, perfume.id).map(bottle => {
    const { sizeMl = 0 } = bottle;
    const level = levelOf(journal, bottle);
    return {
      bottle,
      perfume,
      level,
      count: 1,
      microlitres: toMicrolitres((sizeMl * level.pct) / 100),
      unsized: sizeMl ? 0 : 1,
      estimated: sizeMl && level.isEstimate ? 1 : 0,
    };
  });

function standingOf({ bottle, level }: Holding): Standing {
  if (bottle.status === 'unopened') {
    return 'sealed';
  }
  return isLow(level) ? 'low' : 'inUse';
}

const lowestFirst = (a: Holding, b: Holding): number =>
  a.level.pct - b.level.pct || compareByName(a.perfume, b.perfume);

/** Every bottle on hand, and how much is left in them. */
export const supplyOf = perfumeByPerfume<Holding, Supply>(
  holdingsOf,
  { groups: new Map(), sums: NO_SUMS },
  ({ groups, sums }, difference) => ({
    groups: regroup(groups, difference, standingOf, lowestFirst),
    sums: adjustSums(sums, difference),
  }),
);
