import type { BottleFacts } from '../bottles/facts';
import {
  describeBottle,
  describeLevel,
  describeStanding,
} from '../bottles/wording';
import type { Bottle } from '../records/bottle';
import { TIME_OF_DAY_NAMES } from '../records/names';
import type { Wear } from '../records/wear';
import { counted, dotted, initialOf } from '../text/wording';
import { formatDay } from '../time/format';

/** "Morning · Work · 3 sprays". */
export const describeWear = ({ timeOfDay, scene, sprays }: Wear): string =>
  dotted(
    TIME_OF_DAY_NAMES[timeOfDay],
    scene,
    sprays !== undefined && counted(sprays, 'spray'),
  );

/** "30 ml bottle · about 14% left", "Decant · unopened". */
export function describeSource(facts: BottleFacts): string {
  const { bottle, level, onHand } = facts;
  const state =
    onHand && bottle.status === 'in_use'
      ? `${describeLevel(level)} left`
      : `${onHand ? '' : 'now '}${describeStanding(facts)}`;
  return dotted(
    describeBottle(bottle).replace(/^./, initialOf),
    state.toLowerCase(),
  );
}

/** Tells two bottles of one size apart. */
export const describeOrigin = ({ acquiredOn, source }: Bottle): string =>
  dotted(acquiredOn && `Acquired ${formatDay(acquiredOn)}`, source);
