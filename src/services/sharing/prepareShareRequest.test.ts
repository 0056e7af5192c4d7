import { createPhotoAt, exportEntries } from '@test/support/archives';
import { createTestServices } from '@test/support/createTestServices';
import { listFilePaths, readFileAtUri } from '@test/support/files';
import { captureDraftPhoto, insertMission, insertTemplate } from '@test/support/records';
import { createCancellingControl, createTaskControl } from '@test/support/taskControls';
import { trashPhotos } from '@/services/photos/trash';
import { CancellationError } from '@/utils/errors';
import { MAX_SHARED_PHOTO_COUNT, prepareShareRequest } from './prepareShareRequest';

let services;
let photoIds;

beforeEach(async () => {
  services = await createTestServices();
  const pointId = insertMission(services).points[0].id;
  photoIds = [
    (await createPhotoAt(services, '2027-01-07 09:00:00', { pointId, note: 'Base' })).id,
    (await createPhotoAt(services, '2027-01-07 09:01:00', { pointId, note: 'Head' })).id,
  ];
});

it('gives a shared photo the name that it has in an export', async () => {
  const [{ uri, fileName }] = (await prepareShareRequest(services, [photoIds[1]], createTaskControl())).files;

  const entries = await exportEntries(services);

  expect(entries[`photos/${fileName}`].equals(readFileAtUri(services.fileStorage, uri))).toBe(true);
});

it('labels the notes of several photos with their file names', async () => {
  const { message } = await prepareShareRequest(services, photoIds, createTaskControl());

  expect(message).toBe('P-001_01_2027-01-07.jpg: Base\nP-001_02_2027-01-07.jpg: Head');
});

it('omits a trashed photo', async () => {
  trashPhotos(services, [photoIds[0]]);

  const request = await prepareShareRequest(services, photoIds, createTaskControl());

  expect(request).toMatchObject({ files: [{ fileName: 'P-001_01_2027-01-07.jpg' }], message: 'Head' });
});

it('refuses a photo of the survey in progress, whose note is still a draft', async () => {
  const templateId = insertTemplate(services, { photoSteps: ['Head', 'Base'] }).id;
  const { id } = await captureDraftPhoto(services, { templateId });

  await expect(prepareShareRequest(services, [id], createTaskControl())).rejects.toMatchObject({
    messageKey: 'photo.finishSurveyToShare',
  });
});

it('refuses more photos than the limit', async () => {
  const excessIds = Array(MAX_SHARED_PHOTO_COUNT + 1).fill(photoIds[0]);

  await expect(prepareShareRequest(services, excessIds, createTaskControl())).rejects.toMatchObject({
    messageKey: 'exporting.tooManyToShare',
  });
});

it('refuses when the copies do not fit', async () => {
  services.system.freeBytes = 1000;

  await expect(prepareShareRequest(services, photoIds, createTaskControl())).rejects.toMatchObject({
    messageKey: 'errors.notEnoughSpace',
  });
});

it('deletes its copies when cancelled', async () => {
  const control = createCancellingControl(1);

  await expect(prepareShareRequest(services, photoIds, control)).rejects.toBeInstanceOf(CancellationError);

  expect(listFilePaths(services.fileStorage, 'cache/share')).toEqual([]);
});
