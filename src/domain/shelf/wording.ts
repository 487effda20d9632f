import { describeBottle, formatMl } from '../bottles/wording';
import { formatMoney } from '../money/formatMoney';
import type { Bottle } from '../records/bottle';
import { PARTING_NAMES } from '../records/names';
import { counted, dotted, formatNumber, spoken } from '../text/wording';
import { formatDay } from '../time/format';
import type { Amount } from './amount';
import {
  dayMoved,
  MOVEMENT_NAMES,
  MOVEMENTS,
  UNDATED,
  type InAndOut,
  type Movement,
} from './movements';

/** "6 · 172 ml", "6" when none has a size, or "None". */
export const describeAmount = ({ count, ml }: Amount, join = dotted): string =>
  count === 0
    ? 'None'
    : join(formatNumber(count), ml !== undefined && formatMl(ml));

/** "2 without a size", for beside a total in ml. */
export const describeUnsized = ({ unsized }: Amount): string | undefined =>
  unsized > 0 ? `${formatNumber(unsized)} without a size` : undefined;

/** "6 empties · 172 ml · 1 unsized". */
export const describeEmpties = ({ count, ml, unsized }: Amount): string =>
  dotted(
    counted(count, 'empty', 'empties'),
    ml !== undefined &&
      dotted(formatMl(ml), unsized > 0 && `${formatNumber(unsized)} unsized`),
  );

/** "Emptied in 2026". */
export const describeMovement = (movement: Movement, year: number): string =>
  `${MOVEMENT_NAMES[movement]}${year === UNDATED ? ', no date' : ` in ${year}`}`;

/** "Undated, so not counted: 3 acquired, 1 emptied." */
export function describeUndated(undated: InAndOut): string | undefined {
  const parts = MOVEMENTS.filter(name => undated[name].count > 0).map(
    name => `${formatNumber(undated[name].count)} ${MOVEMENT_NAMES[name]}`,
  );
  return parts.length > 0
    ? `Undated, so not counted: ${parts.join(', ').toLowerCase()}.`
    : undefined;
}

/** "50 ml bottle, €85, The corner shop". */
export const describePurchase = (bottle: Bottle): string =>
  spoken(
    describeBottle(bottle),
    bottle.price !== undefined && formatMoney(bottle.price, bottle.currency),
    bottle.source,
  );

/** "Swapped 3 Apr 2026 · 50 ml bottle". */
export function describeMoved(movement: Movement, bottle: Bottle): string {
  const day = dayMoved(movement, bottle);
  const how =
    movement === 'parted' && bottle.parted
      ? PARTING_NAMES[bottle.parted.how]
      : MOVEMENT_NAMES[movement];
  return dotted(day ? `${how} ${formatDay(day)}` : how, describeBottle(bottle));
}
