import type { ImageTheme } from '../domain/share/look';
import type { Scent } from '../domain/share/poster';
import { palettes, type Colors } from '../theme/colors';
import { swatchOf, type SwatchColors } from '../theme/swatches';

export const imagePalettes: Record<ImageTheme, Colors> = {
  ...palettes,
  paper: {
    ...palettes.light,
    background: '#F1E7D3',
    surface: '#F9F3E6',
    variant: '#E9DCC3',
    line: '#CDB996',
    text: '#35271C',
    muted: '#6E5B47',
    primary: '#7B3B2C',
    accent: '#BE7A22',
  },
};

const PLUM: SwatchColors = { deep: '#8E3A6C', soft: '#CB84AC' };

export const shadesOf = (scent: Scent | undefined): SwatchColors =>
  scent ? swatchOf(scent) : PLUM;
