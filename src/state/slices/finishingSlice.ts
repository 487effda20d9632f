import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { Bottle } from '../../domain/records/bottle';
import type { Undo } from '../thunks/undo';
import { changeUndone, finishAnswered } from './journalSlice';

/** The emptied bottle that the finishing sheet asks about. */
export interface Finishing {
  bottle: Bottle;
  /** Absent when the answers are continued after a restart. */
  undo?: Undo;
}

const initialState: { open?: Finishing } = {};

export const finishingSlice = createSlice({
  name: 'finishing',
  initialState,
  reducers: {
    finishSheetOpened: (_, { payload }: PayloadAction<Finishing>) => ({
      open: payload,
    }),
  },
  extraReducers: builder =>
    builder.addMatcher(
      isAnyOf(finishAnswered, changeUndone),
      () => initialState,
    ),
  selectors: { selectFinishing: state => state.open },
});

export const { finishSheetOpened } = finishingSlice.actions;
export const { selectFinishing } = finishingSlice.selectors;
