import { readFileSync } from 'node:fs';
import { sql } from 'drizzle-orm';
import { createFakeServiceAdapters } from '@test/fakes/createFakeServiceAdapters';
import { findInterruptedDraft, findSurveyForm } from '@/services/surveys/draftQueries';
import { DATABASE_VERSION, migrateDatabase, readDatabaseVersion } from './migrateDatabase';

// Written by the services of the first release. Never regenerate them: a schema change needs a new migration.
const FIXTURE_NAMES = ['database-v1', 'database-v1-surveys'];

const openFixture = (name) =>
  createFakeServiceAdapters(new Uint8Array(readFileSync(`test/fixtures/formats/${name}.db`)));

const readSchema = (database) =>
  database.all(sql`select name, sql from sqlite_master where name <> '__drizzle_migrations' order by name`);

const readRows = (database, tableName) => database.all(sql`select * from ${sql.identifier(tableName)} order by 1`);

/** Omits the replica, whose id is random. */
const readTables = (database) =>
  database
    .all(sql`select name from sqlite_master where type = 'table' and name <> 'replica' order by name`)
    .map(({ name }) => [name, readRows(database, name)]);

const omitKeys = (row, keys) => Object.fromEntries(Object.entries(row).filter(([key]) => !keys.includes(key)));

describe.each(FIXTURE_NAMES)('version 1 migration of %s', (fixtureName) => {
  let original, database;

  beforeAll(async () => {
    ({ database: original } = await openFixture(fixtureName));
    ({ database } = await openFixture(fixtureName));
    await migrateDatabase(database);
  });

  it.each([
    ['appSettings', []],
    ['templates', []],
    ['missions', ['status']],
    ['missionPoints', []],
    ['photos', ['seriesId', 'templateId', 'templateSnapshot', 'templateValues', 'searchText']],
    ['voiceNotes', []],
    ['photoDrafts', ['templateInputs']],
  ])('keeps every row of %s', (tableName, movedColumns) => {
    const expectedRows = readRows(original, tableName).map((row) => omitKeys(row, movedColumns));

    expect(readRows(database, tableName)).toMatchObject(expectedRows);
  });

  it('keeps every row of photoSequences, to which it may add', () => {
    expect(readRows(database, 'photoSequences')).toEqual(expect.arrayContaining(readRows(original, 'photoSequences')));
  });

  it('gives the schema of a fresh install', async () => {
    const { database: freshDatabase } = await createFakeServiceAdapters();
    await migrateDatabase(freshDatabase);

    expect(readSchema(database)).toEqual(readSchema(freshDatabase));
  });

  it('turns foreign keys on afterwards', () => {
    expect(database.all(sql`PRAGMA foreign_keys`)).toEqual([{ foreign_keys: 1 }]);
  });
});

describe('migrateDatabase', () => {
  it('keeps the values and the draft that the first fixture lists', async () => {
    const expected = JSON.parse(readFileSync('test/fixtures/formats/database-v1.expected.json', 'utf8'));
    const { database } = await openFixture('database-v1');

    await migrateDatabase(database);

    const readValues = ({ id }) =>
      database.all(
        sql`select templateValues from surveys join photos on surveyId = surveys.id where photos.id = ${id}`,
      );
    expect(expected.photos.map((photo) => JSON.parse(readValues(photo)[0].templateValues))).toMatchObject(
      expected.photos.map(({ templateValues }) => templateValues),
    );
    expect(findSurveyForm(database, findInterruptedDraft(database).surveyId).entries.at(-1).draft).toMatchObject(
      omitKeys(expected.photoDrafts[0], ['templateInputs']),
    );
  });

  it('migrates with foreign keys off, even if the connection had them on', async () => {
    const { database } = await openFixture('database-v1-surveys');
    database.run(sql`PRAGMA foreign_keys = ON`);
    const pragmaValues = new Set();

    await migrateDatabase(database, {
      onProgress: () => pragmaValues.add(database.values(sql`PRAGMA foreign_keys`)[0][0]),
    });

    expect([...pragmaValues]).toEqual([0]);
  });

  it('leaves version 1 whole after a kill at any statement', async () => {
    const expectedTables = readTables((await openFixture('database-v1-surveys')).database);
    const { database, connection } = await openFixture('database-v1-surveys');
    const statements = jest.spyOn(connection, 'prepare');
    await migrateDatabase(database);
    const commitIndex = statements.mock.calls.findIndex(([statement]) => statement === 'commit');

    for (let faultIndex = 0; faultIndex <= commitIndex; faultIndex += 1) {
      const phone = await openFixture('database-v1-surveys');
      const prepareStatement = phone.connection.prepare.bind(phone.connection);
      let statementCount = 0;
      phone.connection.prepare = (statement) => {
        // Only a rollback follows, which is what SQLite does after a kill.
        if (statementCount++ === faultIndex) throw new Error('Killed');
        return prepareStatement(statement);
      };
      await expect(migrateDatabase(phone.database)).rejects.toThrow();

      expect(readTables(phone.database)).toEqual(expectedTables);
      phone.connection.close();
    }
  });

  it('takes no point as added on site if some imported points have no attributes either', async () => {
    const { database } = await openFixture('database-v1-surveys');
    database.run(sql`update missionPoints set importedAttributes = '{}' where name in ('P-002', 'P-006')`);

    await migrateDatabase(database);

    expect(database.all(sql`select distinct origin from missionPoints`)).toEqual([{ origin: 'list' }]);
  });

  it('gives one id to a template that was renamed, deleted and added again', async () => {
    const { database } = await openFixture('database-v1-surveys');
    database.run(sql`
      update photos set templateSnapshot = json_set(templateSnapshot, '$.name', 'Poles') where note like 'P-002 first%'`);
    database.run(sql`update templates set id = 'addedAgain' where name = 'Pole survey'`);

    await migrateDatabase(database);

    expect(database.all(sql`select distinct templateId from photos where pointName = 'P-002'`)).toEqual([
      { templateId: 'addedAgain' },
    ]);
  });

  it('rolls back if a row has no parent', async () => {
    const { database } = await openFixture('database-v1');
    database.run(sql`update voiceNotes set photoId = 'unknown'`);

    await expect(migrateDatabase(database)).rejects.toThrow('Foreign key violation: table=voiceNotes, parent=photos');
    expect(readDatabaseVersion(database)).toBe(1);
  });

  it('reports a full disk at any page, and leaves version 1', async () => {
    const readPageCount = (database) => database.values(sql`PRAGMA page_count`)[0][0];
    const { database: migratedDatabase } = await openFixture('database-v1-surveys');
    const initialPageCount = readPageCount(migratedDatabase);
    await migrateDatabase(migratedDatabase);

    for (let pageLimit = initialPageCount; pageLimit < readPageCount(migratedDatabase); pageLimit += 1) {
      const { database } = await openFixture('database-v1-surveys');
      database.all(sql.raw(`PRAGMA max_page_count = ${pageLimit}`));

      const error = await migrateDatabase(database).catch((reason) => reason);

      expect([(error.cause ?? error).message, readDatabaseVersion(database)]).toEqual(['database or disk is full', 1]);
    }
  });

  it('reports no progress for a fresh install', async () => {
    const onProgress = jest.fn();

    await migrateDatabase((await createFakeServiceAdapters()).database, { onProgress });

    expect(onProgress).not.toHaveBeenCalled();
  });

  it('refuses a database of a later release', async () => {
    const { database } = await createFakeServiceAdapters();
    await migrateDatabase(database);
    database.run(sql`insert into __drizzle_migrations (hash, created_at) values ('', 0)`);

    await expect(migrateDatabase(database)).rejects.toThrow(`version=${DATABASE_VERSION + 1}`);
  });
});
