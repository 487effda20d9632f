import { IMAGE_SIZES } from '../domain/share/look';
import type { Poster } from '../domain/share/poster';
import { bytesToExport, RESERVED_BYTES } from '../domain/video/space';
import {
  FRAMES_PER_SECOND,
  VIDEO_LOOK,
  type Timeline,
} from '../domain/video/timeline';
import type { MediaFile } from './files';
import type { Services } from './services';

export interface VideoOrder {
  name: string;
  timeline: Timeline;
  /** Resolves with a PNG in base64. */
  drawStill(poster: Poster): Promise<string>;
  isCancelled(): boolean;
  onProgress(fraction: number): void;
}

export interface FinishedVideo {
  status: 'finished';
  file: MediaFile;
}

export type VideoOutcome =
  FinishedVideo | { status: 'cancelled' | 'lowStorage' | 'failed' };

type Tools = Pick<Services, 'exportFolder' | 'videoEncoder'>;

/** Drawing's part of the progress bar. Encoding has the rest. */
const DRAWING = 0.25;
const SPACE_CHECK_MS = 500;

const stillName = (name: string, index: number) => `${name}-${index}.png`;
const videoName = (name: string) => `${name}.mp4`;

// A disk that does not say how full it is gets the benefit of the doubt.
const isShortOfSpace = async (
  { exportFolder }: Tools,
  needed = RESERVED_BYTES,
) => (await exportFolder.freeBytes().catch(() => Infinity)) < needed;

// Drawing holds the thread, so taps get a turn after each still.
const nextTurn = () => new Promise<void>(resolve => setTimeout(resolve, 0));

async function produce(tools: Tools, order: VideoOrder): Promise<VideoOutcome> {
  const { exportFolder, videoEncoder } = tools;
  const { name, timeline, drawStill, isCancelled, onProgress } = order;

  const stills = [];
  for (const [index, { poster, durationMs }] of timeline.entries()) {
    if (await isShortOfSpace(tools, bytesToExport(timeline.slice(index)))) {
      return { status: 'lowStorage' };
    }
    const uri = await exportFolder.writeBase64(
      stillName(name, index),
      await drawStill(poster),
    );
    stills.push({ uri, durationMs });
    onProgress((DRAWING * stills.length) / timeline.length);
    await nextTurn();
    if (isCancelled()) {
      return { status: 'cancelled' };
    }
  }

  let ranLow = false;
  const watch = setInterval(async () => {
    if (await isShortOfSpace(tools)) {
      ranLow = true;
      videoEncoder.cancel();
    }
  }, SPACE_CHECK_MS);
  try {
    const result = await videoEncoder.encode(
      {
        stills,
        ...IMAGE_SIZES[VIDEO_LOOK.ratio],
        framesPerSecond: FRAMES_PER_SECOND,
        outputUri: exportFolder.uriOf(videoName(name)),
      },
      fraction => onProgress(DRAWING + (1 - DRAWING) * fraction),
    );
    return result.outcome === 'finished' && !ranLow && !isCancelled()
      ? {
          status: 'finished',
          file: { uri: result.uri, name: videoName(name), type: 'video/mp4' },
        }
      : { status: ranLow ? 'lowStorage' : 'cancelled' };
  } finally {
    clearInterval(watch);
  }
}

/** Never rejects, and leaves nothing behind but a finished video. */
export async function exportVideo(
  tools: Tools,
  order: VideoOrder,
): Promise<VideoOutcome> {
  const outcome = await produce(tools, order).catch(
    // Every platform words a full disk differently, so ask the disk.
    async (): Promise<VideoOutcome> => ({
      status: (await isShortOfSpace(tools)) ? 'lowStorage' : 'failed',
    }),
  );

  const leftovers = order.timeline.map((_, index) =>
    stillName(order.name, index),
  );
  if (outcome.status !== 'finished') {
    leftovers.push(videoName(order.name));
  }
  // What cannot be removed now is swept at the next launch.
  await Promise.allSettled(
    leftovers.map(name => tools.exportFolder.remove(name)),
  );
  return outcome;
}
