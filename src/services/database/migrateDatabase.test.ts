import { readFileSync } from 'node:fs';
import { sql } from 'drizzle-orm';
import { createFakeServiceAdapters } from '@test/fakes/createFakeServiceAdapters';
import { buildCriteria, listIds } from '@test/support/library';
import { findInterruptedEdit } from '@/services/drafts/draftQueries';
import { readLibraryPage } from '@/services/library/readLibraryPage';
import { readSettings } from '@/services/settings/storedSettings';
import { migrateDatabase } from './migrateDatabase';
import * as schema from './schema';

// Written by the services of the first release. Never regenerate it: a schema change needs a new migration.
const FIXTURE_PATH = 'test/fixtures/formats/database-v1';

const expectedTables = JSON.parse(readFileSync(`${FIXTURE_PATH}.expected.json`, 'utf8'));

const openDatabase = async (bytes?) => {
  const { database } = await createFakeServiceAdapters(bytes);
  await migrateDatabase(database);
  return database;
};

const readSchema = (database) => database.all(sql`select name, sql from sqlite_master order by name`);

describe('a database of version 1', () => {
  let database;

  beforeAll(async () => {
    database = await openDatabase(new Uint8Array(readFileSync(`${FIXTURE_PATH}.db`)));
  });

  it.each(Object.keys(expectedTables))('keeps every row of %s', (tableName) => {
    const rows = database
      .select()
      .from(schema[tableName])
      .orderBy(sql`rowid`)
      .all();

    expect(rows).toMatchObject(expectedTables[tableName]);
  });

  it('has the schema of a fresh install', async () => {
    expect(readSchema(database)).toEqual(readSchema(await openDatabase()));
  });

  it('finds a photo by its note and its template values', () => {
    const { photos } = readLibraryPage(database, buildCriteria({ searchQuery: 'detendu CAB-0043' }), 10);

    expect(listIds(photos)).toEqual([expectedTables.photos[0].id]);
  });

  it('reopens the interrupted draft', () => {
    expect(findInterruptedEdit(database).draft).toMatchObject({ note: 'Pied fissuré', voiceNote: { durationSec: 7 } });
  });

  it('applies the stored settings', () => {
    expect(readSettings(database)).toMatchObject({ units: 'ft', retentionDays: 90 });
  });
});
