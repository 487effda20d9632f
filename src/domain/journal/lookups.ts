import type { Bottle } from '../records/bottle';
import type { Perfume } from '../records/perfume';
import type { Wear } from '../records/wear';
import { regroup, type Groups } from '../regroup';
import { compareText } from '../text/fold';
import type { Identified } from './buckets';
import { incremental } from './incremental';
import { compareWears, type Journal } from './journal';

const NONE: readonly never[] = [];

const indexById = <Item extends Identified>() =>
  incremental<Item, ReadonlyMap<string, Item>>(
    new Map(),
    (previous, { removed, added }) => {
      const index = new Map(previous);
      removed.forEach(item => index.delete(item.id));
      added.forEach(item => index.set(item.id, item));
      return index;
    },
  );

/** A perfume's list keeps its identity until one of its own records changes. */
const indexByPerfume = <Item extends { perfumeId: string }>(
  compare: (a: Item, b: Item) => number,
) =>
  incremental<Item, Groups<string, Item>>(new Map(), (previous, difference) =>
    regroup(previous, difference, item => item.perfumeId, compare),
  );

// An undated bottle has always been there. Same-day ones go by their first reading.
const compareBottles = (a: Bottle, b: Bottle): number =>
  compareText(a.acquiredOn ?? '', b.acquiredOn ?? '') ||
  compareText(a.readings?.[0]?.at ?? '', b.readings?.[0]?.at ?? '') ||
  compareText(a.id, b.id);

export const perfumesById = indexById<Perfume>();
const bottlesById = indexById<Bottle>();
export const bottlesByPerfume = indexByPerfume(compareBottles);
export const wearsByPerfume = indexByPerfume(compareWears);

export const findPerfume = (
  journal: Journal,
  id: string,
): Perfume | undefined => perfumesById(journal.perfumes).get(id);

export const findBottle = (journal: Journal, id: string): Bottle | undefined =>
  bottlesById(journal.bottles).get(id);

/** Oldest first. */
export const bottlesOf = (
  journal: Journal,
  perfumeId: string,
): readonly Bottle[] =>
  bottlesByPerfume(journal.bottles).get(perfumeId) ?? NONE;

/** Oldest first. */
export const wearsOf = (journal: Journal, perfumeId: string): readonly Wear[] =>
  wearsByPerfume(journal.wears).get(perfumeId) ?? NONE;

/** Wears are found through their perfume, which spares an index of them all. */
export type WearRef = Pick<Wear, 'id' | 'perfumeId'>;

export const findWear = (journal: Journal, ref: WearRef): Wear | undefined =>
  wearsOf(journal, ref.perfumeId).find(wear => wear.id === ref.id);
