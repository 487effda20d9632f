import { readBackup } from '../../../src/domain/backup/readBackup';
import { aBackup, aBottle, aPerfume, aWear } from '../../support/records';

const perfume = aPerfume({ id: 'p1' });
const bottle = aBottle(perfume, { id: 'b1' });
const wear = aWear(perfume, '2026-05-12T21:15:00+02:00', { id: 'w1' });
const records = { perfumes: [perfume], bottles: [bottle], wears: [wear] };
const backup = aBackup(records);
const indented = JSON.stringify(backup, null, 2);

const read = changes => readBackup(JSON.stringify({ ...backup, ...changes }));
const withBottle = fields => ({ bottles: [{ ...bottle, ...fields }] });
const withWear = fields => ({ wearEntries: [{ ...wear, ...fields }] });

test('a file re-saved with a byte-order mark, CRLF or tabs reads the same', () => {
  const resaved = JSON.stringify(backup, null, '\t').replaceAll('\n', '\r\n');

  expect(read().contents).toMatchObject(records);
  expect(readBackup(`\uFEFF${resaved}\r\n`)).toStrictEqual(read());
});

test('null reads as absent, and unknown fields are ignored', () => {
  expect(
    read({
      ...withBottle({ price: null, parted: null, colour: 'amber' }),
      settings: { ...backup.settings, aiKey: 'k', endpoint: 'e', model: 'm' },
      drafts: {},
    }),
  ).toStrictEqual(read());
});

test('future dates and dates out of order are taken as they are', () => {
  const dates = { acquiredOn: '2999-01-01', openedOn: '2001-01-01' };
  expect(read(withBottle(dates)).contents.bottles[0]).toMatchObject(dates);
});

test('a tag that is there in two spellings is kept once', () => {
  const tags = [
    { id: 't1', kind: 'note', label: 'Rose' },
    { id: 't2', kind: 'note', label: 'rose' },
  ];
  expect(read({ tags }).contents.tags).toEqual([tags[0]]);
});

test('a cut-off file is refused with its last line', () => {
  const tenLines = indented.split('\n').slice(0, 10).join('\n');
  expect(() => readBackup(tenLines)).toThrow('cut off at line 10');
});

test.each(['{"transactions": []}', '[]', 'null', '"lastdrop-backup"'])(
  '%s is not a backup',
  text => expect(() => readBackup(text)).toThrow('not a Lastdrop backup'),
);

test.each([
  ['newer version of Lastdrop (format 2)', { schemaVersion: 2, perfumes: {} }],
  ['The backup: “schemaVersion” is missing', { schemaVersion: null }],
  ['The backup: “wearEntries” is missing', { wearEntries: undefined }],
  [
    '“settings.theme” should be one of system, light, dark',
    { settings: { ...backup.settings, theme: 'blue' } },
  ],
  ['Perfume 2: it should be a record', { perfumes: [perfume, null] }],
  [
    'Perfume 2 (Cedar Dusk): its id, p1, is a duplicate',
    { perfumes: [perfume, perfume] },
  ],
  [
    'Perfume 1 (Cedar Dusk): “rating” is not valid. Rate from 0.5 to 5',
    { perfumes: [{ ...perfume, rating: 7 }] },
  ],
  [
    'Bottle 1 (b1): its perfume, gone, is missing',
    withBottle({ perfumeId: 'gone' }),
  ],
  ['Bottle 1 (b1): “price” should be a number', withBottle({ price: '85,5' })],
  [
    'Bottle 1 (b1): “acquiredOn” is not valid',
    withBottle({ acquiredOn: '2026-02-30' }),
  ],
  ['does not fit its level of 100%', withBottle({ status: 'empty' })],
  [
    'does not fit its level of 0%',
    withBottle({ status: 'in_use', remainingPct: 0 }),
  ],
  ['does not fit its level of 80%', withBottle({ remainingPct: 80 })],
  [
    'last reading is 40%, but its level is 100%',
    withBottle({ readings: [{ at: wear.wornAt, pct: 40 }] }),
  ],
  [
    'Wear entry 2 (w1): its id, w1, is a duplicate',
    { wearEntries: [wear, { ...wear, wornAt: '2020-01-01T09:00:00Z' }] },
  ],
  [
    'Wear entry 1 (w1): its perfume, gone, is missing',
    withWear({ perfumeId: 'gone' }),
  ],
  [
    'Wear entry 1 (w1): its bottle, gone, is missing',
    withWear({ bottleId: 'gone' }),
  ],
  [
    'Wear entry 1 (w1): “wornAt” is not valid',
    withWear({ wornAt: '2026-05-12T21:15:00' }),
  ],
])('refused: %s', (message, changes) => {
  expect(() => read(changes)).toThrow(message);
});
