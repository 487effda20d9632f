import { LIMITS } from '../records/fields';
import { NOTE_LAYER_NAMES } from '../records/names';
import type { NoteLayer } from '../records/perfume';
import { labelKey } from '../text/labels';
import { fieldsOf, type Fields } from './fieldNames';
import type { ImportDraft } from './importDraft';
import {
  listIn,
  quoted,
  readChoices,
  readConcentration,
  readLabels,
  readLine,
  type Warn,
} from './readValues';
import { SEASON_WORDINGS, TIME_OF_DAY_WORDINGS } from './wordings';

/** `notes` may hold the three layers, or be one flat list. */
function readNotes(
  fields: Fields,
  about: (subject: string) => Warn,
): Record<NoteLayer, string[]> {
  const nested = fieldsOf(fields.notes);
  const read = (layer: NoteLayer) =>
    readLabels(
      fields[layer] ?? nested[layer],
      about(`${NOTE_LAYER_NAMES[layer]} notes`),
    );
  const layers = {
    topNotes: read('topNotes'),
    middleNotes: read('middleNotes'),
    baseNotes: read('baseNotes'),
  };

  const warn = about('Notes');
  const flat = Object.keys(nested).length > 0 ? nested.notes : fields.notes;
  const placed = new Set(Object.values(layers).flat().map(labelKey));
  const loose = listIn(flat, warn).filter(note => !placed.has(labelKey(note)));
  if (loose.length === 0) {
    return layers;
  }
  if (placed.size > 0) {
    warn(`left out ${quoted(loose)}, which had no layer.`);
    return layers;
  }
  warn('no layers were given, so all of them are under Middle notes.');
  return { ...layers, middleNotes: readLabels(loose, warn) };
}

export function toDraft(fields: Fields, sourceText: string): ImportDraft {
  const warnings: string[] = [];
  const about = (subject: string) => (message: string) => {
    warnings.push(`${subject}: ${message}`);
  };

  const name = readLine(fields.name, LIMITS.name, about('Name'));
  if (!name) {
    about('Name')('none was given, so add one.');
  }
  return {
    name,
    brand: readLine(fields.brand, LIMITS.line, about('Brand')) || undefined,
    perfumer:
      readLine(fields.perfumer, LIMITS.line, about('Perfumer')) || undefined,
    concentration: readConcentration(
      fields.concentration,
      about('Concentration'),
    ),
    ...readNotes(fields, about),
    scentTypes: readLabels(fields.scentTypes, about('Scent types')),
    seasons: readChoices(fields.seasons, SEASON_WORDINGS, about('Seasons')),
    timesOfDay: readChoices(
      fields.timesOfDay,
      TIME_OF_DAY_WORDINGS,
      about('Times of day'),
    ),
    scenes: readLabels(fields.scenes, about('Scenes')),
    sourceText,
    warnings,
  };
}
