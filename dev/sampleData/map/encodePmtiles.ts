import { gzipSync } from 'fflate';
import { Compression, zxyToTileId, type Entry, type TileType } from 'pmtiles';
import { concatenateBytes } from '@/utils/concatenateBytes';

const HEADER_LENGTH = 127;

export interface TilesetContent {
  tiles: { z: number; x: number; y: number; bytes: Uint8Array }[];
  tileType: TileType;
  /** West, south, east and north. */
  bounds: number[];
  metadata: object;
}

const encodeVarint = (value: number): number[] =>
  value < 0x80 ? [value] : [(value % 0x80) + 0x80, ...encodeVarint(Math.floor(value / 0x80))];

const encodeDirectory = (entries: Entry[]): Uint8Array => {
  const values = [
    entries.length,
    ...entries.map(({ tileId }, index) => tileId - (entries[index - 1]?.tileId ?? 0)),
    ...entries.map(({ runLength }) => runLength),
    ...entries.map(({ length }) => length),
    ...entries.map(({ offset }) => offset + 1),
  ];
  return gzipSync(Uint8Array.from(values.flatMap(encodeVarint)));
};

const concatenateChunks = (chunks: Uint8Array[]): { bytes: Uint8Array; ranges: Pick<Entry, 'offset' | 'length'>[] } => {
  let endOffset = 0;
  const ranges = chunks.map((chunk) => {
    endOffset += chunk.length;
    return { offset: endOffset - chunk.length, length: chunk.length };
  });
  return { bytes: concatenateBytes(chunks), ranges };
};

/** Returns a PMTiles 3 archive with uncompressed tiles, and one leaf directory for each zoom. */
export const encodePmtiles = ({ tiles, tileType, bounds, metadata }: TilesetContent): Uint8Array => {
  const sortedTiles = tiles
    .map((tile) => ({ ...tile, tileId: zxyToTileId(tile.z, tile.x, tile.y), runLength: 1 }))
    .sort((a, b) => a.tileId - b.tileId);
  const zooms = [...new Set(sortedTiles.map(({ z }) => z))];
  const tileData = concatenateChunks(sortedTiles.map(({ bytes }) => bytes));
  const tileEntries = sortedTiles.map((tile, index) => ({ ...tile, offset: 0, length: 0, ...tileData.ranges[index] }));
  const leaves = concatenateChunks(zooms.map((zoom) => encodeDirectory(tileEntries.filter(({ z }) => z === zoom))));
  const rootEntries = leaves.ranges.map((range, index) => ({
    ...range,
    tileId: zxyToTileId(zooms[index] ?? 0, 0, 0),
    runLength: 0,
  }));

  const { bytes, ranges } = concatenateChunks([
    new Uint8Array(HEADER_LENGTH),
    encodeDirectory(rootEntries),
    gzipSync(new TextEncoder().encode(JSON.stringify(metadata))),
    leaves.bytes,
    tileData.bytes,
  ]);
  const header = new DataView(bytes.buffer);
  bytes.set([...new TextEncoder().encode('PMTiles'), 3]);
  ranges
    .slice(1)
    .flatMap(({ offset, length }) => [offset, length])
    .forEach((value, index) => header.setUint32(8 + 8 * index, value, true));
  bytes.set([1, Compression.Gzip, Compression.None, tileType, zooms[0] ?? 0, zooms.at(-1) ?? 0], 96);
  bounds.forEach((degrees, index) => header.setInt32(102 + 4 * index, Math.round(degrees * 1e7), true));
  return bytes;
};
