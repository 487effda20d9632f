import { BACKUP_FORMAT } from '../backup/format';
import { isJsonObject } from '../json/parseJson';
import { fieldsOf, type Fields } from './fieldNames';
import { findJson } from './findJson';
import type { ImportDraft } from './importDraft';
import { ImportError } from './importError';
import { checkSize } from './sizeLimit';
import { toDraft } from './toDraft';

/** Looks through lists and wrappers, such as `{"perfumes": […]}`. */
function perfumesIn(value: unknown): Fields[] {
  if (!isJsonObject(value)) {
    return Array.isArray(value) ? value.flatMap(perfumesIn) : [];
  }
  const { perfumes, ...own } = fieldsOf(value);
  const wrapped = perfumesIn(perfumes);
  if (wrapped.length > 0) {
    return isJsonObject(perfumes) ? [{ ...own, ...wrapped[0] }] : wrapped;
  }
  return Object.keys(own).length > 0
    ? [own]
    : perfumesIn(Object.values(value).filter(child => child !== perfumes));
}

/** Every perfume in an assistant's reply: at least one, or it throws. */
export function readReply(reply: string, sourceText = reply): ImportDraft[] {
  checkSize(reply);
  const json = findJson(reply);
  if (
    json.some(value => isJsonObject(value) && value.format === BACKUP_FORMAT)
  ) {
    throw new ImportError(
      'This is a Lastdrop backup. Restore it with Import backup in Settings.',
    );
  }
  const perfumes = perfumesIn(json);
  if (perfumes.length === 0) {
    throw new ImportError(
      'No perfume was found. It should be JSON, such as {"name": "Cedar Dusk"}.',
    );
  }
  return perfumes.map(fields => toDraft(fields, sourceText));
}
