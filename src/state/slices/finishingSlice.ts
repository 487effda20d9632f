import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { BottleChange } from '../../domain/bottles/bottleRules';
import type { FinishValues, FormErrors } from '../../domain/forms/values';
import {
  bottleDeleted,
  finishAnswered,
  bottleRestored,
  journalReplaced,
  perfumeDeleted,
  wearUndone,
} from './journalSlice';

/** The bottle that was just emptied, and the answers given so far. */
interface Finishing {
  change: BottleChange;
  values: FinishValues;
  errors: FormErrors<FinishValues>;
  refusals: number;
}

const initialState: { open?: Finishing } = {};

export const finishingSlice = createSlice({
  name: 'finishing',
  initialState,
  reducers: {
    bottleEmptied(_, { payload: change }: PayloadAction<BottleChange>) {
      const { emptiedOn, buyAgain, finalNote = '' } = change.after;
      const values = { emptiedOn, buyAgain, finalNote, openBackup: false };
      return { open: { change, values, errors: {}, refusals: 0 } };
    },
    finishEdited({ open }, { payload }: PayloadAction<Partial<FinishValues>>) {
      if (open) {
        Object.assign(open.values, payload);
        open.errors = {};
      }
    },
    finishRefused({ open }, { payload }: PayloadAction<Finishing['errors']>) {
      if (open) {
        open.errors = payload;
        open.refusals += 1;
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(wearUndone, (state, { payload }) =>
        payload.bottle?.after.status === 'empty' &&
        payload.bottle.after.id === state.open?.change.after.id
          ? initialState
          : state,
      )
      .addMatcher(
        isAnyOf(
          finishAnswered,
          bottleRestored,
          bottleDeleted,
          perfumeDeleted,
          journalReplaced,
        ),
        () => initialState,
      ),
  selectors: { selectFinishing: state => state.open },
});

export const { bottleEmptied, finishEdited, finishRefused } =
  finishingSlice.actions;
export const { selectFinishing } = finishingSlice.selectors;
