import {
  changeBottle,
  restoreBottle,
  type BottleChange,
} from '../bottles/bottleRules';
import { openedBy, withLevel } from '../bottles/level';
import { editJournal, type Journal } from '../journal/journal';
import {
  findBottle,
  findPerfume,
  findWear,
  type WearRef,
} from '../journal/lookups';
import type { Tag } from '../records/tag';
import type { Wear } from '../records/wear';
import { dayOf, type Stamp } from '../time/stamp';

interface WearToSave {
  wear: Wear;
  /** The version that an edit replaces. */
  previous?: Wear;
  lastDrop?: boolean;
  tags?: Tag[];
  at: Stamp;
}

/** What Undo needs: a new wear, and what it did to its bottle. */
export interface LoggedWear {
  wear: Wear;
  bottle?: BottleChange;
}

export function putWear(
  journal: Journal,
  { wear, previous, lastDrop, tags, at }: WearToSave,
): Journal {
  const day = dayOf(wear.wornAt);
  const unmoved =
    previous &&
    previous.bottleId === wear.bottleId &&
    dayOf(previous.wornAt) === day;
  const withWear = editJournal(journal, {
    wears: { put: [wear], remove: previous && [previous] },
    tags: { put: tags },
  });
  return changeBottle(withWear, wear.bottleId, bottle => {
    const opened = unmoved ? bottle : openedBy(bottle, day, at);
    return lastDrop ? withLevel(opened, 0, at, wear.wornAt) : opened;
  });
}

export function removeWear(journal: Journal, ref: WearRef): Journal {
  const wear = findWear(journal, ref);
  return wear ? editJournal(journal, { wears: { remove: [wear] } }) : journal;
}

/** Leaves a wear that has been edited since. */
export function takeBackWear(
  journal: Journal,
  { wear, bottle }: LoggedWear,
): Journal {
  if (findWear(journal, wear) !== wear) {
    return journal;
  }
  const without = removeWear(journal, wear);
  return bottle ? restoreBottle(without, bottle) : without;
}

/** Its perfume or its bottle may have been deleted in the meantime. */
export function restoreWear(journal: Journal, wear: Wear): Journal {
  if (!findPerfume(journal, wear.perfumeId) || findWear(journal, wear)) {
    return journal;
  }
  const bottleId = findBottle(journal, wear.bottleId ?? '')?.id;
  return editJournal(journal, { wears: { put: [{ ...wear, bottleId }] } });
}
