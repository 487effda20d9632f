import { createSelector } from '@reduxjs/toolkit';
import type { CalendarMode } from '../../domain/calendar/mode';
import { bottleEntries, wearEntries } from '../../domain/calendar/monthEntries';
import type { Month } from '../../domain/time/stamp';
import type { RootState } from '../store';
import { selectBottleBuckets, selectPerfumeBuckets } from './buckets';

const selectWearEntries = createSelector(
  selectPerfumeBuckets,
  (state: RootState, month: Month) => state.journal.wears[month],
  wearEntries,
);

const selectBottleEntries = createSelector(
  selectPerfumeBuckets,
  selectBottleBuckets,
  (_: RootState, month: Month) => month,
  bottleEntries,
);

export const selectMonthEntries = (
  state: RootState,
  month: Month,
  mode: CalendarMode,
) =>
  mode === 'wear'
    ? selectWearEntries(state, month)
    : selectBottleEntries(state, month);
