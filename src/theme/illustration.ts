import type { BottleKind } from '../domain/records/bottle';
import type { Season } from '../domain/records/perfume';

// Colours of charts and drawings. They read on light and dark grounds alike.

export const seasonColors: Record<Season, string> = {
  spring: '#93C08A',
  summer: '#F0D06C',
  autumn: '#C99668',
  winter: '#AAA2D6',
};

export const kindColors: Record<BottleKind, string> = {
  bottle: '#B0588A',
  decant: '#D98E32',
  sample: '#7FA9B3',
};

export const collarColor = '#CDB891';
export const shelfColor = '#D9C3A9';
