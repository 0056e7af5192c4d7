import { sql } from 'drizzle-orm';
import type { MercatorBounds } from '@/types/mapCluster.types';
import type { Database } from '@/types/storage.types';
import { createDataView } from '@/utils/createDataView';
import { intersectBounds } from '@/utils/mercatorBounds';
import { yieldToEventLoop } from '@/utils/scheduling';
import { MapFileError } from './mapFileError';
import type { TileArchive, TileIndex } from './tileArchive.types';
import { computeCoverage, computeTileBounds, projectDeclaredBounds } from './tileCoverage';

const PAGE_SIZE_OFFSET = 16;
const PAGE_COUNT_OFFSET = 28;
/** The header stores this page size as 1. */
const MAX_PAGE_SIZE = 65_536;

/** Returns the file size that a SQLite header states. */
export const readMbtilesSize = (header: Uint8Array): number => {
  const view = createDataView(header);
  const pageSize = view.getUint16(PAGE_SIZE_OFFSET);
  return (pageSize === 1 ? MAX_PAGE_SIZE : pageSize) * view.getUint32(PAGE_COUNT_OFFSET);
};

const findRelationType = (database: Database, name: string): string | undefined =>
  database.all<{ type: string }>(
    sql`select type from sqlite_master where name = ${name} collate nocase and type in ('table', 'view')`,
  )[0]?.type;

const readMetadata = (database: Database): TileArchive['metadata'] => {
  const rows = database.all<{ name: string; value: unknown }>(sql`select name as name, value as value from metadata`);
  const { json, ...values } = Object.fromEntries(rows.map(({ name, value }) => [name, value]));
  return { ...(typeof json === 'string' && json !== '' && (JSON.parse(json) as object)), ...values };
};

/** MBTiles rows run northwards. */
const flipRow = (row: number, zoom: number): number => 2 ** zoom - 1 - row;

const readTileExtent = (database: Database, zoom: number): MercatorBounds => {
  const [{ west, east, south, north } = { west: 0, east: 0, south: 0, north: 0 }] = database.all<
    Record<'west' | 'east' | 'south' | 'north', number>
  >(sql`
    select min(tile_column) west, max(tile_column) east, min(tile_row) south, max(tile_row) north
    from tiles where zoom_level = ${zoom}`);
  return computeTileBounds(zoom, { x: west, y: flipRow(north, zoom) }, { x: east, y: flipRow(south, zoom) });
};

const listTiles = (database: Database, zoom: number): TileIndex[] =>
  database
    .all<TileIndex>(sql`select tile_column x, tile_row y from tiles where zoom_level = ${zoom}`)
    .map(({ x, y }) => ({ x, y: flipRow(y, zoom) }));

/** Takes the zoom range and the extent from the tiles, since metadata can omit or misstate them. */
export const readMbtilesArchive = async (database: Database): Promise<TileArchive> => {
  const missingName = ['metadata', 'tiles'].find((name) => !findRelationType(database, name));
  if (missingName) throw new MapFileError('unknownFormat', `missing table=${missingName}`);
  const integrity = database.all<{ quick_check: string }>(sql`pragma quick_check(1)`)[0]?.quick_check;
  if (integrity !== 'ok') throw new MapFileError('damaged', `quick_check=${integrity}`);
  await yieldToEventLoop();

  const [summary] = database.all<Pick<TileArchive, 'minZoom' | 'maxZoom' | 'sampleTile'>>(sql`
    select (select min(zoom_level) from tiles) minZoom, (select max(zoom_level) from tiles) maxZoom, tile_data sampleTile
    from tiles where length(tile_data) > 0 limit 1`);
  if (!summary) throw new MapFileError('noTiles', 'container=mbtiles');

  const metadata = readMetadata(database);
  const extent = readTileExtent(database, summary.maxZoom);
  const declaredBounds = projectDeclaredBounds(String(metadata.bounds).split(',').map(Number));
  const bounds = intersectBounds(extent, declaredBounds ?? extent) ?? extent;
  return {
    ...summary,
    metadata,
    coverage: await computeCoverage(bounds, summary, (zoom) => listTiles(database, zoom)),
  };
};

/**
 * Leaves only the zoom range in the metadata of the app's copy. MapLibre Native parses that table with no exception
 * handler, and would request tiles from any URL in it. It also opens the file read-only, which WAL mode prevents.
 */
export const normalizeMbtiles = (database: Database, { minZoom, maxZoom }: TileArchive): void => {
  database.all(sql`pragma journal_mode = delete`);
  database.transaction((transaction) => {
    transaction.run(
      findRelationType(transaction, 'metadata') === 'view' ? sql`drop view metadata` : sql`drop table metadata`,
    );
    transaction.run(sql`create table metadata (name text, value text)`);
    transaction.run(sql`insert into metadata values ('minzoom', ${String(minZoom)}), ('maxzoom', ${String(maxZoom)})`);
  });
};
