// SKELETON
import type * as english from '../en/library';

export const library: typeof english.library = {
  title: 'Galerie',
};
