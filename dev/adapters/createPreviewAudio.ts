// SKELETON
import type { AudioAdapter } from '@/types/audio.types';
import type { MemoryFileStorage } from './createMemoryFileStorage';

export const createPreviewAudio = (fileStorage: MemoryFileStorage): AudioAdapter => ({ fileStorage });
