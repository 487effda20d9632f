import type { UnknownAction } from '@reduxjs/toolkit';
import type { BottleChange } from '../../domain/bottles/bottleRules';
import { bottleValues, checkBottle } from '../../domain/forms/bottleForm';
import { now } from '../fresh';
import { selectBottle } from '../selectors/records';
import {
  bottleEmptied,
  finishRefused,
  selectFinishing,
} from '../slices/finishingSlice';
import { finishAnswered } from '../slices/journalSlice';
import type { AppThunk } from '../store';

/**
 * Dispatches `action` and gives what it did to the bottle, for Undo. Every way
 * of emptying a bottle passes here, and so leads to the one sheet.
 */
export const watchingBottle =
  (
    bottleId: string | undefined,
    action: UnknownAction,
  ): AppThunk<BottleChange | undefined> =>
  (dispatch, getState) => {
    const before = selectBottle(getState(), bottleId);
    dispatch(action);
    const after = selectBottle(getState(), bottleId);
    if (!before || !after || before === after) {
      return undefined;
    }
    if (before.status !== 'empty' && after.status === 'empty') {
      dispatch(bottleEmptied({ before, after }));
    }
    return { before, after };
  };

export const saveFinish = (): AppThunk => (dispatch, getState) => {
  const finishing = selectFinishing(getState());
  const saved = selectBottle(getState(), finishing?.change.after.id);
  if (!finishing || !saved) {
    return;
  }
  const { openBackup, ...answers } = finishing.values;
  const initial = bottleValues(finishing.change.after);
  const at = now();
  const { record: bottle, errors } = checkBottle(
    { initial, values: { ...initial, ...answers } },
    { id: saved.id, saved, at },
  );
  dispatch(
    errors ? finishRefused(errors) : finishAnswered({ bottle, openBackup, at }),
  );
};
