import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { emptyJournal, type Journal } from '../../domain/journal/journal';

export const journalSlice = createSlice({
  name: 'journal',
  initialState: emptyJournal('USD'),
  reducers: {
    journalReplaced: (_, { payload }: PayloadAction<Journal>) => payload,
  },
});

export const { journalReplaced } = journalSlice.actions;
