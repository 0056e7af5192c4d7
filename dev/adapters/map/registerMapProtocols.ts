import { gunzipSync } from 'fflate';
import { addProtocol } from 'maplibre-gl';
import { PMTiles, Protocol } from 'pmtiles';
import type { Database, SqlJsStatic } from 'sql.js';
import { detectFormat } from '@/services/mapFiles/fileSignatures';
import { MEMORY_URI_PREFIX, type MemoryFileStorage } from '../createMemoryFileStorage';

/** Captures a storage path and, for a tile, its zoom, column and row. */
const URL_PATTERN = /:\/\/\/(.+?)(?:\/(\d+)\/(\d+)\/(\d+))?$/;

const parseUrl = (url: string): { path: string; tile: number[] | null } => {
  const [, path = '', ...tile] = URL_PATTERN.exec(url) ?? [];
  return { path, tile: tile[0] === undefined ? null : tile.map(Number) };
};

/** Serves the URL schemes that MapLibre Native reads from the phone's disk. */
export const registerMapProtocols = (sqlJs: SqlJsStatic, fileStorage: MemoryFileStorage): void => {
  addProtocol('memory', async ({ url }) => ({ data: (await fileStorage.readFile(parseUrl(url).path)).slice().buffer }));

  const pmtilesProtocol = new Protocol();
  addProtocol('pmtiles', async (request, abortController) => {
    const { path } = parseUrl(request.url);
    const key = MEMORY_URI_PREFIX + path;
    const bytes = await fileStorage.readFile(path);
    if (!pmtilesProtocol.get(key)) {
      const getBytes = (offset: number, length: number): Promise<{ data: ArrayBuffer }> =>
        Promise.resolve({ data: bytes.slice(offset, offset + length).buffer });
      pmtilesProtocol.add(new PMTiles({ getKey: () => key, getBytes }));
    }
    return pmtilesProtocol.tilev4(request, abortController);
  });

  const databasesByPath = new Map<string, Database>();
  addProtocol('mbtiles', async ({ url }) => {
    const { path, tile } = parseUrl(url);
    const database = databasesByPath.get(path) ?? new sqlJs.Database(await fileStorage.readFile(path));
    databasesByPath.set(path, database);

    if (!tile) {
      const zoomEntries = database.exec('select name, cast(value as integer) from metadata')[0]?.values ?? [];
      return { data: { ...(Object.fromEntries(zoomEntries) as object), tiles: [`${url}/{z}/{x}/{y}`] } };
    }
    const query =
      'select tile_data from tiles where zoom_level = ?1 and tile_column = ?2 and tile_row = (1 << ?1) - 1 - ?3';
    const bytes = (database.exec(query, tile)[0]?.values[0]?.[0] as Uint8Array | undefined) ?? new Uint8Array();
    return { data: (detectFormat(bytes) === 'gzip' ? gunzipSync(bytes) : bytes).buffer };
  });
};
