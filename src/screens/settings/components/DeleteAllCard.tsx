import { useOpenOverlay } from '../../../components/overlays/contexts';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { DeleteAllDialog } from './DeleteAllDialog';
import { Explanation } from './Explanation';

export function DeleteAllCard() {
  const open = useOpenOverlay();
  return (
    <Card title="Start again">
      <Explanation>
        Removes everything that Lastdrop keeps on this device. Backups that you
        have exported stay where you saved them.
      </Explanation>
      <Button
        look="danger"
        icon="delete-outline"
        label="Delete all data"
        onPress={() => open(<DeleteAllDialog />)}
      />
    </Card>
  );
}
