import fc from 'fast-check';
import { readReply } from '../../../src/domain/import/readReply';
import { perfumeSchema } from '../../../src/domain/records/perfume';
import { aPerfume } from '../../support/records';

const draftOf = fields =>
  readReply(JSON.stringify({ name: 'Cedar Dusk', ...fields }))[0];

test.each([
  [{ concentration: 'Eau de Parfum' }, { concentration: 'edp' }],
  [{ concentration: 'eau-de-toilette' }, { concentration: 'edt' }],
  [{ concentration: 'E.d.C.' }, { concentration: 'edc' }],
  [{ concentration: 'Extrait' }, { concentration: 'parfum' }],
  [{ concentration: 'Extrait de Parfum' }, { concentration: 'parfum' }],
  [{ seasons: ['Fall', 'autumn'] }, { seasons: ['autumn'] }],
  [{ season: 'Spring/Summer' }, { seasons: ['spring', 'summer'] }],
  [
    { seasons: 'All year' },
    { seasons: ['spring', 'summer', 'autumn', 'winter'] },
  ],
  [{ time_of_day: 'Afternoon and night' }, { timesOfDay: ['day', 'night'] }],
  [{ heartNotes: ['Iris'], middleNotes: [] }, { middleNotes: ['Iris'] }],
  [{ top_notes: 'Fig, salt; lime,' }, { topNotes: ['Fig', 'salt', 'lime'] }],
  [
    { 'Base Notes': 'Rose (May, Damask), oud, and musk' },
    { baseNotes: ['Rose (May, Damask)', 'oud', 'musk'] },
  ],
  [{ topNotes: '柚子、檜' }, { topNotes: ['柚子', '檜'] }],
  [{ topNotes: ['Rose', ' rose', null, ''] }, { topNotes: ['Rose'] }],
  [
    { notes: { top: [{ name: 'Fig' }], heart: 'Iris', base: ['Fig'] } },
    { topNotes: ['Fig'], middleNotes: ['Iris'], baseNotes: ['Fig'] },
  ],
  [{ topNotes: ['Fig'], notes: ['fig'] }, { middleNotes: [] }],
  [
    { brand: null, concentration: null, topNotes: null },
    { brand: undefined, concentration: undefined, topNotes: [] },
  ],
  [
    { name: 1907, house: 'Calanque', perfumers: ['Studio Lys', 'Studio Or'] },
    { name: '1907', brand: 'Calanque', perfumer: 'Studio Lys, Studio Or' },
  ],
  [
    { scenes: ['__proto__', 'constructor'] },
    { scenes: ['__proto__', 'constructor'] },
  ],
])('%j is mapped to our fields', (written, expected) => {
  expect(draftOf(written)).toMatchObject({ ...expected, warnings: [] });
});

test('opinions, ids and unknown fields are ignored', () => {
  const draft = draftOf({
    id: 'p1',
    rating: 5,
    ownership: 'sold',
    memory: 'Made up',
    warnings: ['Made up'],
    similar: [{ name: 'Fig & Salt' }],
  });
  expect(draft).toEqual({ ...draftOf({}), sourceText: draft.sourceText });
});

const manyNotes = Array.from({ length: 32 }, (_, at) => `Note ${at + 1}`);

test.each([
  [
    { topNotes: [], notes: ['Fig', 'Salt'] },
    { middleNotes: ['Fig', 'Salt'] },
    'Notes: no layers were given, so all of them are under Middle notes.',
  ],
  [
    { topNotes: ['Fig'], notes: ['Fig', 'Salt'] },
    { topNotes: ['Fig'], middleNotes: [] },
    'Notes: left out “Salt”, which had no layer.',
  ],
  [
    { name: `${'🌹'.repeat(80)}Rose` },
    { name: '🌹'.repeat(80) },
    'Name: cut to 80 characters, leaving out “Rose”.',
  ],
  [
    { topNotes: ['a'.repeat(40), 'a'.repeat(41)] },
    { topNotes: ['a'.repeat(40)] },
    `Top notes: cut “${'a'.repeat(41)}” to 40 characters.`,
  ],
  [
    { baseNotes: manyNotes },
    { baseNotes: manyNotes.slice(0, 30) },
    'Base notes: kept the first 30, leaving out “Note 31”, “Note 32”.',
  ],
  [
    { concentration: 'Elixir' },
    { concentration: 'other' },
    'Concentration: read “Elixir” as Other.',
  ],
  [
    { concentration: 'EDT / EDP' },
    { concentration: undefined },
    'Concentration: “EDT / EDP” names more than one, so choose yours.',
  ],
  [
    { seasons: ['Winter', 'Not summer'] },
    { seasons: ['winter'] },
    'Seasons: did not recognise “Not summer”.',
  ],
  [
    { brand: { founded: 1990 } },
    { brand: undefined },
    'Brand: left out a value that is not text.',
  ],
  [
    { name: null, brand: 'Calanque' },
    { name: '', brand: 'Calanque' },
    'Name: none was given, so add one.',
  ],
])('change %# comes with its warning', (written, expected, warning) => {
  expect(draftOf(written)).toMatchObject({ ...expected, warnings: [warning] });
});

test('whatever the fields hold, the draft can be saved', () => {
  const field = fc.constantFrom(
    ...['brand', 'perfumer', 'concentration', 'notes', 'topNotes', 'seasons'],
  );
  const value = fc.oneof(
    fc.jsonValue({ maxDepth: 3 }),
    fc.array(fc.string({ size: 'medium' }), { size: 'medium' }),
  );
  fc.assert(
    fc.property(fc.dictionary(field, value), fields => {
      const saved = perfumeSchema.safeParse(aPerfume(draftOf(fields)));
      expect(saved.error).toBeUndefined();
    }),
    { seed: 1 },
  );
});
