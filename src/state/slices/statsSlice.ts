import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Period } from '../../domain/stats/period';

// The shortest period that has all four seasons in it.
const initialState: { period: Period } = { period: 'year' };

export const statsSlice = createSlice({
  name: 'stats',
  initialState,
  reducers: {
    periodChosen(stats, { payload }: PayloadAction<Period>) {
      stats.period = payload;
    },
  },
  selectors: { selectPeriod: stats => stats.period },
});

export const { periodChosen } = statsSlice.actions;
export const { selectPeriod } = statsSlice.selectors;
