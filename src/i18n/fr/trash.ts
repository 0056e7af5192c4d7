// SKELETON
import type * as english from '../en/trash';

export const trash: typeof english.trash = {
  title: 'Corbeille',
};
