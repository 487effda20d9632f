import { isJsonObject } from '../json/parseJson';
import { squash } from './wordings';

// Squashed, so `top_notes`, `Top Notes` and `topNotes` are one name. The best comes first.
const FIELD_NAMES = {
  name: 'name perfumename fragrancename productname perfume fragrance title',
  brand: 'brand brandname house',
  perfumer: 'perfumer perfumers nose noses',
  concentration: 'concentration',
  topNotes: 'topnotes topnote top headnotes head openingnotes opening',
  middleNotes:
    'middlenotes middlenote middle heartnotes heartnote heart midnotes mid',
  baseNotes: 'basenotes basenote base bottomnotes drydown',
  notes: 'notes fragrancenotes keynotes pyramid notepyramid notespyramid',
  scentTypes: 'scenttypes scenttype accords mainaccords family fragrancefamily',
  seasons: 'seasons season',
  timesOfDay: 'timesofday timeofday',
  scenes: 'scenes scene occasions occasion',
  perfumes: 'perfumes perfume fragrances fragrance',
};

export type Field = keyof typeof FIELD_NAMES;
export type Fields = Partial<Record<Field, unknown>>;

const NAMES = Object.entries(FIELD_NAMES).map(
  ([field, names]) => [field, names.split(' ')] as const,
);

const isGiven = (value: unknown): boolean =>
  Array.isArray(value) ? value.length > 0 : (value ?? '') !== '';

/** What an object says under the names that we know. Blanks are left out. */
export function fieldsOf(value: unknown): Fields {
  const written = new Map(
    Object.entries(isJsonObject(value) ? value : {})
      .filter(([, given]) => isGiven(given))
      .map(([name, given]) => [squash(name), given]),
  );
  return Object.fromEntries(
    NAMES.flatMap(([field, names]) => {
      const name = names.find(known => written.has(known));
      return name ? [[field, written.get(name)]] : [];
    }),
  );
}
