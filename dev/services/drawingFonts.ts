import noto from '@expo-google-fonts/noto-sans-jp/500Medium/NotoSansJP_500Medium.ttf';
import playfair from '@expo-google-fonts/playfair-display/600SemiBold/PlayfairDisplay_600SemiBold.ttf';
import roboto from '@expo-google-fonts/roboto/400Regular/Roboto_400Regular.ttf';
import robotoMedium from '@expo-google-fonts/roboto/500Medium/Roboto_500Medium.ttf';
import { loadFontProvider, type DrawingFonts } from '../../src/services/fonts';

/** In a browser Skia sees no system fonts, so these stand in for the phone's. */
export const loadDrawingFonts = async (): Promise<DrawingFonts> => ({
  provider: await loadFontProvider([
    ['Playfair', playfair],
    ['Roboto', roboto],
    ['Roboto', robotoMedium],
    ['Noto', noto],
  ]),
  title: ['Playfair', 'Roboto', 'Noto'],
  body: ['Roboto', 'Noto'],
});
