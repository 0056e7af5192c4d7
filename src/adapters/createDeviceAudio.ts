// SKELETON
import type { AudioAdapter } from '@/types/audio.types';

export const createDeviceAudio = (): AudioAdapter => ({});
