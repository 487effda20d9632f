import { editJournal, type Journal } from '../journal/journal';
import { findBottle } from '../journal/lookups';
import type { Bottle } from '../records/bottle';
import type { Perfume } from '../records/perfume';
import { revise } from '../records/revise';
import { dayOf, type Stamp } from '../time/stamp';
import { sealedBackups, wearsFrom } from './figures';
import { openedBy, reopened, withLevel, withoutReading } from './level';

interface BottleEvent {
  bottleId: string;
  at: Stamp;
}

interface BottleToSave {
  bottle: Bottle;
  /** One that was created or marked as owned along with the bottle. */
  perfume?: Perfume;
  /** Its older bottles, which must not come back with it. */
  gone?: readonly Bottle[];
}

export const putBottle = (
  journal: Journal,
  { bottle, perfume, gone = [] }: BottleToSave,
): Journal =>
  editJournal(journal, {
    bottles: { put: [...gone, bottle] },
    perfumes: { put: perfume && [perfume] },
  });

export function changeBottle(
  journal: Journal,
  bottleId: string | undefined,
  change: (bottle: Bottle) => Bottle,
): Journal {
  const before = findBottle(journal, bottleId ?? '');
  const bottle = before && change(before);
  return bottle && bottle !== before ? putBottle(journal, { bottle }) : journal;
}

export const recordLevel = (
  journal: Journal,
  { bottleId, pct, at, seenAt }: BottleEvent & { pct: number; seenAt?: Stamp },
): Journal =>
  changeBottle(journal, bottleId, bottle => withLevel(bottle, pct, at, seenAt));

export const dropReading = (
  journal: Journal,
  { bottleId, index, at }: BottleEvent & { index: number },
): Journal =>
  changeBottle(journal, bottleId, bottle => withoutReading(bottle, index, at));

export const reopen = (
  journal: Journal,
  { bottleId, at }: BottleEvent,
): Journal => changeBottle(journal, bottleId, bottle => reopened(bottle, at));

/** With no `parted`, the bottle is taken back. Only an unfinished one can leave. */
export const recordParting = (
  journal: Journal,
  { bottleId, parted, at }: BottleEvent & Pick<Bottle, 'parted'>,
): Journal =>
  changeBottle(journal, bottleId, bottle =>
    parted && bottle.status === 'empty'
      ? bottle
      : revise(bottle, { parted }, at),
  );

export function recordFinish(
  journal: Journal,
  {
    bottle,
    openBackup,
    at,
  }: { bottle: Bottle; openBackup: boolean; at: Stamp },
): Journal {
  const [backup] = openBackup ? sealedBackups(journal, bottle) : [];
  const answered = changeBottle(journal, bottle.id, () => bottle);
  return changeBottle(answered, backup?.id, sealed =>
    openedBy(sealed, dayOf(at), at),
  );
}

export function removeBottle(
  journal: Journal,
  { bottleId, at }: BottleEvent,
): Journal {
  const bottle = findBottle(journal, bottleId);
  if (!bottle) {
    return journal;
  }
  const kept = wearsFrom(journal, bottle).map(wear =>
    revise(wear, { bottleId: undefined }, at),
  );
  return editJournal(journal, {
    bottles: { remove: [bottle] },
    wears: { put: kept },
  });
}
