import { createTestServices } from '@test/support/createTestServices';
import { insertPhotoRows } from '@test/support/library';
import { listPhotos } from '@test/support/records';
import { photos } from '@/services/database/schema';
import { removeDeletedPhotosInBackground } from './removeDeletedPhotos';

let services;

beforeEach(async () => {
  services = await createTestServices();
  insertPhotoRows(services, Array(3).fill({ status: 'deleted' }));
});

const runDuringRemoval = async (task) =>
  (await Promise.all([removeDeletedPhotosInBackground(services), services.photoFileLock.runExclusively(task)]))[1];

it('releases the lock after each photo', async () => {
  expect(await runDuringRemoval(() => listPhotos(services))).toHaveLength(2);
});

it('keeps the photos that a restore brings back meanwhile', async () => {
  await runDuringRemoval(() => services.database.update(photos).set({ status: 'active' }).run());

  expect(listPhotos(services)).toHaveLength(2);
});
