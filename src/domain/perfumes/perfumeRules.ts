import { isOnHand, LEFT_WITH_PERFUME } from '../bottles/onHand';
import { editJournal, type Journal } from '../journal/journal';
import { bottlesOf, findPerfume, wearsOf } from '../journal/lookups';
import type { Perfume } from '../records/perfume';
import { revise } from '../records/revise';
import type { Tag } from '../records/tag';
import type { Stamp } from '../time/stamp';

export const putPerfume = (
  journal: Journal,
  { perfume, tags }: { perfume: Perfume; tags: Tag[] },
): Journal =>
  editJournal(journal, { perfumes: { put: [perfume] }, tags: { put: tags } });

/** For a new bottle. The ones that left with the perfume are recorded as parted with. */
export function markedOwned(journal: Journal, before: Perfume, at: Stamp) {
  const perfume = revise(before, { ownership: 'owned' }, at);
  const how = LEFT_WITH_PERFUME[before.ownership];
  const gone =
    how &&
    bottlesOf(journal, perfume.id)
      .filter(bottle => isOnHand(bottle, perfume))
      .map(bottle => revise(bottle, { parted: { how } }, at));
  return { perfume, gone };
}

export function removePerfume(journal: Journal, perfumeId: string): Journal {
  const perfume = findPerfume(journal, perfumeId);
  return perfume
    ? editJournal(journal, {
        perfumes: { remove: [perfume] },
        bottles: { remove: bottlesOf(journal, perfumeId) },
        wears: { remove: wearsOf(journal, perfumeId) },
      })
    : journal;
}
