import { allIn, type Identified } from '../journal/buckets';
import { perCollection } from '../journal/collections';
import {
  editJournal,
  type Journal,
  type JournalContents,
} from '../journal/journal';
import type { Bottle } from '../records/bottle';
import type { Tag } from '../records/tag';
import type { Wear } from '../records/wear';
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

/** A tie keeps the local one. */
const laterOf = <Item extends Versioned>(own: Item, theirs: Item): Item =>
  isLater(theirs, own) ? theirs : own;

/** Every record of both sides, in one version. */
function unionOf<Item extends Versioned>(
  local: ReadonlyMap<string, Item>,
  incoming: readonly Item[],
  choose: (own: Item, theirs: Item) => Item = laterOf,
): Item[] {
  const union = new Map(local);
  incoming.forEach(item => {
    const own = local.get(item.id);
    union.set(item.id, own ? choose(own, item) : item);
  });
  return [...union.values()];
}

/** A wear that has no bottle because its own side lost it takes its other version's. */
const relinked = (
  wear: Wear,
  { bottleId, perfumeId }: Wear,
  itsBottles: ReadonlyMap<string, Bottle>,
): Wear =>
  !wear.bottleId &&
  bottleId &&
  !itsBottles.has(bottleId) &&
  perfumeId === wear.perfumeId
    ? { ...wear, bottleId }
    : wear;

// Old versions are removed, since new ones may belong in other buckets.
function editTowards<Item extends Identified>(
  local: ReadonlyMap<string, Item>,
  merged: readonly Item[],
) {
  const put = merged.filter(item => item !== local.get(item.id));
  return { put, remove: put.flatMap(item => local.get(item.id) ?? []) };
}

// Nothing refers to a tag's id, so one that is taken can simply change.
function tagsToAdd(local: readonly Tag[], incoming: readonly Tag[]): Tag[] {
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

  const theirBottles = byId(backup.bottles);
  const mergedBottles = unionOf(bottles, backup.bottles);
  // The winning version of a bottle may belong to another perfume than its wears.
  const mergedWears = withoutStrayBottles(
    unionOf(wears, backup.wears, (own, theirs) =>
      isLater(theirs, own)
        ? relinked(theirs, own, theirBottles)
        : relinked(own, theirs, bottles),
    ),
    mergedBottles,
  );

  const edit = {
    perfumes: editTowards(perfumes, unionOf(perfumes, backup.perfumes)),
    bottles: editTowards(bottles, mergedBottles),
    wears: editTowards(wears, mergedWears),
    tags: { put: tagsToAdd(allIn(journal.tags), backup.tags), remove: [] },
  };
  return {
    journal: editJournal(journal, edit),
    added: perCollection(
      name => edit[name].put.length - edit[name].remove.length,
    ),
    changed: perCollection(name => edit[name].remove.length),
  };
}
