import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { MOST_PERFUMES, type VideoKind } from '../../domain/video/timeline';
import type { FinishedVideo, VideoOutcome } from '../../services/exportVideo';

interface RunningJob {
  status: 'running';
  percent: number;
  cancelling: boolean;
}

interface VideoState {
  kind: VideoKind;
  perfumeIds: string[];
  job?: RunningJob | FinishedVideo;
}

const initialState: VideoState = { kind: 'introduce', perfumeIds: [] };

/** A finished video no longer matches once the choices change. */
function dropVideo(state: VideoState): void {
  if (state.job?.status === 'finished') {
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
      dropVideo(state);
    },
    videoKindChosen(state, { payload }: PayloadAction<VideoKind>) {
      if (state.kind !== payload) {
        state.kind = payload;
        dropVideo(state);
      }
    },
    videoPerfumeAdded(state, { payload: id }: PayloadAction<string>) {
      state.perfumeIds = [...new Set([...state.perfumeIds, id])].slice(
        0,
        MOST_PERFUMES,
      );
      dropVideo(state);
    },
    videoPerfumeRemoved(state, { payload: id }: PayloadAction<string>) {
      state.perfumeIds = state.perfumeIds.filter(other => other !== id);
      dropVideo(state);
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
      state.job = payload.status === 'finished' ? payload : undefined;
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
