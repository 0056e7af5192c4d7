// SKELETON
import type * as english from '../en/voice';

export const voice: typeof english.voice = {
  title: 'Note vocale',
};
