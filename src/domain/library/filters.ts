import type { Ownership, Perfume } from '../records/perfume';
import { labelKey } from '../text/labels';

export type Filters = Pick<
  Perfume,
  'scentTypes' | 'seasons' | 'timesOfDay' | 'scenes'
> & { ownership: Ownership[] };

export const NO_FILTERS: Filters = {
  ownership: [],
  scentTypes: [],
  seasons: [],
  timesOfDay: [],
  scenes: [],
};

const GROUPS = Object.keys(NO_FILTERS) as (keyof Filters)[];

export const countFilters = (filters: Filters): number =>
  Object.values(filters).flat().length;

/** Keeps the perfumes that have one of the chosen values in every group. */
export const filterPerfumes = (
  perfumes: readonly Perfume[],
  filters: Filters,
): readonly Perfume[] =>
  GROUPS.filter(group => filters[group].length > 0).reduce((kept, group) => {
    const chosen = new Set(filters[group].map(labelKey));
    return kept.filter(perfume =>
      group === 'ownership'
        ? chosen.has(perfume.ownership)
        : perfume[group].some(value => chosen.has(labelKey(value))),
    );
  }, perfumes);
