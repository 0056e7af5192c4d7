// SKELETON
import type * as english from '../en/exporting';

export const exporting: typeof english.exporting = {
  title: 'Export',
};
