import { Platform } from 'react-native';
import { loadFontProvider, type DrawingFonts } from '../fonts';

const playfair: number = require('@expo-google-fonts/playfair-display/600SemiBold/PlayfairDisplay_600SemiBold.ttf');

// Skia's paragraphs look a family up by its public name, and iOS's own font has none.
const SANS = Platform.OS === 'ios' ? 'Helvetica Neue' : 'sans-serif';

/** The phone finds a fallback for other scripts by itself. */
export const loadDrawingFonts = async (): Promise<DrawingFonts> => ({
  provider: await loadFontProvider([['Playfair', playfair]]),
  title: ['Playfair', SANS],
  body: [SANS],
});
