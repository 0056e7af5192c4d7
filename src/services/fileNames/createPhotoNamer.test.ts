import { createPhotoAt } from '@test/support/archives';
import { createTestServices } from '@test/support/createTestServices';
import { insertMission, insertTemplate } from '@test/support/records';
import { movePhotosToPoint } from '@/services/surveys/movePhotos';
import { removeDeletedPhotos } from '@/services/photos/removeDeletedPhotos';
import { deletePhotosForever, trashPhotos } from '@/services/photos/trash';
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

it('leaves no gap for a photo that was trashed before it had a name', async () => {
  trashPhotos(services, [(await createPhotoAt(services, '2027-01-07 09:00:00', { pointId })).id]);

  expect(getBaseName(await createPhotoAt(services, '2027-01-07 10:00:00', { pointId }))).toBe('P-001_01_2027-01-07');
});

describe.each(['{pointName}_{photoIndex}', '{pointName}'])('named photos with the pattern %s', (pattern) => {
  let photos;
  let baseNames;

  beforeEach(async () => {
    writeSetting(services.database, 'fileNamePattern', pattern);
    photos = [
      await createPhotoAt(services, '2027-01-07 09:00:00', { pointId }),
      await createPhotoAt(services, '2027-01-07 10:00:00', { pointId }),
    ];
    baseNames = photos.map(getBaseName);
  });

  const deletePhoto = async ({ id }) => {
    trashPhotos(services, [id]);
    deletePhotosForever(services, [id]);
    await removeDeletedPhotos(services);
  };

  it('keep their name when an earlier photo is deleted', async () => {
    await deletePhoto(photos[0]);

    expect(getBaseName(photos[1])).toBe(baseNames[1]);
  });

  it('keep their name when an earlier photo leaves the point', () => {
    movePhotosToPoint(services, [photos[0].id], null);

    expect(getBaseName(photos[1])).toBe(baseNames[1]);
  });

  it('keep their name when an earlier photo joins the point', async () => {
    movePhotosToPoint(services, [(await createPhotoAt(services, '2027-01-07 08:00:00')).id], pointId);

    expect(photos.map(getBaseName)).toEqual(baseNames);
  });

  it('do not pass their name to a new photo once deleted', async () => {
    await deletePhoto(photos[1]);

    expect(baseNames).not.toContain(getBaseName(await createPhotoAt(services, '2027-01-07 11:00:00', { pointId })));
  });
});

it('distinguishes points of two missions whose names differ only by case', async () => {
  const otherPointId = insertMission(services, { points: [{ name: 'p-001' }] }).points[0].id;
  const photos = [
    await createPhotoAt(services, '2027-01-07 09:00:00', { pointId }),
    await createPhotoAt(services, '2027-01-07 10:00:00', { pointId: otherPointId }),
  ];

  expect(photos.map(getBaseName)).toEqual(['P-001_01_2027-01-07', 'p-001_01_2027-01-07--2']);
});
