// SKELETON
import type { ExternalStorage } from '@/types/externalStorage.types';

export const deviceExternalStorage: ExternalStorage = {};
