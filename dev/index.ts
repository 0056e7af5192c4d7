import 'expo';
import '@/polyfills';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitWasm from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';

// CanvasKit must load before any module that imports Skia.
void LoadSkiaWeb({ locateFile: () => Asset.fromModule(canvasKitWasm).uri })
  .then(() => import('./startPreview'))
  .then(({ startPreview }) => startPreview());
