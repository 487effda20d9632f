import { Skia } from '@shopify/react-native-skia';
import { IMAGE_SIZES, type Look } from '../domain/share/look';
import type { Poster } from '../domain/share/poster';
import type { DrawingFonts } from '../services/fonts';
import { disposing } from './disposing';
import { drawPoster } from './drawPoster';
import { penFor } from './pen';

/** The poster as a PNG in base64. */
export function renderPng(
  fonts: DrawingFonts,
  poster: Poster,
  look: Look,
  scale = 1,
): string {
  const { width, height } = IMAGE_SIZES[look.ratio];
  // `MakeOffscreen` would use up one of a browser's 16 WebGL contexts each time.
  return disposing(
    Skia.Surface.Make(Math.round(width * scale), Math.round(height * scale)),
    surface => {
      const canvas = surface.getCanvas();
      canvas.scale(scale, scale);
      drawPoster(penFor(canvas, fonts), poster, look);
      return disposing(surface.makeImageSnapshot(), image =>
        image.encodeToBase64(),
      );
    },
  );
}
