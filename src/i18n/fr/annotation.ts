// SKELETON
import type * as english from '../en/annotation';

export const annotation: typeof english.annotation = {
  title: 'Annoter',
};
