import { cachedIn, oncePer } from '../cache';
import type { Journal } from '../journal/journal';
import {
  bottlesByPerfume,
  perfumesById,
  wearsByPerfume,
} from '../journal/lookups';
import { mergeSorted } from '../mergeSorted';
import type { Names } from '../records/names';
import type { Perfume } from '../records/perfume';
import { perfumesByName } from './alphabet';

export type LibrarySort =
  'name' | 'rating' | 'lastWorn' | 'wearCount' | 'acquired';

export const SORT_NAMES: Names<LibrarySort> = {
  name: 'Name',
  rating: 'Rating',
  lastWorn: 'Last worn',
  wearCount: 'Wear count',
  acquired: 'Acquired date',
};

type Order = (journal: Journal) => readonly Perfume[];

interface Scored<Facts> {
  perfume: Perfume;
  placeByName: number;
  facts: Facts | undefined;
  score: number;
}

const MISSING = Number.MIN_SAFE_INTEGER;

/** Highest first, then by name. Only perfumes whose facts changed are placed again. */
function highestFirst<Facts>(
  indexOf: (journal: Journal) => ReadonlyMap<string, Facts>,
  scoreOf: (facts: Facts) => number | undefined,
): Order {
  const rankingOf = oncePer((byName: readonly Perfume[]) => ({
    orders: new WeakMap<object, readonly Perfume[]>(),
    latest: byName.map((perfume, placeByName): Scored<Facts> => ({
      perfume,
      placeByName,
      facts: undefined,
      score: MISSING,
    })),
  }));

  return journal => {
    const ranking = rankingOf(perfumesByName(journal.perfumes));
    const index = indexOf(journal);

    return cachedIn(ranking.orders, index, () => {
      const kept: Scored<Facts>[] = [];
      const moved: Scored<Facts>[] = [];
      ranking.latest.forEach(entry => {
        const facts = index.get(entry.perfume.id);
        if (facts === entry.facts) {
          kept.push(entry);
        } else {
          moved.push({
            ...entry,
            facts,
            score:
              (facts === undefined ? undefined : scoreOf(facts)) ?? MISSING,
          });
        }
      });
      ranking.latest = mergeSorted(
        kept,
        moved,
        (a, b) => b.score - a.score || a.placeByName - b.placeByName,
      );
      return ranking.latest.map(({ perfume }) => perfume);
    });
  };
}

const timeOf = (when: string | undefined) =>
  when ? Date.parse(when) : undefined;

const ORDERS: Record<LibrarySort, Order> = {
  name: ({ perfumes }) => perfumesByName(perfumes),
  rating: highestFirst(
    ({ perfumes }) => perfumesById(perfumes),
    perfume => perfume.rating,
  ),
  lastWorn: highestFirst(
    ({ wears }) => wearsByPerfume(wears),
    wears => timeOf(wears.at(-1)?.wornAt),
  ),
  wearCount: highestFirst(
    ({ wears }) => wearsByPerfume(wears),
    wears => wears.length,
  ),
  acquired: highestFirst(
    ({ bottles }) => bottlesByPerfume(bottles),
    bottles => timeOf(bottles.at(-1)?.acquiredOn),
  ),
};

export const sortedPerfumes = (
  journal: Journal,
  sort: LibrarySort,
): readonly Perfume[] => ORDERS[sort](journal);
