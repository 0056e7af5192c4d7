import { deserializeDatabaseAsync } from 'expo-sqlite';
import type { SqlRow, TemporaryDatabase } from '@/types/storage.types';

/** The header's write and read versions: 1 for a rollback journal, 2 for WAL. */
const FORMAT_VERSION_RANGE = [18, 20] as const;

export const openDeviceTemporaryDatabase = async (bytes: Uint8Array): Promise<TemporaryDatabase> => {
  // An in-memory database cannot be in WAL mode, which QGIS leaves on.
  const connection = await deserializeDatabaseAsync(bytes.slice().fill(1, ...FORMAT_VERSION_RANGE), {
    // Closing would also finalize the statements that a virtual table, such as an R-tree, finalizes itself.
    finalizeUnusedStatementsBeforeClosing: false,
  });
  return {
    queryRows: (source, parameters = []) => connection.getAllAsync<SqlRow>(source, parameters),
    close: () => connection.closeAsync(),
  };
};
