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
} from '../../domain/bottles/bottleRules';
import { emptyJournal, type Journal } from '../../domain/journal/journal';
import { putPerfume, removePerfume } from '../../domain/perfumes/perfumeRules';
import type { Settings } from '../../domain/records/settings';
import { putWear, removeWear } from '../../domain/wears/wearRules';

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
    changeUndone: (_, { payload }: PayloadAction<Journal>) => payload,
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
    bottleReopened: by(reopen),
    partingChanged: by(recordParting),

    wearSaved: by(putWear),
    wearDeleted: by(removeWear),
  },
});

export const {
  journalReplaced,
  backupMerged,
  changeUndone,
  settingsChanged,
  perfumeSaved,
  perfumeDeleted,
  bottleSaved,
  bottleDeleted,
  levelUpdated,
  readingRemoved,
  finishAnswered,
  bottleReopened,
  partingChanged,
  wearSaved,
  wearDeleted,
} = journalSlice.actions;
