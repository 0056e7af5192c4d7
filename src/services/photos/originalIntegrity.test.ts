import { createTestServices } from '@test/support/createTestServices';
import { buildTestRecord, captureDraftPhoto, createSavedPhoto, getSmallJpeg, listPhotos } from '@test/support/records';
import { prepareCaptureStorage } from '@/services/capture/storeCapture';
import { photos } from '@/services/database/schema';
import { createOriginalHasher } from './createOriginalHasher';
import { editPhoto } from './editPhoto';
import { getPhoto } from './photoQueries';

let services;
let image;

beforeEach(async () => {
  services = await createTestServices();
  image = getSmallJpeg(services);
});

const replaceOriginal = (photo, bytes) => services.fileStorage.files.set(photo.originalPath, bytes);
const truncateImage = () => image.subarray(0, Math.floor(image.length * 0.3));

describe('capture', () => {
  it('records the size and the SHA-256 of the original', async () => {
    expect(await captureDraftPhoto(services)).toMatchObject({
      originalSize: image.length,
      originalSha256: await services.computeSha256(image),
    });
  });

  it('flushes the files, their directory and its parent before the row commits', async () => {
    const flushedNames = [];
    services.fileStorage.syncPaths = async (paths) => {
      if (listPhotos(services).length === 0) flushedNames.push(...paths.map((path) => path.split('/').at(-1)));
    };
    const { id } = await captureDraftPhoto(services);
    expect(flushedNames).toEqual(['original.jpg', 'capture.json', id, 'photos']);
  });

  it('keeps the image for a retry if the flush fails', async () => {
    const imageUri = services.fileStorage.createImportableFile(image);
    const storeCapture = prepareCaptureStorage(services, buildTestRecord(services), imageUri);
    jest.spyOn(services.fileStorage, 'syncPaths').mockRejectedValueOnce(new Error('EIO'));
    await expect(storeCapture()).rejects.toThrow('EIO');

    await storeCapture();
    expect(await services.fileStorage.readFile(listPhotos(services)[0].originalPath)).toEqual(image);
  });
});

describe('a damaged original', () => {
  let photo;

  beforeEach(async () => {
    photo = await services.renderQueue.ensureRendered((await createSavedPhoto(services)).id);
  });

  it('is flagged when its current stamped JPEG is requested', async () => {
    replaceOriginal(photo, truncateImage());
    expect(await services.renderQueue.ensureRendered(photo.id)).toEqual({ ...photo, originalState: 'damaged' });
  });

  it.each([
    ['truncated', truncateImage],
    ['changed at the same size', () => image.with(-10, image.at(-10) ^ 1)],
  ])('does not replace the stamped JPEG after an edit if it is %s', async (_name, damageImage) => {
    replaceOriginal(photo, damageImage());
    editPhoto(services.database, photo, { note: 'Edited' });

    expect(await services.renderQueue.ensureRendered(photo.id)).toMatchObject({
      originalState: 'damaged',
      stampedPath: photo.stampedPath,
    });
    expect(await services.renderQueue.renderNextPhoto()).toBe(false);
  });

  it('is rendered again once it is intact', async () => {
    replaceOriginal(photo, truncateImage());
    editPhoto(services.database, photo, { note: 'Edited' });
    await services.renderQueue.ensureRendered(photo.id);
    replaceOriginal(photo, image);

    expect(await services.renderQueue.ensureRendered(photo.id)).toMatchObject({
      originalState: 'present',
      renderedRevision: 2,
    });
  });

  it('is never rendered if the camera truncated it', async () => {
    const { id } = await createSavedPhoto(services, { image: truncateImage() });
    await expect(services.renderQueue.ensureRendered(id)).rejects.toMatchObject({
      messageKey: 'photoFiles.damagedError',
    });
  });
});

describe('background hashing', () => {
  const hashOlderOriginal = async (bytes) => {
    const photo = await createSavedPhoto(services);
    services.database.update(photos).set({ originalSize: null, originalSha256: null }).run();
    replaceOriginal(photo, bytes);
    const hashNextOriginals = createOriginalHasher(services);
    expect([await hashNextOriginals(), await hashNextOriginals()]).toEqual([true, false]);
    return getPhoto(services.database, photo.id);
  };

  it.each([
    ['a complete JPEG', () => image],
    ['a JPEG with a trailer', () => Uint8Array.of(...image, 0x53, 0x45, 0x46, 0xd9)],
  ])('records the digest of %s', async (_name, buildBytes) => {
    expect(await hashOlderOriginal(buildBytes())).toMatchObject({
      originalState: 'present',
      originalSha256: await services.computeSha256(buildBytes()),
    });
  });

  it.each([
    ['a truncated JPEG', truncateImage],
    ['a JPEG whose end is zeros', () => image.slice().fill(0, -500)],
    ['a JPEG that ends with its EXIF thumbnail', () => Uint8Array.of(0xff, 0xd8, 0xff, 0xe1, 0, 4, 0xff, 0xd9)],
    ['an empty file', () => new Uint8Array()],
  ])('flags %s and records no digest', async (_name, buildBytes) => {
    expect(await hashOlderOriginal(buildBytes())).toMatchObject({ originalState: 'damaged', originalSha256: null });
  });
});
