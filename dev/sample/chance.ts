import { v4 } from 'uuid';

export type Chance = ReturnType<typeof seededChance>;

const MODULUS = 2 ** 31 - 1;

/** Random choices that repeat for the same seed (Lehmer's generator). */
export function seededChance(seed: number) {
  let state = ((Math.abs(seed) * 7_919_993) % (MODULUS - 1)) + 1;

  const fraction = () => {
    state = (state * 48_271) % MODULUS;
    return state / MODULUS;
  };
  const between = (low: number, high: number) =>
    low + Math.floor(fraction() * (high - low + 1));
  const at = <Item>(items: readonly Item[], place: number) =>
    items[Math.floor(place * items.length)] as Item;

  return {
    between,
    odds: (probability: number) => fraction() < probability,
    pick: <Item>(items: readonly Item[]) => at(items, fraction()),
    /** Leans towards the first items, as people do towards their favourites. */
    favour: <Item>(items: readonly Item[]) => at(items, fraction() ** 2),
    id: () => v4({ random: new Uint8Array(16).map(() => between(0, 255)) }),
  };
}

export const times = <Item>(count: number, make: (index: number) => Item) =>
  Array.from({ length: count }, (_, index) => make(index));
