import { changeBottle } from '../bottles/bottleRules';
import { openedBy } from '../bottles/level';
import { editJournal, type Journal } from '../journal/journal';
import { findWear, type WearRef } from '../journal/lookups';
import type { Tag } from '../records/tag';
import type { Wear } from '../records/wear';
import { dayOf, type Stamp } from '../time/stamp';

interface WearToSave {
  wear: Wear;
  /** The version that an edit replaces. */
  previous?: Wear;
  tags?: Tag[];
  at: Stamp;
}

export function putWear(
  journal: Journal,
  { wear, previous, tags, at }: WearToSave,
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
  return unmoved
    ? withWear
    : changeBottle(withWear, wear.bottleId, bottle =>
        openedBy(bottle, day, at),
      );
}

export function removeWear(journal: Journal, ref: WearRef): Journal {
  const wear = findWear(journal, ref);
  return wear ? editJournal(journal, { wears: { remove: [wear] } }) : journal;
}
