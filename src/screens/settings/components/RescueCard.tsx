import { showToast } from '../../../components/overlays/toast';
import { useDialogs } from '../../../components/overlays/useDialogs';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Notice } from '../../../components/ui/Notice';
import { describeBackup, describeCounts } from '../../../domain/backup/counts';
import { useAppDispatch } from '../../../state/hooks';
import { exportReadable } from '../../../state/thunks/backup';
import { restoreBackup } from '../../../state/thunks/storage';
import { useBackupFiles } from '../hooks/useBackupFiles';
import { Explanation } from './Explanation';

export function RescueCard() {
  const dispatch = useAppDispatch();
  const { confirm } = useDialogs();
  const { status, busy, save, pick } = useBackupFiles();

  async function onExport() {
    const saved = await save(exportReadable());
    if (saved) {
      showToast(`Saved ${describeCounts(saved)}`);
    }
  }

  async function onRestore() {
    const backup = await pick();
    const isSure =
      backup &&
      (await confirm({
        title: 'Restore this backup?',
        message: `${describeBackup(backup)} It replaces everything stored here, so export what is readable first.`,
        confirm: 'Replace',
        danger: true,
      }));
    if (isSure) {
      dispatch(restoreBackup(backup.contents)).then(
        () => showToast('Backup restored'),
        () => showToast('Could not restore the backup. Try again.'),
      );
    }
  }

  return (
    <Card title="If it stays shut">
      <Explanation>
        Export every record that can still be read. Then restore that file, or
        an earlier backup. You can merge the other one later, in Settings.
      </Explanation>
      {status && <Notice {...status} />}
      <Button
        look="tonal"
        icon="tray-arrow-up"
        label="Export what is readable"
        disabled={busy}
        onPress={onExport}
      />
      <Button
        look="tonal"
        icon="backup-restore"
        label="Restore a backup"
        disabled={busy}
        onPress={onRestore}
      />
    </Card>
  );
}
