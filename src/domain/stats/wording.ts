import { BOTTLE_KINDS } from '../records/bottle';
import { BOTTLE_KIND_NAMES } from '../records/names';
import { counted, dotted } from '../text/wording';
import type { EmptiesOfYear } from './emptiesByYear';
import type { Rebought } from './mostRebought';
import { PERIOD_PHRASES, type Period } from './period';
import type { WearBar } from './wearBars';

export const WISHLIST_LEFT_OUT = 'Wishlist not included';

/** "311 wears in the last year". */
export const describeWears = (wears: number, period: Period): string =>
  wears === 0 && period === 'all'
    ? 'No wears yet'
    : `${wears > 0 ? counted(wears, 'wear') : 'No wears'} ${PERIOD_PHRASES[period]}`;

export const describeScentType = ({ scentType }: WearBar) =>
  scentType && `most often ${scentType}`;

export const describeYear = ({ year }: EmptiesOfYear): string =>
  String(year ?? 'No date');

/** "2 bottles, 1 sample". */
export const describeKinds = ({ byKind }: EmptiesOfYear): string =>
  BOTTLE_KINDS.filter(kind => byKind[kind] > 0)
    .map(kind => counted(byKind[kind], BOTTLE_KIND_NAMES[kind].toLowerCase()))
    .join(', ');

export const describeRebought = ({ bought, emptied }: Rebought): string =>
  dotted(`${bought} bought`, `${emptied} emptied`);
