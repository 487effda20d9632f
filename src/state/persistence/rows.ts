import type { RowStorage } from '../../services/storage';

/** Text by key. */
export type Rows = Map<string, string>;

/** Written in place of a row, so that removing it is part of the transaction. */
export const REMOVED = '';

// Android cannot read a row over 2 MB, and a character takes up to three bytes.
export const MAX_ROW_LENGTH = 500_000;

// SQLite limits how many keys one query may name.
const KEYS_PER_READ = 500;

export const removalOf = (keys: readonly string[]): Rows =>
  new Map(keys.map(key => [key, REMOVED]));

export const textLengthOf = (texts: readonly string[]): number =>
  texts.reduce((total, text) => total + text.length, 0);

/** The rows that exist, in the order of `keys`. */
export async function readRows(
  storage: RowStorage,
  keys: readonly string[],
): Promise<Rows> {
  const rows: Rows = new Map();
  for (let start = 0; start < keys.length; start += KEYS_PER_READ) {
    const batch = keys.slice(start, start + KEYS_PER_READ);
    const texts = await storage.getMany(batch);
    batch.forEach(key => {
      const text = texts[key];
      if (text) {
        rows.set(key, text);
      }
    });
  }
  return rows;
}

/** Reads each row by itself, so that one that fails takes no other with it. */
export async function readableRows(
  storage: RowStorage,
  keys: readonly string[],
): Promise<Rows> {
  const reads = await Promise.all(
    keys.map(key => readRows(storage, [key]).catch(() => [])),
  );
  return new Map(reads.flatMap(rows => [...rows]));
}

/** Writes all of the rows or none. */
export async function commitRows(storage: RowStorage, rows: Rows) {
  if (rows.size === 0) {
    return;
  }
  await storage.setMany(Object.fromEntries(rows));

  const removed = [...rows.keys()].filter(key => rows.get(key) === REMOVED);
  if (removed.length > 0) {
    // Only tidying: these rows already read as absent.
    await storage.removeMany(removed).catch(() => {});
  }
}
