import { oncePer } from '../cache';
import { groupBy } from '../groupBy';
import type { Wear } from '../records/wear';
import { compareText } from '../text/fold';
import { monthOf, type Month } from '../time/stamp';

export type HistoryRow =
  | { kind: 'month'; month: Month; count: number }
  | { kind: 'wear'; wear: Wear; first: boolean; last: boolean };

/** A perfume's wears, newest first, each month's under its heading. */
export const historyRows = oncePer((wears: readonly Wear[]) =>
  [...groupBy(wears, wear => monthOf(wear.wornAt))]
    .sort(([a], [b]) => compareText(b, a))
    .flatMap(([month, worn]): HistoryRow[] => [
      { kind: 'month', month, count: worn.length },
      ...worn.reverse().map((wear, index): HistoryRow => ({
        kind: 'wear',
        wear,
        first: index === 0,
        last: index === worn.length - 1,
      })),
    ]),
);
