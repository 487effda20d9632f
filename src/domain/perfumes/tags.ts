import { oncePer } from '../cache';
import type { Journal } from '../journal/journal';
import { SEASON_NAMES, TIME_OF_DAY_NAMES } from '../records/names';
import {
  NOTE_LAYERS,
  SEASONS,
  TIMES_OF_DAY,
  type Perfume,
} from '../records/perfume';
import { tagKey, type Tag, type TagKind } from '../records/tag';
import { uniqueLabels } from '../text/labels';

const keysIn = oncePer((bucket: readonly Tag[]) => new Set(bucket.map(tagKey)));

/** A tag for each label that the journal does not know yet. */
export const newTags = (
  journal: Journal,
  kind: TagKind,
  labels: readonly string[],
  newId: () => string,
): Tag[] =>
  uniqueLabels(labels)
    .filter(label => {
      const key = tagKey({ kind, label });
      return !Object.values(journal.tags).some(tags => keysIn(tags).has(key));
    })
    .map(label => ({ id: newId(), kind, label }));

export function newTagsOf(
  journal: Journal,
  perfume: Perfume,
  newId: () => string,
): Tag[] {
  const notes = NOTE_LAYERS.flatMap(layer => perfume[layer]);
  return [
    ...newTags(journal, 'note', notes, newId),
    ...newTags(journal, 'scentType', perfume.scentTypes, newId),
    ...newTags(journal, 'scene', perfume.scenes, newId),
  ];
}

/** All that a perfume is tagged with, as people read it. */
export const tagLabelsOf = (perfume: Perfume): string[] =>
  uniqueLabels([
    ...perfume.scentTypes,
    ...SEASONS.filter(season => perfume.seasons.includes(season)).map(
      season => SEASON_NAMES[season],
    ),
    ...TIMES_OF_DAY.filter(time => perfume.timesOfDay.includes(time)).map(
      time => TIME_OF_DAY_NAMES[time],
    ),
    ...perfume.scenes,
  ]);
