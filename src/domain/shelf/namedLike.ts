import { oncePer } from '../cache';
import type { Perfume } from '../records/perfume';
import { fold } from '../text/fold';
import { matcherFor } from '../text/search';

const MOST_OFFERED = 3;

const titleOf = oncePer(({ name, brand = '' }: Perfume) =>
  fold(`${name}\n${brand}`),
);

/** The perfumes that someone typing this name may already have. */
export function namedLike(
  perfumes: readonly Perfume[],
  typed: string,
): Perfume[] {
  const matches = matcherFor(typed);
  return perfumes
    .filter(perfume => matches(titleOf(perfume)))
    .slice(0, MOST_OFFERED);
}
