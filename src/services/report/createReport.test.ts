import { createRandom } from '@dev/createRandom';
import { createTestServices } from '@test/support/createTestServices';
import { failFileWriters, listFilePaths } from '@test/support/files';
import { readPdfPages } from '@test/support/pdf';
import { createSavedPhoto, insertMission } from '@test/support/records';
import { createCancellingControl, createTaskControl } from '@test/support/taskControls';
import { insertRows } from '@/services/database/insertRows';
import { photos } from '@/services/database/schema';
import { encodeJpeg } from '@/services/stamp/imageCodec';
import { CancellationError } from '@/utils/errors';
import { createReport } from './createReport';
import { MAX_IMAGE_BYTES, MAX_REPORT_PHOTO_COUNT } from './reportLimits';

let services;
let source;
let pointId;

beforeEach(async () => {
  services = await createTestServices();
  const { mission, points } = insertMission(services, { name: 'Tête/nord' });
  source = { kind: 'mission', missionId: mission.id };
  pointId = points[0].id;
});

const createMissionReport = (control = createTaskControl()) => createReport(services, source, control);
const listSharedPaths = () => listFilePaths(services.fileStorage, 'cache/');

const createNoiseJpeg = (skia, sidePx) => {
  const getRandom = createRandom(1);
  const pixels = new Uint8Array(4 * sidePx * sidePx).map((_, index) => (index % 4 === 3 ? 255 : 256 * getRandom()));
  const info = { width: sidePx, height: sidePx, colorType: skia.ColorType.RGBA_8888, alphaType: skia.AlphaType.Opaque };
  return encodeJpeg(skia, skia.Skia.Image.MakeImage(info, skia.Skia.Data.fromBytes(pixels), 4 * sidePx), 90);
};

describe('createReport', () => {
  it('names the file after the mission', async () => {
    expect((await createMissionReport()).fileName).toMatch(/^Report_Tete-nord_\d{4}-\d\d-\d\d_\d{6}\.pdf$/);
  });

  it('fits an incompressible photo in the byte limit', async () => {
    await createSavedPhoto(services, { pointId, image: createNoiseJpeg(services.graphics.skia, 600) });

    const { path } = await createMissionReport();

    const [jpeg] = (await readPdfPages(await services.fileStorage.readFile(path))).flatMap(({ jpegs }) => jpegs);
    expect(jpeg.length).toBeLessThanOrEqual(MAX_IMAGE_BYTES);
  });

  it('reports increasing progress that ends at 1', async () => {
    await createSavedPhoto(services, { pointId });
    await createSavedPhoto(services, { pointId });
    const fractions = [];

    await createMissionReport({ ...createTaskControl(), onProgress: (fraction) => fractions.push(fraction) });

    expect(fractions.map((fraction) => fraction.toFixed(1))).toEqual(['0.0', '0.5', '0.9', '0.9', '0.9', '1.0']);
  });

  it('refuses more photos than the limit', async () => {
    const photo = await createSavedPhoto(services, { pointId });
    const copies = Array.from({ length: MAX_REPORT_PHOTO_COUNT }, (_, index) => ({ ...photo, id: `copy-${index}` }));
    insertRows(services.database, photos, copies);

    await expect(createMissionReport()).rejects.toMatchObject({
      messageKey: 'report.tooManyPhotos',
      messageValues: { photoCount: 1001, maxCount: 1000 },
    });
  });

  it('refuses to fill the storage', async () => {
    services.system.freeBytes = 1_000_000;

    await expect(createMissionReport()).rejects.toMatchObject({ messageKey: 'errors.notEnoughSpace' });
  });

  it('names a photo whose file is missing', async () => {
    services.fileStorage.deleteFile((await createSavedPhoto(services, { pointId })).originalPath);

    await expect(createMissionReport()).rejects.toMatchObject({
      messageValues: { photo: expect.stringContaining('P-001') },
    });
  });

  it('leaves no file when cancelled', async () => {
    await createSavedPhoto(services, { pointId });

    const report = createMissionReport(createCancellingControl(1));

    await expect(report).rejects.toThrow(CancellationError);
    expect(listSharedPaths()).toEqual([]);
  });

  it('leaves no file when a write fails', async () => {
    failFileWriters(services.fileStorage);

    await expect(createMissionReport()).rejects.toThrow('ENOSPC');
    expect(listSharedPaths()).toEqual([]);
  });
});
