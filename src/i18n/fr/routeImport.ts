// SKELETON
import type * as english from '../en/routeImport';

export const routeImport: typeof english.routeImport = {
  title: 'Nouvelle mission',
};
