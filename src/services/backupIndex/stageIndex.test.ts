import {
  backUpToDrive,
  corruptFile,
  createPhoneWithDrive,
  createSampleLibrary,
  findDriveBackups,
  listIndexPaths,
  readTables,
  restoreFromDrive,
  truncateFile,
} from '@test/support/backup';
import { createTestServices } from '@test/support/createTestServices';
import { getFileName } from '@/services/storage/getFileName';
import { computeIndexChecksum, withDatabaseFile } from './indexDatabase';

let phone, drive, photoId;

beforeAll(async () => {
  phone = await createTestServices();
  drive = phone.externalStorage.driveStorage;
  photoId = (await createSampleLibrary(phone)).renderedPhoto.id;
});

beforeEach(async () => {
  drive.files.clear();
  await backUpToDrive(phone);
});

/** Runs `statements` on the latest index, and gives it the checksum of its new content. */
const editLatestIndex = async (statements) => {
  const drivePath = listIndexPaths(phone).at(-1);
  const path = phone.temporaryFiles.createStagingPath();
  phone.fileStorage.writeFile(path, drive.files.get(drivePath));
  await withDatabaseFile(phone, path, async ({ database }) =>
    statements.forEach((statement) => database.run(statement)),
  );
  drive.deleteFile(drivePath);
  const checksum = await computeIndexChecksum(phone, path);
  drive.writeFile(drivePath.replace(/\w+\.sqlite$/, `${checksum}.sqlite`), phone.fileStorage.files.get(path));
};

const expectStatus = async (status) => expect(await findDriveBackups(phone)).toMatchObject([{ status }]);

it('finds the backup if the user picks its own directory', async () => {
  const [{ directory }] = await findDriveBackups(phone);

  expect(await findDriveBackups(phone, directory)).toMatchObject([{ status: 'valid' }]);
});

it('reports a directory without a backup', async () => {
  drive.files.clear();
  drive.writeFile('USB/DCIM/IMG_0001.jpg', 'image');

  await expect(restoreFromDrive(phone)).rejects.toMatchObject({ messageKey: 'backup.errors.notFound' });
});

it.each([
  ['truncated', truncateFile],
  ['changed by one byte', corruptFile],
])('falls back to the previous index if the latest is %s', async (_name, damageFile) => {
  await backUpToDrive(phone);
  const path = listIndexPaths(phone)[1];
  damageFile(drive, path);

  expect(await findDriveBackups(phone)).toMatchObject([{ status: 'valid', damagedFileNames: [getFileName(path)] }]);
});

it('neither falls back from a newer format nor backs up over it', async () => {
  await backUpToDrive(phone);
  await editLatestIndex(["insert into __drizzle_migrations (hash) values ('')"]);

  await expectStatus('newerFormat');
  await expect(backUpToDrive(phone)).rejects.toMatchObject({ messageKey: 'backup.errors.newerFormat' });
});

it('copies no unknown table, column, setting or trigger', async () => {
  await editLatestIndex([
    'create table extra (content)',
    'alter table photos add extra',
    "insert into appSettings (key, value) values ('extra', '1')",
    'create trigger extra after update on missions begin delete from photos; end',
  ]);
  const newPhone = await createPhoneWithDrive(phone);
  await restoreFromDrive(newPhone);

  expect(readTables(newPhone)).toEqual(readTables(phone));
});

describe.each([
  ['photos', 'originalPath', 'original.jpg'],
  ['photos', 'stampedPath', 'stamped-1.jpg'],
  ['photos', 'thumbnailPath', 'thumbnail-1.jpg'],
  ['voiceNotes', 'path', 'voice-1.m4a'],
])('%s.%s', (tableName, column, fileName) => {
  it.each([
    ['photos/ID/NAME', 'valid'],
    ['../SQLite/jalon.db', 'damaged'],
    ['photos/another/NAME', 'damaged'],
    ['photos/ID/NAME/../../NAME', 'damaged'],
    ['photos/ID/NAME%2F..', 'damaged'],
  ])('with the value %s makes the index %s', async (pattern, status) => {
    const path = pattern.replace('ID', photoId).replaceAll('NAME', fileName);
    await editLatestIndex([`update ${tableName} set ${column} = '${path}' where ${column} like '%${photoId}%'`]);

    await expectStatus(status);
  });
});

it.each([
  'delete from missions',
  'drop table spans',
  'alter table spans drop column targetLabel',
  "update photos set status = 'deleted'",
  'update photos set lat = 95',
  'update photos set createdAt = 1e17',
  "update photos set altitude = 'high'",
  "update surveys set templateValues = 'not JSON'",
  "update templates set fields = '[{}]'",
  "insert into appSettings (key, value) values ('retentionDays', '0')",
])('rejects an index after: %s', async (statement) => {
  await editLatestIndex([statement]);

  await expectStatus('damaged');
});
