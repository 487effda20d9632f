import { combineSlices } from '@reduxjs/toolkit';
import { assistantSlice } from './slices/assistantSlice';
import { backupSlice } from './slices/backupSlice';
import { calendarSlice } from './slices/calendarSlice';
import { draftsSlice } from './slices/draftsSlice';
import { finishingSlice } from './slices/finishingSlice';
import { importerSlice } from './slices/importerSlice';
import { journalSlice } from './slices/journalSlice';
import { librarySlice } from './slices/librarySlice';
import { shareSlice } from './slices/shareSlice';
import { shelfSlice } from './slices/shelfSlice';
import { statsSlice } from './slices/statsSlice';
import { storageSlice } from './slices/storageSlice';
import { todaySlice } from './slices/todaySlice';
import { videoSlice } from './slices/videoSlice';

export const rootReducer = combineSlices(
  assistantSlice,
  backupSlice,
  calendarSlice,
  draftsSlice,
  finishingSlice,
  importerSlice,
  journalSlice,
  librarySlice,
  shareSlice,
  shelfSlice,
  statsSlice,
  storageSlice,
  todaySlice,
  videoSlice,
);
