import { groupBy } from '../../src/domain/groupBy';
import type { JournalContents } from '../../src/domain/journal/journal';
import { BUY_AGAIN_ANSWERS, PARTINGS } from '../../src/domain/records/bottle';
import type { Day } from '../../src/domain/time/stamp';
import { times, type Chance } from './chance';
import { inventPerfume } from './inventPerfume';
import { sealed, WEARS_PER_ML, worn, type BottlePlan } from './plans';
import { simulateJournal } from './simulateJournal';
import { createWorld } from './world';

export interface JournalRecipe {
  seed: number;
  perfumes: number;
  bottles: number;
  wears: number;
  today: Day;
}

const TEN_YEARS = 3650;
const SIZES = [2, 5, 10, 30, 50, 100];
const LARGEST_SIZE = 200;
const SHARE_WITH_BOTTLES = 0.9;

const purchase = (chance: Chance, sizeMl: number) => ({
  currency: chance.favour(['EUR', 'EUR', 'USD', 'GBP']),
  ...(chance.odds(0.9) && { price: (sizeMl * chance.between(90, 350)) / 100 }),
});

/** One perfume's bottles, each opened when the one before it runs out. */
function planBottles(
  chance: Chance,
  count: number,
  allWears: number,
): BottlePlan[] {
  const backups = count > 1 && chance.odds(0.3) ? 1 : 0;
  const opened = Math.min(count - backups, allWears);
  const span = chance.between(chance.odds(0.6) ? 3000 : 400, TEN_YEARS);
  const share = (total: number, turn: number) =>
    Math.round((total * turn) / opened);

  return times(count, turn => {
    if (turn >= opened) {
      const sizeMl = chance.pick(SIZES);
      return sealed(sizeMl, chance.between(1, span), purchase(chance, sizeMl));
    }
    const wears = share(allWears, turn + 1) - share(allWears, turn);
    const from = span - share(span - 1, turn);
    const until = span - share(span - 1, turn + 1);
    const usedMl = wears / WEARS_PER_ML;
    const sizes = [...SIZES.filter(size => size > usedMl), LARGEST_SIZE];

    if (turn < opened - 1) {
      const sizeMl = Math.min(...sizes);
      const buyAgain = chance.favour(BUY_AGAIN_ANSWERS);
      const details = { ...purchase(chance, sizeMl), buyAgain };
      return worn(sizeMl, { from, until, wears }, details);
    }
    const sizeMl = chance.favour(sizes);
    const left = Math.max(5, Math.floor(100 * (1 - usedMl / sizeMl)));
    const lastWorn = chance.between(1, Math.ceil(from / wears));
    return {
      ...worn(sizeMl, { from, until: lastWorn, wears, left }),
      ...purchase(chance, sizeMl),
      ...(chance.odds(0.04) && { parted: chance.pick(PARTINGS) }),
    };
  });
}

/** Ten years of a collector's life, with exactly as many records as asked. */
export function generateJournal(recipe: JournalRecipe): JournalContents {
  const world = createWorld(recipe.seed, recipe.today);
  const owned = times(
    Math.min(recipe.bottles, Math.ceil(recipe.perfumes * SHARE_WITH_BOTTLES)),
    index => index,
  );
  const deal = (count: number) => {
    const hands = groupBy(
      times(count, () => world.favour(owned)),
      index => index,
    );
    return (index: number) => hands.get(index)?.length ?? 0;
  };
  const extraBottles = deal(recipe.bottles - owned.length);
  const wears = deal(recipe.wears);

  return simulateJournal(
    world,
    times(recipe.perfumes, index => ({
      ...inventPerfume(world, index),
      ...(index < owned.length
        ? {
            ownership: 'owned',
            bottles: planBottles(world, 1 + extraBottles(index), wears(index)),
          }
        : { ownership: 'wishlist', bottles: [] }),
    })),
  );
}
