import { kindOf, type Bottle } from '../records/bottle';
import { counted, dotted } from '../text/wording';
import { formatDay } from '../time/format';
import type { BottleFacts } from './facts';
import { dayGone } from './onHand';
import {
  describeBottle,
  describeEnd,
  describeLastReading,
  describeLevel,
  describeStanding,
  formatCostPerWear,
  formatLasted,
  formatMl,
} from './wording';

// In a list of bottles, only a decant or a sample needs its kind named.
const sizeOf = (bottle: Bottle) =>
  kindOf(bottle) === 'bottle'
    ? bottle.sizeMl !== undefined && formatMl(bottle.sizeMl)
    : describeBottle(bottle);

function whileOnHand(facts: BottleFacts) {
  const { bottle, level } = facts;
  const { question, forecast = '' } = describeEnd(facts);
  return [
    `${describeLevel(level)} left`,
    dotted(
      describeStanding(facts),
      sizeOf(bottle),
      level.isEstimate && `you set ${describeLastReading(facts)}`,
    ),
    question ?? forecast,
  ];
}

function onceGone(facts: BottleFacts) {
  const { bottle, wears } = facts;
  const isEmpty = bottle.status === 'empty';
  const how = isEmpty ? 'Emptied' : describeStanding(facts);
  const day = dayGone(bottle);
  const lasted = formatLasted(bottle);
  const cost = formatCostPerWear(facts);
  return [
    day ? `${how} ${formatDay(day)}` : how,
    dotted(
      isEmpty ? 'Empty' : `${describeLevel(facts.level)} was left`,
      sizeOf(bottle),
      lasted && `lasted ${lasted}`,
    ),
    dotted(wears > 0 && counted(wears, 'wear'), cost && `${cost} a wear`),
  ];
}

/** A bottle in a list: a headline, then one or two lines of detail. */
export const summaryLines = (facts: BottleFacts): string[] =>
  (facts.onHand ? whileOnHand(facts) : onceGone(facts)).filter(Boolean);
