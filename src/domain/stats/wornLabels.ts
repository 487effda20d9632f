import { oncePer } from '../cache';
import type { Buckets } from '../journal/buckets';
import { perfumesById } from '../journal/lookups';
import type { Perfume } from '../records/perfume';
import { addTo, sumCounts, type Counts } from './counts';
import { topLabels } from './topLabels';
import { distinctNotes, distinctScentTypes, type LabelsOf } from './topLists';
import type { Tally } from './wearTallies';

/** Labels by how often a perfume that has them was worn, commonest first. */
const wornLabels = (labelsOf: LabelsOf) =>
  oncePer((perfumes: Buckets<Perfume>) => {
    const byId = perfumesById(perfumes);

    const labelsIn = oncePer((part: Counts) => {
      const counts = new Map<string, number>();
      part.forEach((wears, id) => {
        const perfume = byId.get(id);
        if (perfume) {
          labelsOf(perfume).forEach(label => addTo(counts, label, wears));
        }
      });
      return counts;
    });

    return oncePer((tally: Tally) => topLabels(sumCounts(tally.map(labelsIn))));
  });

export const wornScentTypes = wornLabels(distinctScentTypes);
export const wornNotes = wornLabels(distinctNotes);
