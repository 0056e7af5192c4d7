// SKELETON
import type { DictationAdapter } from '@/types/dictation.types';

export const previewDictation: DictationAdapter = {};
