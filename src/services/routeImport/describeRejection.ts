import { i18n } from '@/i18n/i18n';
import type { RouteRejection } from '@/types/routeImport.types';
import { getRejectionMessage } from './routeRejectionError';

/** Returns the cause and the remedy in the user's language. */
export const describeRejection = (rejection: RouteRejection): string => {
  const [key, values] = getRejectionMessage(rejection);
  return i18n.t(key, { replace: values });
};
