import { countIn } from '../journal/buckets';
import { perCollection } from '../journal/collections';
import type { Collection, Journal, JournalContents } from '../journal/journal';

export type RecordCounts = Record<Collection, number>;

export const countJournal = (journal: Journal): RecordCounts =>
  perCollection(name => countIn<unknown>(journal[name]));

export const countContents = (contents: JournalContents): RecordCounts =>
  perCollection(name => contents[name].length);

export const hasAny = (counts: RecordCounts): boolean =>
  Object.values(counts).some(count => count > 0);
