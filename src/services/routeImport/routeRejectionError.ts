import { i18n } from '@/i18n/i18n';
import { formatByteSize } from '@/i18n/localizedFormats';
import type { RouteRejection } from '@/types/routeImport.types';
import { UserFacingError } from '@/utils/errors';

type RejectionMessage = [key: UserFacingError['messageKey'], values?: UserFacingError['messageValues']];

const getRejectionMessage = (rejection: RouteRejection): RejectionMessage => {
  const key = `routeImport.rejection.${rejection.rejectionReason}` as const;
  switch (rejection.rejectionReason) {
    case 'no_valid_points':
      if (rejection.hasOnlyShapes) return ['routeImport.rejection.only_shapes'];
      return [rejection.layout ? key : 'routeImport.rejection.no_points'];
    case 'too_many_points':
      return [key, { pointCount: rejection.pointCount, maxPointCount: rejection.maxPointCount }];
    case 'file_too_large':
    case 'inflated_size_too_large':
      return [key, { size: formatByteSize(rejection.sizeBytes), maxSize: formatByteSize(rejection.maxSizeBytes) }];
    case 'malformed_file':
      if (rejection.lineNumber === null) return [key];
      return ['routeImport.rejection.malformed_line', { lineNumber: rejection.lineNumber }];
    default:
      return [key, rejection];
  }
};

/** Returns the cause and the remedy in the user's language. */
export const describeRejection = (rejection: RouteRejection): string => {
  const [key, values] = getRejectionMessage(rejection);
  return i18n.t(key, { replace: values });
};

/** Stops a reader. `parseRouteFile` converts it to a `rejected` result. */
export class RouteRejectionError extends UserFacingError {
  readonly rejection: RouteRejection;

  constructor(rejection: RouteRejection) {
    super(`Route file rejected: rejectionReason=${rejection.rejectionReason}`, ...getRejectionMessage(rejection));
    this.rejection = rejection;
  }
}

export const createMalformedFileError = (lineNumber: number | null = null): RouteRejectionError =>
  new RouteRejectionError({ rejectionReason: 'malformed_file', lineNumber });
