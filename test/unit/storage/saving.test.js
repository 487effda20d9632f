import { generateJournal } from '../../../dev/sample/generateJournal';
import { wearValues } from '../../../src/domain/forms/wearForm';
import { journalOf } from '../../../src/domain/journal/journal';
import { now } from '../../../src/state/fresh';
import {
  journalReplaced,
  perfumeDeleted,
  settingsChanged,
  wearDeleted,
  wearSaved,
} from '../../../src/state/slices/journalSlice';
import { selectSaveFailed } from '../../../src/state/slices/storageSlice';
import { saveNow } from '../../../src/state/thunks/storage';
import { saveWear } from '../../../src/state/thunks/wears';
import { journalIn, launch, storageWith } from '../../support/launch';
import { diskError } from '../../support/memoryStorage';
import { aJournal, aPerfume, aWear } from '../../support/records';

const perfume = aPerfume();
const inMay = aWear(perfume, '2026-05-12T21:15:00+02:00');
const inJune = aWear(perfume, '2026-06-12T21:15:00+02:00');
const logged = wear => wearSaved({ wear, at: wear.wornAt });
const bytesOf = text => Buffer.byteLength(text);

let storage;
let store;

async function act(action) {
  store.dispatch(action);
  await jest.advanceTimersByTimeAsync(50);
}

const expectAllSaved = async () =>
  expect(await journalIn(storage)).toEqual(store.getState().journal);

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2026-12-31T12:00') });
  storage = await storageWith(aJournal({ perfumes: [perfume] }));
  store = await launch(storage);
});

test('a change saves itself: its own row and the header, in one transaction', async () => {
  await act(logged(inMay));

  expect(storage.commits.map(Object.keys)).toEqual([
    ['journal/wears/2026-05/000', 'journal/header', 'device/backup'],
  ]);
  await expectAllSaved();
});

test('going to the background saves while timers are paused', async () => {
  store.dispatch(logged(inMay));
  await store.dispatch(saveNow());
  await expectAllSaved();
});

test('a failed write keeps the change, says so, and is retried with the next', async () => {
  storage.faults.write = diskError;
  await act(logged(inMay));
  await act(logged(inJune));
  expect(selectSaveFailed(store.getState())).toBe(true);

  storage.faults = {};
  await act(settingsChanged({ theme: 'dark' }));
  expect(selectSaveFailed(store.getState())).toBe(false);
  expect((await journalIn(storage)).wears).toEqual({
    '2026-05': [inMay],
    '2026-06': [inJune],
  });
});

test('a write that failed after it landed leaves no stray row', async () => {
  storage.faults.afterWrite = diskError;
  await act(logged(inMay));
  storage.faults = {};
  await act(wearDeleted(inMay));

  await expectAllSaved();
});

test('a slow write is never overtaken by a later one', async () => {
  storage.faults.write = () => new Promise(done => setTimeout(done, 5000));
  await act(logged(inMay));
  storage.faults = {};
  await act(wearDeleted(inMay));
  await act(logged(inJune));
  await jest.advanceTimersByTimeAsync(5000);

  expect((await journalIn(storage)).wears).toEqual({ '2026-06': [inJune] });
});

test('deleted records are gone even if their emptied rows cannot be tidied away', async () => {
  await act(logged(inMay));
  storage.removeMany = diskError;
  await act(perfumeDeleted(perfume.id));

  expect(selectSaveFailed(store.getState())).toBe(false);
  expect(JSON.stringify(storage.dump())).not.toContain(perfume.id);
  await expectAllSaved();
});

test('a month of long notes is split into rows that Android can read, and shrinks again', async () => {
  const wears = Array.from({ length: 900 }, () =>
    aWear(perfume, inMay.wornAt, { note: '香'.repeat(2000) }),
  );
  await act(journalReplaced(aJournal({ perfumes: [perfume], wears })));
  expect(Math.max(...[...storage.rows.values()].map(bytesOf))).toBeLessThan(
    1_600_000,
  );
  await expectAllSaved();

  await act(journalReplaced(aJournal({ perfumes: [perfume], wears: [inMay] })));
  await expectAllSaved();
});

test('with 500 perfumes and 10,000 wears, logging a wear writes under 100 KB', async () => {
  const contents = generateJournal({
    seed: 1,
    perfumes: 500,
    bottles: 800,
    wears: 10_000,
    today: '2026-12-31',
  });
  storage = await storageWith(journalOf(contents));
  store = await launch(storage);

  const values = wearValues({
    wornAt: now(),
    perfumeId: contents.perfumes[0].id,
  });
  await act(saveWear('new-wear', { initial: values, values }));

  const written = storage.commits.flatMap(Object.values).join('');
  expect(written).toContain('new-wear');
  expect(bytesOf(written)).toBeLessThan(100_000);
});
