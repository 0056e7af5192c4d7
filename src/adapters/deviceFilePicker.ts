import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { PickedFile } from '@/types/storage.types';

export const pickDeviceFile = async (): Promise<PickedFile | null> => {
  const { assets } = await getDocumentAsync({
    // The platforms disagree on the MIME types of GPX, GeoJSON and CSV, so the parsers inspect the content instead.
    type: '*/*',
    // The library would copy a file of any size on the UI thread, and never delete the copy.
    copyToCacheDirectory: false,
  });
  if (!assets?.[0]) return null;

  const file = new File(assets[0].uri);
  return { fileName: assets[0].name, sizeBytes: file.size, readBytes: () => file.bytes() };
};
