import type { RouteRejection } from '@/types/routeImport.types';

/** Stops a parser. `parseRouteFile` converts it to a `rejected` result. */
export class RouteRejectionError extends Error {
  readonly rejection: RouteRejection;

  constructor(rejection: RouteRejection) {
    super(`Route file rejected: rejectionReason=${rejection.rejectionReason}`);
    this.rejection = rejection;
  }
}
