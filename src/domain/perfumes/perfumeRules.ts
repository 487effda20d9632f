import { editJournal, type Journal } from '../journal/journal';
import { bottlesOf, findPerfume, wearsOf } from '../journal/lookups';
import type { Perfume } from '../records/perfume';
import type { Tag } from '../records/tag';

export const putPerfume = (
  journal: Journal,
  { perfume, tags }: { perfume: Perfume; tags: Tag[] },
): Journal =>
  editJournal(journal, { perfumes: { put: [perfume] }, tags: { put: tags } });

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
