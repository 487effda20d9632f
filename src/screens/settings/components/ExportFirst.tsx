import { useState } from 'react';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { exportBackup } from '../../../state/thunks/backup';
import { useBackupFiles } from '../hooks/useBackupFiles';

export function ExportFirst() {
  const { status, busy, save } = useBackupFiles();
  const [isSaved, setSaved] = useState(false);

  if (isSaved) {
    return (
      <Notice tone="success" message="Your current journal is exported." />
    );
  }
  return (
    <>
      {status && <Notice {...status} />}
      <Button
        look="quiet"
        icon="tray-arrow-up"
        label="Export my journal first"
        disabled={busy}
        onPress={async () => setSaved(Boolean(await save(exportBackup())))}
      />
    </>
  );
}
