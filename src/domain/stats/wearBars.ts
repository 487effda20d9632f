import { groupBy } from '../groupBy';
import type { Buckets } from '../journal/buckets';
import { SEASON_NAMES } from '../records/names';
import { SEASONS, type Perfume, type Season } from '../records/perfume';
import type { Hemisphere } from '../records/settings';
import { labelKey } from '../text/labels';
import { meanwhileInTheNorth } from './season';
import { topLabels } from './topLabels';
import { wearsIn, type Tally, type WearTallies } from './wearTallies';
import { wornScentTypes } from './wornLabels';

export interface WearBar<Key extends string = string> {
  key: Key;
  label: string;
  wears: number;
  /** The one worn most. Absent when no perfume worn has a scent type. */
  scentType?: string;
  tally: Tally;
}

const figuresOf = (tally: Tally, perfumes: Buckets<Perfume>) => ({
  wears: wearsIn(tally),
  scentType: wornScentTypes(perfumes)(tally)[0]?.label,
  tally,
});

/** All four, from spring to winter. */
export const seasonBars = (
  { byNorthernSeason }: WearTallies,
  perfumes: Buckets<Perfume>,
  hemisphere: Hemisphere,
): WearBar<Season>[] =>
  SEASONS.map(season => ({
    key: season,
    label: SEASON_NAMES[season],
    ...figuresOf(
      byNorthernSeason.get(meanwhileInTheNorth(season, hemisphere)) ?? [],
      perfumes,
    ),
  }));

/** The scenes that have wears, most worn first, and then "No scene". */
export function sceneBars(
  { byScene }: WearTallies,
  perfumes: Buckets<Perfume>,
): WearBar[] {
  const wearsBySpelling = new Map<string, number>();
  byScene.forEach((tally, scene) => wearsBySpelling.set(scene, wearsIn(tally)));
  const spellings = groupBy([...byScene], ([scene]) => labelKey(scene));

  return topLabels(wearsBySpelling)
    .filter(({ count }) => count > 0)
    .map(({ label }) => {
      const key = labelKey(label);
      const tally = (spellings.get(key) ?? [])
        .map(([, ofSpelling]) => ofSpelling)
        .reduce((all, more) => all.concat(more));
      return { key, label: label || 'No scene', ...figuresOf(tally, perfumes) };
    })
    .sort((a, b) => Number(a.key === '') - Number(b.key === ''));
}
