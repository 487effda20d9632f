import { readBackup } from '../../src/domain/backup/readBackup';
import { writeBackup } from '../../src/domain/backup/writeBackup';
import { contentsOf, journalOf } from '../../src/domain/journal/journal';

export const importedFrom = text => journalOf(readBackup(text).contents);

export const exportedAndImported = journal =>
  importedFrom(
    writeBackup({
      exportedAt: '2026-05-19T09:00:00+02:00',
      contents: contentsOf(journal),
    }),
  );

/** The system's file dialogs, with a user who saves every file. */
export function memoryDocuments() {
  const saved = [];
  return {
    saved,
    async saveJson(name, text) {
      saved.push({ name, text });
      return 'saved';
    },
    pick: async () => ({ outcome: 'picked', text: saved.at(-1).text }),
  };
}
