import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { PickedFile } from '@/types/storage.types';

export const toPickedFile = (file: File, fileName: string): PickedFile => ({
  fileName,
  sizeBytes: file.size,
  readBytes: () => file.bytes(),
});

const pickDocuments = async (options: { multiple: boolean }): Promise<PickedFile[]> => {
  const { assets } = await getDocumentAsync({
    ...options,
    // The platforms disagree on the MIME types of GPX, GeoJSON and CSV, so the parsers inspect the content instead.
    type: '*/*',
    // The library would copy a file of any size on the UI thread, and never delete the copy.
    copyToCacheDirectory: false,
  });
  return (assets ?? []).map(({ uri, name }) => toPickedFile(new File(uri), name));
};

export const pickDeviceFile = async (): Promise<PickedFile | null> =>
  (await pickDocuments({ multiple: false }))[0] ?? null;

export const pickDeviceFiles = (): Promise<PickedFile[]> => pickDocuments({ multiple: true });
