import type {
  EncodeRequest,
  EncodeResult,
  VideoEncoder,
} from '../../src/services/videoEncoder';
import { keepBlob } from './exportFolder';

let cancelled = false;

async function paint(canvas: OffscreenCanvas, uri: string): Promise<void> {
  const still = await createImageBitmap(await (await fetch(uri)).blob());
  canvas.getContext('2d')?.drawImage(still, 0, 0);
  still.close();
}

async function encode(
  { stills, width, height, framesPerSecond, outputUri }: EncodeRequest,
  onProgress: (fraction: number) => void,
): Promise<EncodeResult> {
  cancelled = false;
  const { BufferTarget, CanvasSource, Mp4OutputFormat, Output, Quality } =
    await import('mediabunny');

  const canvas = new OffscreenCanvas(width, height);
  const source = new CanvasSource(canvas, {
    codec: 'avc',
    fullCodecString: 'avc1.640028',
    quality: new Quality('high'),
  });
  const output = new Output({
    format: new Mp4OutputFormat(),
    target: new BufferTarget(),
  });
  output.addVideoTrack(source, { frameRate: framesPerSecond });

  const frames = stills.flatMap(({ uri, durationMs }) =>
    Array<string>(Math.round((durationMs * framesPerSecond) / 1000)).fill(uri),
  );
  try {
    await output.start();
    for (const [index, uri] of frames.entries()) {
      if (cancelled) {
        return { outcome: 'cancelled' };
      }
      if (uri !== frames[index - 1]) {
        await paint(canvas, uri);
      }
      await source.add(index / framesPerSecond, 1 / framesPerSecond);
      onProgress((index + 1) / frames.length);
    }
    await output.finalize();
  } finally {
    if (output.state === 'started') {
      await output.cancel();
    }
  }
  const video = new Blob([output.target.buffer ?? ''], { type: 'video/mp4' });
  return { outcome: 'finished', uri: keepBlob(outputUri, video) };
}

/** Makes a real H.264 file with WebCodecs. */
export const videoEncoder: VideoEncoder = {
  encode,
  cancel() {
    cancelled = true;
  },
};
