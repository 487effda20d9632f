export interface EncodeRequest {
  /** PNG files of the video's size, each held for its duration. */
  stills: readonly { uri: string; durationMs: number }[];
  width: number;
  height: number;
  framesPerSecond: number;
  outputUri: string;
}

export type EncodeResult =
  { outcome: 'finished'; uri: string } | { outcome: 'cancelled' };

/** Makes one H.264 MP4 at a time. Failures reject, and the caller cleans up. */
export interface VideoEncoder {
  encode(
    request: EncodeRequest,
    onProgress: (fraction: number) => void,
  ): Promise<EncodeResult>;
  cancel(): void;
}
