import { createPhotoAt } from '@test/support/archives';
import { createTestServices } from '@test/support/createTestServices';
import { createSavedPhoto, insertMission, insertTemplate } from '@test/support/records';
import { startNewSurvey } from '@/services/capture/captureCommands';
import { photoSequences } from '@/services/database/schema';
import { renameMission, updateMission } from '@/services/missions/editMission';
import { renamePoint } from '@/services/missions/editPoints';
import { removeDeletedPhotos } from '@/services/photos/removeDeletedPhotos';
import { deletePhotosForever, trashPhotos } from '@/services/photos/trash';
import { writeSetting } from '@/services/settings/storedSettings';
import { movePhotosToPoint } from '@/services/surveys/movePhotos';
import { reservePhotoNames } from './reservePhotoNames';

let services;
let pointId;
let missionId;

beforeEach(async () => {
  services = await createTestServices();
  ({ id: pointId, missionId } = insertMission(services).points[0]);
});

const reserveBaseNames = async (photos) => {
  const photoIds = photos.map(({ id }) => id);
  return photoIds.map(await reservePhotoNames(services.database, photoIds)).map(({ baseName }) => baseName);
};

const reserveBaseName = async (photo) => (await reserveBaseNames([photo]))[0];

it('applies the default pattern, with the photo step', async () => {
  const templateId = insertTemplate(services, { photoSteps: ['Tête'] }).id;
  const photo = await createPhotoAt(services, '2027-01-07 00:30:00', { pointId, templateId });

  expect(await reserveBaseName(photo)).toBe('P-001_01_Tete_2027-01-07');
});

it('applies the stored pattern', async () => {
  writeSetting(services.database, 'fileNamePattern', '{missionName}_{templateName}_{scanReference}_{time}');
  const templateId = insertTemplate(services).id;
  const photo = await createPhotoAt(services, '2027-01-07 14:32:05', { pointId, templateId, note: '[REF:CAB-0043]' });

  expect(await reserveBaseName(photo)).toBe('Clermont-nord_Pole-survey_CAB-0043_143205');
});

it('names a photo without a point by its time', async () => {
  expect(await reserveBaseName(await createPhotoAt(services, '2027-01-07 14:32:05'))).toBe('photo_143205_2027-01-07');
});

it('counts the earlier photos of the point that are not exported with it', async () => {
  await createPhotoAt(services, '2027-01-06 09:00:00', { pointId });
  await createPhotoAt(services, '2027-01-07 08:00:00');
  const photo = await createPhotoAt(services, '2027-01-07 09:00:00', { pointId });
  await createPhotoAt(services, '2027-01-07 10:00:00', { pointId });

  expect(await reserveBaseName(photo)).toBe('P-001_02_2027-01-07');
});

it('leaves no gap for a photo that was trashed before it had a name', async () => {
  trashPhotos(services, [(await createPhotoAt(services, '2027-01-07 09:00:00', { pointId })).id]);

  expect(await reserveBaseName(await createPhotoAt(services, '2027-01-07 10:00:00', { pointId }))).toBe(
    'P-001_01_2027-01-07',
  );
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
    baseNames = await reserveBaseNames(photos);
  });

  const deletePhoto = async ({ id }) => {
    trashPhotos(services, [id]);
    deletePhotosForever(services, [id]);
    await removeDeletedPhotos(services);
  };

  it('keep their name when an earlier photo is deleted', async () => {
    await deletePhoto(photos[0]);

    expect(await reserveBaseName(photos[1])).toBe(baseNames[1]);
  });

  it('keep their name when an earlier photo leaves the point', async () => {
    await movePhotosToPoint(services, [photos[0].id], null);

    expect(await reserveBaseName(photos[1])).toBe(baseNames[1]);
  });

  it('keep their name when an earlier photo joins the point', async () => {
    await movePhotosToPoint(services, [(await createPhotoAt(services, '2027-01-07 08:00:00')).id], pointId);

    expect(await reserveBaseNames(photos)).toEqual(baseNames);
  });

  it('do not pass their name to a new photo once deleted', async () => {
    await deletePhoto(photos[1]);

    expect(baseNames).not.toContain(
      await reserveBaseName(await createPhotoAt(services, '2027-01-07 11:00:00', { pointId })),
    );
  });
});

it('distinguishes points of two missions whose names differ only by case', async () => {
  const otherPointId = insertMission(services, { points: [{ name: 'p-001' }] }).points[0].id;
  const photos = [
    await createPhotoAt(services, '2027-01-07 09:00:00', { pointId }),
    await createPhotoAt(services, '2027-01-07 10:00:00', { pointId: otherPointId }),
  ];

  expect(await reserveBaseNames(photos)).toEqual(['P-001_01_2027-01-07', 'p-001_01_2027-01-07--2']);
});

it("prefers the mission's pattern to the app's", async () => {
  updateMission(services, missionId, { deliveryOverrides: { fileNamePattern: '{pointName}-{photoNumber}' } });

  expect(await reserveBaseName(await createSavedPhoto(services, { pointId }))).toBe('P-001-1');
});

it('has tokens for an imported column, a field, the surveyor and the order', async () => {
  writeSetting(
    services.database,
    'fileNamePattern',
    '{column:Code INSEE}_{field:Box ID}_{surveyorName}_{orderReference}',
  );
  writeSetting(services.database, 'surveyorName', 'Léa');
  const { points } = insertMission(services, {
    orderReference: 'F/12',
    points: [{ importedAttributes: { 'Code INSEE': '63041' } }],
  });
  const templateId = insertTemplate(services, { fields: [{ id: 'box' }] }).id;
  const photo = await createSavedPhoto(services, {
    pointId: points[0].id,
    templateId,
    templateInputs: { box: 'PB 7' },
  });

  expect(await reserveBaseName(photo)).toBe('63041_PB-7_Lea_F-12');
});

it.each([
  ['mission', () => renameMission(services, missionId, 'Lot 3'), 'Lot-3_P-001'],
  ['point', () => renamePoint(services, pointId, 'Опора'), 'Clermont-nord_Opora'],
])('uses the new name of a renamed %s', async (_kind, rename, expectedName) => {
  writeSetting(services.database, 'fileNamePattern', '{missionName}_{pointName}');
  const photo = await createSavedPhoto(services, { pointId });
  await reserveBaseName(photo);

  rename();

  expect(await reserveBaseName(photo)).toBe(expectedName);
});

it('keeps a name from which version 1 dropped the letters outside ASCII', async () => {
  const { points } = insertMission(services, { points: [{ name: 'Опора 7' }] });
  const photo = await createPhotoAt(services, '2027-01-07 09:00:00', { pointId: points[0].id });
  services.database
    .insert(photoSequences)
    .values({ id: 'name/7_01_2027-01-07', photoIds: [photo.id] })
    .run();

  expect(await reserveBaseName(photo)).toBe('7_01_2027-01-07');
});

it('puts a photo in the directory of its point on request', async () => {
  writeSetting(services.database, 'hasPointDirectories', true);
  const { id } = await createPhotoAt(services, '2027-01-07 09:00:00', { pointId });

  expect((await reservePhotoNames(services.database, [id]))(id).relativePath).toBe('P-001/P-001_01_2027-01-07');
});

describe('with the step number', () => {
  let templateId;

  beforeEach(() => {
    writeSetting(services.database, 'fileNamePattern', '{pointName}_{stepNumber}');
    templateId = insertTemplate(services, { photoSteps: ['Overview', 'Head'] }).id;
  });

  const takeStep = (photoStepIndex, options = {}) =>
    createSavedPhoto(services, { pointId, templateId, photoStepIndex, ...options });

  const takeRepeatedStep = () =>
    takeStep(0, { pointId: insertMission(services, { name: 'After works' }).points[0].id });

  it('numbers the steps in template order, then the additional photos', async () => {
    const photos = [await takeStep(1), await takeStep(0), await takeStep(undefined, { templateId: null })];

    expect(await reserveBaseNames(photos)).toEqual(['P-001_2', 'P-001_1', 'P-001_3']);
  });

  it('gives a retake the name of the photo that it replaces', async () => {
    const replacedPhoto = await takeStep(0);
    await reserveBaseName(replacedPhoto);
    trashPhotos(services, [replacedPhoto.id]);

    expect(await reserveBaseName(await takeStep(0))).toBe('P-001_1');
  });

  it('gives the plain name to the photo of the latest survey', async () => {
    const earlierPhoto = await takeStep(0);
    startNewSurvey(services, { pointId, templateId });

    expect(await reserveBaseNames([earlierPhoto, await takeStep(0)])).toEqual(['P-001_1--2', 'P-001_1']);
  });

  it('lets a repeated mission use the same names', async () => {
    await reserveBaseName(await takeStep(0));

    expect(await reserveBaseName(await takeRepeatedStep())).toBe('P-001_1');
  });

  it('adds the mission to equal names that are exported together', async () => {
    expect(await reserveBaseNames([await takeStep(0), await takeRepeatedStep()])).toEqual([
      'P-001_1',
      'P-001_1--After-works',
    ]);
  });
});
