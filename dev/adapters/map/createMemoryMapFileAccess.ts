import type { MapFileAccess, PickedMapFile } from '@/types/mapFile.types';
import type { FileStorage, PickedFile } from '@/types/storage.types';
import { MEMORY_URI_PREFIX, type MemoryFileStorage } from '../createMemoryFileStorage';

export const createMemoryMapFile = (fileStorage: FileStorage, fileName: string, bytes: Uint8Array): PickedMapFile => ({
  fileName,
  sizeBytes: bytes.length,
  requiredBytes: bytes.length,
  readHeader: (length) => bytes.slice(0, length),
  storeFile: (path) => Promise.resolve().then(() => fileStorage.writeFile(path, bytes)),
  releaseFile: () => {},
});

export const createMemoryMapFileAccess = (
  fileStorage: MemoryFileStorage,
  pickFile: () => Promise<PickedFile | null>,
  readGlyphArchive: MapFileAccess['readGlyphArchive'],
): MapFileAccess => ({
  pickFile: async () => {
    const file = await pickFile();
    return file && createMemoryMapFile(fileStorage, file.fileName, await file.readBytes());
  },
  getUri: (path) => MEMORY_URI_PREFIX + path,
  readGlyphArchive,
});
