import type { RouteLayout, RouteParseResult } from '@/types/routeImport.types';

/** Returns null if no choice of columns or rows could make the layer importable. */
export const findRouteLayout = (result: RouteParseResult): RouteLayout | null => {
  if (result.status === 'imported' || result.status === 'needsMapping') return result;
  return 'layout' in result ? result.layout : null;
};
