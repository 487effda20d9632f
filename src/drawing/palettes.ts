import type { ImageTheme } from '../domain/share/look';
import type { Emblem } from '../domain/share/poster';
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

const PLUM = { deep: '#8E3A6C', soft: '#CB84AC' };
const SEPIA = { deep: '#86432F', soft: '#C9926A' };

export const shadesOf = (theme: ImageTheme, emblem?: Emblem): SwatchColors => {
  if (emblem?.scent) {
    return swatchOf(emblem.scent);
  }
  return theme === 'paper' ? SEPIA : PLUM;
};
