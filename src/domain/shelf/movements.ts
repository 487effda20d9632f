import { dayGone } from '../bottles/onHand';
import type { Buckets } from '../journal/buckets';
import { incremental } from '../journal/incremental';
import type { Bottle } from '../records/bottle';
import { valuesOf, type Names } from '../records/names';
import { regroup, type Groups } from '../regroup';
import { compareText } from '../text/fold';
import { yearOf, type Day } from '../time/stamp';
import { amountOf, type Amount } from './amount';

export type Movement = 'acquired' | 'emptied' | 'parted';

export const MOVEMENT_NAMES: Names<Movement> = {
  acquired: 'Acquired',
  emptied: 'Emptied',
  parted: 'Parted with',
};

export const MOVEMENTS = valuesOf(MOVEMENT_NAMES);

/** The year of whatever has no date, which so comes before all others. */
export const UNDATED = 0;

const NO_BOTTLES: readonly Bottle[] = [];

export const dayMoved = (
  movement: Movement,
  bottle: Bottle,
): Day | undefined =>
  movement === 'acquired' ? bottle.acquiredOn : dayGone(bottle);

export const yearMoved = (movement: Movement) => (bottle: Bottle) => {
  const day = dayMoved(movement, bottle);
  return day ? yearOf(day) : UNDATED;
};

function byYear(movement: Movement, hasMoved: (bottle: Bottle) => boolean) {
  const movedOn = (bottle: Bottle) => dayMoved(movement, bottle);
  const newestFirst = (a: Bottle, b: Bottle) =>
    compareText(movedOn(b) ?? '', movedOn(a) ?? '') ||
    compareText(b.readings?.[0]?.at ?? '', a.readings?.[0]?.at ?? '') ||
    compareText(a.id, b.id);

  return incremental<Bottle, Groups<number, Bottle>>(
    new Map(),
    (previous, { removed, added }) =>
      regroup(
        previous,
        { removed: removed.filter(hasMoved), added: added.filter(hasMoved) },
        yearMoved(movement),
        newestFirst,
      ),
  );
}

/** The bottles that came or went in each year, newest first. */
export const BY_YEAR = {
  acquired: byYear('acquired', () => true),
  emptied: byYear('emptied', ({ status }) => status === 'empty'),
  parted: byYear(
    'parted',
    ({ status, parted }) => status !== 'empty' && parted !== undefined,
  ),
};

export const movedIn = (
  bottles: Buckets<Bottle>,
  movement: Movement,
  year: number,
): readonly Bottle[] => BY_YEAR[movement](bottles).get(year) ?? NO_BOTTLES;

export type InAndOut = Record<Movement, Amount>;

export const inAndOut = (bottles: Buckets<Bottle>, year: number): InAndOut => ({
  acquired: amountOf(movedIn(bottles, 'acquired', year)),
  emptied: amountOf(movedIn(bottles, 'emptied', year)),
  parted: amountOf(movedIn(bottles, 'parted', year)),
});

/** From 0 to 1: by ml, or by count when one of them has no size to compare. */
export function shareOfMost(figures: InAndOut, movement: Movement): number {
  const amounts = Object.values(figures);
  const byMl = amounts.every(({ count, ml }) => ml || count === 0);
  const measure = ({ count, ml = 0 }: Amount) => (byMl ? ml : count);
  return measure(figures[movement]) / (Math.max(...amounts.map(measure)) || 1);
}

/** This year and every one in which a bottle came or went, newest first. */
export function activeYears(bottles: Buckets<Bottle>, today: Day): number[] {
  const years = MOVEMENTS.flatMap(name => [...BY_YEAR[name](bottles).keys()]);
  return [...new Set([yearOf(today), ...years])].sort((a, b) => b - a);
}
