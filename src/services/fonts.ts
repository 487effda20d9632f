import type { SkTypefaceFontProvider } from '@shopify/react-native-skia';

/** The typefaces that Skia draws with. Each list of families ends with its fallbacks. */
export interface DrawingFonts {
  provider: SkTypefaceFontProvider;
  title: string[];
  body: string[];
}
