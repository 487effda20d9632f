import type { Names } from '../records/names';

export type ImageTheme = 'light' | 'dark' | 'paper';
export type Ratio = 'square' | 'portrait' | 'story';

export interface Look {
  theme: ImageTheme;
  ratio: Ratio;
}

export const IMAGE_THEME_NAMES: Names<ImageTheme> = {
  light: 'Light',
  dark: 'Dark',
  paper: 'Paper',
};

export const RATIO_NAMES: Names<Ratio> = {
  square: '1:1',
  portrait: '4:5',
  story: '9:16',
};

export const IMAGE_SIZES: Record<Ratio, { width: number; height: number }> = {
  square: { width: 1080, height: 1080 },
  portrait: { width: 1080, height: 1350 },
  story: { width: 1080, height: 1920 },
};
