import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  journalOf,
  type JournalContents,
} from '../../src/domain/journal/journal';
import { toDay } from '../../src/domain/time/stamp';
import type { RowStorage, SecretStore } from '../../src/services/storage';
import { storeJournal } from '../../src/state/persistence/overwrite';
import { sampleJournal } from '../sample/sampleJournal';

declare global {
  /** Set by a browser test: what a fresh install holds. */
  var startingJournal: JournalContents | undefined;
}

const isSample = new URLSearchParams(location.search).has('sample');
export const storageName = isSample ? 'lastdrop-sample' : 'lastdrop';

export async function openStorage(): Promise<RowStorage> {
  const storage = createAsyncStorage(storageName);
  if ((await storage.getAllKeys()).length === 0) {
    const contents = isSample
      ? sampleJournal(toDay(new Date()))
      : globalThis.startingJournal;
    if (contents) {
      await storeJournal(storage, journalOf(contents));
    }
  }
  return storage;
}

/** A browser has no keychain, so the key lasts only as long as the tab. */
export const secrets: SecretStore = {
  get: async () => sessionStorage.getItem(storageName) ?? undefined,
  set: async secret => sessionStorage.setItem(storageName, secret),
  remove: async () => sessionStorage.removeItem(storageName),
};
