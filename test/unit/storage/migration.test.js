import { contentsOf } from '../../../src/domain/journal/journal';
import { selectLoadStatus } from '../../../src/state/slices/storageSlice';
import backup from '../../fixtures/format1/backup.json';
import rows from '../../fixtures/format1/rows.json';
import { importedFrom } from '../../support/backups';
import { journalIn, launch } from '../../support/launch';
import { memoryStorage } from '../../support/memoryStorage';

// This file runs the app as a later version, whose format is 2.
const mockMigration = jest.fn();
jest.mock('../../../src/domain/backup/migrations', () => ({
  MIGRATIONS: [data => mockMigration(data)],
}));

jest.useFakeTimers();

const renameAll = name => data => ({
  ...data,
  perfumes: data.perfumes.map(perfume => ({
    ...perfume,
    name: name(perfume.name),
  })),
});

async function upgradeWith(migration) {
  mockMigration.mockImplementation(migration);
  const storage = memoryStorage(rows);
  const store = await launch(storage);
  await jest.advanceTimersByTimeAsync(1000);
  return { storage, state: store.getState() };
}

test('an older journal is migrated once, in one transaction, as its backup is', async () => {
  const { storage, state } = await upgradeWith(renameAll(name => `${name} II`));

  expect(contentsOf(state.journal).perfumes.map(item => item.name)).toContain(
    'Cedar Dusk II',
  );
  expect(storage.commits).toHaveLength(1);
  expect(await journalIn(storage)).toEqual(state.journal);
  expect(importedFrom(JSON.stringify(backup))).toEqual(state.journal);
});

test.each([
  ['throws', data => data.missing.field],
  ['spoils the records', renameAll(() => '')],
])(
  'a migration that %s leaves the stored bytes untouched',
  async (_, migration) => {
    const { storage, state } = await upgradeWith(migration);

    expect(selectLoadStatus(state)).toBe('migration');
    expect(storage.dump()).toEqual(rows);
  },
);
