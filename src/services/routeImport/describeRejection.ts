import { i18n } from '@/i18n/i18n';
import { formatByteSize } from '@/i18n/localizedFormats';
import type { RouteRejection } from '@/types/routeImport.types';

/** Returns the cause and the remedy in the user's language. */
export const describeRejection = (rejection: RouteRejection): string => {
  switch (rejection.rejectionReason) {
    case 'no_valid_points':
      if (rejection.hasOnlyTracks) return i18n.t('routeImport.rejection.only_tracks');
      return i18n.t(`routeImport.rejection.${rejection.skippedRows.length > 0 ? 'no_valid_points' : 'no_points'}`);
    case 'file_too_large':
    case 'inflated_size_too_large':
      return i18n.t(`routeImport.rejection.${rejection.rejectionReason}`, {
        size: formatByteSize(rejection.sizeBytes),
        maxSize: formatByteSize(rejection.maxSizeBytes),
      });
    case 'malformed_file':
      return rejection.lineNumber === null
        ? i18n.t('routeImport.rejection.malformed_file')
        : i18n.t('routeImport.rejection.malformed_line', { lineNumber: rejection.lineNumber });
    default:
      return i18n.t(`routeImport.rejection.${rejection.rejectionReason}`, rejection);
  }
};
