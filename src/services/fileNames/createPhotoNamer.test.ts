import { createPhotoAt } from '@test/support/archives';
import { createTestServices } from '@test/support/createTestServices';
import { insertMission, insertTemplate } from '@test/support/records';
import { trashPhotos } from '@/services/photos/trash';
import { writeSetting } from '@/services/settings/storedSettings';
import { createPhotoNamer } from './createPhotoNamer';

let services;
let pointId;

beforeEach(async () => {
  services = await createTestServices();
  pointId = insertMission(services).points[0].id;
});

const getBaseName = ({ id }) => createPhotoNamer(services.database, [id])(id);

it('applies the default pattern, with the photo step', async () => {
  const templateId = insertTemplate(services, { photoSteps: ['Tête'] }).id;
  const photo = await createPhotoAt(services, '2027-01-07 00:30:00', { pointId, templateId });

  expect(getBaseName(photo)).toBe('P-001_01_Tete_2027-01-07');
});

it('applies the stored pattern', async () => {
  writeSetting(services.database, 'fileNamePattern', '{missionName}_{templateName}_{scanReference}_{time}');
  const templateId = insertTemplate(services).id;
  const photo = await createPhotoAt(services, '2027-01-07 14:32:05', { pointId, templateId, note: '[REF:CAB-0043]' });

  expect(getBaseName(photo)).toBe('Clermont-nord_Pole-survey_CAB-0043_143205');
});

it('names a photo without a point by its time', async () => {
  expect(getBaseName(await createPhotoAt(services, '2027-01-07 14:32:05'))).toBe('photo_143205_2027-01-07');
});

it('counts the earlier photos of the point that are not exported with it', async () => {
  await createPhotoAt(services, '2027-01-06 09:00:00', { pointId });
  await createPhotoAt(services, '2027-01-07 08:00:00');
  const photo = await createPhotoAt(services, '2027-01-07 09:00:00', { pointId });
  await createPhotoAt(services, '2027-01-07 10:00:00', { pointId });

  expect(getBaseName(photo)).toBe('P-001_02_2027-01-07');
});

it('does not reuse the index of a trashed photo', async () => {
  trashPhotos(services, [(await createPhotoAt(services, '2027-01-07 09:00:00', { pointId })).id]);

  expect(getBaseName(await createPhotoAt(services, '2027-01-07 10:00:00', { pointId }))).toBe('P-001_02_2027-01-07');
});

it('distinguishes points of two missions whose names differ only by case', async () => {
  const otherPointId = insertMission(services, { points: [{ name: 'p-001' }] }).points[0].id;
  const photos = [
    await createPhotoAt(services, '2027-01-07 09:00:00', { pointId }),
    await createPhotoAt(services, '2027-01-07 10:00:00', { pointId: otherPointId }),
  ];

  expect(photos.map(getBaseName)).toEqual(['P-001_01_2027-01-07', 'p-001_01_2027-01-07-2']);
});
