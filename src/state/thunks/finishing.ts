import type { UnknownAction } from '@reduxjs/toolkit';
import { bottleValues, checkBottle } from '../../domain/forms/bottleForm';
import type { FinishValues, FormState } from '../../domain/forms/values';
import { now } from '../fresh';
import { selectBottle } from '../selectors/records';
import { finishSheetOpened } from '../slices/finishingSlice';
import { finishAnswered } from '../slices/journalSlice';
import type { AppThunk } from '../store';
import type { SaveThunk } from './saveThunk';
import { undoable, type Undo } from './undo';

/** Every way of emptying a bottle passes here, and so leads to the one sheet. */
export const watchingBottle =
  (bottleId: string, action: UnknownAction): AppThunk =>
  (dispatch, getState) => {
    const before = selectBottle(getState(), bottleId);
    const openSheetIfEmptied = (undo: Undo) => {
      const bottle = selectBottle(getState(), bottleId);
      if (before && before.status !== 'empty' && bottle?.status === 'empty') {
        dispatch(finishSheetOpened({ bottle, undo }));
      }
    };
    dispatch(undoable(() => dispatch(action), openSheetIfEmptied));
  };

export const saveFinish =
  (
    id: string,
    { initial, values }: FormState<FinishValues>,
  ): SaveThunk<FinishValues> =>
  (dispatch, getState) => {
    const saved = selectBottle(getState(), id);
    if (!saved) {
      return undefined;
    }
    const at = now();
    const unasked = bottleValues(saved);
    const { record: bottle, errors } = checkBottle(
      {
        initial: { ...unasked, ...initial },
        values: { ...unasked, ...values },
      },
      { id, saved, at },
    );
    if (bottle) {
      dispatch(finishAnswered({ bottle, openBackup: values.openBackup, at }));
    }
    return errors;
  };
