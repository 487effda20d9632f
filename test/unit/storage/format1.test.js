import { journalOf } from '../../../src/domain/journal/journal';
import backup from '../../fixtures/format1/backup.json';
import rows from '../../fixtures/format1/rows.json';
import { importedFrom } from '../../support/backups';
import { journalIn } from '../../support/launch';
import { memoryStorage } from '../../support/memoryStorage';

// The fixtures are what the first release wrote. Never regenerate them.

const expected = journalOf({ ...backup, wears: backup.wearEntries });

jest.useFakeTimers();

test('a journal stored in format 1 opens, with each record in its bucket', async () => {
  expect(await journalIn(memoryStorage(rows))).toEqual(expected);
});

test('a backup in format 1 imports', () => {
  expect(importedFrom(JSON.stringify(backup))).toEqual(expected);
});
