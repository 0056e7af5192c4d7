import { sql } from 'drizzle-orm';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { File } from 'expo-file-system';
import initSqlJs from 'sql.js';
import { createFakeExpoSqlite } from '@test/fakes/createFakeExpoSqlite';

jest.mock('expo/devtools', () => ({ getDevToolsPluginClientAsync: () => new Promise(() => {}) }));

const notes = sqliteTable('notes', {
  content: text(),
  createdAt: integer(),
  isRead: integer({ mode: 'boolean' }),
});
const NOTE = { content: 'Poteau é 🚧', createdAt: 1_799_332_325_123, isRead: true };

let connection;
let database;

const nativeModule = createFakeExpoSqlite(() => connection);
globalThis.expo.modules.ExpoSQLite = nativeModule;
const { moveDeviceDatabase, openDeviceDatabase, openDeviceDatabaseFile, runDeviceTransaction } =
  jest.requireActual('./deviceDatabase');

beforeEach(async () => {
  connection = new (await initSqlJs()).Database();
  database = openDeviceDatabase();
  database.run(sql`create table notes (content text unique, createdAt integer, isRead integer)`);
});

it('reads back text, a millisecond timestamp and a boolean', () => {
  database.insert(notes).values(NOTE).run();

  expect(database.select().from(notes).all()).toEqual([NOTE]);
});

it('returns the rows of a raw query as objects', () => {
  expect(database.all(sql`select value from json_each(${'["a","b"]'})`)).toEqual([{ value: 'a' }, { value: 'b' }]);
});

it('finalizes every statement of a transaction', () => {
  database.transaction((transaction) => {
    transaction.insert(notes).values(NOTE).run();
    transaction.select().from(notes).all();
  });

  expect(nativeModule.openStatements.size).toBe(0);
});

it('finalizes a statement that fails', () => {
  expect(() => database.insert(notes).values([NOTE, NOTE]).run()).toThrow('UNIQUE constraint failed');
  expect(nativeModule.openStatements.size).toBe(0);
});

it('commits after `run` on a statement that returns rows', () => {
  database.transaction((transaction) => transaction.insert(notes).values(NOTE).returning().run());

  expect(database.select().from(notes).all()).toEqual([NOTE]);
});

it('rolls back a transaction that throws', () => {
  const insertThenThrow = (transaction) => {
    transaction.insert(notes).values(NOTE).run();
    throw new Error('Callback failed');
  };

  expect(() => database.transaction(insertThenThrow)).toThrow('Callback failed');
  expect(database.select().from(notes).all()).toEqual([]);
});

it('reports a full disk and not the rollback that follows it', () => {
  database.all(sql`PRAGMA max_page_count = 4`);
  const insertLargeNote = (transaction) =>
    transaction
      .insert(notes)
      .values({ content: 'x'.repeat(100_000) })
      .run();

  expect(() => database.transaction(insertLargeNote)).toThrow('database or disk is full');
});

it('keeps the text that follows a NUL', () => {
  database.insert(notes).values({ content: 'Pole\0 12' }).run();

  expect(database.select().from(notes).all()[0].content).toBe('Pole 12');
});

describe('an asynchronous transaction', () => {
  const buildInsert = (content) => `insert into notes (content) values ('${content}')`;
  const listContents = () =>
    database
      .select()
      .from(notes)
      .all()
      .map(({ content }) => content);

  it('commits every statement', async () => {
    await runDeviceTransaction([buildInsert('First'), buildInsert('Second')]);

    expect(listContents()).toEqual(['First', 'Second']);
  });

  it('is one native call, during which SQLite holds the mutex', async () => {
    const execAsync = jest.spyOn(nativeModule.NativeDatabase.prototype, 'execAsync');
    await runDeviceTransaction(['select 1', 'select 2']);

    expect(execAsync.mock.calls).toEqual([['begin;\nselect 1;\nselect 2;\ncommit']]);
  });

  it('follows a synchronous transaction during which it starts', async () => {
    let pendingTransaction;
    database.transaction((transaction) => {
      pendingTransaction = runDeviceTransaction([buildInsert('Second')]);
      transaction.run(buildInsert('First'));
    });
    await pendingTransaction;

    expect(listContents()).toEqual(['First', 'Second']);
  });

  it('rolls back when a statement fails', async () => {
    await expect(runDeviceTransaction([buildInsert('First'), buildInsert('First')])).rejects.toThrow('UNIQUE');

    expect(listContents()).toEqual([]);
  });

  it('reports a full disk and not the rollback that follows it', async () => {
    database.all(sql`PRAGMA max_page_count = 4`);

    await expect(runDeviceTransaction([buildInsert('x'.repeat(100_000))])).rejects.toThrow('database or disk is full');
  });

  it('keeps the text that follows a NUL', async () => {
    await runDeviceTransaction([buildInsert('Pole\0 12')]);

    expect(listContents()).toEqual(['Pole 12']);
  });
});

it('closes the database, then moves its write-ahead log and its file', async () => {
  const moves = [];
  jest.spyOn(File.prototype, 'exists', 'get').mockImplementation(function () {
    return !this.uri.endsWith('-shm');
  });
  jest.spyOn(File.prototype, 'move').mockImplementation(async function (target) {
    moves.push([this.uri, target.uri, nativeModule.openPaths.size]);
  });

  await moveDeviceDatabase('damaged/jalon.db').finally(jest.restoreAllMocks);

  expect(moves).toEqual([
    ['file:///mock/document/SQLite/jalon.db-wal', 'file:///mock/document/media/damaged/jalon.db-wal', 0],
    ['file:///mock/document/SQLite/jalon.db', 'file:///mock/document/media/damaged/jalon.db', 0],
  ]);
});

describe('a database file', () => {
  const FILE_URI = 'file:///mock/document/media/tmp/index.db';

  it('has a file system path for ATTACH', () => {
    expect(openDeviceDatabaseFile('tmp/index.db').sqlitePath).toBe('/mock/document/media/tmp/index.db');
  });

  it('holds a connection to its URI until it is closed', () => {
    const file = openDeviceDatabaseFile('tmp/index.db');
    const wasOpen = nativeModule.openPaths.has(FILE_URI);

    file.close();

    expect([wasOpen, nativeModule.openPaths.has(FILE_URI)]).toEqual([true, false]);
  });
});
