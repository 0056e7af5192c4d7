import { createHash } from 'node:crypto';
import { crc32 } from 'node:zlib';
import exifr from 'exifr';
import { createTestServices } from '@test/support/createTestServices';
import { listFilePaths } from '@test/support/files';
import { createSavedPhoto } from '@test/support/records';
import { editPhoto } from './editPhoto';
import { getPhoto } from './photoQueries';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

describe('ensureRendered', () => {
  let photo;

  beforeEach(async () => {
    photo = await createSavedPhoto(services, { note: 'First' });
  });

  it('stores the size and checksums of the stamped JPEG', async () => {
    const renderedPhoto = await services.renderQueue.ensureRendered(photo.id);

    const jpeg = await services.fileStorage.readFile(renderedPhoto.stampedPath);
    expect(renderedPhoto).toMatchObject({
      stampedSize: jpeg.length,
      stampedCrc32: crc32(jpeg),
      stampedSha256: createHash('sha256').update(jpeg).digest('hex'),
    });
  });

  it('renders a photo once for concurrent requests', async () => {
    const [first, second] = await Promise.all([photo.id, photo.id].map(services.renderQueue.ensureRendered));

    expect(second.stampedPath).toBe(first.stampedPath);
  });

  it('includes an edit made during the render', async () => {
    const { readFile } = services.fileStorage;
    jest.spyOn(services.fileStorage, 'readFile').mockImplementationOnce((path) => {
      editPhoto(services.database, photo, { note: 'Second' });
      return readFile(path);
    });

    const { stampedPath } = await services.renderQueue.ensureRendered(photo.id);

    expect(await exifr.parse(await readFile(stampedPath))).toMatchObject({ ImageDescription: 'Second' });
  });

  it('includes an edit made from an outdated row', async () => {
    editPhoto(services.database, photo, { note: 'Second' });
    await services.renderQueue.ensureRendered(photo.id);
    editPhoto(services.database, photo, { note: 'Third' });

    const { stampedPath } = await services.renderQueue.ensureRendered(photo.id);

    expect(await exifr.parse(await services.fileStorage.readFile(stampedPath))).toMatchObject({
      ImageDescription: 'Third',
    });
  });

  it('deletes the superseded render', async () => {
    editPhoto(services.database, await services.renderQueue.ensureRendered(photo.id), { note: 'Second' });

    const { originalPath, stampedPath, thumbnailPath } = await services.renderQueue.ensureRendered(photo.id);

    expect(listFilePaths(services.fileStorage)).toEqual([
      `photos/${photo.id}/capture.json`,
      originalPath,
      stampedPath,
      thumbnailPath,
    ]);
  });

  it('keeps the previous render if the new one cannot be flushed', async () => {
    const { stampedPath, stampedSize } = await services.renderQueue.ensureRendered(photo.id);
    editPhoto(services.database, photo, { note: 'Second' });
    jest.spyOn(services.fileStorage, 'syncPaths').mockRejectedValueOnce(new Error('EIO'));

    await expect(services.renderQueue.ensureRendered(photo.id)).rejects.toThrow('EIO');

    expect(getPhoto(services.database, photo.id).stampedPath).toBe(stampedPath);
    expect(services.fileStorage.getFileSize(stampedPath)).toBe(stampedSize);
  });

  it('replaces a truncated stamped JPEG', async () => {
    const { stampedPath, stampedSize } = await services.renderQueue.ensureRendered(photo.id);
    services.fileStorage.files.set(stampedPath, new Uint8Array(10));

    const repairedPhoto = await services.renderQueue.ensureRendered(photo.id);

    expect(services.fileStorage.getFileSize(repairedPhoto.stampedPath)).toBe(stampedSize);
  });
});
