import { z } from 'zod';
import { isJsonObject, parseJson } from '../json/parseJson';
import { stamp } from '../records/fields';
import { checkFields } from './checkFields';
import {
  BACKUP_FORMAT,
  BackupError,
  SCHEMA_VERSION,
  type Backup,
} from './format';
import { readContents } from './readContents';

const versioned = z.object({
  schemaVersion: z.int().min(1, 'Versions start at 1.'),
});
const dated = z.object({ exportedAt: stamp });

// In place, because a second copy of a large backup may not fit in memory.
function dropNullFields(value: unknown): void {
  if (Array.isArray(value)) {
    value.forEach(dropNullFields);
  } else if (isJsonObject(value)) {
    Object.keys(value).forEach(field => {
      if (value[field] === null) {
        delete value[field];
      } else {
        dropNullFields(value[field]);
      }
    });
  }
}

/** Reads a whole file, or throws a `JsonError` or `BackupError` with the cause. */
export function readBackup(text: string): Backup {
  const file = parseJson(text);
  if (!isJsonObject(file) || file.format !== BACKUP_FORMAT) {
    throw new BackupError('This file is not a Lastdrop backup.');
  }
  dropNullFields(file);

  const { schemaVersion } = checkFields(versioned, file);
  if (schemaVersion > SCHEMA_VERSION) {
    throw new BackupError(
      `This backup is from a newer version of Lastdrop (format ${schemaVersion}). Update the app to import it.`,
    );
  }
  return {
    ...checkFields(dated, file),
    contents: readContents(file, schemaVersion),
  };
}
