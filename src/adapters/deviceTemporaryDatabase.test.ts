import { deserializeDatabaseAsync } from 'expo-sqlite';
import { openDeviceTemporaryDatabase } from './deviceTemporaryDatabase';

jest.mock('expo-sqlite', () => ({ deserializeDatabaseAsync: jest.fn() }));

const buildHeader = (formatVersion) =>
  Uint8Array.of(...Buffer.from('SQLite format 3\0'), 16, 0, formatVersion, formatVersion, 0, 64);

it('opens a WAL database in rollback mode', async () => {
  await openDeviceTemporaryDatabase(buildHeader(2));

  expect(deserializeDatabaseAsync.mock.lastCall[0]).toEqual(buildHeader(1));
});

it('does not modify the bytes of the caller', async () => {
  const bytes = buildHeader(2);

  await openDeviceTemporaryDatabase(bytes);

  expect(bytes).toEqual(buildHeader(2));
});
