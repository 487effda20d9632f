/** A backup's settings and lists, before they are checked. */
export type BackupData = Record<string, unknown>;

/**
 * The first turns version 1 into version 2, and so on. Old backups and old
 * stored journals go through the same steps.
 */
export const MIGRATIONS: readonly ((data: BackupData) => BackupData)[] = [];
