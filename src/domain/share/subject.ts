import type { CalendarMode } from '../calendar/mode';
import type { Period } from '../stats/period';
import type { Month } from '../time/stamp';

/** What a share image is about. */
export type ShareSubject =
  | { kind: 'perfume' | 'history'; perfumeId: string }
  | { kind: 'month'; month: Month; mode: CalendarMode }
  | { kind: 'ranking' | 'seasons' | 'scenes'; period: Period }
  | { kind: 'top'; list: 'notes' | 'brands' | 'perfumers' | 'scentTypes' }
  | { kind: 'summary' | 'empties' }
  | { kind: 'bottle'; bottleId: string }
  | { kind: 'shelf'; year: number };

/** Whether Show prices has anything to add to it. */
export const hasPrices = ({ kind }: ShareSubject): boolean =>
  ['perfume', 'bottle', 'summary', 'empties'].includes(kind);
