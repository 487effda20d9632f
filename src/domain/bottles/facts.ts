import type { Journal } from '../journal/journal';
import { findBottle, findPerfume } from '../journal/lookups';
import type { Bottle } from '../records/bottle';
import type { Perfume } from '../records/perfume';
import type { Day } from '../time/stamp';
import { levelOf, runsOutOn, type Level } from './estimate';
import { sealedBackups, wearsFrom } from './figures';
import { isOnHand } from './onHand';
import { placeAmongItsKind } from './order';

/** All that the journal knows of one bottle on one day. */
export interface BottleFacts {
  bottle: Bottle;
  perfume: Perfume;
  today: Day;
  onHand: boolean;
  level: Level;
  runsOutOn?: Day;
  wears: number;
  /** 2 for the perfume's second of this kind. */
  place: number;
  backups: number;
  nextBackup?: Bottle;
}

export function factsOf(
  journal: Journal,
  bottleId: string,
  today: Day,
): BottleFacts | undefined {
  const bottle = findBottle(journal, bottleId);
  const perfume = bottle && findPerfume(journal, bottle.perfumeId);
  if (!bottle || !perfume) {
    return undefined;
  }
  const onHand = isOnHand(bottle, perfume);
  const backups = sealedBackups(journal, bottle);
  return {
    bottle,
    perfume,
    today,
    onHand,
    level: levelOf(journal, bottle),
    runsOutOn: onHand ? runsOutOn(journal, bottle, today) : undefined,
    wears: wearsFrom(journal, bottle).length,
    place: placeAmongItsKind(journal, bottle),
    backups: backups.length,
    nextBackup: backups[0],
  };
}
