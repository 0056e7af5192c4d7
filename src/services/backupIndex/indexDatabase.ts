import { sql } from 'drizzle-orm';
import type { Services } from '@/services/createServices';
import { countRows, selectValues } from '@/services/database/selectValues';
import { dropTriggers } from '@/services/database/triggers';
import { upgradeSchema } from '@/services/migration/migrateDatabase';
import type { StagedIndex } from '@/types/backup.types';
import type { Database, DatabaseFile } from '@/types/storage.types';
import { yieldToEventLoop } from '@/utils/scheduling';

export type IndexSummary = Omit<StagedIndex, 'stagingPath'>;

const CHECKSUM_BLOCK_BYTES = 4 * 1024 * 1024;
const CHECKSUM_LENGTH = 16;

/** The tables that an index has besides those of the app. docs/backup-format.md describes them. */
const INDEX_TABLES = [
  'backupInfo (createdAt integer not null, retainedFileNames text not null)',
  `backupFiles (photoId text, fileName text, sizeBytes integer not null, sha256 text, primary key (photoId, fileName))
   without rowid`,
  'deletedRows (tableName text, rowKey text, versionVector text not null, primary key (tableName, rowKey)) without rowid',
  'deletedSurveys (id text primary key) without rowid',
];

/** The SQL indexes that only the Library and the map read. They would make up a quarter of the file. */
const OMITTED_SQL_INDEXES = ['photosByTime', 'photosByDay', 'photosByMission', 'photosByTemplate', 'photosByPosition'];

/** Opens a temporary database. It needs no durability, since an interrupted task starts again from the drive. */
export const withDatabaseFile = async <Result>(
  { openDatabaseFile }: Services,
  path: string,
  task: (file: DatabaseFile) => Promise<Result>,
): Promise<Result> => {
  const file = openDatabaseFile(path);
  try {
    file.database.run(sql`PRAGMA synchronous = OFF`);
    return await task(file);
  } finally {
    file.close();
  }
};

/** Attaches the file at `path` to `database` as `backup`. `task` also gets a connection to that file alone. */
export const withAttachedIndex = <Result>(
  services: Services,
  path: string,
  task: (indexDatabase: Database) => Promise<Result>,
  database = services.database,
): Promise<Result> =>
  withDatabaseFile(services, path, async (file) => {
    database.run(sql`attach ${file.sqlitePath} as backup`);
    try {
      database.run(sql`PRAGMA backup.synchronous = OFF`);
      database.all(sql`PRAGMA backup.journal_mode = MEMORY`);
      // With the default 2 MB, a merge reads the pages of each SQL index many times.
      database.run(sql`PRAGMA backup.cache_size = -16000`);
      return await task(file.database);
    } finally {
      database.run(sql`detach backup`);
    }
  });

/** Brings an empty or version 1 database to the current schema, and makes it an index. */
export const initializeIndex = async (database: Database): Promise<void> => {
  await upgradeSchema(database);
  await yieldToEventLoop();
  database.transaction((transaction) => {
    dropTriggers(transaction);
    for (const name of OMITTED_SQL_INDEXES) transaction.run(sql`drop index ${sql.identifier(name)}`);
    for (const definition of INDEX_TABLES) transaction.run(sql.raw(`create table ${definition}`));
  });
};

/** Copies the schema of the app's database, since running every migration would block the thread several times longer. */
export const createEmptyIndex = (services: Services, path: string): Promise<void> =>
  withDatabaseFile(services, path, ({ database }) => {
    const definitions = selectValues(
      services.database,
      sql`select sql as value from sqlite_master where type in ('table', 'index') and name not glob 'sqlite_*'`,
    );
    const migrations = services.database.values(sql`select * from __drizzle_migrations`);
    database.transaction((transaction) => {
      for (const definition of definitions) transaction.run(sql.raw(definition));
      for (const migration of migrations) transaction.run(sql`insert into __drizzle_migrations values ${migration}`);
    });
    return initializeIndex(database);
  });

export const writeIndexInfo = (
  indexDatabase: Database,
  { createdAt, retainedFileNames }: Omit<IndexSummary, 'photoCount'>,
): void => {
  indexDatabase.run(sql`delete from backupInfo`);
  indexDatabase.run(sql`insert into backupInfo values (${createdAt}, ${JSON.stringify(retainedFileNames)})`);
};

export const readIndexSummary = (indexDatabase: Database): IndexSummary => {
  const [info] = indexDatabase.all<{ createdAt: number; retainedFileNames: string }>(sql`select * from backupInfo`);
  if (!info) throw new Error('Index has no row in backupInfo');
  const deletedCount = countRows(indexDatabase, sql`deletedRows where tableName = 'photos'`);
  return {
    createdAt: info.createdAt,
    retainedFileNames: JSON.parse(info.retainedFileNames) as string[],
    photoCount: countRows(indexDatabase, sql`photos`) - deletedCount,
  };
};

/** Hashes the hashes of the file's blocks, so that the file is never in memory as a whole. */
export const computeIndexChecksum = async ({ fileStorage, computeSha256 }: Services, path: string): Promise<string> => {
  const sizeBytes = fileStorage.getFileSize(path) ?? 0;
  let blockHashes = '';
  for (let offset = 0; offset < sizeBytes; offset += CHECKSUM_BLOCK_BYTES) {
    const length = Math.min(CHECKSUM_BLOCK_BYTES, sizeBytes - offset);
    blockHashes += await computeSha256(fileStorage.readFileRange(path, offset, length));
  }
  return (await computeSha256(new TextEncoder().encode(blockHashes))).slice(0, CHECKSUM_LENGTH);
};
