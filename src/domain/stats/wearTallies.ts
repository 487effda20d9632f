import { oncePer } from '../cache';
import type { Buckets } from '../journal/buckets';
import { incremental } from '../journal/incremental';
import type { Season } from '../records/perfume';
import type { Wear } from '../records/wear';
import { sumCounts, totalOf, type Counts } from './counts';
import { wearsWithin, type DayRange, type Period } from './period';
import { northernSeasonOf } from './season';

/**
 * Wears per perfume, as parts that add up: the bulk that was counted first, and
 * the few changes since. Whatever is worked out from the bulk stays cached.
 */
export type Tally = readonly Counts[];

export interface WearTallies {
  all: Tally;
  byNorthernSeason: ReadonlyMap<Season, Tally>;
  /** Under each spelling of a scene, and under '' for none. */
  byScene: ReadonlyMap<string, Tally>;
}

const NO_WEARS: WearTallies = {
  all: [],
  byNorthernSeason: new Map(),
  byScene: new Map(),
};

const extend = ([bulk, ...since]: Tally, change: Counts): Tally =>
  bulk ? [bulk, sumCounts([...since, change])] : [change];

function extendEach<Key>(
  tallies: ReadonlyMap<Key, Tally>,
  changes: ReadonlyMap<Key, Counts>,
) {
  const next = new Map(tallies);
  changes.forEach((change, key) =>
    next.set(key, extend(tallies.get(key) ?? [], change)),
  );
  return next;
}

function withWears(
  tallies: WearTallies,
  wears: readonly Wear[],
  sign: 1 | -1,
): WearTallies {
  if (wears.length === 0) {
    return tallies;
  }
  const seasons = new Map<Season, Map<string, number>>();
  const scenes = new Map<string, Map<string, number>>();

  // It runs twice for every wear in the journal, so it calls nothing of ours.
  function count<Key>(
    groups: Map<Key, Map<string, number>>,
    key: Key,
    id: string,
  ) {
    const counts = groups.get(key);
    if (counts) {
      counts.set(id, (counts.get(id) ?? 0) + sign);
    } else {
      groups.set(key, new Map([[id, sign]]));
    }
  }
  wears.forEach(({ perfumeId, wornAt, scene = '' }) => {
    count(seasons, northernSeasonOf(wornAt), perfumeId);
    count(scenes, scene, perfumeId);
  });

  return {
    all: extend(tallies.all, sumCounts([...seasons.values()])),
    byNorthernSeason: extendEach(tallies.byNorthernSeason, seasons),
    byScene: extendEach(tallies.byScene, scenes),
  };
}

const runningTallies = () =>
  incremental<Wear, WearTallies>(NO_WEARS, (previous, { removed, added }) =>
    withWears(withWears(previous, removed, -1), added, 1),
  );

// One for each period, so that going back to a period costs only what is new.
const RUNNING = {
  month: runningTallies(),
  quarter: runningTallies(),
  year: runningTallies(),
  all: runningTallies(),
};

export const wearTallies = (
  wears: Buckets<Wear>,
  period: Period,
  range: DayRange | undefined,
): WearTallies => RUNNING[period](range ? wearsWithin(wears, range) : wears);

const totalOfPart = oncePer<Counts, number>(totalOf);

export const wearsIn = (tally: Tally): number =>
  tally.reduce((total, part) => total + totalOfPart(part), 0);
