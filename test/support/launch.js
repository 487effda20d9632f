import { storeJournal } from '../../src/state/persistence/overwrite';
import { selectLoadStatus } from '../../src/state/slices/storageSlice';
import { createStore } from '../../src/state/store';
import { loadJournal } from '../../src/state/thunks/storage';
import { memorySecrets, memoryStorage } from './memoryStorage';

export const storeOn = (storage, services) =>
  createStore({
    storage,
    secrets: memorySecrets(),
    region: { currency: 'EUR', firstWeekday: 1, uses24HourClock: true },
    exportFolder: { clear: async () => {} },
    ...services,
  });

/** The app's real store, once its load has ended. */
export async function launch(storage = memoryStorage(), services) {
  const store = storeOn(storage, services);
  await store.dispatch(loadJournal());
  return store;
}

export async function storageWith(journal) {
  const storage = memoryStorage();
  await storeJournal(storage, journal);
  return memoryStorage(storage.dump());
}

/** What the next launch would find. */
export async function journalIn(storage) {
  const state = (await launch(memoryStorage(storage.dump()))).getState();
  if (selectLoadStatus(state) !== 'ready') {
    throw new Error(`The journal did not load: ${selectLoadStatus(state)}`);
  }
  return state.journal;
}
