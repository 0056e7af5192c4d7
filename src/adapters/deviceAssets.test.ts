import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { readDeviceFont } from './deviceAssets';

const FONT_BYTES = Uint8Array.of(0, 1, 0, 0);

it('reads the local file of the asset', async () => {
  // A release build copies a raw resource to the cache on Android, and reads the app bundle on iOS.
  const file = new File(Platform.select({ android: Paths.cache, ios: Paths.bundle }), 'font.ttf');
  file.write(FONT_BYTES);
  jest.spyOn(Asset.prototype, 'downloadAsync').mockResolvedValue({ localUri: file.uri });

  expect(await readDeviceFont('stamp')).toEqual(FONT_BYTES);
});

it('names an asset that has no local file', async () => {
  jest.spyOn(Asset.prototype, 'downloadAsync').mockResolvedValue({ localUri: null, name: 'RobotoSlab_700Bold' });

  await expect(readDeviceFont('bold')).rejects.toThrow('name=RobotoSlab_700Bold');
});
