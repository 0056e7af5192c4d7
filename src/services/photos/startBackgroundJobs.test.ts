import { createTestServices } from '@test/support/createTestServices';
import { listFilePaths } from '@test/support/files';
import { createSavedPhoto, listPhotos } from '@test/support/records';
import { editPhoto } from './editPhoto';
import { getPhoto } from './photoQueries';
import { JOB_DEBOUNCE_MS, startBackgroundJobs } from './startBackgroundJobs';
import { deletePhotosForever, trashPhotos } from './trash';

let services;
let stopJobs;

beforeEach(async () => {
  services = await createTestServices();
  jest.useFakeTimers();
  stopJobs = startBackgroundJobs(services);
});

afterEach(() => {
  stopJobs();
  jest.useRealTimers();
});

const isRendered = ({ id }) => getPhoto(services.database, id).stampedPath !== null;

it('renders every pending photo', async () => {
  const photos = [await createSavedPhoto(services), await createSavedPhoto(services)];

  await jest.runAllTimersAsync();

  expect(photos.map(isRendered)).toEqual([true, true]);
});

it('renders once for consecutive edits', async () => {
  const photo = await createSavedPhoto(services);
  const runRasterWorklet = jest.spyOn(services.graphics, 'runRasterWorklet');

  for (const note of ['P', 'Po', 'Pole']) {
    editPhoto(services.database, photo, { note });
    services.changes.emit('photos');
    await jest.advanceTimersByTimeAsync(JOB_DEBOUNCE_MS - 1);
  }
  await jest.runAllTimersAsync();

  expect(runRasterWorklet).toHaveBeenCalledTimes(1);
});

it('continues after an undecodable photo', async () => {
  const photos = [await createSavedPhoto(services), await createSavedPhoto(services, { image: new Uint8Array(9) })];

  await jest.runAllTimersAsync();

  expect(photos.map(isRendered)).toEqual([true, false]);
});

it('removes the files and the row of a deleted photo', async () => {
  const { id } = await createSavedPhoto(services, { hasVoiceNote: true });
  trashPhotos(services, [id]);
  deletePhotosForever(services, [id]);

  await jest.runAllTimersAsync();

  expect([...listPhotos(services), ...listFilePaths(services.fileStorage)]).toEqual([]);
});

it('leaves no file of a photo that is deleted during its render', async () => {
  const { id } = await createSavedPhoto(services);
  const { runRasterWorklet } = services.graphics;
  jest.spyOn(services.graphics, 'runRasterWorklet').mockImplementationOnce((...parameters) => {
    trashPhotos(services, [id]);
    deletePhotosForever(services, [id]);
    return new Promise((resolve) => setTimeout(() => resolve(runRasterWorklet(...parameters)), 2 * JOB_DEBOUNCE_MS));
  });

  await jest.runAllTimersAsync();

  expect(listFilePaths(services.fileStorage)).toEqual([]);
});

it('renders nothing once stopped', async () => {
  stopJobs();
  const photo = await createSavedPhoto(services);

  await jest.runAllTimersAsync();

  expect(isRendered(photo)).toBe(false);
});
