import { useOpenOverlay } from '../../../components/overlays/contexts';
import { showToast } from '../../../components/overlays/toast';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Notice } from '../../../components/ui/Notice';
import { Row } from '../../../components/ui/Stack';
import { exportBackup } from '../../../state/thunks/backup';
import { useBackupFiles } from '../hooks/useBackupFiles';
import { Explanation } from './Explanation';
import { ImportBackupSheet } from './ImportBackupSheet';
import { LastExport } from './LastExport';

export function BackupCard() {
  const open = useOpenOverlay();
  const { status, busy, save, pick } = useBackupFiles();

  async function onExport() {
    if (await save(exportBackup())) {
      showToast('Backup saved');
    }
  }

  async function onImport() {
    const backup = await pick();
    if (backup) {
      open(<ImportBackupSheet backup={backup} />);
    }
  }

  return (
    <Card title="Backup">
      <Explanation>
        An export is your only backup. Your phone’s cloud backup leaves this
        journal out, so keep the file somewhere safe.
      </Explanation>
      <LastExport />
      {status && <Notice {...status} />}
      <Row wrap gap="sm" align="stretch">
        <Button fill label="Export backup" disabled={busy} onPress={onExport} />
        <Button
          fill
          look="tonal"
          label="Import backup"
          disabled={busy}
          onPress={onImport}
        />
      </Row>
    </Card>
  );
}
