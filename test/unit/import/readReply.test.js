import fc from 'fast-check';
import { PROMPT } from '../../../src/domain/import/prompt';
import { readReply } from '../../../src/domain/import/readReply';
import { aBackup, aPerfume } from '../../support/records';

const cedarDusk = {
  name: 'Cedar Dusk',
  brand: 'Maison Orée',
  perfumer: 'Studio Lys',
  concentration: 'edp',
  topNotes: ['Bergamot', 'Pink pepper'],
  middleNotes: ['Iris'],
  baseNotes: ['Cedar', 'Musk'],
  scentTypes: ['Woody'],
  seasons: ['autumn'],
  timesOfDay: ['evening'],
  scenes: ['Work'],
};
const clean = JSON.stringify(cedarDusk, null, 2);

const fenced = json => `\`\`\`json\n${json}\n\`\`\``;
const curly = (json, open = '“', close = '”') =>
  json.replace(/"([^"]*)"/g, `${open}$1${close}`);
const namesIn = text => readReply(text).map(draft => draft.name);

describe('reads as the clean JSON does', () => {
  test.each(
    Object.entries({
      clean,
      'a code fence': fenced(clean),
      'a fence that was copied in part': `${clean}\n\`\`\`\nEnjoy!`,
      prose: `Here's "the one" {as asked} [1] [[2]]: ${clean} :-} Enjoy!`,
      'a sketch beside the fence': `As {"name": …\n${fenced(clean)}`,
      'a byte-order mark': `\uFEFF${clean}`,
      CRLF: clean.replaceAll('\n', '\r\n'),
      'no-break spaces': clean.replaceAll('  ', '\u00A0\u200B'),
      'curly quotes': curly(clean),
      'German quotes': curly(clean, '„', '“'),
      'Swedish quotes': curly(clean, '”', '”'),
      'one retyped string': clean.replace('"Iris"', '“Iris"'),
      'trailing commas': clean.replace(/(["\]])(\n *[\]}])/g, '$1,$2'),
      'a list of one': `[${clean},]`,
      wrappers: `{"data": {"perfume": ${clean}}}`,
    }),
  )('%s', (_, sourceText) => {
    expect(readReply(sourceText)).toEqual([
      { ...cedarDusk, sourceText, warnings: [] },
    ]);
  });
});

test('whatever a string holds stays text', () => {
  const piece = fc.constantFrom(
    ...'“”„"\\,:{}[]a🌹',
    '```',
    ', }',
    ',]',
    '”: “',
  );
  const text = fc.string({ unit: piece, minLength: 1, maxLength: 8 });
  fc.assert(
    fc.property(text, text, (name, note) => {
      const json = JSON.stringify({ name, topNotes: [note] });
      expect(readReply(`Here:\n${fenced(json)}`)).toMatchObject([
        { name, topNotes: [note] },
      ]);
    }),
    { seed: 1 },
  );
});

test.each(['The “Dusk”, revisited', 'The "Dusk", revisited', '“Dusk” {1,}'])(
  'curly delimiters leave %s whole',
  name => expect(namesIn(`{“name”: “${name}”,}`)).toEqual([name]),
);

test.each([
  '[{"name": "Fig"}, {"name": "Iris"}]',
  '{"name": "My shelf", "perfumes": [{"name": "Fig"}, {"name": "Iris"}]}',
  '{"name": "Fig"},\n{"name": "Iris"}',
  `One:\n${fenced('{"name": "Fig"}')}\nTwo:\n${fenced('{"name": "Iris"}')}`,
])('finds both perfumes in %j', text => {
  expect(namesIn(text)).toEqual(['Fig', 'Iris']);
});

describe('guesses nothing', () => {
  const afterProse = json => `Certainly!\n\n${fenced(json)}\nAnything else?`;
  const missingComma = clean.replace('"Maison Orée",', '"Maison Orée"');
  const cutOff = clean.slice(0, clean.indexOf('pepper'));

  test.each([
    [missingComma, 'A comma is missing at line 4.'],
    [curly(missingComma), 'A comma is missing at line 4.'],
    [afterProse(missingComma), 'A comma is missing at line 7.'],
    [
      afterProse(missingComma).replaceAll('\n', '\r\n'),
      'A comma is missing at line 7.',
    ],
    ['{“top”: [“Fig” “Iris”]}', 'A comma is missing at line 1.'],
    [cutOff, 'The JSON is cut off at line 8.'],
    [curly(cutOff), 'The JSON is cut off at line 8.'],
    [afterProse(cutOff), 'The JSON is cut off at line 11.'],
    [`{"name": "Fig"}\n${cutOff}`, 'The JSON is cut off at line 9.'],
    ['{"name": "Fig"},\n"brand": "Calanque"}', 'line 1.'],
    ["\n{'name': 'Fig'}", 'line 2.'],
    ['{name: "Fig"}', 'line 1.'],
    ['{ // Fig\n"name": "Fig", "notes": {"top": ["Fig"]}}', 'line 1.'],
  ])('broken JSON %# names its line as pasted', (text, message) => {
    expect(() => readReply(text)).toThrow(message);
  });

  test('a reply is refused wherever it is cut', () => {
    const reply = `[${clean}, ${clean}]`;
    for (let length = 0; length < reply.length; length++) {
      expect(() => readReply(reply.slice(0, length))).toThrow();
    }
  });

  test.each(['', 'A woody scent.', '{"error": "none"}', '["Rose"]', PROMPT])(
    'text %# holds no perfume',
    text => expect(() => readReply(text)).toThrow('No perfume was found.'),
  );
});

describe('limits', () => {
  const padded = padding => `{"name": "Fig", "story": "${padding}"}`;
  const room = 1024 * 1024 - padded('').length;
  const nested = depth =>
    `${'['.repeat(depth - 1)}{"name": "Fig"}${']'.repeat(depth - 1)}`;

  test('1 MB is counted in bytes', () => {
    expect(namesIn(padded('a'.repeat(room)))).toEqual(['Fig']);
    expect(() => readReply(padded('a'.repeat(room + 1)))).toThrow('1 MB');
    expect(() => readReply(padded('香'.repeat(room / 2)))).toThrow('1 MB');
  });

  test('20 levels are read, and no more', () => {
    expect(namesIn(nested(20))).toEqual(['Fig']);
    for (const text of [nested(21), '['.repeat(1e5), '{"a":'.repeat(1e5)]) {
      expect(() => readReply(text)).toThrow('20 levels');
    }
  });
});

test('a backup is sent to Settings, where its bottles and wears come too', () => {
  const backup = JSON.stringify(aBackup({ perfumes: [aPerfume()] }));
  expect(() => readReply(backup)).toThrow('Import backup in Settings');
});
