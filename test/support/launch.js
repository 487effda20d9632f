import { storeJournal } from '../../src/state/persistence/overwrite';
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
