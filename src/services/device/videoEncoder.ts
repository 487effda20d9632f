import type { VideoEncoder } from '../videoEncoder';
import NativeVideoEncoder from './specs/NativeVideoEncoder';

export const videoEncoder: VideoEncoder = {
  async encode(request, onProgress) {
    const progress = NativeVideoEncoder.onProgress(onProgress);
    try {
      const finished = await NativeVideoEncoder.encode(
        request.stills,
        request.width,
        request.height,
        request.framesPerSecond,
        request.outputUri,
      );
      return finished
        ? { outcome: 'finished', uri: request.outputUri }
        : { outcome: 'cancelled' };
    } finally {
      progress.remove();
    }
  },
  cancel: () => NativeVideoEncoder.cancel(),
};
