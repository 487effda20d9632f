import { perfumeValues } from '../../../src/domain/forms/perfumeForm';
import { emptyJournal } from '../../../src/domain/journal/journal';
import { providerSaved } from '../../../src/state/slices/assistantSlice';
import {
  draftChanged,
  draftClosed,
} from '../../../src/state/slices/draftsSlice';
import { perfumeSaved } from '../../../src/state/slices/journalSlice';
import {
  searchTyped,
  sortChosen,
} from '../../../src/state/slices/librarySlice';
import { exportBackup } from '../../../src/state/thunks/backup';
import { deleteAllData, loadJournal } from '../../../src/state/thunks/storage';
import { memoryDocuments } from '../../support/backups';
import { journalIn, launch, storageWith } from '../../support/launch';
import { diskError, memorySecrets } from '../../support/memoryStorage';
import { aJournal, aPerfume } from '../../support/records';

const DRAFTS = 'device/drafts';
const perfume = aPerfume();
const journal = aJournal({ perfumes: [perfume] });
const provider = { endpoint: 'https://ai.example/v1', model: 'small' };
const initial = perfumeValues(perfume);
const draft = {
  kind: 'perfume',
  id: perfume.id,
  initial,
  values: { ...initial, memory: 'The night train to', topNotesText: 'berg' },
  errors: {},
};

let storage;
let services;
let store;

const settle = () => jest.advanceTimersByTimeAsync(50);
const relaunch = async () => (await launch(storage)).getState();

beforeEach(async () => {
  jest.useFakeTimers();
  storage = await storageWith(journal);
  services = {
    secrets: memorySecrets('the-key'),
    documents: memoryDocuments(),
    exportFolder: { clear: jest.fn(async () => {}) },
  };
  store = await launch(storage, services);
  store.dispatch(draftChanged(draft));
  await settle();
});

describe('an unsaved form', () => {
  test('rewrites no journal row', () => {
    expect(storage.commits.flatMap(Object.keys)).toEqual([DRAFTS]);
  });

  test('is there after the app is killed, until it is closed', async () => {
    expect(Object.values((await relaunch()).drafts)).toEqual([draft]);

    store.dispatch(draftClosed(draft));
    await settle();
    expect((await relaunch()).drafts).toEqual({});
  });

  test('never enters a backup, and nor does the AI provider', async () => {
    store.dispatch(providerSaved(provider));
    await store.dispatch(exportBackup());
    expect(services.documents.saved[0].text).not.toMatch(
      /night train|the-key|ai\.example|small/,
    );
  });

  test.each([
    ['cut off', () => storage.rows.set(DRAFTS, '{"value":{')],
    [
      'altered',
      () =>
        storage.rows.set(
          DRAFTS,
          storage.rows.get(DRAFTS).replace('values', 'valuez'),
        ),
    ],
  ])('whose row is %s does not keep the journal shut', async (_, spoil) => {
    spoil();
    const state = await relaunch();

    expect(state.journal).toEqual(journal);
    expect(state.drafts).toEqual({});
  });

  test('whose row fails to read is there after Retry', async () => {
    storage.faults.read = keys => keys.includes(DRAFTS) && diskError();
    store = await launch(storage);
    expect(store.getState().storage.load).toBe('unreadable');

    storage.faults = {};
    await store.dispatch(loadJournal());
    expect(Object.values(store.getState().drafts)).toEqual([draft]);
  });

  test('that grows too large for a phone to read stays as it last was', async () => {
    const values = { ...initial, memory: 'x'.repeat(3_000_000) };
    store.dispatch(draftChanged({ ...draft, values }));
    await settle();

    expect(Object.values((await relaunch()).drafts)).toEqual([draft]);
  });
});

test('the sort order and the AI provider are remembered, and a search is not', async () => {
  store.dispatch(sortChosen('rating'));
  store.dispatch(searchTyped('vetiver'));
  store.dispatch(providerSaved(provider));
  await settle();

  expect(await relaunch()).toMatchObject({
    library: { search: '', display: { sort: 'rating' } },
    assistant: { provider },
  });
});

describe('Delete all data', () => {
  test('removes every row, the key, drafts and cached exports', async () => {
    services.exportFolder.clear.mockClear();
    await store.dispatch(deleteAllData());
    await settle();

    expect(storage.dump()).toEqual({});
    expect(await services.secrets.get()).toBeUndefined();
    expect(services.exportFolder.clear).toHaveBeenCalled();
    expect(store.getState().journal).toEqual(emptyJournal('EUR'));
    expect(store.getState().drafts).toEqual({});
  });

  test('is not undone by a save that was still under way, and saving goes on', async () => {
    const fresh = aPerfume({ name: 'Fig & Salt' });
    storage.faults.write = () => new Promise(done => setTimeout(done, 5000));
    store.dispatch(perfumeSaved({ perfume: aPerfume(), tags: [] }));
    await settle();
    storage.faults = {};

    store.dispatch(deleteAllData());
    await jest.advanceTimersByTimeAsync(5000);
    store.dispatch(perfumeSaved({ perfume: fresh, tags: [] }));
    await settle();

    expect(await journalIn(storage)).toEqual(aJournal({ perfumes: [fresh] }));
  });

  test('that fails says so, and shows the journal that is still there', async () => {
    storage.faults.write = diskError;

    await expect(store.dispatch(deleteAllData())).rejects.toThrow();
    expect(store.getState().journal).toEqual(journal);
  });
});
