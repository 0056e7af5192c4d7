import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { bundledFonts } from '@/assets/bundledFonts';
import type { BundledFont } from '@/types/graphics.types';

export const readDeviceFont = async (font: BundledFont): Promise<Uint8Array> => {
  // In a release build this copies the font out of the app's package, with no network request.
  const { localUri } = await Asset.fromModule(bundledFonts[font]).downloadAsync();
  if (localUri === null) throw new Error(`Font asset has no local file: font=${font}`);
  return new File(localUri).bytes();
};
