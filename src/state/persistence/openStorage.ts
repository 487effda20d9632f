import { emptyJournal, type Journal } from '../../domain/journal/journal';
import type { Services } from '../../services/services';
import { decodeJournal } from './decodeJournal';
import {
  decodeDeviceState,
  deviceKeysOf,
  encodeDeviceState,
  type DeviceState,
} from './deviceRows';
import { createJournalEncoder } from './journalEncoder';
import { HEADER_KEY, isJournalKey } from './layout';
import { readRows } from './rows';
import { createRowWriter } from './rowWriter';

export type SavedState = DeviceState & { journal: Journal };

/** Writes what changed since the last call, and resolves with whether all is saved. */
export type Save = (state: SavedState) => Promise<boolean>;

async function readJournal({ storage, region }: Services, keys: string[]) {
  const rows = await readRows(storage, keys.filter(isJournalKey).sort());
  const isNew = rows.size === 0;
  const header = rows.get(HEADER_KEY) ?? '';
  rows.delete(HEADER_KEY);

  const empty = emptyJournal(region.currency);
  return {
    ...(isNew
      ? { stored: empty, current: empty }
      : decodeJournal(header, rows)),
    encode: createJournalEncoder(rows),
  };
}

/**
 * Reads what is stored. The only way to write comes with the result, so nothing
 * can be saved over a journal that did not load.
 */
export async function openStorage(
  services: Services,
  initial: DeviceState,
): Promise<{ state: SavedState; save: Save }> {
  const { storage, secrets } = services;
  const keys = await storage.getAllKeys();
  if (keys.length === 0) {
    // On iOS, a key outlives the install that stored it.
    await secrets.remove().catch(() => {});
  }
  const [journal, deviceRows] = await Promise.all([
    readJournal(services, keys),
    readRows(storage, deviceKeysOf(initial)),
  ]);
  const device = decodeDeviceState(initial, deviceRows);

  const write = createRowWriter(storage);
  const { encode } = journal;
  let last: SavedState = { ...device, journal: journal.stored };

  return {
    state: { ...device, journal: journal.current },
    save(state) {
      const rows = encode(last.journal, state.journal);
      encodeDeviceState(last, state).forEach((text, key) =>
        rows.set(key, text),
      );
      last = state;
      return write(rows);
    },
  };
}
