import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { CHANGE_TOPICS, type Services } from '@/services/createServices';
import { reportDatabaseDamage } from '@/services/database/databaseDamage';
import { getErrorMessage } from '@/utils/errors';

type ServiceQuery = (services: Services) => unknown;

const runServiceQuery: BaseQueryFn<ServiceQuery, unknown, string> = async (query, { extra }) => {
  try {
    return { data: await query(extra as Services) };
  } catch (error) {
    reportDatabaseDamage(extra as Services, error, 'background');
    return { error: getErrorMessage(error) };
  }
};

/**
 * Each domain injects its read endpoints here, tagged with the change topics that they depend on.
 * Writes call services directly, and the topics that those emit invalidate the tags.
 */
export const serviceApi = createApi({
  baseQuery: runServiceQuery,
  tagTypes: CHANGE_TOPICS,
  // SQLite is the cache.
  keepUnusedDataFor: 0,
  endpoints: () => ({}),
});
