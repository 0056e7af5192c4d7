import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { bundledFonts } from '@/assets/bundledFonts';
import geoidModuleId from '@/assets/egm96.bin';
import type { BundledFont } from '@/types/graphics.types';
import type { GeoidGrid } from '@/utils/geoidGrid';

export const readAsset = async (moduleId: number): Promise<Uint8Array> => {
  // In a release build this copies the asset out of the app's package, with no network request.
  const { localUri, name } = await Asset.fromModule(moduleId).downloadAsync();
  if (localUri === null) throw new Error(`Asset has no local file: name=${name}`);
  return new File(localUri).bytes();
};

export const readDeviceFont = (font: BundledFont): Promise<Uint8Array> => readAsset(bundledFonts[font]);

let geoidGrid: GeoidGrid | undefined;

export const loadGeoidGrid = async (): Promise<GeoidGrid> =>
  (geoidGrid ??= new Int16Array((await readAsset(geoidModuleId)).buffer));
