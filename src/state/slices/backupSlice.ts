import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { dayOf, type Day, type Stamp } from '../../domain/time/stamp';

interface BackupState {
  lastExportAt?: Stamp;
  /** The day of the oldest change that no export holds. */
  unexportedSince?: Day;
}

const initialState: BackupState = {};

export const backupSlice = createSlice({
  name: 'backup',
  initialState,
  reducers: {
    backupExported: (
      _,
      { payload }: PayloadAction<{ at: Stamp; changedMeanwhile: boolean }>,
    ) => ({
      lastExportAt: payload.at,
      unexportedSince: payload.changedMeanwhile ? dayOf(payload.at) : undefined,
    }),
  },
});

export const { backupExported } = backupSlice.actions;
