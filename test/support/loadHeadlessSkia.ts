import * as headlessSkia from '@shopify/react-native-skia/lib/commonjs/headless';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb';

export const loadHeadlessSkia = async () => {
  await LoadSkiaWeb();
  return { ...headlessSkia, ...headlessSkia.getSkiaExports() };
};
