// SKELETON
import type * as english from '../en/dictation';

export const dictation: typeof english.dictation = {
  title: 'Dicter',
};
