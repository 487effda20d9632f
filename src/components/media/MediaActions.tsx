import { useRef } from 'react';
import type { MediaFile } from '../../services/files';
import { useServices } from '../../services/useServices';
import { showToast } from '../overlays/toast';
import { useDialogs } from '../overlays/useDialogs';
import { Button } from '../ui/Button';
import { Row } from '../ui/Stack';

/** The two ways out of the app for an image or a video. */
export function MediaActions({ getFile }: { getFile(): Promise<MediaFile> }) {
  const { sharing } = useServices();
  const { ask } = useDialogs();
  const busy = useRef(false);

  async function offerOtherWays(file: MediaFile) {
    const way = await ask({
      title: 'No access to photos',
      message:
        'Lastdrop is not allowed to add to your photos. Allow it in the system settings, or share the file instead.',
      answers: [
        {
          label: 'Open settings',
          look: 'quiet',
          value: () => sharing.openSystemSettings(),
        },
        { label: 'Share', value: () => sharing.share(file) },
      ],
    });
    await way?.();
  }

  async function save(file: MediaFile) {
    if ((await sharing.saveToPhotos(file)) === 'saved') {
      showToast('Saved to photos');
    } else {
      await offerOtherWays(file);
    }
  }

  async function send(
    deliver: (file: MediaFile) => Promise<void>,
    verb: string,
  ) {
    if (busy.current) {
      return;
    }
    busy.current = true;
    try {
      await deliver(await getFile());
    } catch {
      showToast(`Could not ${verb} it. Check that the phone has free space.`);
    } finally {
      busy.current = false;
    }
  }

  return (
    <Row wrap gap="sm" align="stretch">
      <Button
        fill
        look="tonal"
        label="Save to photos"
        onPress={() => send(save, 'save')}
      />
      <Button
        fill
        label="Share"
        icon="share-variant-outline"
        onPress={() => send(sharing.share, 'share')}
      />
    </Row>
  );
}
