import type {
  Bottle,
  BottleKind,
  Reading,
} from '../../src/domain/records/bottle';
import type { Perfume } from '../../src/domain/records/perfume';
import type { Wear } from '../../src/domain/records/wear';
import { dayOf } from '../../src/domain/time/stamp';
import type { BottlePlan } from './plans';
import { simulateWears } from './simulateWears';
import type { World } from './world';

export const HOME_CURRENCY = 'EUR';

const FEWEST_WEARS_BETWEEN_READINGS = 12;

const kindFor = (sizeMl: number): BottleKind =>
  sizeMl < 5 ? 'sample' : sizeMl < 15 ? 'decant' : 'bottle';

/** Now and then the collector holds the bottle to the light. */
function readingsOver(wears: Wear[], left: number): Reading[] {
  const gap = Math.max(
    FEWEST_WEARS_BETWEEN_READINGS,
    Math.ceil(wears.length * 0.29),
  );
  const perWear = (100 - left) / wears.length;
  return wears
    .slice(0, -1)
    .map((wear, index) => ({
      at: wear.wornAt,
      pct: Math.ceil(100 - perWear * (index + 1)),
    }))
    .filter((_, index) => (index + 1) % gap === 0);
}

export function simulateBottle(
  world: World,
  perfume: Perfume,
  { acquired, use, parted, currency = HOME_CURRENCY, ...details }: BottlePlan,
): { bottle: Bottle; wears: Wear[] } {
  const id = world.id();
  const wears = use ? simulateWears(world, perfume, id, use) : [];
  const lastEvening = world.stamp(use?.until ?? 1, '23:00');

  const first: Reading =
    acquired === undefined
      ? { at: perfume.createdAt, pct: 0 }
      : { at: world.stamp(acquired, '00:00'), pct: 100 };
  const later = use ? readingsOver(wears, use.left) : [];
  if (use?.left === 0) {
    later.push({ at: lastEvening, pct: 0 });
  }
  const latest = later.at(-1) ?? first;

  const bottle: Bottle = {
    id,
    perfumeId: perfume.id,
    kind: kindFor(details.sizeMl),
    ...details,
    currency,
    status: latest.pct === 0 ? 'empty' : use ? 'in_use' : 'unopened',
    remainingPct: latest.pct,
    readings: [first, ...later],
    ...(acquired !== undefined && { acquiredOn: dayOf(first.at) }),
    ...(use && { openedOn: dayOf(world.stamp(use.from, '12:00')) }),
    ...(use?.left === 0 && { emptiedOn: dayOf(lastEvening) }),
    ...(parted && { parted: { how: parted, on: dayOf(lastEvening) } }),
    updatedAt: parted ? lastEvening : latest.at,
  };
  return { bottle, wears };
}
