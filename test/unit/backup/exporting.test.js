import {
  selectBackupDue,
  selectLastExportAt,
} from '../../../src/state/selectors/backup';
import {
  perfumeSaved,
  settingsChanged,
} from '../../../src/state/slices/journalSlice';
import { dayChanged } from '../../../src/state/slices/todaySlice';
import { exportBackup, pickBackup } from '../../../src/state/thunks/backup';
import { saveNow } from '../../../src/state/thunks/storage';
import { memoryDocuments } from '../../support/backups';
import { launch } from '../../support/launch';
import { diskError, memoryStorage } from '../../support/memoryStorage';
import { aPerfume } from '../../support/records';

let storage;
let documents;
let store;

const addPerfume = () =>
  store.dispatch(perfumeSaved({ perfume: aPerfume(), tags: [] }));

function isDueOn(day) {
  store.dispatch(dayChanged(day));
  return selectBackupDue(store.getState());
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2026-05-01T12:00') });
  storage = memoryStorage();
  documents = memoryDocuments();
  store = await launch(storage, { documents });
});

test('a backup is due 30 days after the oldest unexported change, across launches', async () => {
  addPerfume();
  expect(isDueOn('2026-05-30')).toBe(false);
  addPerfume();
  await store.dispatch(saveNow());

  store = await launch(storage);
  expect(isDueOn('2026-05-31')).toBe(true);
});

test('none is due while no record has changed since the export', async () => {
  addPerfume();
  await store.dispatch(exportBackup());
  store.dispatch(settingsChanged({ theme: 'dark' }));
  await store.dispatch(saveNow());

  store = await launch(storage);
  expect(documents.saved[0].name).toBe('lastdrop-backup-2026-05-01.json');
  expect(selectLastExportAt(store.getState())).toMatch(/^2026-05-01T12:00/);
  expect(isDueOn('2027-05-01')).toBe(false);
});

test('a change made while the file is being saved is still unexported', async () => {
  const exporting = store.dispatch(exportBackup());
  addPerfume();
  await exporting;
  expect(isDueOn('2026-05-31')).toBe(true);
});

test('an export that is cancelled or fails does not count', async () => {
  addPerfume();
  documents.saveJson = async () => 'cancelled';
  expect(await store.dispatch(exportBackup())).toBeUndefined();
  documents.saveJson = diskError;
  await expect(store.dispatch(exportBackup())).rejects.toThrow();

  expect(selectLastExportAt(store.getState())).toBeUndefined();
  expect(isDueOn('2026-05-31')).toBe(true);
});

test('a file over the limit is refused with the limit', async () => {
  documents.pick = async () => ({ outcome: 'tooLarge' });
  await expect(store.dispatch(pickBackup())).rejects.toThrow('100 MB');
});
