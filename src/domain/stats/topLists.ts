import type { Buckets } from '../journal/buckets';
import type { Names } from '../records/names';
import type { Perfume } from '../records/perfume';
import { uniqueLabels } from '../text/labels';
import { oncePer } from '../cache';
import { runningCounts } from './counts';
import { topLabels, type LabelCount } from './topLabels';

export const TOP_LISTS = [
  'notes',
  'scentTypes',
  'brands',
  'perfumers',
] as const;

export type TopList = (typeof TOP_LISTS)[number];

export const TOP_LIST_NAMES: Names<TopList> = {
  notes: 'Most common notes',
  scentTypes: 'Most common scent types',
  brands: 'Most common brands',
  perfumers: 'Most common perfumers',
};

const LENGTH = 10;

export type LabelsOf = (perfume: Perfume) => readonly string[];

// A label counts once per perfume, even a note that is in two layers.
export const distinctNotes: LabelsOf = oncePer(perfume =>
  uniqueLabels(perfume.topNotes.concat(perfume.middleNotes, perfume.baseNotes)),
);

export const distinctScentTypes: LabelsOf = oncePer(perfume =>
  uniqueLabels(perfume.scentTypes),
);

const inCollection = (labelsOf: LabelsOf) =>
  runningCounts((perfume: Perfume) =>
    perfume.ownership === 'wishlist' ? [] : labelsOf(perfume),
  );

const COUNTERS = {
  notes: inCollection(distinctNotes),
  scentTypes: inCollection(distinctScentTypes),
  brands: inCollection(({ brand }) => (brand ? [brand] : [])),
  perfumers: inCollection(({ perfumer }) =>
    perfumer ? uniqueLabels(perfumer.split(/[,;&]/)) : [],
  ),
};

export const topList = (
  perfumes: Buckets<Perfume>,
  list: TopList,
): LabelCount[] => topLabels(COUNTERS[list](perfumes), LENGTH);
