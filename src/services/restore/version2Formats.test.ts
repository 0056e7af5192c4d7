import { readFileSync } from 'node:fs';
import { createFakeServiceAdapters } from '@test/fakes/createFakeServiceAdapters';
import { copyFixtureToDrive, readTables, relaunchWithEmptyDatabase, restoreFromDrive } from '@test/support/backup';
import { createTestServices } from '@test/support/createTestServices';
import { listPhotos } from '@test/support/records';

// One phone of release 2.0.0 wrote this database and `backup-v2`. Never regenerate them.
const openDatabaseFixture = () =>
  createFakeServiceAdapters(new Uint8Array(readFileSync('test/fixtures/formats/database-v2.db')));

const restoreBackupFixture = async () => {
  const phone = await createTestServices();
  copyFixtureToDrive(phone, 'backup-v2');
  await restoreFromDrive(phone);
  return phone;
};

let expectedTables;

beforeAll(async () => {
  expectedTables = readTables(await openDatabaseFixture());
});

it('opens every row of a version 2 database', async () => {
  expect(readTables(await createTestServices(await openDatabaseFixture()))).toMatchObject(expectedTables);
});

it('restores every row of a version 2 backup, and reopens its draft in the form', async () => {
  const surveyDrafts = expectedTables.surveyDrafts.map((draft) => ({ ...draft, isCapturing: 0, isFormOpen: 1 }));

  expect(readTables(await restoreBackupFixture())).toMatchObject({ ...expectedTables, surveyDrafts });
});

it('recovers each photo from a version 2 capture.json', async () => {
  const expectedPhotos = expectedTables.photos.map(({ id, surveyId, createdAt, lat, lon, pointName, photoStep }) =>
    expect.objectContaining({ id, surveyId, createdAt, lat, lon, pointName, photoStep }),
  );
  const phone = await relaunchWithEmptyDatabase(await restoreBackupFixture());

  expect(listPhotos(phone)).toEqual(expect.arrayContaining(expectedPhotos));
});
