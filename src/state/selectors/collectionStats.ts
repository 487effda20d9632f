import { createSelector } from '@reduxjs/toolkit';
import { allEmpties } from '../../domain/bottles/figures';
import { bestValues } from '../../domain/stats/bestValue';
import { emptiesByYear } from '../../domain/stats/emptiesByYear';
import { mostRebought } from '../../domain/stats/mostRebought';
import { collectionSummary } from '../../domain/stats/summary';
import { topList, type TopList } from '../../domain/stats/topLists';
import type { RootState } from '../store';
import { selectBottleBuckets, selectPerfumeBuckets } from './buckets';
import { selectSettings } from './records';

export const selectCollectionSummary = createSelector(
  selectPerfumeBuckets,
  selectBottleBuckets,
  (state: RootState) => selectSettings(state).defaultCurrency,
  collectionSummary,
);

export const selectTopList = createSelector(
  selectPerfumeBuckets,
  (_: RootState, list: TopList) => list,
  topList,
);

const selectEmpties = (state: RootState) => allEmpties(state.journal.bottles);

export const selectEmptiesByYear = createSelector(selectEmpties, emptiesByYear);

export const selectMostRebought = createSelector(
  selectPerfumeBuckets,
  selectBottleBuckets,
  mostRebought,
);

export const selectBestValues = createSelector(
  (state: RootState) => state.journal,
  selectEmpties,
  bestValues,
);
