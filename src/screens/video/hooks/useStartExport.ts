import { useDrawPng } from '../../../components/media/useDrawPng';
import { showToast } from '../../../components/overlays/toast';
import { useDialogs } from '../../../components/overlays/useDialogs';
import { VIDEO_LOOK } from '../../../domain/video/timeline';
import { useAppDispatch } from '../../../state/hooks';
import { startExport } from '../../../state/thunks/video';

const FAILURES = {
  lowStorage: {
    title: 'Low on storage',
    message:
      'The export stopped, and nothing was kept. Free some space on the phone and try again.',
  },
  failed: {
    title: 'Could not make the video',
    message:
      'The export failed, and nothing was kept. Try again with Lastdrop open throughout.',
  },
};

/** Exports the chosen video, and says why if it does not finish. */
export function useStartExport(): () => Promise<void> {
  const dispatch = useAppDispatch();
  const draw = useDrawPng();
  const { ask } = useDialogs();

  return async () => {
    const status = await dispatch(
      startExport(poster => draw(poster, VIDEO_LOOK)),
    );
    if (status === 'cancelled') {
      showToast('Export cancelled. Nothing was kept.');
    } else if (status === 'lowStorage' || status === 'failed') {
      await ask({
        ...FAILURES[status],
        answers: [{ label: 'OK', value: true }],
      });
    }
  };
}
