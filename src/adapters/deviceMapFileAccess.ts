import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import glyphArchive from '@/assets/glyphs/notoSans.zip';
import type { MapFileAccess, PickedMapFile } from '@/types/mapFile.types';
import { readAsset } from './deviceAssets';
import { createParentDirectory, readRange, resolveFile } from './deviceFileStorage';

const pickMapFile = async (): Promise<PickedMapFile | null> => {
  // With its default options, the picker would copy the file on the UI thread.
  const asset = (await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false })).assets?.[0];
  if (!asset) return null;

  // Android returns the user's own document. iOS returns a copy in the app's temporary directory.
  const isCopy = Platform.OS === 'ios';
  const file = new File(asset.uri);
  return {
    fileName: asset.name,
    sizeBytes: file.size,
    requiredBytes: isCopy ? 0 : file.size,
    readHeader: (length) => readRange(file, 0, length),
    storeFile: (path) => {
      const target = createParentDirectory(resolveFile(path));
      // `move` changes the URI of its object, which would make `releaseFile` delete the target.
      return isCopy ? new File(asset.uri).move(target) : file.copy(target);
    },
    releaseFile: () => {
      if (isCopy && file.exists) file.delete();
    },
  };
};

export const deviceMapFileAccess: MapFileAccess = {
  pickFile: pickMapFile,
  getUri: (path) => resolveFile(path).uri,
  readGlyphArchive: () => readAsset(glyphArchive),
};
