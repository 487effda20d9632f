import type { JournalContents } from '../journal/journal';
import type { Stamp } from '../time/stamp';
import { MIGRATIONS } from './migrations';

export const BACKUP_FORMAT = 'lastdrop-backup';
export const SCHEMA_VERSION = MIGRATIONS.length + 1;
export const MAX_BACKUP_MB = 100;

export interface Backup {
  exportedAt: Stamp;
  contents: JournalContents;
}

/** Its message is written for the user. */
export class BackupError extends Error {}

/** The journal under the names that it has in a file. */
export const backupDataOf = (contents: JournalContents) => ({
  settings: contents.settings,
  perfumes: contents.perfumes,
  bottles: contents.bottles,
  wearEntries: contents.wears,
  tags: contents.tags,
});
