import exifr from 'exifr';
import fc from 'fast-check';
import { renderStreetScene } from '@dev/sampleData/renderStreetScene';
import { backUpToDrive, createPhoneWithDrive, restoreFromDrive } from '@test/support/backup';
import { createTestServices } from '@test/support/createTestServices';
import { inspectImage } from '@test/support/images';
import { createSavedPhoto, insertMission } from '@test/support/records';
import { updateDeliverySettings } from '@/services/export/deliverySettings';
import { movePhotosToPoint } from '@/services/surveys/movePhotos';

describe('photo size limit', () => {
  let services;
  let image;

  beforeEach(async () => {
    services = await createTestServices();
    image ??= renderStreetScene(services.graphics.skia, { width: 600, height: 800 }, 1);
  });

  const readStampedJpeg = async ({ id }, { renderQueue, fileStorage } = services) =>
    fileStorage.readFile((await renderQueue.ensureRendered(id)).stampedPath);

  const readStampedHeight = async (photo, phone?) =>
    inspectImage(services.graphics.skia, await readStampedJpeg(photo, phone)).height;

  it('scales the longest side, and writes the new size to EXIF', async () => {
    updateDeliverySettings(services, null, { maxLongSidePx: 400 });

    const jpeg = await readStampedJpeg(await createSavedPhoto(services, { image }));

    expect(inspectImage(services.graphics.skia, jpeg)).toMatchObject({ width: 300, height: 400 });
    expect(await exifr.parse(jpeg)).toMatchObject({ ExifImageWidth: 300, ExifImageHeight: 400 });
  });

  it('does not change a photo that is within the limits', async () => {
    const photo = await createSavedPhoto(services, { image });
    const expected = await readStampedJpeg(photo);

    updateDeliverySettings(services, null, { maxLongSidePx: 1600, maxFileSizeBytes: expected.length });

    expect(Buffer.compare(await readStampedJpeg(photo), expected)).toBe(0);
  });

  it('counts the metadata in the file size', async () => {
    const photo = await createSavedPhoto(services, { image, note: 'Cracked base. '.repeat(100) });
    const maxFileSizeBytes = (await readStampedJpeg(photo)).length - 1;

    updateDeliverySettings(services, null, { maxFileSizeBytes });

    expect((await readStampedJpeg(photo)).length).toBeLessThanOrEqual(maxFileSizeBytes);
  });

  it('never exceeds the maximum file size', async () => {
    const photo = await createSavedPhoto(services, { image, note: 'Cracked base. '.repeat(100) });

    const property = fc.asyncProperty(fc.integer({ min: 10_000, max: 50_000 }), async (maxFileSizeBytes) => {
      updateDeliverySettings(services, null, { maxFileSizeBytes });
      expect((await readStampedJpeg(photo)).length).toBeLessThanOrEqual(maxFileSizeBytes);
    });
    await fc.assert(property, { seed: 17, numRuns: 5 });
  });

  it('rejects a limit that the metadata alone exceeds', async () => {
    updateDeliverySettings(services, null, { maxFileSizeBytes: 500 });

    await expect(readStampedJpeg(await createSavedPhoto(services))).rejects.toThrow('maxFileSizeBytes=500');
  });

  it('keeps the original', async () => {
    updateDeliverySettings(services, null, { maxLongSidePx: 400 });
    const photo = await createSavedPhoto(services, { image });

    await readStampedJpeg(photo);

    expect(Buffer.compare(await services.fileStorage.readFile(photo.originalPath), image)).toBe(0);
  });

  it('follows the mission that a photo is moved to', async () => {
    const { points } = insertMission(services, { deliveryOverrides: { maxLongSidePx: 100 } });
    const photo = await createSavedPhoto(services);
    await readStampedJpeg(photo);

    await movePhotosToPoint(services, [photo.id], points[0].id);

    expect(await readStampedHeight(photo)).toBe(100);
  });

  it('follows the phone that a photo is restored to', async () => {
    const photo = await createSavedPhoto(services);
    await readStampedJpeg(photo);
    await backUpToDrive(services);
    const otherPhone = await createPhoneWithDrive(services);
    updateDeliverySettings(otherPhone, null, { maxLongSidePx: 100 });

    await restoreFromDrive(otherPhone);

    expect(await readStampedHeight(photo, otherPhone)).toBe(100);
  });
});
