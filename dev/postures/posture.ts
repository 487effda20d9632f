import type { Fold } from '../../src/domain/layout/layout';

type Size = readonly [width: number, height: number];

export const DEVICES = {
  'Pixel Fold': { folded: [411, 797], open: [841, 701], hinge: 'vertical' },
  'Galaxy Z Fold5': { folded: [344, 882], open: [690, 829], hinge: 'vertical' },
  'Galaxy Z Flip6': {
    folded: [360, 374],
    open: [360, 880],
    hinge: 'horizontal',
  },
} satisfies Record<
  string,
  { folded: Size; open: Size; hinge: Fold['orientation'] }
>;

export interface Posture {
  device: keyof typeof DEVICES;
  opening: 'Fold' | 'Unfold' | 'Half-fold';
  rotated: boolean;
  split: boolean;
  /** The part of the screen that a split leaves the app. */
  share: number;
  largeText: boolean;
}

const HINGE = 8;
const NARROWEST_WINDOW = 320;

/** The screen, the app's window at its top left, and the hinge across them. */
export function geometryOf({
  device,
  opening,
  rotated,
  split,
  share,
}: Posture) {
  const { folded, open, hinge } = DEVICES[device];
  const [across, down] = opening === 'Fold' ? folded : open;
  const screen = rotated
    ? { width: down, height: across }
    : { width: across, height: down };

  const divided = screen.width >= 2 * NARROWEST_WINDOW ? 'width' : 'height';
  const left = Math.max(NARROWEST_WINDOW, Math.round(screen[divided] * share));

  const fold: Fold =
    (hinge === 'vertical') !== rotated
      ? {
          orientation: 'vertical',
          separating: true,
          x: (screen.width - HINGE) / 2,
          y: 0,
          width: HINGE,
          height: screen.height,
        }
      : {
          orientation: 'horizontal',
          separating: true,
          x: 0,
          y: (screen.height - HINGE) / 2,
          width: screen.width,
          height: HINGE,
        };

  return {
    screen,
    window: split ? { ...screen, [divided]: left } : screen,
    fold: opening === 'Half-fold' ? fold : undefined,
  };
}
