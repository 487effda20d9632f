import { journalOf, type JournalContents } from '../../domain/journal/journal';
import { eraseStorage, storeJournal } from '../persistence/overwrite';
import { selectLoadStatus } from '../slices/storageSlice';
import type { AppThunk } from '../store';

/** At launch, and again when the user retries. Resolves with whether it is open. */
export const loadJournal =
  (): AppThunk<Promise<boolean>> =>
  async (_, getState, { persistence, exportFolder }) => {
    if (!['loading', 'ready'].includes(selectLoadStatus(getState()))) {
      // A shared file has to outlast its share sheet, so it is swept only now.
      exportFolder.clear().catch(() => {});
      await persistence.load();
    }
    return selectLoadStatus(getState()) === 'ready';
  };

export const saveNow =
  (): AppThunk<Promise<void>> =>
  (_dispatch, _getState, { persistence }) =>
    persistence.flush();

/** Writes a backup over a stored journal that will not load. */
export const restoreBackup =
  (contents: JournalContents): AppThunk<Promise<void>> =>
  (_dispatch, _getState, { persistence, storage }) =>
    persistence.load(() => storeJournal(storage, journalOf(contents)));

/** The journal goes last, so that it is still there when this rejects. */
export const deleteAllData =
  (): AppThunk<Promise<void>> => async (_dispatch, _getState, services) => {
    await services.secrets.remove();
    await services.exportFolder.clear();
    await services.persistence.load(() => eraseStorage(services.storage));
  };
