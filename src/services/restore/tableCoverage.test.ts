import { readTables } from '@test/support/backup';
import { createTestServices } from '@test/support/createTestServices';
import { BACKED_UP_TABLE_NAMES } from '@/services/backupIndex/backupTables';
import { VERSIONED_TABLES } from '@/services/database/versionedTables';
import { ROW_DESCRIBERS } from './describeConflict';
import { COUNTED_TABLE_NAMES } from './restoreMessages';

const VERSIONED_NAMES = VERSIONED_TABLES.map(({ tableName }) => tableName).sort();

// A new table goes in VERSIONED_TABLES, in backupTables.ts or, if it describes one phone, in test/support/backup.ts.
it('accounts for every table of the database in a backup', async () => {
  expect(BACKED_UP_TABLE_NAMES.toSorted()).toEqual(Object.keys(readTables(await createTestServices())).sort());
});

it('counts every versioned table in the confirmation', () => {
  expect(COUNTED_TABLE_NAMES.toSorted()).toEqual(VERSIONED_NAMES);
});

it('describes a conflict in every versioned table but the settings, which have none', () => {
  expect([...Object.keys(ROW_DESCRIBERS), 'appSettings'].sort()).toEqual(VERSIONED_NAMES);
});
