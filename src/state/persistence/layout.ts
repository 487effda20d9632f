import { z } from 'zod';
import type { Collection } from '../../domain/journal/journal';
import { settingsSchema } from '../../domain/records/settings';
import type { Rows } from './rows';

export const HEADER_KEY = 'journal/header';

/** Its totals show when a row has gone missing or been cut short. */
export const headerSchema = z.object({
  version: z.int().min(1),
  rowCount: z.int(),
  textLength: z.int(),
  settings: settingsSchema,
});

export type Header = z.infer<typeof headerSchema>;

export const isJournalKey = (key: string): boolean =>
  key.startsWith('journal/');

/** `journal/wears/2026-05/000`. A bucket's keys sort in the order of its parts. */
export const rowKey = (collection: Collection, bucket: string, part: number) =>
  `journal/${collection}/${bucket}/${String(part).padStart(3, '0')}`;

/** One collection's rows, each with the name of its bucket. */
export const rowsOf = (collection: Collection, rows: Rows) =>
  [...rows]
    .filter(([key]) => key.startsWith(`journal/${collection}/`))
    .map(([key, text]) => ({ bucket: key.split('/')[2] ?? '', text }));
