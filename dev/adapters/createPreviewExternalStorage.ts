// SKELETON
import type { ExternalStorage } from '@/types/externalStorage.types';
import type { MemoryFileStorage } from './createMemoryFileStorage';

export const createPreviewExternalStorage = (fileStorage: MemoryFileStorage): Promise<ExternalStorage> =>
  Promise.resolve({ fileStorage });
