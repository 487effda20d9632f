import { MediaActions } from '../../../components/media/MediaActions';
import { Button } from '../../../components/ui/Button';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { selectTimeline } from '../../../state/selectors/video';
import { selectVideoJob } from '../../../state/slices/videoSlice';
import { cancelExport } from '../../../state/thunks/video';
import { useStartExport } from '../hooks/useStartExport';
import { ExportProgress } from './ExportProgress';

export function VideoActions() {
  const dispatch = useAppDispatch();
  const startExport = useStartExport();
  const job = useAppSelector(selectVideoJob);
  const timeline = useAppSelector(selectTimeline);

  switch (job?.status) {
    case 'running':
      return (
        <ExportProgress {...job} onCancel={() => dispatch(cancelExport())} />
      );
    case 'finished':
      return <MediaActions getFile={async () => job.file} />;
    default:
      return (
        <Button
          label="Export"
          icon="movie-open-outline"
          disabled={timeline.length === 0}
          onPress={startExport}
        />
      );
  }
}
