import { combineSlices, type Reducer } from '@reduxjs/toolkit';
import { COLLECTIONS } from '../domain/journal/collections';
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

const slices = combineSlices(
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

/** Also notes the day when records first change after an export, by whatever action. */
export const rootReducer: Reducer<ReturnType<typeof slices>> = (
  state,
  action,
) => {
  const next = slices(state, action);
  const isFirstChange =
    state !== undefined &&
    next.backup.unexportedSince === undefined &&
    COLLECTIONS.some(name => next.journal[name] !== state.journal[name]);
  return isFirstChange
    ? { ...next, backup: { ...next.backup, unexportedSince: next.today } }
    : next;
};
