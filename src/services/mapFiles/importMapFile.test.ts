import fc from 'fast-check';
import { zipSync } from 'fflate';
import { Compression, TileType } from 'pmtiles';
import initSqlJs from 'sql.js';
import { createMemoryMapFile } from '@dev/adapters/map/createMemoryMapFileAccess';
import { encodePmtiles } from '@dev/sampleData/map/encodePmtiles';
import { GOOD_FIX } from '@test/fakes/createFakeLocation';
import { createTestServices } from '@test/support/createTestServices';
import { buildTileset, CENTER_TILE, encodeMbtiles, ENCODERS } from '@test/support/mapFiles';
import { insertMission } from '@test/support/records';
import { CancellationError, UserFacingError } from '@/utils/errors';
import { importMapFile } from './importMapFile';
import { deleteMapFile, getTilesPath, listMapFiles } from './storedMapFiles';
import { summarizeMapFiles } from './summarizeMapFiles';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

const pickBytes = (bytes) => createMemoryMapFile(services.fileStorage, 'Auvergne.MBTiles', bytes);

const importFile = (file, control = {}) =>
  importMapFile(services, file, { signal: new AbortController().signal, onProgress: () => {}, ...control });

const importBytes = async (bytes) => importFile(pickBytes(await bytes));

const expectRefusal = async (bytes, reason) => {
  await expect(importBytes(bytes)).rejects.toMatchObject({ messageKey: `mapFiles.refusal.${reason}` });
  expect([...services.fileStorage.files.keys()]).toEqual([]);
};

const buildRasterTileset = (formatName = 'PNG', tileSize = 256) => {
  const { Skia, ImageFormat } = services.graphics.skia;
  const tileBytes = Skia.Surface.Make(tileSize, tileSize)
    .makeImageSnapshot()
    .encodeToBytes(ImageFormat[formatName], 50);
  return buildTileset({ tileBytes, tileType: TileType.Unknown, metadata: {} });
};

describe.each(Object.entries(ENCODERS))('a %s file', (container, encodeTileset) => {
  it('is listed under its file name, whatever its extension says', async () => {
    const bytes = await encodeTileset(buildTileset());

    await importBytes(bytes);

    expect(await listMapFiles(services.fileStorage)).toMatchObject([
      { name: 'Auvergne', container, sizeBytes: bytes.length, minZoom: 10, maxZoom: 14 },
    ]);
  });

  it.each([
    ['shortbread', ['streets', 'buildings']],
    ['openMapTiles', ['transportation', 'building']],
    ['protomaps', ['earth', 'roads', 'buildings']],
  ])('is recognized as %s', async (content, layerIds) => {
    const metadata = { vector_layers: layerIds.map((id) => ({ id })) };

    expect(await importBytes(encodeTileset(buildTileset({ metadata })))).toMatchObject({ content, tileSize: 512 });
  });

  it.each([
    ['PNG', 256],
    ['JPEG', 256],
    ['WEBP', 512],
  ])('takes the tile size from a %s tile', async (formatName, tileSize) => {
    const mapFile = await importBytes(encodeTileset(buildRasterTileset(formatName, tileSize)));

    expect(mapFile).toMatchObject({ content: 'raster', tileSize, attribution: '' });
  });

  it.each([
    ['<a href="https://www.ign.fr">&copy; IGN</a>\n &amp; <b>partners</b>', '© IGN & partners'],
    [undefined, '© OpenStreetMap contributors'],
  ])('turns the attribution %j into plain text', async (attribution, expectedText) => {
    const metadata = { ...buildTileset().metadata, attribution };

    expect((await importBytes(encodeTileset(buildTileset({ metadata })))).attribution).toBe(expectedText);
  });

  it('does not cover a point that is inside its bounds but has no tile', async () => {
    const [{ bytes }] = buildTileset().tiles;
    const tiles = [0, 2].map((offset) => ({ ...CENTER_TILE, x: CENTER_TILE.x + offset, bytes }));
    const tileWidthDeg = 360 / 2 ** CENTER_TILE.z;
    insertMission(services, { points: [0, 1, 2].map((offset) => ({ lon: GOOD_FIX.lon + offset * tileWidthDeg })) });
    await importBytes(encodeTileset(buildTileset({ tiles })));

    expect(await summarizeMapFiles(services, null)).toMatchObject([
      { missionCoverage: { pointCount: 3, coveredCount: 2 } },
    ]);
  });

  it.each([
    ['noTiles', { tiles: [] }],
    ['unknownSchema', { metadata: { vector_layers: [{ id: 'parcels' }] } }],
    ['unsupportedTiles', { tileBytes: Buffer.from('\0\0\0 ftypavif') }],
    ['truncated', { tileBytes: new Uint8Array(100) }],
  ])('is refused as %s', (reason, overrides) => expectRefusal(encodeTileset(buildTileset(overrides)), reason));

  it('is refused as truncated wherever it ends early', async () => {
    const bytes = await encodeTileset(buildTileset());

    await fc.assert(
      fc.asyncProperty(fc.integer({ min: 16, max: bytes.length - 1 }), (length) =>
        expectRefusal(bytes.slice(0, length), 'truncated'),
      ),
    );
  });

  it('is imported or refused with a cause, whichever byte is wrong', async () => {
    const bytes = await encodeTileset(buildRasterTileset('PNG', 16));

    await fc.assert(
      fc.asyncProperty(fc.nat(bytes.length - 1), fc.nat(255), async (index, value) => {
        await importBytes(bytes.with(index, value)).then(
          ({ id }) => deleteMapFile(services, id),
          (error) => expect(error).toBeInstanceOf(UserFacingError),
        );
        expect([...services.fileStorage.files.keys()]).toEqual([]);
      }),
    );
  });
});

it.each([
  ['an empty file', 'empty', () => new Uint8Array()],
  ['a ZIP', 'compressedArchive', () => zipSync({ 'map.mbtiles': new Uint8Array(1) })],
  ['a web page', 'unknownFormat', () => Buffer.from('<!doctype html>')],
  ['another kind of SQLite file', 'unknownFormat', () => encodeMbtiles(buildTileset(), 'drop table tiles')],
  [
    'an MBTiles file with an unwritten page',
    'damaged',
    async () => (await encodeMbtiles(buildTileset())).fill(0, -4096),
  ],
  ['PMTiles version 2', 'unknownVersion', () => encodePmtiles(buildTileset()).with(7, 2)],
  ['PMTiles with Brotli', 'unsupportedCompression', () => encodePmtiles(buildTileset()).with(98, Compression.Brotli)],
  [
    'PMTiles with tile URLs',
    'remoteTiles',
    () => encodePmtiles(buildTileset({ metadata: { tiles: ['https://tiles.invalid'] } })),
  ],
])('refuses %s and leaves nothing behind', (_name, reason, buildBytes) => expectRefusal(buildBytes(), reason));

it.each([
  ['a non-numeric zoom', `insert into metadata values ('minzoom', 'low'), ('maxzoom', '22'), ('scale', null)`],
  ['malformed bounds', `update metadata set value = '3;45' where name = 'bounds'`],
  [
    'tile URLs',
    `update metadata set value = json_set(value, '$.tiles', json_array('https://tiles.invalid')) where name = 'json'`,
  ],
  ['a view', 'alter table metadata rename to settings; create view metadata as select value, name from settings'],
])('leaves only the real zoom range in MBTiles metadata that has %s', async (_name, finalSql) => {
  const mapFile = await importBytes(encodeMbtiles(buildTileset(), finalSql));

  const connection = new (await initSqlJs()).Database(await services.fileStorage.readFile(getTilesPath(mapFile)));
  expect(connection.exec('select * from metadata')[0].values.flat()).toEqual(['minzoom', '10', 'maxzoom', '14']);
});

it('writes a file for every glyph range beside a vector map', async () => {
  const { id } = await importBytes(encodePmtiles(buildTileset()));

  const expectedNames = Array.from({ length: 256 }, (_, index) => `${index * 256}-${index * 256 + 255}.pbf`);
  expect(services.fileStorage.listDirectory(`maps/${id}/NotoSans`)).toEqual(expectedNames);
});

it('leaves a point that was removed from the list out of the coverage', async () => {
  insertMission(services, { points: [{}, { lon: 10, isRemovedFromList: true }] });
  await importBytes(encodePmtiles(buildRasterTileset()));

  expect(await summarizeMapFiles(services, null)).toMatchObject([{ missionCoverage: { pointCount: 1 } }]);
});

it('deletes every file of a map', async () => {
  const { id } = await importBytes(encodePmtiles(buildTileset()));

  await deleteMapFile(services, id);

  expect([...services.fileStorage.files.keys()]).toEqual([]);
});

describe('a file of 4 GB', () => {
  afterEach(() => jest.useRealTimers());

  const pickLargeFile = () => ({
    ...pickBytes(encodePmtiles(buildRasterTileset())),
    sizeBytes: 4e9,
    requiredBytes: 4e9,
  });

  it('is not copied without enough free space', async () => {
    const file = { ...pickLargeFile(), storeFile: jest.fn(), releaseFile: jest.fn() };
    services.system.freeBytes = 3e9;

    await expect(importFile(file)).rejects.toMatchObject({ messageKey: 'errors.notEnoughSpace' });
    expect(file.storeFile).not.toHaveBeenCalled();
    expect(file.releaseFile).toHaveBeenCalled();
  });

  it('is only read in short ranges', async () => {
    const readFile = jest.spyOn(services.fileStorage, 'readFile');
    const readRange = jest.spyOn(services.fileStorage, 'readFileRange');

    await importFile(pickLargeFile());

    expect(readFile).not.toHaveBeenCalled();
    expect(Math.max(...readRange.mock.calls.map(([, , length]) => length))).toBe(16_384);
  });

  it('reports the copied fraction, and leaves nothing behind when cancelled', async () => {
    const controller = new AbortController();
    const onProgress = jest.fn(() => controller.abort());
    const storeFile = (path) => new Promise(() => services.fileStorage.writeFile(path, 'first half'));
    jest.spyOn(services.fileStorage, 'getFileSize').mockReturnValue(2e9);
    jest.useFakeTimers();

    const result = importFile({ ...pickLargeFile(), storeFile }, { signal: controller.signal, onProgress });

    await Promise.all([expect(result).rejects.toBeInstanceOf(CancellationError), jest.advanceTimersByTimeAsync(300)]);
    expect(onProgress).toHaveBeenCalledWith(0.45);
    expect([...services.fileStorage.files.keys()]).toEqual([]);
  });
});
