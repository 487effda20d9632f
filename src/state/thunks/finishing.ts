import type { UnknownAction } from '@reduxjs/toolkit';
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
import { undoable, type Undo } from './undo';

/** Every way of emptying a bottle passes here, and so leads to the one sheet. */
export const watchingBottle =
  (bottleId: string, action: UnknownAction): AppThunk =>
  (dispatch, getState) => {
    const before = selectBottle(getState(), bottleId);
    const openSheetIfEmptied = (undo: Undo) => {
      const bottle = selectBottle(getState(), bottleId);
      if (before && before.status !== 'empty' && bottle?.status === 'empty') {
        dispatch(bottleEmptied({ bottle, undo }));
      }
    };
    dispatch(undoable(() => dispatch(action), openSheetIfEmptied));
  };

export const saveFinish = (): AppThunk => (dispatch, getState) => {
  const finishing = selectFinishing(getState());
  const saved = selectBottle(getState(), finishing?.bottle.id);
  if (!finishing || !saved) {
    return;
  }
  const { openBackup, ...answers } = finishing.values;
  const initial = bottleValues(finishing.bottle);
  const at = now();
  const { record: bottle, errors } = checkBottle(
    { initial, values: { ...initial, ...answers } },
    { id: saved.id, saved, at },
  );
  dispatch(
    errors ? finishRefused(errors) : finishAnswered({ bottle, openBackup, at }),
  );
};
