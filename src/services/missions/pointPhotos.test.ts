import { createTestServices } from '@test/support/createTestServices';
import { captureDraftPhoto, createSavedPhoto, insertMission, insertTemplate, listPhotos } from '@test/support/records';
import { markPhotosTrashed } from '@/services/photos/trash';
import { listPointPhotos, movePhotosToPoint, writePointLinks } from './pointPhotos';

let services;
let photo;
let target;

beforeEach(async () => {
  services = await createTestServices();
  photo = await createSavedPhoto(services, { pointId: insertMission(services).points[0].id });
  [target] = insertMission(services, { name: 'East', points: [{ name: 'E-1' }] }).points;
});

it('links a moved photo to the point and its mission', () => {
  movePhotosToPoint(services, [photo.id], target.id);

  expect(listPointPhotos(services.database, target.id)).toMatchObject([
    { id: photo.id, pointName: 'E-1', missionId: target.missionId, missionName: 'East' },
  ]);
});

it('renders the stamp of a moved photo again', async () => {
  const { stampedSha256 } = await services.renderQueue.ensureRendered(photo.id);
  movePhotosToPoint(services, [photo.id], target.id);

  expect((await services.renderQueue.ensureRendered(photo.id)).stampedSha256).not.toBe(stampedSha256);
});

it('unlinks a photo when pointId is null', () => {
  movePhotosToPoint(services, [photo.id], null);

  expect(listPhotos(services)).toMatchObject([{ pointId: null, pointName: null, missionId: null, missionName: null }]);
});

it('reverts a move with the returned links', () => {
  writePointLinks(services, movePhotosToPoint(services, [photo.id], target.id));

  expect(listPhotos(services)).toMatchObject([{ pointId: photo.pointId, missionName: 'Clermont nord' }]);
});

it('refuses to move a photo of the series in progress', async () => {
  const templateId = insertTemplate(services, { photoSteps: ['Head', 'Base'] }).id;
  const { id } = await captureDraftPhoto(services, { templateId, pointId: photo.pointId });

  expect(() => movePhotosToPoint(services, [id], target.id)).toThrow('open series');
});

it('does not list trashed photos', () => {
  markPhotosTrashed(services.database, [photo.id]);

  expect(listPointPhotos(services.database, photo.pointId)).toEqual([]);
});
