import type { RootState } from '../store';

export const selectPerfumeBuckets = (state: RootState) =>
  state.journal.perfumes;

export const selectBottleBuckets = (state: RootState) => state.journal.bottles;

export const selectWearBuckets = (state: RootState) => state.journal.wears;
