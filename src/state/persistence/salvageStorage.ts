import { salvage } from '../../domain/backup/salvage';
import { perCollection } from '../../domain/journal/collections';
import {
  emptyJournal,
  type JournalContents,
} from '../../domain/journal/journal';
import { intactItemsIn } from '../../domain/json/jsonList';
import type { Services } from '../../services/services';
import { HEADER_KEY, headerSchema, isJournalKey, rowsOf } from './layout';
import { readableRows } from './rows';

/** Every record that can still be read from a journal that will not load. */
export async function salvageStorage({
  storage,
  region,
}: Services): Promise<JournalContents> {
  const keys = await storage.getAllKeys().catch(() => []);
  const rows = await readableRows(storage, keys.filter(isJournalKey).sort());
  const [header] = intactItemsIn(rows.get(HEADER_KEY) ?? '');
  const { settings } =
    headerSchema.safeParse(header).data ?? emptyJournal(region.currency);

  return salvage(
    perCollection(name =>
      rowsOf(name, rows).flatMap(({ text }) => intactItemsIn(text)),
    ),
    settings,
  );
}
