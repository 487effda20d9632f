import { allIn, type Identified } from '../journal/buckets';
import { perCollection } from '../journal/collections';
import {
  editJournal,
  type Journal,
  type JournalContents,
} from '../journal/journal';
import type { Tag } from '../records/tag';
import { compareStamps, type Stamp } from '../time/stamp';
import { byId, distinctTags, withoutStrayBottles } from './consistency';
import type { RecordCounts } from './counts';

export interface Merge {
  journal: Journal;
  added: RecordCounts;
  changed: RecordCounts;
}

interface Versioned extends Identified {
  updatedAt?: Stamp;
}

const isLater = ({ updatedAt: a }: Versioned, { updatedAt: b }: Versioned) =>
  a !== undefined && (b === undefined || compareStamps(a, b) > 0);

/** Every record of both sides, in its latest version. A tie keeps the local one. */
function latestOf<Item extends Versioned>(
  local: ReadonlyMap<string, Item>,
  incoming: readonly Item[],
): Item[] {
  const latest = new Map(local);
  incoming.forEach(item => {
    const own = local.get(item.id);
    if (!own || isLater(item, own)) {
      latest.set(item.id, item);
    }
  });
  return [...latest.values()];
}

// Old versions are removed, since new ones may belong in other buckets.
function editTowards<Item extends Identified>(
  local: ReadonlyMap<string, Item>,
  merged: readonly Item[],
) {
  const put = merged.filter(item => item !== local.get(item.id));
  return { put, remove: put.flatMap(item => local.get(item.id) ?? []) };
}

// Nothing refers to a tag's id, so one that is taken can simply change.
function newTags(local: readonly Tag[], incoming: readonly Tag[]): Tag[] {
  const taken = new Set(local.map(tag => tag.id));
  return distinctTags(incoming, local).map(tag => {
    let { id } = tag;
    while (taken.has(id)) {
      id += '+';
    }
    taken.add(id);
    return { ...tag, id };
  });
}

export function mergeBackup(journal: Journal, backup: JournalContents): Merge {
  const perfumes = byId(allIn(journal.perfumes));
  const bottles = byId(allIn(journal.bottles));
  const wears = byId(allIn(journal.wears));

  const mergedBottles = latestOf(bottles, backup.bottles);
  // The winning version of a bottle may belong to another perfume than its wears.
  const mergedWears = withoutStrayBottles(
    latestOf(wears, backup.wears),
    mergedBottles,
  );

  const edit = {
    perfumes: editTowards(perfumes, latestOf(perfumes, backup.perfumes)),
    bottles: editTowards(bottles, mergedBottles),
    wears: editTowards(wears, mergedWears),
    tags: { put: newTags(allIn(journal.tags), backup.tags), remove: [] },
  };
  return {
    journal: editJournal(journal, edit),
    added: perCollection(
      name => edit[name].put.length - edit[name].remove.length,
    ),
    changed: perCollection(name => edit[name].remove.length),
  };
}
