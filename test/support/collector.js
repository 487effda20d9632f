/* eslint-env jest */
import { bottleValues, finishValues } from '../../src/domain/forms/bottleForm';
import { perfumeValues } from '../../src/domain/forms/perfumeForm';
import { wearValues } from '../../src/domain/forms/wearForm';
import { contentsOf } from '../../src/domain/journal/journal';
import { now } from '../../src/state/fresh';
import { selectFinishing } from '../../src/state/slices/finishingSlice';
import { journalReplaced } from '../../src/state/slices/journalSlice';
import { createStore } from '../../src/state/store';
import { saveBottle } from '../../src/state/thunks/bottles';
import { saveFinish } from '../../src/state/thunks/finishing';
import { savePerfume } from '../../src/state/thunks/perfumes';
import { applyUndo, undoable } from '../../src/state/thunks/undo';
import { saveWear } from '../../src/state/thunks/wears';
import { aJournal } from './records';

export const TODAY = '2026-05-19';

const filledIn = (initial, typed) => ({
  initial,
  values: { ...initial, ...typed },
});

/** Someone using a fresh store from 09:41 on TODAY. */
export function aCollector(contents) {
  jest.useFakeTimers({ now: new Date(`${TODAY}T09:41:00`) });
  const store = createStore({});
  store.dispatch(journalReplaced(aJournal(contents)));
  return userOf(store);
}

/** Each action takes a second on Jest's clock. */
export function userOf({ dispatch, getState }) {
  const all = () => contentsOf(getState().journal);
  const oneOf = collection => id =>
    all()[collection].find(record => record.id === id);
  const [perfume, bottle, wear] = ['perfumes', 'bottles', 'wears'].map(oneOf);
  const undos = [];
  const does = action => {
    jest.advanceTimersByTime(1000);
    return dispatch(
      undoable(
        () => dispatch(action),
        undo => undos.push(undo),
      ),
    );
  };

  return {
    all,
    perfume,
    bottle,
    wear,
    does,
    /** Taps the Undo of the last change, or of an earlier one. */
    undoes: (changesAgo = 1) =>
      dispatch(applyUndo(undos.at(-changesAgo) ?? {})),
    state: getState,
    finishing: () => selectFinishing(getState()),
    answers(typed) {
      const emptied = selectFinishing(getState()).bottle;
      return does(
        saveFinish(emptied.id, filledIn(finishValues(emptied), typed)),
      );
    },
    savesPerfume: (id, typed) =>
      does(savePerfume(id, filledIn(perfumeValues(perfume(id)), typed))),
    savesBottle(id, typed) {
      const blank = { perfumeId: typed?.perfumeId, currency: 'EUR' };
      const initial = bottleValues(bottle(id) ?? blank);
      return does(saveBottle(id, filledIn(initial, typed)));
    },
    savesWear(id, typed) {
      const initial = wearValues(wear(id) ?? { wornAt: now() });
      return does(saveWear(id, filledIn(initial, typed)));
    },
  };
}
