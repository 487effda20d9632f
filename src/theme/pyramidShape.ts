import type { NoteLayer } from '../domain/records/perfume';
import type { SwatchColors } from './swatches';

export const PYRAMID_BOX = { width: 100, height: 126 } as const;

interface Tier {
  path: string;
  shade: keyof SwatchColors;
  opacity: number;
}

export const PYRAMID_TIERS: Record<NoteLayer, Tier> = {
  topNotes: { path: 'M50 0 65.9 40H34.1Z', shade: 'soft', opacity: 0.6 },
  middleNotes: {
    path: 'M32.9 43H67.1L82.9 83H17.1Z',
    shade: 'soft',
    opacity: 1,
  },
  baseNotes: { path: 'M15.9 86H84.1L100 126H0Z', shade: 'deep', opacity: 1 },
};
