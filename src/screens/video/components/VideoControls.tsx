import { SegmentedField } from '../../../components/forms/SegmentedField';
import { Notice } from '../../../components/ui/Notice';
import { VIDEO_KIND_NAMES } from '../../../domain/video/timeline';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import {
  selectExportStatus,
  selectVideoKind,
  videoKindChosen,
} from '../../../state/slices/videoSlice';
import { ChosenPerfumes } from './ChosenPerfumes';

const HINTS = {
  introduce: 'Each perfume’s name, then its notes.',
  quiz: 'The notes first, then the answer.',
};

export function VideoControls() {
  const dispatch = useAppDispatch();
  const kind = useAppSelector(selectVideoKind);
  const status = useAppSelector(selectExportStatus);

  if (status === 'running') {
    return (
      <Notice tone="info" message="Keep Lastdrop open until the export ends." />
    );
  }
  return (
    <>
      {status === 'finished' && (
        <Notice tone="success" message="Your video is ready." />
      )}
      <SegmentedField
        hideLabel
        label="Kind of video"
        hint={HINTS[kind]}
        names={VIDEO_KIND_NAMES}
        value={kind}
        onChange={chosen => dispatch(videoKindChosen(chosen))}
      />
      <ChosenPerfumes kind={kind} />
    </>
  );
}
