import type { ChipField } from '../forms/values';
import { allIn, type Buckets } from '../journal/buckets';
import type { NoteLayer, Perfume } from '../records/perfume';
import type { Tag, TagKind } from '../records/tag';
import { runningCounts, type Counts } from '../stats/counts';
import { topLabels } from '../stats/topLabels';
import { uniqueLabels } from '../text/labels';
import {
  COMMON_NOTES,
  COMMON_SCENES,
  COMMON_SCENT_TYPES,
} from './commonLabels';

export type SuggestedField = ChipField | 'brand' | 'perfumer';

interface Source {
  count(perfumes: Buckets<Perfume>): Counts;
  kind?: TagKind;
  common: string[];
}

const source = (
  field: SuggestedField,
  kind?: TagKind,
  common: string[] = [],
): Source => ({
  count: runningCounts((perfume: Perfume) => [perfume[field] ?? []].flat()),
  kind,
  common,
});

const notes = (layer: NoteLayer) => source(layer, 'note', COMMON_NOTES[layer]);

const SOURCES: Record<SuggestedField, Source> = {
  brand: source('brand'),
  perfumer: source('perfumer'),
  topNotes: notes('topNotes'),
  middleNotes: notes('middleNotes'),
  baseNotes: notes('baseNotes'),
  scentTypes: source('scentTypes', 'scentType', COMMON_SCENT_TYPES),
  scenes: source('scenes', 'scene', COMMON_SCENES),
};

/** What the user's perfumes have in a field, commonest first. */
export const labelsInUse = (
  perfumes: Buckets<Perfume>,
  field: SuggestedField,
): string[] =>
  topLabels(SOURCES[field].count(perfumes)).map(({ label }) => label);

/** All that a field can suggest: what is usual in it first, then the rest of its kind. */
export function vocabularyOf(
  inUse: readonly string[],
  tags: Buckets<Tag>,
  field: SuggestedField,
): string[] {
  const { kind, common } = SOURCES[field];
  const tagged = allIn(tags)
    .filter(tag => tag.kind === kind)
    .map(tag => tag.label);
  // A tagged note may belong to any layer, so this layer's common ones come before it.
  const rest =
    kind === 'note'
      ? [common, tagged.sort(), ...Object.values(COMMON_NOTES)]
      : [tagged.sort(), common];
  return uniqueLabels(inUse.concat(...rest));
}
