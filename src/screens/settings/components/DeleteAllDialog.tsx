import { useState } from 'react';
import { TextField } from '../../../components/forms/TextField';
import { useOverlay } from '../../../components/overlays/contexts';
import { Dialog } from '../../../components/overlays/Dialog';
import { showToast } from '../../../components/overlays/toast';
import { Button } from '../../../components/ui/Button';
import { useAppDispatch } from '../../../state/hooks';
import { deleteAllData } from '../../../state/thunks/storage';

const CONFIRMATION = 'DELETE';

export function DeleteAllDialog() {
  const dispatch = useAppDispatch();
  const { close } = useOverlay();
  const [typed, setTyped] = useState('');

  function onDelete() {
    close();
    dispatch(deleteAllData()).then(
      () => showToast('All data deleted'),
      () => showToast('Could not delete everything. Try again.'),
    );
  }

  return (
    <Dialog
      title="Delete all data?"
      message="Every perfume, bottle, wear and memory will go, with your settings and AI key. This cannot be undone."
      buttons={
        <>
          <Button fill look="quiet" label="Cancel" onPress={close} />
          <Button
            fill
            look="danger"
            label="Delete"
            disabled={typed.trim() !== CONFIRMATION}
            onPress={onDelete}
          />
        </>
      }
    >
      <TextField
        label={`Type ${CONFIRMATION} to confirm`}
        autoCapitalize="characters"
        autoCorrect={false}
        value={typed}
        onChange={setTyped}
      />
    </Dialog>
  );
}
