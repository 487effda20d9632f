import { jsonLinesOf, jsonListOf } from '../json/jsonList';
import {
  BACKUP_FORMAT,
  backupDataOf,
  SCHEMA_VERSION,
  type Backup,
} from './format';

const toJson = (value: unknown): string =>
  Array.isArray(value) ? jsonListOf(jsonLinesOf(value)) : JSON.stringify(value);

export function writeBackup({ exportedAt, contents }: Backup): string {
  const fields = Object.entries({
    format: BACKUP_FORMAT,
    schemaVersion: SCHEMA_VERSION,
    exportedAt,
    ...backupDataOf(contents),
  }).map(([name, value]) => `"${name}":${toJson(value)}`);
  return `{\n${fields.join(',\n')}\n}\n`;
}
