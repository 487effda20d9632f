import {
  createSlice,
  original,
  type Draft,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {
  dropReading,
  putBottle,
  recordFinish,
  recordLevel,
  recordParting,
  removeBottle,
  reopen,
  restoreBottle,
} from '../../domain/bottles/bottleRules';
import { emptyJournal, type Journal } from '../../domain/journal/journal';
import { putPerfume, removePerfume } from '../../domain/perfumes/perfumeRules';
import type { Settings } from '../../domain/records/settings';
import {
  putWear,
  removeWear,
  restoreWear,
  takeBackWear,
} from '../../domain/wears/wearRules';

// Rules get the journal itself: Immer's draft is slow to scan and misses every cache.
const by =
  <Payload>(rule: (journal: Journal, payload: Payload) => Journal) =>
  (draft: Draft<Journal>, { payload }: PayloadAction<Payload>): Journal =>
    rule(original(draft) ?? draft, payload);

export const journalSlice = createSlice({
  name: 'journal',
  initialState: emptyJournal('USD'),
  reducers: {
    journalReplaced: (_, { payload }: PayloadAction<Journal>) => payload,
    backupMerged: (_, { payload }: PayloadAction<Journal>) => payload,
    settingsChanged: by((journal, changes: Partial<Settings>) => ({
      ...journal,
      settings: { ...journal.settings, ...changes },
    })),

    perfumeSaved: by(putPerfume),
    perfumeDeleted: by(removePerfume),

    bottleSaved: by(putBottle),
    bottleDeleted: by(removeBottle),
    levelUpdated: by(recordLevel),
    readingRemoved: by(dropReading),
    finishAnswered: by(recordFinish),
    bottleRestored: by(restoreBottle),
    bottleReopened: by(reopen),
    partingChanged: by(recordParting),

    wearSaved: by(putWear),
    wearUndone: by(takeBackWear),
    wearDeleted: by(removeWear),
    wearRestored: by(restoreWear),
  },
});

export const {
  journalReplaced,
  backupMerged,
  settingsChanged,
  perfumeSaved,
  perfumeDeleted,
  bottleSaved,
  bottleDeleted,
  levelUpdated,
  readingRemoved,
  finishAnswered,
  bottleRestored,
  bottleReopened,
  partingChanged,
  wearSaved,
  wearUndone,
  wearDeleted,
  wearRestored,
} = journalSlice.actions;
