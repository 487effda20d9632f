import fc from 'fast-check';
import { mergeBackup } from '../../../src/domain/backup/merge';
import { readBackup } from '../../../src/domain/backup/readBackup';
import { contentsOf, journalOf } from '../../../src/domain/journal/journal';
import { selectLoadStatus } from '../../../src/state/slices/storageSlice';
import { exportReadable } from '../../../src/state/thunks/backup';
import { restoreBackup } from '../../../src/state/thunks/storage';
import backup from '../../fixtures/format1/backup.json';
import rows from '../../fixtures/format1/rows.json';
import { memoryDocuments } from '../../support/backups';
import { journalIn, launch } from '../../support/launch';
import { diskError, memoryStorage } from '../../support/memoryStorage';

const whole = readBackup(JSON.stringify(backup)).contents;
const keyHolding = text =>
  Object.keys(rows).find(key => rows[key].includes(text));
const MAY = 'journal/wears/2026-05/000';

jest.useFakeTimers();

async function readableIn(storage) {
  const documents = memoryDocuments();
  const store = await launch(storage, { documents });
  await store.dispatch(exportReadable());
  expect(storage.commits).toEqual([]);
  return readBackup(documents.saved[0].text).contents;
}

test('a row cut short loses only the record at the cut', async () => {
  const readable = await readableIn(
    memoryStorage({ ...rows, [MAY]: rows[MAY].slice(0, -30) }),
  );

  expect(readable.wears).toHaveLength(whole.wears.length - 1);
  expect(whole.wears).toEqual(expect.arrayContaining(readable.wears));
  expect(readable.settings).toEqual(whole.settings);
});

test('wears outlive their unreadable perfume, and merging an old backup brings it back', async () => {
  const storage = memoryStorage(rows);
  storage.faults.read = keys =>
    keys.includes(keyHolding('Cedar Dusk')) && diskError();

  const readable = await readableIn(storage);
  expect(readable.perfumes.map(item => item.name)).toContain(
    'Recovered perfume 1',
  );

  const { journal } = mergeBackup(journalOf(readable), {
    ...whole,
    wears: [],
    bottles: [],
  });
  expect(contentsOf(journal)).toEqual(contentsOf(journalOf(whole)));
});

test('whatever the damage, what is exported imports', () => {
  const damage = fc.tuple(
    fc.constantFrom(...Object.keys(rows)),
    fc.nat(900),
    fc.nat(40),
    fc.string(),
  );
  return fc.assert(
    fc.asyncProperty(fc.array(damage), async damages => {
      const storage = memoryStorage(rows);
      damages.forEach(([key, at, lost, junk]) =>
        storage.rows.set(
          key,
          rows[key].slice(0, at) + junk + rows[key].slice(at + lost),
        ),
      );
      await readableIn(storage);
    }),
    { seed: 20260512, numRuns: 200 },
  );
});

test('when nothing can be read, no empty file passes for a backup', async () => {
  const storage = memoryStorage(rows);
  storage.faults.read = diskError;
  await expect(readableIn(storage)).rejects.toThrow(
    'Nothing in the stored journal',
  );
});

describe('restoring a backup', () => {
  const damaged = { ...rows, 'journal/wears/1999-01/000': '[{"id":' };

  test('opens it, and leaves none of the damage', async () => {
    const storage = memoryStorage(damaged);
    const store = await launch(storage);
    await store.dispatch(restoreBackup(whole));

    expect(store.getState().journal).toEqual(journalOf(whole));
    expect(await journalIn(storage)).toEqual(journalOf(whole));
  });

  test('that cannot be written leaves the rows as they were', async () => {
    const storage = memoryStorage(damaged);
    const store = await launch(storage);
    storage.faults.write = diskError;

    await expect(store.dispatch(restoreBackup(whole))).rejects.toThrow();
    expect(selectLoadStatus(store.getState())).toBe('damaged');
    expect(storage.dump()).toEqual(damaged);
  });
});
