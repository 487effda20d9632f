import { useState } from 'react';
import type { RecordCounts } from '../../../domain/backup/counts';
import { BackupError } from '../../../domain/backup/format';
import { JsonError } from '../../../domain/json/jsonError';
import { useAppDispatch } from '../../../state/hooks';
import type { AppThunk } from '../../../state/store';
import { pickBackup } from '../../../state/thunks/backup';

interface Status {
  tone: 'info' | 'danger';
  message: string;
}

const EXPORTING = {
  working: 'Saving the backup…',
  failed: 'The backup was not saved.',
  unknownCause: 'Check that there is room for it, or choose another place.',
};

const IMPORTING: typeof EXPORTING = {
  working: 'Reading the backup…',
  failed: 'Nothing was imported.',
  unknownCause: 'The file could not be read.',
};

/** Saves and picks backups. Each gives nothing if it is cancelled or fails. */
export function useBackupFiles() {
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<Status>();

  async function run<Result>(
    task: AppThunk<Promise<Result | undefined>>,
    words: typeof EXPORTING,
  ) {
    setStatus({ tone: 'info', message: words.working });
    try {
      const result = await dispatch(task);
      setStatus(undefined);
      return result;
    } catch (error) {
      const cause =
        error instanceof BackupError || error instanceof JsonError
          ? error.message
          : words.unknownCause;
      setStatus({ tone: 'danger', message: `${words.failed} ${cause}` });
    }
  }

  return {
    status,
    busy: status?.tone === 'info',
    save: (task: AppThunk<Promise<RecordCounts | undefined>>) =>
      run(task, EXPORTING),
    pick: () => run(pickBackup(), IMPORTING),
  };
}
