import {
  BackupError,
  MAX_BACKUP_MB,
  type Backup,
} from '../../domain/backup/format';
import { readBackup } from '../../domain/backup/readBackup';
import { writeBackup } from '../../domain/backup/writeBackup';
import { contentsOf, journalOf } from '../../domain/journal/journal';
import { dayOf } from '../../domain/time/stamp';
import type { Documents } from '../../services/files';
import {
  countContents,
  hasAny,
  type RecordCounts,
} from '../../domain/backup/counts';
import { now } from '../fresh';
import { salvageStorage } from '../persistence/salvageStorage';
import { backupExported } from '../slices/backupSlice';
import { journalReplaced } from '../slices/journalSlice';
import type { AppThunk } from '../store';
import { undoable, type Undo } from './undo';

export const replaceJournal = (
  { contents }: Backup,
  offer: (undo: Undo) => void,
) =>
  undoable(
    dispatch => dispatch(journalReplaced(journalOf(contents))),
    offer,
    journalReplaced,
  );

// Each of these resolves with nothing when the user cancels the system's dialog.

async function saveFile(documents: Documents, kind: string, backup: Backup) {
  const name = `lastdrop-${kind}-${dayOf(backup.exportedAt)}.json`;
  const outcome = await documents.saveJson(name, writeBackup(backup));
  return outcome === 'saved' ? countContents(backup.contents) : undefined;
}

export const exportBackup =
  (): AppThunk<Promise<RecordCounts | undefined>> =>
  async (dispatch, getState, { documents }) => {
    const { journal } = getState();
    const at = now();
    const saved = await saveFile(documents, 'backup', {
      exportedAt: at,
      contents: contentsOf(journal),
    });
    if (saved) {
      const changedMeanwhile = getState().journal !== journal;
      dispatch(backupExported({ at, changedMeanwhile }));
    }
    return saved;
  };

/** Exports what can still be read from a stored journal that will not load. */
export const exportReadable =
  (): AppThunk<Promise<RecordCounts | undefined>> =>
  async (_dispatch, _getState, services) => {
    const contents = await salvageStorage(services);
    if (!hasAny(countContents(contents))) {
      throw new BackupError(
        'Nothing in the stored journal can be read just now.',
      );
    }
    return saveFile(services.documents, 'recovered', {
      exportedAt: now(),
      contents,
    });
  };

export const pickBackup =
  (): AppThunk<Promise<Backup | undefined>> =>
  async (_dispatch, _getState, { documents }) => {
    const file = await documents.pick(MAX_BACKUP_MB * 1024 * 1024);
    if (file.outcome === 'tooLarge') {
      throw new BackupError(
        `This file is over the limit of ${MAX_BACKUP_MB} MB.`,
      );
    }
    return file.outcome === 'picked' ? readBackup(file.text) : undefined;
  };
