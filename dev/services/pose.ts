import type { Fold } from '../../src/domain/layout/layout';

/** What a phone reports and a browser cannot. The postures page and tests post it. */
export interface Pose {
  fold: Fold | undefined;
  fontScale: number;
  keyboardHeight: number;
}

export function onPosed<Key extends keyof Pose>(
  key: Key,
  report: (value: Pose[Key]) => void,
): void {
  window.addEventListener(
    'message',
    ({ origin, data }: MessageEvent<{ pose?: Pose } | null>) => {
      if (origin === location.origin && data?.pose && key in data.pose) {
        report(data.pose[key]);
      }
    },
  );
}
