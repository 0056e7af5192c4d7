import './registerSqlLoader';
import { createServices } from '@/services/createServices';
import { migrateDatabase } from '@/services/migration/migrateDatabase';
import { createFakeServiceAdapters } from '../fakes/createFakeServiceAdapters';
import { loadHeadlessSkia } from './loadHeadlessSkia';

let migratedDatabaseBytes;

/** The first call migrates an empty database as a fresh install does. Later calls copy it, under another replica id. */
const createInstalledAdapters = async () => {
  const adapters = await createFakeServiceAdapters(migratedDatabaseBytes?.slice());
  await migrateDatabase(adapters.database);
  migratedDatabaseBytes ??= adapters.connection.export();
  adapters.connection.run("update replica set id = 'r' || lower(hex(randomblob(6)))");
  return adapters;
};

/** Returns the real services over fake adapters, without React. Pass earlier services to relaunch on their storage. */
export const createTestServices = async (existingAdapters?) => {
  const adapters = existingAdapters ?? (await createInstalledAdapters());
  if (existingAdapters) await migrateDatabase(adapters.database);
  return createServices(adapters, adapters.database, await loadHeadlessSkia());
};
