import { createTestServices } from '@test/support/createTestServices';
import { createSavedPhoto, insertMission } from '@test/support/records';
import { getPhoto } from '@/services/photos/photoQueries';
import { readDeliverySettings } from '@/services/settings/readDeliverySettings';
import { readDeliveryForm, updateDeliverySettings } from './deliverySettings';

let services;
let missionId;
let pointId;

beforeEach(async () => {
  services = await createTestServices();
  const points = [{ importedAttributes: { INSEE: '63041', '{id}': '7' } }];
  ({ id: pointId, missionId } = insertMission(services, { points }).points[0]);
});

it("gives a mission the app's settings, except those changed for it", () => {
  updateDeliverySettings(services, missionId, { maxLongSidePx: 1600 });
  updateDeliverySettings(services, null, { maxLongSidePx: 800, hasPointDirectories: true });

  expect(readDeliverySettings(services.database, missionId)).toMatchObject({
    maxLongSidePx: 1600,
    hasPointDirectories: true,
  });
});

it("lets a mission lift the app's limit", () => {
  updateDeliverySettings(services, null, { maxFileSizeBytes: 500_000 });
  updateDeliverySettings(services, missionId, { maxFileSizeBytes: null });

  expect(readDeliverySettings(services.database, missionId).maxFileSizeBytes).toBeNull();
});

it('queues a render of only the photos whose size limit has changed', async () => {
  updateDeliverySettings(services, missionId, { maxLongSidePx: 1600 });
  const photos = [await createSavedPhoto(services, { pointId }), await createSavedPhoto(services)];

  updateDeliverySettings(services, null, { maxLongSidePx: 800 });

  expect(photos.map(({ id, stampRevision }) => getPhoto(services.database, id).stampRevision - stampRevision)).toEqual([
    0, 1,
  ]);
});

it('offers the imported columns that a token can name', async () => {
  expect((await readDeliveryForm(services.database, missionId)).columnNames).toEqual(['INSEE']);
});

it("offers the newest mission's columns for the app's pattern", async () => {
  expect((await readDeliveryForm(services.database, null)).columnNames).toEqual(['INSEE']);
});
