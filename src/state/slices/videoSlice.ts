import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { MOST_PERFUMES, type VideoKind } from '../../domain/video/timeline';
import type { VideoOutcome } from '../../services/exportVideo';

interface RunningJob {
  status: 'running';
  percent: number;
  cancelling: boolean;
}

export type ExportStatus = (RunningJob | VideoOutcome)['status'];

interface VideoState {
  kind: VideoKind;
  perfumeIds: string[];
  job?: RunningJob | VideoOutcome;
}

const initialState: VideoState = { kind: 'introduce', perfumeIds: [] };

/** The last result is of another video once the choices change. */
function dropOutcome(state: VideoState): void {
  if (state.job?.status !== 'running') {
    state.job = undefined;
  }
}

export const videoSlice = createSlice({
  name: 'video',
  initialState,
  reducers: {
    videoMakerOpened(state, { payload: id }: PayloadAction<string>) {
      state.kind = initialState.kind;
      state.perfumeIds = [id];
      dropOutcome(state);
    },
    videoKindChosen(state, { payload }: PayloadAction<VideoKind>) {
      if (state.kind !== payload) {
        state.kind = payload;
        dropOutcome(state);
      }
    },
    videoPerfumeAdded(state, { payload: id }: PayloadAction<string>) {
      state.perfumeIds = [...new Set([...state.perfumeIds, id])].slice(
        0,
        MOST_PERFUMES,
      );
      dropOutcome(state);
    },
    videoPerfumeRemoved(state, { payload: id }: PayloadAction<string>) {
      state.perfumeIds = state.perfumeIds.filter(other => other !== id);
      dropOutcome(state);
    },
    exportStarted(state) {
      state.job = { status: 'running', percent: 0, cancelling: false };
    },
    exportAdvanced({ job }, { payload: percent }: PayloadAction<number>) {
      if (job?.status === 'running') {
        job.percent = percent;
      }
    },
    exportCancelled({ job }) {
      if (job?.status === 'running') {
        job.cancelling = true;
      }
    },
    exportEnded(state, { payload }: PayloadAction<VideoOutcome>) {
      state.job = payload;
    },
  },
  selectors: {
    selectVideoKind: state => state.kind,
    selectVideoJob: state => state.job,
    selectExportStatus: ({ job }) => job?.status,
    selectVideoFile: ({ job }) =>
      job?.status === 'finished' ? job.file : undefined,
    selectRunningJob: ({ job }) =>
      job?.status === 'running' ? job : undefined,
  },
});

export const {
  videoMakerOpened,
  videoKindChosen,
  videoPerfumeAdded,
  videoPerfumeRemoved,
  exportStarted,
  exportAdvanced,
  exportCancelled,
  exportEnded,
} = videoSlice.actions;

export const {
  selectVideoKind,
  selectVideoJob,
  selectExportStatus,
  selectVideoFile,
  selectRunningJob,
} = videoSlice.selectors;
