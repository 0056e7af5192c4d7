import { migrate } from 'drizzle-orm/sql-js/migrator';
import { createServices } from '@/services/createServices';
import { createFakeServiceAdapters } from '../fakes/createFakeServiceAdapters';
import { loadHeadlessSkia } from './loadHeadlessSkia';

/** Returns the real services over fake adapters, without React. Pass earlier services to relaunch on their storage. */
export const createTestServices = async (existingAdapters?) => {
  const adapters = existingAdapters ?? (await createFakeServiceAdapters());
  // This migrator reads the SQL from disk, since the benchmarks run without Babel's inline imports.
  migrate(adapters.database, { migrationsFolder: 'src/services/database/migrations' });
  adapters.connection.run('PRAGMA foreign_keys = ON');
  return createServices(adapters, adapters.database, await loadHeadlessSkia());
};
