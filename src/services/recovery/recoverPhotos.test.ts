import { createTestServices } from '@test/support/createTestServices';
import { createSavedPhoto, listPhotos } from '@test/support/records';
import { photos } from '@/services/database/schema';
import { recoverPhotos } from './recoverPhotos';

const RECOVERED_COLUMNS = { versionVector: {}, originalSize: null, originalSha256: null };

let services;
let photo;

beforeEach(async () => {
  services = await createTestServices();
  photo = await createSavedPhoto(services);
  services.database.delete(photos).run();
});

it('rebuilds a missing row from capture.json', async () => {
  await recoverPhotos(services);

  expect(listPhotos(services)).toEqual([{ ...photo, ...RECOVERED_COLUMNS }]);
});

it('recovers the image without a position if capture.json is truncated', async () => {
  services.fileStorage.files.set(`photos/${photo.id}/capture.json`, new Uint8Array());

  await recoverPhotos(services);

  expect(listPhotos(services)).toMatchObject([{ originalPath: photo.originalPath, lat: null }]);
});
