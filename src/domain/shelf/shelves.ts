import { kindOf, type Bottle, type BottleKind } from '../records/bottle';
import type { Names } from '../records/names';
import type { Groups } from '../regroup';
import { sectionsOf, type Section } from '../sections';

/** A year's empties. */
export type Shelf = Section<number, Bottle>;

export type KindFilter = BottleKind | 'any';

export const KIND_FILTER_NAMES: Names<KindFilter> = {
  any: 'All kinds',
  bottle: 'Bottles',
  decant: 'Decants',
  sample: 'Samples',
};

export const isOfKind = (bottle: Bottle, kind: KindFilter): boolean =>
  kind === 'any' || kind === kindOf(bottle);

/** Newest year first, and the undated last. */
export const shelvesOf = (
  years: Groups<number, Bottle>,
  kind: KindFilter,
): Shelf[] =>
  sectionsOf(
    [...years.keys()].sort((a, b) => b - a),
    year => years.get(year)?.filter(bottle => isOfKind(bottle, kind)),
  );
