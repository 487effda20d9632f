import { countIn } from '../journal/buckets';
import { COLLECTIONS, perCollection } from '../journal/collections';
import type { Collection, Journal, JournalContents } from '../journal/journal';
import { counted } from '../text/wording';
import { formatLongDay } from '../time/format';
import { dayOf } from '../time/stamp';
import type { Backup } from './format';

export type RecordCounts = Record<Collection, number>;

export const countJournal = (journal: Journal): RecordCounts =>
  perCollection(name => countIn<unknown>(journal[name]));

export const countContents = (contents: JournalContents): RecordCounts =>
  perCollection(name => contents[name].length);

export const hasAny = (counts: RecordCounts): boolean =>
  Object.values(counts).some(count => count > 0);

const NOUNS: Record<Collection, string> = {
  perfumes: 'perfume',
  bottles: 'bottle',
  wears: 'wear',
  tags: 'tag',
};

/** "3 perfumes, 1 bottle and 40 wears", or "nothing". */
export function describeCounts(counts: RecordCounts): string {
  const parts = COLLECTIONS.filter(name => counts[name] > 0).map(name =>
    counted(counts[name], NOUNS[name]),
  );
  const last = parts.pop() ?? 'nothing';
  return parts.length > 0 ? `${parts.join(', ')} and ${last}` : last;
}

export const describeBackup = ({ exportedAt, contents }: Backup): string =>
  `The backup of ${formatLongDay(dayOf(exportedAt))} holds ${describeCounts(countContents(contents))}.`;
