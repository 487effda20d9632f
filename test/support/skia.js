import { readFileSync } from 'node:fs';
import '@shopify/react-native-skia/jestSetup';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb';

const font = path =>
  new Uint8Array(
    readFileSync(require.resolve(`@expo-google-fonts/${path}.ttf`)),
  );

/**
 * Starts the real Skia, and then the modules that import it. Skia's own Jest
 * environment loads it outside the sandbox, where it refuses our gradients.
 */
export async function loadDrawing() {
  await LoadSkiaWeb();
  const { loadFontProvider } = require('../../src/services/fonts');
  return {
    ...require('../../src/drawing/drawPoster'),
    ...require('../../src/drawing/pen'),
    ...require('../../src/drawing/renderPng'),
    Skia: require('@shopify/react-native-skia').Skia,
    fonts: {
      provider: await loadFontProvider([
        [
          'Title',
          font('playfair-display/600SemiBold/PlayfairDisplay_600SemiBold'),
        ],
        ['Body', font('roboto/400Regular/Roboto_400Regular')],
        ['Body', font('roboto/500Medium/Roboto_500Medium')],
        ['Fallback', font('noto-sans-jp/500Medium/NotoSansJP_500Medium')],
      ]),
      title: ['Title', 'Body', 'Fallback'],
      body: ['Body', 'Fallback'],
    },
  };
}
