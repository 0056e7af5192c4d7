import { gzipSync } from 'fflate';
import { TileType } from 'pmtiles';
import initSqlJs from 'sql.js';
import { encodePmtiles } from '@dev/sampleData/map/encodePmtiles';

/** The tile of zoom 14 that contains `GOOD_FIX`. */
export const CENTER_TILE = { z: 14, x: 8332, y: 5843 };

/** One layer named `streets`, with no feature. */
const VECTOR_TILE = Uint8Array.of(0x1a, 11, 0x78, 2, 0x0a, 7, ...Buffer.from('streets'));

/** Returns a Shortbread tileset of `CENTER_TILE` and its ancestors from zoom 10. */
export const buildTileset = ({ tileBytes = VECTOR_TILE, ...overrides } = {}) => ({
  tiles: [0, 1, 2, 3, 4].map((shift) => ({
    z: CENTER_TILE.z - shift,
    x: CENTER_TILE.x >> shift,
    y: CENTER_TILE.y >> shift,
    bytes: tileBytes,
  })),
  tileType: TileType.Mvt,
  bounds: [3, 45.7, 3.2, 45.9],
  metadata: { vector_layers: [{ id: 'streets' }] },
  ...overrides,
});

/** `finalSql` runs last, to make a variant of the file. */
export const encodeMbtiles = async ({ tiles, tileType, bounds, metadata }, finalSql = '') => {
  const connection = new (await initSqlJs()).Database();
  connection.run(`
    create table metadata (name text, value text);
    create table tiles (zoom_level integer, tile_column integer, tile_row integer, tile_data blob);
    create unique index tile_index on tiles (zoom_level, tile_column, tile_row)`);
  connection.run(`insert into metadata values ('bounds', ?), ('json', ?)`, [bounds.join(), JSON.stringify(metadata)]);
  for (const { z, x, y, bytes } of tiles) {
    const storedBytes = tileType === TileType.Mvt ? gzipSync(bytes) : bytes;
    connection.run('insert into tiles values (?, ?, ?, ?)', [z, x, 2 ** z - 1 - y, storedBytes]);
  }
  connection.run(finalSql);
  const fileBytes = connection.export();
  connection.close();
  return fileBytes;
};

export const ENCODERS = { mbtiles: encodeMbtiles, pmtiles: async (tileset) => encodePmtiles(tileset) };
