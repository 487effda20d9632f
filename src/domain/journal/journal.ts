import type { Bottle } from '../records/bottle';
import type { Perfume } from '../records/perfume';
import type { Settings } from '../records/settings';
import { tagKey, type Tag } from '../records/tag';
import type { Wear } from '../records/wear';
import { compareText } from '../text/fold';
import { hashOf } from '../text/hash';
import { compareStamps, monthOf } from '../time/stamp';
import {
  allIn,
  editBuckets,
  type Buckets,
  type Edit,
  type Filing,
} from './buckets';

interface Records {
  perfumes: Perfume;
  bottles: Bottle;
  wears: Wear;
  tags: Tag;
}

export type Collection = keyof Records;

export type Journal = {
  readonly [Name in Collection]: Buckets<Records[Name]>;
} & { readonly settings: Settings };

/** A journal as flat lists, the way a backup holds it. */
export type JournalContents = {
  [Name in Collection]: Records[Name][];
} & { settings: Settings };

export type JournalEdit = { [Name in Collection]?: Edit<Records[Name]> };

const HASH_BUCKETS = 64;

const hashKey = (text: string): string => String(hashOf(text) % HASH_BUCKETS);

/** Oldest first. */
export const compareWears = (a: Wear, b: Wear): number =>
  compareStamps(a.wornAt, b.wornAt) || compareText(a.id, b.id);

const FILING: { [Name in Collection]: Filing<Records[Name]> } = {
  perfumes: { keyOf: perfume => hashKey(perfume.id) },
  bottles: { keyOf: bottle => hashKey(bottle.perfumeId) },
  wears: { keyOf: wear => monthOf(wear.wornAt), compare: compareWears },
  tags: { keyOf: tag => hashKey(tagKey(tag)) },
};

/** To move a wear to another month, remove the old version and put the new. */
export const editJournal = (
  journal: Journal,
  { perfumes = {}, bottles = {}, wears = {}, tags = {} }: JournalEdit,
): Journal => ({
  perfumes: editBuckets(journal.perfumes, FILING.perfumes, perfumes),
  bottles: editBuckets(journal.bottles, FILING.bottles, bottles),
  wears: editBuckets(journal.wears, FILING.wears, wears),
  tags: editBuckets(journal.tags, FILING.tags, tags),
  settings: journal.settings,
});

const NO_RECORDS = { perfumes: {}, bottles: {}, wears: {}, tags: {} };

export const emptyJournal = (defaultCurrency: string): Journal => ({
  ...NO_RECORDS,
  settings: { defaultCurrency, theme: 'system', hemisphere: 'northern' },
});

export const journalOf = (contents: JournalContents): Journal =>
  editJournal(
    { ...NO_RECORDS, settings: contents.settings },
    {
      perfumes: { put: contents.perfumes },
      bottles: { put: contents.bottles },
      wears: { put: contents.wears },
      tags: { put: contents.tags },
    },
  );

export const contentsOf = (journal: Journal): JournalContents => ({
  perfumes: allIn(journal.perfumes),
  bottles: allIn(journal.bottles),
  wears: allIn(journal.wears),
  tags: allIn(journal.tags),
  settings: journal.settings,
});
