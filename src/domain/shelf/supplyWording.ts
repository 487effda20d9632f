import { describeSpan, formatMl } from '../bottles/wording';
import { counted } from '../text/wording';
import { formatDay } from '../time/format';
import type { Pace } from './pace';
import { toMl } from './sums';
import type { Supply } from './supply';

const CENTURY = 100 * 365;
const ROUNDED_FROM_ML = 10;

interface Figure {
  value: string;
  note: string;
}

function volumeOf({ sums }: Supply): Figure {
  const ml = toMl(sums.microlitres);
  const roughly = Number(
    ml < ROUNDED_FROM_ML ? ml.toPrecision(2) : ml.toFixed(),
  );
  return {
    value: sums.estimated > 0 ? `About ${formatMl(roughly)}` : formatMl(ml),
    note: `in ${counted(sums.count - sums.unsized, 'bottle')}`,
  };
}

function lastingOf({ sums }: Supply, { microlitresADay, since }: Pace): Figure {
  const days = sums.microlitres / microlitresADay;
  return {
    value: days > CENTURY ? 'Over 100 years' : `About ${describeSpan(days)}`,
    note: since
      ? `at your pace since ${formatDay(since)}`
      : 'at the last year’s pace',
  };
}

function footnoteOf({ sums }: Supply, pace: Pace | undefined) {
  const leftOut = [
    sums.unsized && `${counted(sums.unsized, 'bottle')} without a size`,
    pace?.leftOut &&
      `${counted(pace.leftOut, 'wear')} without a bottle of known size`,
  ].filter(Boolean);
  const sentences = [
    leftOut.length > 0 && `Left out: ${leftOut.join(', and ')}.`,
    !pace && 'Log a few weeks of wears to see how long that lasts.',
  ];
  return sentences.filter(Boolean).join(' ') || undefined;
}

/** How much is left and how long it lasts, as far as either is known. */
export const describeSupply = (
  supply: Supply,
  pace: Pace | undefined,
): { volume?: Figure; lasting?: Figure; footnote?: string } =>
  supply.sums.unsized === supply.sums.count
    ? { footnote: 'Give a bottle its size to see how much you have in all.' }
    : {
        volume: volumeOf(supply),
        lasting: pace && lastingOf(supply, pace),
        footnote: footnoteOf(supply, pace),
      };
