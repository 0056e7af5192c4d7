// SKELETON
import type * as english from '../en/compass';

export const compass: typeof english.compass = {
  title: 'Boussole',
};
