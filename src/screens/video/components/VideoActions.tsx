import { MediaActions } from '../../../components/media/MediaActions';
import { useDrawPng } from '../../../components/media/useDrawPng';
import { Button } from '../../../components/ui/Button';
import { VIDEO_LOOK } from '../../../domain/video/timeline';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { selectTimeline } from '../../../state/selectors/video';
import { selectVideoJob } from '../../../state/slices/videoSlice';
import { cancelExport, startExport } from '../../../state/thunks/video';
import { ExportProgress } from './ExportProgress';

export function VideoActions() {
  const dispatch = useAppDispatch();
  const draw = useDrawPng();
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
          onPress={() =>
            dispatch(startExport(poster => draw(poster, VIDEO_LOOK)))
          }
        />
      );
  }
}
