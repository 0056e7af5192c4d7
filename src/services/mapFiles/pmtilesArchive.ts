import { gunzipSync } from 'fflate';
import { bytesToHeader, Compression, PMTiles, tileIdToZxy, zxyToTileId, type Entry, type Header } from 'pmtiles';
import { MapFileError } from './mapFileError';
import type { TileArchive, TileIndex } from './tileArchive.types';
import { computeCoverage, computeTileBounds, projectDeclaredBounds } from './tileCoverage';

const SPEC_VERSION_OFFSET = 7;
const SUPPORTED_SPEC_VERSION = 3;
/** MapLibre Native reads no other. */
const SUPPORTED_COMPRESSIONS = [Compression.None, Compression.Gzip];
/** No directory, tile or metadata of an intact file comes near this length. */
const MAX_RANGE_LENGTH = 32_000_000;
const MAX_LEAF_DEPTH = 3;

type RangeReader = (offset: number, length: number) => Uint8Array;

const toArrayBuffer = (bytes: Uint8Array): ArrayBuffer => new Uint8Array(bytes).buffer;

/** Returns the file size that a PMTiles header implies. */
export const readPmtilesSize = (headerBytes: Uint8Array): number => {
  const specVersion = headerBytes[SPEC_VERSION_OFFSET];
  if (specVersion !== SUPPORTED_SPEC_VERSION) throw new MapFileError('unknownVersion', `specVersion=${specVersion}`);

  const header = bytesToHeader(toArrayBuffer(headerBytes));
  const compressions = [header.internalCompression, header.tileCompression];
  if (!compressions.every((compression) => SUPPORTED_COMPRESSIONS.includes(compression))) {
    throw new MapFileError('unsupportedCompression', `compressions=${compressions.join()}`);
  }
  if (header.tileDataLength === 0) throw new MapFileError('noTiles', 'container=pmtiles');
  return Math.max(
    header.jsonMetadataOffset + header.jsonMetadataLength,
    header.leafDirectoryOffset + (header.leafDirectoryLength ?? 0),
    header.tileDataOffset + (header.tileDataLength ?? 0),
  );
};

/** Reads the root directory, or the leaf directory at the end of `leafPath`. */
const readDirectory = ({ cache, source }: PMTiles, header: Header, leafPath: Entry[]): Promise<Entry[]> => {
  if (leafPath.length > MAX_LEAF_DEPTH) throw new MapFileError('damaged', `leafDepth=${leafPath.length}`);
  const leaf = leafPath.at(-1);
  return leaf
    ? cache.getDirectory(source, header.leafDirectoryOffset + leaf.offset, leaf.length, header)
    : cache.getDirectory(source, header.rootDirectoryOffset, header.rootDirectoryLength, header);
};

/** Lists the tiles of `zoom`, and reads only the leaf directories that can hold one. */
const listTiles = async (
  archive: PMTiles,
  header: Header,
  zoom: number,
  leafPath: Entry[] = [],
): Promise<TileIndex[]> => {
  const startId = zxyToTileId(zoom, 0, 0);
  const endId = startId + 4 ** zoom;
  const entries = await readDirectory(archive, header, leafPath);
  const tiles: TileIndex[] = [];
  for (const [index, entry] of entries.entries()) {
    if (entry.tileId >= endId) break;
    if ((entries[index + 1]?.tileId ?? Infinity) <= startId) continue;
    if (entry.runLength === 0) tiles.push(...(await listTiles(archive, header, zoom, [...leafPath, entry])));
    for (let id = Math.max(entry.tileId, startId); id < Math.min(entry.tileId + entry.runLength, endId); id += 1) {
      const [, x, y] = tileIdToZxy(id);
      tiles.push({ x, y });
    }
  }
  return tiles;
};

/** Returns a tile from the end of the file, which is the part that an interrupted download leaves unwritten. */
const findLastTile = async (archive: PMTiles, header: Header, leafPath: Entry[] = []): Promise<Entry> => {
  const entries = await readDirectory(archive, header, leafPath);
  const lastEntry = entries.reduce((last, entry) => (entry.offset > last.offset ? entry : last));
  return lastEntry.runLength > 0 ? lastEntry : findLastTile(archive, header, [...leafPath, lastEntry]);
};

export const readPmtilesArchive = async (readRange: RangeReader): Promise<TileArchive> => {
  const readBoundedRange: RangeReader = (offset, length) => {
    if (length > MAX_RANGE_LENGTH) throw new MapFileError('damaged', `offset=${offset}, length=${length}`);
    return readRange(offset, length);
  };
  const archive = new PMTiles(
    {
      getKey: () => 'import',
      getBytes: (offset, length) => Promise.resolve({ data: toArrayBuffer(readBoundedRange(offset, length)) }),
    },
    undefined,
    (buffer, compression) =>
      Promise.resolve(compression === Compression.Gzip ? toArrayBuffer(gunzipSync(new Uint8Array(buffer))) : buffer),
  );

  const header = await archive.getHeader();
  const metadata = { ...(header.jsonMetadataLength > 0 && ((await archive.getMetadata()) as object)) };
  // MapLibre Native would request the tiles from these URLs instead of reading the file.
  if ('tiles' in metadata && Array.isArray(metadata.tiles)) throw new MapFileError('remoteTiles', 'member=tiles');

  const { minZoom, maxZoom, minLon, minLat, maxLon, maxLat } = header;
  const bounds = projectDeclaredBounds([minLon, minLat, maxLon, maxLat]) ?? computeTileBounds(0, { x: 0, y: 0 });
  const lastTile = await findLastTile(archive, header);
  return {
    minZoom,
    maxZoom,
    metadata,
    coverage: await computeCoverage(bounds, header, (zoom) => listTiles(archive, header, zoom)),
    sampleTile: readBoundedRange(header.tileDataOffset + lastTile.offset, lastTile.length),
  };
};
