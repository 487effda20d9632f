import type { Reading } from '../records/bottle';
import { dayOf, instantOf, stampAt, type Day } from '../time/stamp';
import type { BottleFacts } from './facts';

export interface LevelPoint {
  /** From 0 at the first reading to 1 at the end of the line. */
  time: number;
  pct: number;
}

export interface LevelHistory {
  from: Day;
  to: Day;
  readings: LevelPoint[];
  /** From the last reading, through today's estimate, to the forecast. */
  outlook: LevelPoint[];
}

const endOf = (day: Day, pct: number): Reading => ({
  at: stampAt(day, '23:59'),
  pct,
});

/** Undefined until there is a line to draw. */
export function levelHistory({
  bottle: { readings = [] },
  level,
  onHand,
  runsOutOn,
  today,
}: BottleFacts): LevelHistory | undefined {
  const outlook = readings.slice(-1);
  if (onHand && level.isEstimate) {
    outlook.push(endOf(today, level.pct));
  }
  if (runsOutOn) {
    outlook.push(endOf(runsOutOn, 0));
  }

  const [first, last] = [readings[0], outlook.at(-1)];
  if (!first || !last || instantOf(last.at) <= instantOf(first.at)) {
    return undefined;
  }
  const sinceFirst = ({ at }: Reading) => instantOf(at) - instantOf(first.at);
  const toPoint = (reading: Reading) => ({
    time: sinceFirst(reading) / sinceFirst(last),
    pct: reading.pct,
  });
  return {
    from: dayOf(first.at),
    to: dayOf(last.at),
    readings: readings.map(toPoint),
    outlook: outlook.map(toPoint),
  };
}
