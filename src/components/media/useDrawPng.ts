import { oncePer } from '../../domain/cache';
import type { Look } from '../../domain/share/look';
import type { Poster } from '../../domain/share/poster';
import { renderPng } from '../../drawing/renderPng';
import type { DrawingFonts } from '../../services/fonts';
import type { Services } from '../../services/services';
import { useServices } from '../../services/useServices';

const drawerFor = oncePer(({ loadDrawingFonts }: Services) => {
  let fonts: Promise<DrawingFonts> | undefined;

  return async (poster: Poster, look: Look, scale?: number) => {
    fonts ??= loadDrawingFonts().catch(error => {
      fonts = undefined;
      throw error;
    });
    return renderPng(await fonts, poster, look, scale);
  };
});

/** Draws a poster as a PNG in base64. The fonts load for the first one. */
export const useDrawPng = () => drawerFor(useServices());
