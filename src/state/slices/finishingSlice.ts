import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { FinishValues, FormErrors } from '../../domain/forms/values';
import type { Bottle } from '../../domain/records/bottle';
import type { Undo } from '../thunks/undo';
import { changeUndone, finishAnswered } from './journalSlice';

/** The bottle that was just emptied, and the answers given so far. */
interface Finishing {
  bottle: Bottle;
  undo: Undo;
  values: FinishValues;
  errors: FormErrors<FinishValues>;
  refusals: number;
}

const initialState: { open?: Finishing } = {};

export const finishingSlice = createSlice({
  name: 'finishing',
  initialState,
  reducers: {
    bottleEmptied(
      _,
      { payload }: PayloadAction<Pick<Finishing, 'bottle' | 'undo'>>,
    ) {
      const { emptiedOn, buyAgain, finalNote = '' } = payload.bottle;
      const values = { emptiedOn, buyAgain, finalNote, openBackup: false };
      return { open: { ...payload, values, errors: {}, refusals: 0 } };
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
    builder.addMatcher(
      isAnyOf(finishAnswered, changeUndone),
      () => initialState,
    ),
  selectors: { selectFinishing: state => state.open },
});

export const { bottleEmptied, finishEdited, finishRefused } =
  finishingSlice.actions;
export const { selectFinishing } = finishingSlice.selectors;
