// SKELETON
import type * as english from '../en/map';

export const map: typeof english.map = {
  title: 'Carte',
};
