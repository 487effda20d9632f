import type { Perfume } from '../../domain/records/perfume';
import { swatchOf } from '../../theme/swatches';
import { useScheme } from '../../theme/useTheme';

/** The shade of a perfume's colour that makes a clear line on a card. */
export const usePerfumeInk = (perfume: Perfume): string =>
  swatchOf(perfume)[useScheme() === 'dark' ? 'soft' : 'deep'];
