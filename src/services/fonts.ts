import {
  loadData,
  Skia,
  type DataSourceParam,
  type SkTypefaceFontProvider,
} from '@shopify/react-native-skia';

/** The typefaces that Skia draws with. Each list of families ends with its fallbacks. */
export interface DrawingFonts {
  provider: SkTypefaceFontProvider;
  title: string[];
  body: string[];
}

export async function loadFontProvider(
  files: readonly (readonly [family: string, file: DataSourceParam])[],
): Promise<SkTypefaceFontProvider> {
  const provider = Skia.TypefaceFontProvider.Make();
  await Promise.all(
    files.map(async ([family, file]) => {
      const typeface = await loadData(file, data =>
        Skia.Typeface.MakeFreeTypeFaceFromData(data),
      );
      if (!typeface) {
        throw new Error(`The ${family} font could not be read.`);
      }
      provider.registerFont(typeface, family);
    }),
  );
  return provider;
}
