import { describeSpan, formatMl } from '../bottles/wording';
import { counted, dotted, formatNumber } from '../text/wording';
import { formatDay } from '../time/format';
import type { Amount } from './amount';
import { MOVEMENT_NAMES, MOVEMENTS, UNDATED } from './movements';
import type { InAndOut, Movement } from './movements';
import type { Pace } from './pace';
import { toMl } from './sums';
import type { Supply } from './supply';

const CENTURY = 100 * 365;
const ROUNDED_FROM_ML = 10;

/** "6 · 172 ml", "6" when none has a size, or "None". */
export const describeAmount = ({ count, ml }: Amount, join = dotted): string =>
  count === 0
    ? 'None'
    : join(formatNumber(count), ml !== undefined && formatMl(ml));

/** "2 without a size", for beside a total in ml. */
export const describeUnsized = ({ ml, unsized }: Amount): string | undefined =>
  ml && unsized ? `${formatNumber(unsized)} without a size` : undefined;

/** "Emptied in 2026". */
export const describeMovement = (movement: Movement, year: number): string =>
  `${MOVEMENT_NAMES[movement]}${year === UNDATED ? ', no date' : ` in ${year}`}`;

/** "3 acquired, 1 emptied". */
export const listMovements = (
  figures: InAndOut,
  part: 'count' | 'unsized',
): string =>
  MOVEMENTS.filter(name => figures[name][part] > 0)
    .map(name => `${formatNumber(figures[name][part])} ${MOVEMENT_NAMES[name]}`)
    .join(', ')
    .toLowerCase();

/** "About 1,240 ml". Nothing when no bottle has a size. */
export function describeVolume({ sums }: Supply): string | undefined {
  const ml = toMl(sums.microlitres);
  if (sums.estimated === 0) {
    return ml > 0 ? formatMl(ml) : undefined;
  }
  return `About ${formatMl(ml < ROUNDED_FROM_ML ? ml : Math.round(ml))}`;
}

/** "About 4.5 years". */
export function describeLasting({ sums }: Supply, pace: Pace): string {
  const days = sums.microlitres / pace.microlitresADay;
  return days > CENTURY ? 'Over 100 years' : `About ${describeSpan(days)}`;
}

export const describePace = ({ since }: Pace): string =>
  since ? `at your pace since ${formatDay(since)}` : 'at the last year’s pace';

export function describeLeftOut({ sums }: Supply, pace?: Pace): string {
  const parts = [
    sums.unsized > 0 && `${counted(sums.unsized, 'bottle')} without a size`,
    pace?.leftOut &&
      `${counted(pace.leftOut, 'wear')} without a bottle of known size`,
  ].filter(Boolean);
  return parts.length > 0 ? `Left out: ${parts.join(', and ')}.` : '';
}
