import type { UnknownAction } from '@reduxjs/toolkit';
import type { Journal } from '../../domain/journal/journal';
import { changeUndone } from '../slices/journalSlice';
import type { AppThunk, RootState } from '../store';

/** Puts the whole journal back, and so lasts only until the next change. */
export interface Undo {
  after: Journal;
  restore: UnknownAction;
}

/** Runs `change`, and offers its Undo if it changed the journal. */
export const undoable =
  <Result>(
    change: AppThunk<Result>,
    offer: (undo: Undo) => void,
    restore: (before: Journal) => UnknownAction = changeUndone,
  ): AppThunk<Result> =>
  (dispatch, getState) => {
    const before = getState().journal;
    const result = dispatch(change);
    const after = getState().journal;
    if (after !== before) {
      offer({ after, restore: restore(before) });
    }
    return result;
  };

export const selectCanUndo = (state: RootState, { after }: Undo): boolean =>
  state.journal === after;

export const applyUndo =
  (undo: Undo): AppThunk =>
  (dispatch, getState) => {
    if (selectCanUndo(getState(), undo)) {
      dispatch(undo.restore);
    }
  };
