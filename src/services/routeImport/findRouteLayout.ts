import type { RouteLayout, RouteParseResult } from '@/types/routeImport.types';

/** Returns null if no choice of columns could make the file importable. */
export const findRouteLayout = (result: RouteParseResult): RouteLayout | null => {
  if (result.status === 'imported' || result.status === 'needsMapping') return result;
  const hasInvalidRows =
    result.status === 'rejected' && result.rejectionReason === 'no_valid_points' && result.skippedRows.length > 0;
  return hasInvalidRows ? result.layout : null;
};
