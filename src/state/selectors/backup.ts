import { createSelector } from '@reduxjs/toolkit';
import { shiftDay } from '../../domain/time/stamp';
import { selectToday } from '../slices/todaySlice';
import type { RootState } from '../store';

const DAYS_UNTIL_DUE = 30;

export const selectLastExportAt = (state: RootState) =>
  state.backup.lastExportAt;

export const selectUnexportedSince = (state: RootState) =>
  state.backup.unexportedSince;

export const selectBackupDue = createSelector(
  [selectUnexportedSince, selectToday],
  (since, today) =>
    since !== undefined && shiftDay(since, DAYS_UNTIL_DUE) <= today,
);
