import './registerSqlLoader';
import { createServices } from '@/services/createServices';
import { migrateDatabase } from '@/services/migration/migrateDatabase';
import { createFakeServiceAdapters } from '../fakes/createFakeServiceAdapters';
import { loadHeadlessSkia } from './loadHeadlessSkia';

/** Returns the real services over fake adapters, without React. Pass earlier services to relaunch on their storage. */
export const createTestServices = async (existingAdapters?) => {
  const adapters = existingAdapters ?? (await createFakeServiceAdapters());
  await migrateDatabase(adapters.database);
  return createServices(adapters, adapters.database, await loadHeadlessSkia());
};
