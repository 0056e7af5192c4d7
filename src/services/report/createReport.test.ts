import { createRandom } from '@dev/createRandom';
import { readArchiveEntries } from '@test/support/archives';
import { createTestServices } from '@test/support/createTestServices';
import { failFileWriters, listFilePaths } from '@test/support/files';
import { createReportFiles, readPdfPages } from '@test/support/pdf';
import { createSavedPhoto, insertMission } from '@test/support/records';
import { createCancellingControl, createTaskControl } from '@test/support/taskControls';
import { encodeJpeg } from '@/services/stamp/imageCodec';
import { CancellationError } from '@/utils/errors';
import { MAX_VOLUME_FIGURE_COUNT } from './splitIntoVolumes';

let services;
let scope;
let pointId;

beforeEach(async () => {
  services = await createTestServices();
  const { mission, points } = insertMission(services, { name: 'Tête/nord' });
  scope = { kind: 'mission', missionId: mission.id };
  pointId = points[0].id;
});

const createMissionReport = (options = {}) => createReportFiles(services, scope, options);
const listSharedPaths = () => listFilePaths(services.fileStorage, 'cache/');

const createNoiseJpeg = (skia, sidePx) => {
  const getRandom = createRandom(1);
  const pixels = new Uint8Array(4 * sidePx * sidePx).map((_, index) => (index % 4 === 3 ? 255 : 256 * getRandom()));
  const info = { width: sidePx, height: sidePx, colorType: skia.ColorType.RGBA_8888, alphaType: skia.AlphaType.Opaque };
  return encodeJpeg(skia, skia.Skia.Image.MakeImage(info, skia.Skia.Data.fromBytes(pixels), 4 * sidePx), 90);
};

describe('createReport', () => {
  it('names the file after the mission', async () => {
    expect((await createMissionReport())[0].fileName).toMatch(/^Report_Tete-nord_\d{4}-\d\d-\d\d_\d{6}\.pdf$/);
  });

  it('keeps a volume of incompressible photos under 50 MB', async () => {
    await createSavedPhoto(services, { pointId, image: createNoiseJpeg(services.graphics.skia, 600) });

    const [{ bytes }] = await createMissionReport();

    const [jpeg] = (await readPdfPages(bytes)).flatMap(({ jpegs }) => jpegs);
    expect(jpeg.length * MAX_VOLUME_FIGURE_COUNT).toBeLessThan(50e6);
  });

  it('reports increasing progress that ends at 1', async () => {
    await createSavedPhoto(services, { pointId });
    await createSavedPhoto(services, { pointId });
    const fractions = [];

    await createMissionReport({
      control: { ...createTaskControl(), onProgress: (fraction) => fractions.push(fraction) },
    });

    expect([...new Set(fractions)].map((fraction) => fraction.toFixed(2))).toEqual([
      '0.00',
      '0.32',
      '0.63',
      '0.95',
      '1.00',
    ]);
  });

  it('splits a large report into volumes that open alone', async () => {
    const points = Array(MAX_VOLUME_FIGURE_COUNT + 1).fill({ visited: true });
    scope.missionId = insertMission(services, { points }).mission.id;

    const files = await createMissionReport();

    const pages = await readPdfPages(files[1].bytes);
    expect(files.map(({ fileName }) => fileName.split('_').at(-1))).toEqual(['vol1of2.pdf', 'vol2of2.pdf']);
    expect(pages.flatMap(({ bookmarkTitles }) => bookmarkTitles)).toEqual(['Summary', 'P-441', 'List of points']);
  });

  it('refuses to fill the storage', async () => {
    services.system.freeBytes = 1_000_000;

    await expect(createMissionReport()).rejects.toMatchObject({ messageKey: 'errors.notEnoughSpace' });
  });

  it('leaves no file when cancelled', async () => {
    await createSavedPhoto(services, { pointId });

    const report = createMissionReport({ control: createCancellingControl(20) });

    await expect(report).rejects.toThrow(CancellationError);
    expect(listSharedPaths()).toEqual([]);
  });

  it('leaves no file when a write fails', async () => {
    failFileWriters(services.fileStorage);

    await expect(createMissionReport()).rejects.toThrow('ENOSPC');
    expect(listSharedPaths()).toEqual([]);
  });
});

describe('one PDF per point', () => {
  beforeEach(() => {
    const points = [{ name: 'Ç/1', visited: true }, { name: 'C 1', visited: true }, {}];
    scope.missionId = insertMission(services, { name: 'Lot 4', points }).mission.id;
  });

  it('gives each visited point a file with a distinct name', async () => {
    const files = await createMissionReport({ format: 'pointFiles' });

    expect(files.map(({ fileName }) => fileName)).toEqual(['C-1_Lot-4.pdf', 'C-1_Lot-4-2.pdf']);
  });

  it('keeps a letter searchable after an earlier file has used it with an accent', async () => {
    const [, { bytes }] = await createMissionReport({ format: 'pointFiles' });

    expect((await readPdfPages(bytes)).map(({ lines }) => lines[0])).toEqual(['C 1']);
  });

  it('packs the files in one archive', async () => {
    const [{ bytes }] = await createMissionReport({ format: 'pointArchive' });

    expect(Object.keys(await readArchiveEntries(bytes))).toEqual(['C-1_Lot-4.pdf', 'C-1_Lot-4-2.pdf', 'SHA256SUMS']);
  });
});
