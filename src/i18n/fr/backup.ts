// SKELETON
import type * as english from '../en/backup';

export const backup: typeof english.backup = {
  title: 'Sauvegarde',
};
