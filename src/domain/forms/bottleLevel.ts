import {
  levelBeforeEmpty,
  openedBy,
  reopened,
  statusAt,
  withLevel,
} from '../bottles/level';
import type { Bottle, BottleStatus } from '../records/bottle';
import { revise } from '../records/revise';
import { dayOf, type Stamp } from '../time/stamp';
import { readLevel } from './typedAmounts';
import type { BottleValues, FormState } from './values';

/** What Save makes of the editor's level and status, which may disagree. */
export interface SettledLevel {
  status: BottleStatus;
  pct: number;
  /** The level is the one from before the bottle was emptied, not a new reading. */
  restored?: boolean;
  error?: string;
}

const IMPLIED_LEVEL = { unopened: 100, empty: 0 };

export function settleLevel(
  { initial, values }: FormState<BottleValues>,
  saved?: Bottle,
): SettledLevel {
  const typed = readLevel(values.remainingPct);
  const levelChanged = typed.value !== readLevel(initial.remainingPct).value;
  const statusChanged = values.status !== initial.status;
  const status = saved && !statusChanged ? saved.status : values.status;
  const pct = saved && !levelChanged ? saved.remainingPct : typed.value;

  if (status !== 'in_use' && (statusChanged || (!saved && !levelChanged))) {
    return { status, pct: IMPLIED_LEVEL[status] };
  }
  if (pct === undefined) {
    return { status, pct: saved?.remainingPct ?? 100, error: typed.error };
  }
  if (levelChanged) {
    return { status: statusAt(pct, status), pct };
  }
  if (statusChanged && pct === 0) {
    const before = saved && levelBeforeEmpty(saved);
    return before
      ? { status, pct: before, restored: true }
      : { status, pct, error: 'Enter how much is left in it.' };
  }
  return { status, pct };
}

/** The editor adds a reading only when the level changed. */
export function withSettledLevel(
  saved: Bottle,
  { status, pct, restored }: SettledLevel,
  at: Stamp,
): Bottle {
  if (restored) {
    return reopened(saved, at);
  }
  const bottle = pct === saved.remainingPct ? saved : withLevel(saved, pct, at);
  if (status === bottle.status) {
    return bottle;
  }
  return status === 'unopened'
    ? revise(bottle, { status, openedOn: undefined }, at)
    : openedBy(bottle, dayOf(at), at);
}
