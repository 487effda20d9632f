import { z } from 'zod';
import type { Identified } from '../journal/buckets';
import type { JournalContents } from '../journal/journal';
import { bottleSchema } from '../records/bottle';
import { perfumeSchema } from '../records/perfume';
import { settingsSchema } from '../records/settings';
import { tagSchema } from '../records/tag';
import { wearSchema, type Wear } from '../records/wear';
import { checkFields, recordName } from './checkFields';
import { distinctTags, hasStrayBottle, levelFault } from './consistency';
import { BackupError } from './format';
import { MIGRATIONS, type BackupData } from './migrations';

const list = z.array(z.unknown());

const dataSchema = z.object({
  settings: settingsSchema,
  perfumes: list,
  bottles: list,
  wearEntries: list,
  tags: list,
});

function readRecords<Item extends Identified>(
  noun: string,
  records: readonly unknown[],
  schema: z.ZodType<Item>,
  faultOf?: (item: Item) => string | undefined,
): Map<string, Item> {
  const items = new Map<string, Item>();
  records.forEach((record, index) => {
    const name = () => recordName(noun, index, record);
    const item = checkFields(schema, record, name);
    const fault = items.has(item.id)
      ? `its id, ${item.id}, is a duplicate of an earlier one.`
      : faultOf?.(item);
    if (fault) {
      throw new BackupError(`${name()}: ${fault}`);
    }
    items.set(item.id, item);
  });
  return items;
}

/** Brings data up from its version and checks all of it. The first fault throws. */
export function readContents(
  raw: BackupData,
  version: number,
): JournalContents {
  const data = checkFields(
    dataSchema,
    MIGRATIONS.slice(version - 1).reduce((old, migrate) => migrate(old), raw),
  );

  const perfumes = readRecords('Perfume', data.perfumes, perfumeSchema);
  const perfumeFault = ({ perfumeId }: { perfumeId: string }) =>
    perfumes.has(perfumeId)
      ? undefined
      : `its perfume, ${perfumeId}, is missing from the backup.`;

  const bottles = readRecords(
    'Bottle',
    data.bottles,
    bottleSchema,
    bottle => perfumeFault(bottle) ?? levelFault(bottle),
  );
  const bottleFault = (wear: Wear) =>
    hasStrayBottle(wear, bottles)
      ? `its bottle, ${wear.bottleId}, is missing from its perfume’s bottles.`
      : undefined;

  const wears = readRecords(
    'Wear entry',
    data.wearEntries,
    wearSchema,
    wear => perfumeFault(wear) ?? bottleFault(wear),
  );
  const tags = readRecords('Tag', data.tags, tagSchema);

  return {
    settings: data.settings,
    perfumes: [...perfumes.values()],
    bottles: [...bottles.values()],
    wears: [...wears.values()],
    tags: distinctTags([...tags.values()]),
  };
}
