import { oncePer } from '../cache';
import type { Bottle } from '../records/bottle';
import type { Wear } from '../records/wear';
import { compareStamps, type Stamp } from '../time/stamp';

const ASSUMED_SPRAYS = 3;
const SPRAYS_PER_ML = { fewest: 5, assumed: 12, most: 25 };
const ENOUGH_TO_LEARN = { points: 10, wears: 5 };

/** The median of a perfume's recorded sprays. It stands in where none were. */
export const usualSprays = oncePer((wears: readonly Wear[]): number => {
  const counts = wears.flatMap(wear => wear.sprays ?? []).sort((a, b) => a - b);
  const middle = (counts.length - 1) / 2;
  const below = counts[Math.floor(middle)];
  const above = counts[Math.ceil(middle)];
  return below && above ? (below + above) / 2 : ASSUMED_SPRAYS;
});

export const spraysIn = (wears: readonly Wear[], usual: number): number =>
  wears.reduce((total, wear) => total + (wear.sprays ?? usual), 0);

/** From `start` up to, but not including, `end`. */
export const wornBetween = (
  wears: readonly Wear[],
  start: Stamp,
  end?: Stamp,
): Wear[] =>
  wears.filter(
    ({ wornAt }) =>
      compareStamps(wornAt, start) >= 0 &&
      (!end || compareStamps(wornAt, end) < 0),
  );

function learnedRate(
  { readings = [] }: Bottle,
  wears: readonly Wear[],
  usual: number,
): number | undefined {
  // A rise is a refill or a correction, and what came before it says nothing.
  const first = readings
    .filter(({ pct }, index) => pct > (readings[index - 1]?.pct ?? -1))
    .at(-1);
  const last = readings.at(-1);
  if (!first || !last || first.pct - last.pct < ENOUGH_TO_LEARN.points) {
    return undefined;
  }
  const between = wornBetween(wears, first.at, last.at);
  return between.length < ENOUGH_TO_LEARN.wears
    ? undefined
    : (first.pct - last.pct) / spraysIn(between, usual);
}

/** The points of level that one spray takes. */
export function sprayRate(
  bottle: Bottle,
  wears: readonly Wear[],
  usual: number,
): number | undefined {
  const learned = learnedRate(bottle, wears, usual);
  const { sizeMl } = bottle;
  if (!sizeMl) {
    return learned;
  }
  const rateAt = (spraysPerMl: number) => 100 / (sizeMl * spraysPerMl);
  const { fewest, assumed, most } = SPRAYS_PER_ML;
  return Math.min(
    rateAt(fewest),
    Math.max(rateAt(most), learned ?? rateAt(assumed)),
  );
}
