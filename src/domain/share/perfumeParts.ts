import { tagLabelsOf } from '../perfumes/tags';
import { CONCENTRATION_NAMES } from '../records/names';
import { NOTE_LAYERS, type Perfume } from '../records/perfume';
import { dotted } from '../text/wording';
import { excerptOf, swatchEmblem, type Block } from './poster';

const MOST_TAGS = 24;

export const hasNotes = (perfume: Perfume): boolean =>
  NOTE_LAYERS.some(layer => perfume[layer].length > 0);

export const perfumeHeading = (perfume: Perfume) => ({
  title: perfume.name,
  subtitle: dotted(
    perfume.brand,
    perfume.concentration &&
      perfume.concentration !== 'other' &&
      CONCENTRATION_NAMES[perfume.concentration],
  ),
  emblem: swatchEmblem(perfume),
  rating: perfume.rating,
});

export const notesBlock = (
  perfume: Perfume,
  shown = (note: string) => note,
): Block => ({
  kind: 'pyramid',
  notes: {
    topNotes: perfume.topNotes.map(shown),
    middleNotes: perfume.middleNotes.map(shown),
    baseNotes: perfume.baseNotes.map(shown),
  },
});

export function tagsBlock(perfume: Perfume): Block | false {
  const labels = tagLabelsOf(perfume);
  return (
    labels.length > 0 && {
      kind: 'chips',
      ...excerptOf(labels, MOST_TAGS, label => ({ label })),
    }
  );
}
