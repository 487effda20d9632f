import { groupBy } from '../groupBy';
import { compareText, fold } from '../text/fold';
import { labelKey } from '../text/labels';
import type { Counts } from './counts';

export interface LabelCount {
  label: string;
  count: number;
}

const commonestFirst = (a: LabelCount, b: LabelCount): number =>
  b.count - a.count ||
  compareText(fold(a.label), fold(b.label)) ||
  compareText(a.label, b.label);

/** "Rose" and "rose" count as one, shown the way it is written most often. */
export function topLabels(bySpelling: Counts, limit?: number): LabelCount[] {
  const spellings: LabelCount[] = [];
  bySpelling.forEach((count, label) => spellings.push({ label, count }));

  return [...groupBy(spellings, ({ label }) => labelKey(label)).values()]
    .map(same =>
      same.sort(commonestFirst).reduce((usual, other) => ({
        label: usual.label,
        count: usual.count + other.count,
      })),
    )
    .sort(commonestFirst)
    .slice(0, limit);
}
