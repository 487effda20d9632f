import { backupDataOf, SCHEMA_VERSION } from '../../domain/backup/format';
import { readContents } from '../../domain/backup/readContents';
import { perCollection } from '../../domain/journal/collections';
import {
  contentsOf,
  journalOf,
  type Collection,
  type Journal,
} from '../../domain/journal/journal';
import { headerSchema, rowsOf, type Header } from './layout';
import { LoadError, orFailAs } from './loadError';
import { textLengthOf, type Rows } from './rows';

function decodeHeader(text: string): Header {
  const header = orFailAs('damaged', () => JSON.parse(text));
  if (header?.version > SCHEMA_VERSION) {
    throw new LoadError('newer');
  }
  // An older version's settings are checked once they have been migrated.
  return header?.version >= 1 && header.version < SCHEMA_VERSION
    ? header
    : orFailAs('damaged', () => headerSchema.parse(header));
}

function decodeBuckets(collection: Collection, rows: Rows) {
  const buckets: Record<string, unknown[]> = {};
  rowsOf(collection, rows).forEach(({ bucket, text }) => {
    const records = orFailAs('damaged', () => JSON.parse(text));
    buckets[bucket] = buckets[bucket]?.concat(records) ?? records;
  });
  return Object.freeze(buckets);
}

/** The journal as it was stored, and as this version of the app holds it. */
export function decodeJournal(headerText: string, bucketRows: Rows) {
  const { version, rowCount, textLength, settings } = decodeHeader(headerText);
  if (
    rowCount !== bucketRows.size ||
    textLength !== textLengthOf([...bucketRows.values()])
  ) {
    throw new LoadError('damaged');
  }

  // Each record was checked on its way in. Checking again would slow every launch.
  const stored = {
    ...perCollection(name => decodeBuckets(name, bucketRows)),
    settings,
  } as Journal;

  const migrate = () =>
    journalOf(readContents(backupDataOf(contentsOf(stored)), version));
  return {
    stored,
    current: version < SCHEMA_VERSION ? orFailAs('migration', migrate) : stored,
  };
}
