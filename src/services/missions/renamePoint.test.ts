import { createTestServices } from '@test/support/createTestServices';
import { createSavedPhoto, insertMission, listPhotos } from '@test/support/records';
import { photos } from '@/services/database/schema';
import { editPhoto } from '@/services/photos/editPhoto';
import { writeSetting } from '@/services/settings/storedSettings';
import { renamePoint } from './editPoints';

afterEach(() => jest.restoreAllMocks());

it('changes the photos of a renamed point as editPhoto would', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(1_799_332_325_123);
  const services = await createTestServices();
  const { database } = services;
  const [{ id: pointId }] = insertMission(services).points;
  writeSetting(database, 'surveyorName', 'Inès');
  const photo = { ...(await createSavedPhoto(services, { pointId, note: 'Leaning' })), exportedAt: 5 };
  writeSetting(database, 'surveyorName', 'Marc');
  writeSetting(database, 'stampPosition', 'top');
  editPhoto(database, photo, { pointName: "L'Étang 2" });
  const [{ versionVector, ...expectedPhoto }] = listPhotos(services);
  database.update(photos).set(photo).run();

  renamePoint(services, pointId, "L'Étang 2");

  expect(listPhotos(services)).toMatchObject([expectedPhoto]);
});
