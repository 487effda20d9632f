import { oncePer } from '../cache';
import { groupBy } from '../groupBy';
import type { Buckets } from '../journal/buckets';
import { incremental } from '../journal/incremental';
import type { Season } from '../records/perfume';
import type { Wear } from '../records/wear';
import { addTo, sumCounts, totalOf, type Counts } from './counts';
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

type Sign = 1 | -1;

function extend(
  [bulk, ...changes]: Tally,
  wears: readonly Wear[],
  sign: Sign,
): Tally {
  const change = new Map<string, number>();
  wears.forEach(wear => addTo(change, wear.perfumeId, sign));
  return bulk ? [bulk, sumCounts([...changes, change])] : [change];
}

function extendAll(
  tallies: WearTallies,
  wears: readonly Wear[],
  sign: Sign,
): WearTallies {
  function extendEach<Key>(
    previous: ReadonlyMap<Key, Tally>,
    keyOf: (wear: Wear) => Key,
  ) {
    const next = new Map(previous);
    groupBy(wears, keyOf).forEach((group, key) =>
      next.set(key, extend(previous.get(key) ?? [], group, sign)),
    );
    return next;
  }

  return wears.length === 0
    ? tallies
    : {
        all: extend(tallies.all, wears, sign),
        byNorthernSeason: extendEach(tallies.byNorthernSeason, wear =>
          northernSeasonOf(wear.wornAt),
        ),
        byScene: extendEach(tallies.byScene, wear => wear.scene ?? ''),
      };
}

const runningTallies = () =>
  incremental<Wear, WearTallies>(NO_WEARS, (previous, { removed, added }) =>
    extendAll(extendAll(previous, removed, -1), added, 1),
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
