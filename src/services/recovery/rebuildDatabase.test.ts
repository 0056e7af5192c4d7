import { readFileSync } from 'node:fs';
import { createFakeServiceAdapters } from '@test/fakes/createFakeServiceAdapters';
import { backUpToDrive, createSampleLibrary, readTables, restoreFromDrive } from '@test/support/backup';
import { createTestServices } from '@test/support/createTestServices';
import {
  createAdaptersWithDamagedBytes,
  createAdaptersWithDamagedPage,
  PAGE_BYTES,
} from '@test/support/damagedDatabase';
import { listFilePaths } from '@test/support/files';
import { createSavedPhoto, listPhotos } from '@test/support/records';
import { reportDatabaseDamage } from '@/services/database/databaseDamage';
import { findVoiceNote, getPhoto } from '@/services/photos/photoQueries';
import { UserFacingError } from '@/utils/errors';
import { openServices } from './openServices';
import { isRebuildPending, quarantineDatabase } from './rebuildDatabase';

let phone, library;

beforeEach(async () => {
  phone = await createTestServices();
  library = await createSampleLibrary(phone);
});

const launchServices = async (adapters) => (await openServices(adapters, phone.graphics.skia, () => {})).services;

const rebuildDatabase = async (adapters) => {
  await quarantineDatabase(adapters);
  return launchServices(adapters);
};

const readContent = (services) =>
  Object.entries(readTables(services)).map(([name, rows]) => [name, rows.map(({ versionVector, ...row }) => row)]);

it.each([
  ['backup', backUpToDrive],
  ['restore', restoreFromDrive],
])('attributes a failed %s to the database, and not to the drive', async (_name, runTask) => {
  await backUpToDrive(phone);
  const services = await launchServices(await createAdaptersWithDamagedPage(phone, 'surveys'));
  const error = await runTask(services).catch((reason) => reason);

  expect(error).not.toBeInstanceOf(UserFacingError);
  expect(reportDatabaseDamage(services, error, 'action')).toBe(true);
});

it('does not attribute the corruption of another file to the database', () => {
  expect(reportDatabaseDamage(phone, new Error('file is not a database'), 'action')).toBe(false);
});

it('loses nothing if only an index is damaged', async () => {
  const services = await rebuildDatabase(await createAdaptersWithDamagedPage(phone, 'photosByDay'));

  expect(readTables(services)).toEqual(readTables(phone));
});

it('loses only the notes of a damaged page of photos', async () => {
  for (let index = 0; index < 20; index += 1)
    await createSavedPhoto(phone, { note: `Note ${index}.`.padEnd(2000, '.') });
  const bytes = phone.connection.export();
  const pageIndex = Math.floor(Buffer.from(bytes).lastIndexOf('Note 10.') / PAGE_BYTES);
  const services = await rebuildDatabase(await createAdaptersWithDamagedBytes(phone, bytes, pageIndex));

  const expectedNotes = listPhotos(phone).map(({ note }) => (note.startsWith('Note 10.') ? '' : note));
  expect(
    listPhotos(services)
      .map(({ note }) => note)
      .sort(),
  ).toEqual(expectedNotes.sort());
});

it.each(['sqlite_master', 'missions', 'missionPoints', 'templateVersions', 'surveys', 'photos'])(
  'has all its content after a rebuild and a restore if %s is damaged',
  async (tableName) => {
    await backUpToDrive(phone);
    const services = await rebuildDatabase(await createAdaptersWithDamagedPage(phone, tableName));
    await restoreFromDrive(services);

    expect(readContent(services)).toEqual(readContent(phone));
  },
);

it('keeps a voice note whose row is lost', async () => {
  const { id, path, photoId } = findVoiceNote(phone.database, library.renderedPhoto.id);
  const services = await rebuildDatabase(await createAdaptersWithDamagedPage(phone, 'voiceNotes'));

  expect(findVoiceNote(services.database, photoId)).toMatchObject({ id, path });
});

it('salvages and migrates a damaged version 1 database', async () => {
  const bytes = new Uint8Array(readFileSync('test/fixtures/formats/database-v1-surveys.db'));
  const oldPhone = await createFakeServiceAdapters(bytes);
  const services = await rebuildDatabase(await createAdaptersWithDamagedPage(oldPhone, 'photosByDay'));

  expect(readTables(services)).toEqual(readTables(await createTestServices(oldPhone)));
});

it('resumes at the next launch after an interruption, and keeps the damaged file', async () => {
  const adapters = await createAdaptersWithDamagedPage(phone, 'photosByDay');
  jest.spyOn(phone.fileStorage, 'moveDirectory').mockRejectedValueOnce(new Error('Killed'));
  await expect(rebuildDatabase(adapters)).rejects.toThrow('Killed');

  expect(getPhoto((await launchServices(adapters)).database, library.renderedPhoto.id)).toEqual(library.renderedPhoto);
  expect([isRebuildPending(adapters), listFilePaths(phone.fileStorage, 'damaged/').length]).toEqual([false, 1]);
});
