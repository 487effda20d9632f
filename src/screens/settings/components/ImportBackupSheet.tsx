import { useMemo } from 'react';
import { useOverlay } from '../../../components/overlays/contexts';
import { Sheet } from '../../../components/overlays/Sheet';
import { showToast } from '../../../components/overlays/toast';
import { Button } from '../../../components/ui/Button';
import { Row } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import {
  countJournal,
  describeBackup,
  describeCounts,
  hasAny,
} from '../../../domain/backup/counts';
import type { Backup } from '../../../domain/backup/format';
import { mergeBackup } from '../../../domain/backup/merge';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { backupMerged } from '../../../state/slices/journalSlice';
import { replaceJournal } from '../../../state/thunks/backup';
import { Explanation } from './Explanation';
import { ExportFirst } from './ExportFirst';

export function ImportBackupSheet({ backup }: { backup: Backup }) {
  const dispatch = useAppDispatch();
  const { close } = useOverlay();
  const journal = useAppSelector(state => state.journal);
  const present = countJournal(journal);
  const merge = useMemo(
    () => mergeBackup(journal, backup.contents),
    [journal, backup],
  );

  function onReplace() {
    dispatch(
      replaceJournal(backup, undo => showToast('Journal replaced', undo)),
    );
    close();
  }

  function onMerge() {
    dispatch(backupMerged(merge.journal));
    close();
    showToast('Backup merged');
  }

  return (
    <Sheet
      title="Import this backup?"
      footer={
        <Row wrap gap="sm">
          <Button
            fill
            look={hasAny(present) ? 'danger' : 'primary'}
            label="Replace"
            onPress={onReplace}
          />
          <Button
            fill
            look={hasAny(present) ? 'primary' : 'tonal'}
            label="Merge"
            onPress={onMerge}
          />
        </Row>
      }
    >
      <Text>{describeBackup(backup)}</Text>
      <Explanation title="If you replace">
        {hasAny(present)
          ? `Your ${describeCounts(present)} will go.`
          : 'Your journal is empty, so nothing is lost.'}{' '}
        You get the backup’s records and settings.
      </Explanation>
      <Explanation title="If you merge">
        It adds {describeCounts(merge.added)}, and changes{' '}
        {describeCounts(merge.changed)}. Records that you deleted since the
        backup return. Your settings stay.
      </Explanation>
      {hasAny(present) && <ExportFirst />}
    </Sheet>
  );
}
