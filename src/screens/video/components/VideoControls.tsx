import type { ComponentProps } from 'react';
import { Field } from '../../../components/forms/Field';
import { Segmented } from '../../../components/forms/Segmented';
import { Notice } from '../../../components/ui/Notice';
import { VIDEO_KIND_NAMES } from '../../../domain/video/timeline';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import {
  selectExportStatus,
  selectVideoKind,
  videoKindChosen,
  type ExportStatus,
} from '../../../state/slices/videoSlice';
import { ChosenPerfumes } from './ChosenPerfumes';

const HINTS = {
  introduce: 'Each perfume’s name, then its notes.',
  quiz: 'The notes first, then the answer.',
};

const NOTICES: Record<ExportStatus, ComponentProps<typeof Notice>> = {
  running: {
    tone: 'info',
    message: 'Keep Lastdrop open until the video is ready.',
  },
  finished: { tone: 'success', message: 'Your video is ready.' },
  cancelled: {
    tone: 'warning',
    message: 'Export cancelled. Nothing was kept.',
  },
  lowStorage: {
    tone: 'danger',
    message:
      'The phone is low on storage, so the export stopped and nothing was kept. Free some space and try again.',
  },
  failed: {
    tone: 'danger',
    message: 'The video could not be made, and nothing was kept. Try again.',
  },
};

export function VideoControls() {
  const dispatch = useAppDispatch();
  const kind = useAppSelector(selectVideoKind);
  const status = useAppSelector(selectExportStatus);

  return (
    <>
      {status && <Notice {...NOTICES[status]} />}
      {status !== 'running' && (
        <>
          <Field hideLabel label="Kind of video" hint={HINTS[kind]}>
            <Segmented
              label="Kind of video"
              names={VIDEO_KIND_NAMES}
              value={kind}
              onChange={chosen => dispatch(videoKindChosen(chosen))}
            />
          </Field>
          <ChosenPerfumes kind={kind} />
        </>
      )}
    </>
  );
}
