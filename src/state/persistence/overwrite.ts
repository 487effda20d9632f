import type { Journal } from '../../domain/journal/journal';
import type { RowStorage } from '../../services/storage';
import { DRAFTS_KEY } from './deviceRows';
import { createJournalEncoder } from './journalEncoder';
import { isJournalKey } from './layout';
import { commitRows, removalOf } from './rows';

// For storage that no store has open. Each is one transaction.

/** Puts a journal in place of whatever is stored, and drops the old one's drafts. */
export async function storeJournal(storage: RowStorage, journal: Journal) {
  const old = (await storage.getAllKeys()).filter(
    key => isJournalKey(key) || key === DRAFTS_KEY,
  );
  const encode = createJournalEncoder(new Map());
  await commitRows(
    storage,
    new Map([...removalOf(old), ...encode(undefined, journal)]),
  );
}

export async function eraseStorage(storage: RowStorage) {
  await commitRows(storage, removalOf(await storage.getAllKeys()));
}
