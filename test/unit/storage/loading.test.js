import { emptyJournal } from '../../../src/domain/journal/journal';
import { journalReplaced } from '../../../src/state/slices/journalSlice';
import { selectLoadStatus } from '../../../src/state/slices/storageSlice';
import { loadJournal, saveNow } from '../../../src/state/thunks/storage';
import { launch, storageWith, storeOn } from '../../support/launch';
import {
  diskError,
  memorySecrets,
  memoryStorage,
} from '../../support/memoryStorage';
import { aJournal, aPerfume, aWear } from '../../support/records';

const HEADER = 'journal/header';
const MAY = 'journal/wears/2026-05/000';

const perfume = aPerfume({ memory: 'The night train to Trieste.' });
const journal = aJournal({
  perfumes: [perfume],
  wears: [aWear(perfume, '2026-05-12T21:15:00+02:00')],
});

const statusOf = store => selectLoadStatus(store.getState());

async function tryToOverwrite(store) {
  store.dispatch(journalReplaced(emptyJournal('USD')));
  await store.dispatch(saveNow());
  await jest.advanceTimersByTimeAsync(60_000);
}

beforeEach(() => jest.useFakeTimers());

test('a stored journal loads whole, and loading writes nothing', async () => {
  const storage = await storageWith(journal);
  const store = await launch(storage);
  await jest.advanceTimersByTimeAsync(1000);

  expect(statusOf(store)).toBe('ready');
  expect(store.getState().journal).toEqual(journal);
  expect(storage.commits).toEqual([]);
});

test('a first run takes the device’s currency, and clears a key left by an old install', async () => {
  const secrets = memorySecrets('old-key');
  const store = await launch(memoryStorage(), {
    secrets,
    region: { currency: 'NZD' },
  });

  expect(store.getState().journal).toEqual(emptyJournal('NZD'));
  expect(await secrets.get()).toBeUndefined();
});

test('a later launch keeps the key, and sweeps old exports', async () => {
  const secrets = memorySecrets('key');
  const exportFolder = { clear: jest.fn(diskError) };
  const store = await launch(await storageWith(journal), {
    secrets,
    exportFolder,
  });

  expect(await secrets.get()).toBe('key');
  expect(exportFolder.clear).toHaveBeenCalled();
  expect(statusOf(store)).toBe('ready');
});

test.each([
  ['the list of rows', keys => keys.length === 0],
  ['one row', keys => keys.includes(MAY)],
])(
  'a rejected read of %s changes nothing, and Retry opens the journal',
  async (_, fails) => {
    const storage = await storageWith(journal);
    const secrets = memorySecrets('key');
    storage.faults.read = keys => fails(keys) && diskError();

    const store = await launch(storage, { secrets });
    await tryToOverwrite(store);
    expect(statusOf(store)).toBe('unreadable');

    storage.faults = {};
    await store.dispatch(loadJournal());
    await jest.advanceTimersByTimeAsync(1000);
    expect(store.getState().journal).toEqual(journal);
    expect(storage.commits).toEqual([]);
    expect(await secrets.get()).toBe('key');
  },
);

test('a read that takes minutes is waited for', async () => {
  const storage = await storageWith(journal);
  storage.faults.read = () => new Promise(done => setTimeout(done, 120_000));
  const store = storeOn(storage);
  store.dispatch(loadJournal());

  await tryToOverwrite(store);
  expect(statusOf(store)).toBe('loading');

  await jest.advanceTimersByTimeAsync(240_000);
  expect(store.getState().journal).toEqual(journal);
  expect(storage.commits).toEqual([]);
});

test('going to the background at any point of a load writes nothing', async () => {
  const storage = await storageWith(journal);
  const store = storeOn(storage);
  store.dispatch(loadJournal());
  while (statusOf(store) === 'loading') {
    store.dispatch(saveNow());
    await null;
  }
  await store.dispatch(saveNow());

  expect(storage.commits).toEqual([]);
});

test.each([
  ['a row cut short', MAY, text => text.slice(0, 40), 'damaged'],
  ['a garbled row', MAY, text => text.replace('{', '#'), 'damaged'],
  ['a row of other JSON', MAY, () => '[{}]', 'damaged'],
  ['a missing row', MAY, () => '', 'damaged'],
  ['a missing header', HEADER, () => '', 'damaged'],
  ['a header of other JSON', HEADER, () => 'null', 'damaged'],
  ['a newer version', HEADER, () => '{"version":2}', 'newer'],
])('%s stops the load and stays as it is', async (_, key, spoil, fault) => {
  const storage = await storageWith(journal);
  storage.rows.set(key, spoil(storage.rows.get(key)));
  const before = storage.dump();

  const store = await launch(storage);
  await tryToOverwrite(store);

  expect(statusOf(store)).toBe(fault);
  expect(storage.dump()).toEqual(before);
});

test('no read names more than 500 rows', async () => {
  const wears = Array.from({ length: 1200 }, (_, index) =>
    aWear(perfume, new Date(Date.UTC(1926, index, 15)).toISOString()),
  );
  const long = aJournal({ perfumes: [perfume], wears });
  const storage = await storageWith(long);
  storage.faults.read = keys => keys.length > 500 && diskError();

  expect((await launch(storage)).getState().journal).toEqual(long);
});
