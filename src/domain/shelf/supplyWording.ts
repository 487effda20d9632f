import { describeSpan, formatMl } from '../bottles/wording';
import { counted } from '../text/wording';
import { formatDay } from '../time/format';
import type { Pace } from './pace';
import { toMl } from './sums';
import type { Supply } from './supply';

const CENTURY = 100 * 365;
const ROUNDED_FROM_ML = 10;

function volumeOf({ sums }: Supply): string {
  const ml = toMl(sums.microlitres);
  const roughly =
    ml < ROUNDED_FROM_ML ? Number(ml.toPrecision(2)) : Math.round(ml);
  return sums.estimated > 0
    ? `About ${formatMl(roughly)} left`
    : `${formatMl(ml)} left`;
}

function lastingOf({ sums }: Supply, pace: Pace | undefined): string {
  if (!pace) {
    return 'Log a few weeks of wears to see how long that lasts.';
  }
  const days = sums.microlitres / pace.microlitresADay;
  const span =
    days > CENTURY ? 'over 100 years' : `about ${describeSpan(days)}`;
  return pace.since
    ? `Enough for ${span} at your pace since ${formatDay(pace.since)}.`
    : `Enough for ${span} at the last year’s pace.`;
}

function leftOutOf({ sums }: Supply, pace: Pace | undefined) {
  const parts = [
    sums.unsized && `${counted(sums.unsized, 'bottle')} without a size`,
    pace?.leftOut &&
      `${counted(pace.leftOut, 'wear')} without a bottle of known size`,
  ].filter(Boolean);
  return parts.length > 0 ? `Left out: ${parts.join(', and ')}.` : undefined;
}

/** How much is left and how long it lasts, as far as either is known. */
export const describeSupply = (
  supply: Supply,
  pace: Pace | undefined,
): { volume?: string; lasting: string; leftOut?: string } =>
  supply.sums.unsized === supply.sums.count
    ? { lasting: 'Give your bottles a size to see how much is left in all.' }
    : {
        volume: volumeOf(supply),
        lasting: lastingOf(supply, pace),
        leftOut: leftOutOf(supply, pace),
      };
