import { oncePer } from '../../domain/cache';
import { SCHEMA_VERSION } from '../../domain/backup/format';
import type { Buckets } from '../../domain/journal/buckets';
import { COLLECTIONS } from '../../domain/journal/collections';
import type { Journal } from '../../domain/journal/journal';
import { jsonLinesOf, jsonListOf } from '../../domain/json/jsonList';
import { HEADER_KEY, rowKey, type Header } from './layout';
import { MAX_ROW_LENGTH, REMOVED, textLengthOf, type Rows } from './rows';

function partsOf(lines: readonly string[]): string[] {
  if (lines.length === 0) {
    return [];
  }
  if (textLengthOf(lines) <= MAX_ROW_LENGTH || lines.length === 1) {
    return [jsonListOf(lines)];
  }
  const half = Math.ceil(lines.length / 2);
  return [lines.slice(0, half), lines.slice(half)].flatMap(partsOf);
}

// The bucket of an everyday change is soon written again. A whole journal is too much to keep.
const keptLineOf = oncePer((record: object) => JSON.stringify(record));
const keptLinesOf = (records: readonly object[]) => records.map(keptLineOf);

const changedBuckets = (before: Buckets<unknown>, after: Buckets<unknown>) =>
  before === after
    ? []
    : [
        ...Object.keys(after).filter(key => after[key] !== before[key]),
        ...Object.keys(before).filter(key => !after[key]),
      ];

/** Turns each change of a journal into the rows to write, given the rows it began as. */
export function createJournalEncoder(bucketRows: Rows) {
  const lengths = new Map<string, number>();
  bucketRows.forEach((text, key) => lengths.set(key, text.length));
  let textLength = textLengthOf([...bucketRows.values()]);

  function account(key: string, text: string) {
    textLength += text.length - (lengths.get(key) ?? 0);
    if (text === REMOVED) {
      lengths.delete(key);
    } else {
      lengths.set(key, text.length);
    }
  }

  return function encode(before: Journal | undefined, after: Journal): Rows {
    const rows: Rows = new Map();
    for (const name of COLLECTIONS) {
      const changed = changedBuckets(before?.[name] ?? {}, after[name]);
      const linesOf = changed.length === 1 ? keptLinesOf : jsonLinesOf;
      for (const bucket of changed) {
        const keyOf = (part: number) => rowKey(name, bucket, part);
        const parts = partsOf(linesOf(after[name][bucket] ?? []));
        while (lengths.has(keyOf(parts.length))) {
          parts.push(REMOVED);
        }
        parts.forEach((text, part) => rows.set(keyOf(part), text));
      }
    }
    if (rows.size === 0 && before?.settings === after.settings) {
      return rows;
    }

    rows.forEach((text, key) => account(key, text));
    const header: Header = {
      version: SCHEMA_VERSION,
      rowCount: lengths.size,
      textLength,
      settings: after.settings,
    };
    return rows.set(HEADER_KEY, JSON.stringify(header));
  };
}
