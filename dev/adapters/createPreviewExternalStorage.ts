import type { ExternalStorage } from '@/types/externalStorage.types';
import type { FileStorage } from '@/types/storage.types';
import { createMemoryDrive } from './createMemoryDrive';
import { createPreviewFileStorage } from './createPreviewFileStorage';

/** The picker always returns one simulated drive, which survives a reload and is the same for every `?seed=`. */
export const createPreviewExternalStorage = async (fileStorage: FileStorage): Promise<ExternalStorage> => {
  const drive = createMemoryDrive(fileStorage, await createPreviewFileStorage('jalon-external-drive'));
  return { pickDirectory: () => Promise.resolve(drive) };
};
