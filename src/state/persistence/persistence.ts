import type { Reducer, Store } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import type { Services } from '../../services/services';
import { rootReducer } from '../rootReducer';
import {
  loadStarted,
  saveEnded,
  selectLoadStatus,
  selectSaveFailed,
} from '../slices/storageSlice';
import type { RootState } from '../store';
import { DEVICE_SLICES } from './deviceRows';
import { openStorage, type Save, type SavedState } from './openStorage';
import { eraseStorage } from './overwrite';

export interface Persistence {
  /** Starts the state afresh from storage, after `prepare` has had it to itself. */
  load(prepare?: () => Promise<void>): Promise<void>;
  /** Saves now, and tries again whatever failed before. */
  flush(): Promise<void>;
}

export function createPersistence(
  services: Services,
  getStore: () => Store<RootState>,
): Persistence & { reducer: Reducer<RootState> } {
  let save: Save | undefined;

  async function flush() {
    const { getState, dispatch } = getStore();
    if (save && selectLoadStatus(getState()) === 'ready') {
      const failed = !(await save(getState()));
      if (failed !== selectSaveFailed(getState())) {
        dispatch(saveEnded({ failed }));
      }
    }
  }

  const engine = {
    async getItem() {
      const initial = rootReducer(undefined, loadStarted());
      const opened = await openStorage(services, initial);
      save = opened.save;
      return opened.state;
    },
    setItem: flush,
    removeItem: () => eraseStorage(services.storage),
  };

  const config = {
    key: 'lastdrop',
    storage: engine,
    whitelist: ['journal', ...DEVICE_SLICES],
    serialize: false,
    deserialize: false,
    // By default a read that takes five seconds counts as an empty store.
    timeout: 0,
    stateReconciler: (saved: SavedState, _: RootState, reduced: RootState) => ({
      ...reduced,
      ...saved,
    }),
  };
  // Its `_persist` mark is left out of the state's type, since nothing else reads it.
  const persisted = persistReducer(
    config,
    rootReducer,
  ) as unknown as Reducer<RootState>;

  return {
    // redux-persist reads again only when its own mark has left the state.
    reducer: (state, action) =>
      persisted(loadStarted.match(action) ? undefined : state, action),
    flush,
    async load(prepare) {
      const lastSave = flush();
      getStore().dispatch(loadStarted());
      await lastSave;
      try {
        await prepare?.();
      } finally {
        await new Promise<void>(done => persistStore(getStore(), null, done));
      }
    },
  };
}
