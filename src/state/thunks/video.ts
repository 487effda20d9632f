import { exportName } from '../../domain/share/fileName';
import {
  exportVideo,
  type VideoOrder,
  type VideoOutcome,
} from '../../services/exportVideo';
import { now } from '../fresh';
import { selectTimeline } from '../selectors/video';
import {
  exportAdvanced,
  exportCancelled,
  exportEnded,
  exportStarted,
  selectRunningJob,
  selectVideoKind,
} from '../slices/videoSlice';
import type { AppThunk } from '../store';

/** The job belongs to the store, so no fold or rotation can interrupt it. */
export const startExport =
  (
    drawStill: VideoOrder['drawStill'],
  ): AppThunk<Promise<VideoOutcome['status'] | undefined>> =>
  async (dispatch, getState, services) => {
    const timeline = selectTimeline(getState());
    const running = () => selectRunningJob(getState());
    if (running() || timeline.length === 0) {
      return;
    }
    dispatch(exportStarted());
    const outcome = await exportVideo(services, {
      name: exportName(selectVideoKind(getState()), now()),
      timeline,
      drawStill,
      isCancelled: () => running()?.cancelling ?? true,
      onProgress: fraction =>
        dispatch(exportAdvanced(Math.floor(fraction * 100))),
    });
    dispatch(exportEnded(outcome));
    return outcome.status;
  };

export const cancelExport =
  (): AppThunk =>
  (dispatch, _, { videoEncoder }) => {
    dispatch(exportCancelled());
    videoEncoder.cancel();
  };
