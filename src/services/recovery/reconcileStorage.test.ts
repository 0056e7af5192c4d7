import { createTestServices } from '@test/support/createTestServices';
import { buildTestRecord, createSavedPhoto, getSmallJpeg, listPhotos } from '@test/support/records';
import { prepareCaptureStorage } from '@/services/capture/storeCapture';
import { photos } from '@/services/database/schema';
import { reconcileStorage } from './reconcileStorage';

let services;

const reconcileAtNextLaunch = async () => reconcileStorage(await createTestServices(services));

beforeEach(async () => {
  services = await createTestServices();
});

it('recovers a photo even if an earlier step fails', async () => {
  const photo = await createSavedPhoto(services);
  services.database.delete(photos).run();
  services.fileStorage.writeFile(services.temporaryFiles.createStagingPath(), 'stale');
  jest.spyOn(services.fileStorage, 'deleteDirectory').mockImplementation(() => {
    throw new Error('EIO');
  });

  await expect(reconcileAtNextLaunch()).rejects.toThrow('EIO');

  expect(listPhotos(services)).toMatchObject([{ id: photo.id }]);
});

it('keeps a staged capture for the next launch if its recovery fails', async () => {
  const record = buildTestRecord(services);
  const imageUri = services.fileStorage.createImportableFile(getSmallJpeg(services));
  const moveDirectory = jest.spyOn(services.fileStorage, 'moveDirectory').mockRejectedValue(new Error('ENOSPC'));
  await expect(prepareCaptureStorage(services, record, imageUri)()).rejects.toThrow('ENOSPC');
  await expect(reconcileAtNextLaunch()).rejects.toThrow('ENOSPC');
  moveDirectory.mockRestore();

  await reconcileAtNextLaunch();

  expect(listPhotos(services)).toMatchObject([{ id: record.id, lat: record.lat }]);
});
