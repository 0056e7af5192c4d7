import initSqlJs from 'sql.js';
import { openSqlJsDatabase } from '@dev/adapters/openSqlJsDatabase';
import { parseRouteFile } from '@/services/routeImport/parseRouteFile';

export const readerAdapters = {
  openTemporaryDatabase: async (bytes) => openSqlJsDatabase(await initSqlJs(), bytes),
};

export const createSourceFile = (fileName, bytes) => ({
  fileName,
  sizeBytes: bytes.length,
  readBytes: async () => bytes,
});

/** Returns the result of `parseRouteFile` for one file, with Node's SQLite. */
export const parseRouteBytes = async ({ fileName, bytes, ...request }) =>
  (await parseRouteFile(readerAdapters, { ...request, files: [createSourceFile(fileName, bytes)] })).result;
