import { oncePer } from '../cache';
import type { Perfume } from '../records/perfume';
import { fold } from '../text/fold';
import { matcherFor } from '../text/search';

const wordsOf = oncePer((perfume: Perfume) =>
  fold(
    [
      perfume.name,
      perfume.brand,
      perfume.perfumer,
      ...perfume.topNotes,
      ...perfume.middleNotes,
      ...perfume.baseNotes,
    ].join('\n'),
  ),
);

const wordsIn = oncePer((perfumes: readonly Perfume[]) =>
  perfumes.map(wordsOf),
);

/** Looks in the name, brand, perfumer and notes. */
export function searchPerfumes(
  perfumes: readonly Perfume[],
  search: string,
): readonly Perfume[] {
  if (search.trim() === '') {
    return perfumes;
  }
  const matches = matcherFor(search);
  const words = wordsIn(perfumes);
  return perfumes.filter((_, index) => matches(words[index] ?? ''));
}
