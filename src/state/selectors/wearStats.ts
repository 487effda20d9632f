import { createSelector } from '@reduxjs/toolkit';
import { rangeOf, type Period } from '../../domain/stats/period';
import { ranking } from '../../domain/stats/ranking';
import {
  sceneBars,
  seasonBars,
  type WearBar,
} from '../../domain/stats/wearBars';
import { wearsIn, wearTallies } from '../../domain/stats/wearTallies';
import { wornNotes } from '../../domain/stats/wornLabels';
import { selectToday } from '../slices/todaySlice';
import type { RootState } from '../store';
import { selectPerfumeBuckets, selectWearBuckets } from './buckets';
import { selectSettings } from './records';

const TASTE_LENGTH = 5;

const selectRange = createSelector(
  (_: RootState, period: Period) => period,
  (state: RootState) => selectToday(state),
  rangeOf,
);

const selectTallies = createSelector(
  selectWearBuckets,
  (_: RootState, period: Period) => period,
  selectRange,
  wearTallies,
);

export const selectWearCount = (state: RootState, period: Period) =>
  wearsIn(selectTallies(state, period).all);

/** Pass `Infinity` for the whole ranking. */
export const selectRanking = createSelector(
  (state: RootState, period: Period) => selectTallies(state, period).all,
  selectPerfumeBuckets,
  selectWearBuckets,
  (_: RootState, _period: Period, limit: number) => limit,
  ranking,
);

export const selectSeasonBars = createSelector(
  selectTallies,
  selectPerfumeBuckets,
  (state: RootState) => selectSettings(state).hemisphere,
  seasonBars,
);

export const selectSceneBars = createSelector(
  selectTallies,
  selectPerfumeBuckets,
  sceneBars,
);

/** The perfumes and notes behind one season's or scene's bar. */
export const selectTaste = createSelector(
  (_: RootState, bar: WearBar) => bar.tally,
  selectPerfumeBuckets,
  selectWearBuckets,
  (tally, perfumes, wears) => ({
    perfumes: ranking(tally, perfumes, wears, TASTE_LENGTH),
    notes: wornNotes(perfumes)(tally).slice(0, TASTE_LENGTH),
  }),
);
