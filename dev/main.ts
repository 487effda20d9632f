import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';
import canvasKit from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import icon from '../assets/icon.svg?url';
import { loadFonts } from './loadFonts';

document.head.append(
  Object.assign(document.createElement('link'), { rel: 'icon', href: icon }),
);

await Promise.all([LoadSkiaWeb({ locateFile: () => canvasKit }), loadFonts()]);

// Skia's modules look for CanvasKit as they load, so the app has to come after it.
import('./startApp').then(({ startApp }) => startApp());
