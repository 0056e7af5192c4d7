import { sql, type SQL } from 'drizzle-orm';
import type { MercatorPosition } from '@/types/geo.types';
import type { MarkerLayer, MercatorBounds } from '@/types/mapCluster.types';
import type { Database } from '@/types/storage.types';
import { MERCATOR_WORLD_SIZE } from '@/utils/mercator';
import type { WrappedBounds } from './mercatorBounds';

/** A status's index is its priority. A cluster shows the status that needs the most attention. */
export const STATUSES_BY_PRIORITY = ['done', 'notFound', 'inaccessible', 'pending'] as const;

const PENDING_PRIORITY = STATUSES_BY_PRIORITY.indexOf('pending');
const OUTCOME_CASES = STATUSES_BY_PRIORITY.map((status, priority) => `when '${status}' then ${priority}`).join(' ');

// Constant SQL text: these run on every pan, and the query builder costs more than a street-level query.
const LAYER_QUERIES: Record<MarkerLayer, string> = {
  photos: `select mercatorX x, mercatorY y, null priority from photos where status = 'active'`,
  pendingPoints: `select mercatorX x, mercatorY y, ${PENDING_PRIORITY} priority from missionPoints where visited = 0`,
  visitedPoints: `select mercatorX x, mercatorY y, case visitOutcome ${OUTCOME_CASES} else 0 end priority
    from missionPoints where visited = 1`,
};

/** Selects `x`, `y` and `priority`, which is null for a photo. `layers` must not be empty. */
const selectPositions = (layers: MarkerLayer[]): SQL =>
  sql.raw(layers.map((layer) => LAYER_QUERIES[layer]).join(' union all '));

/** The content of one grid cell. Its position is the mean of its points or, if it has none, of its photos. */
export interface GridCell extends MercatorPosition, MercatorBounds {
  photoCount: number;
  pointCount: number;
  pendingPointCount: number;
  /** An index into `STATUSES_BY_PRIORITY`, or -1 if `pointCount` is 0. */
  statusPriority: number;
}

/** Groups the positions inside `bounds` into squares of `cellSize` Mercator units. */
export const listGridCells = (
  database: Database,
  layers: MarkerLayer[],
  { minX, maxX, minY, maxY, offsetX }: WrappedBounds,
  cellSize: number,
): GridCell[] => {
  if (layers.length === 0) return [];
  // The casts force an integer division, since a driver may bind any number as a real.
  return database.all<GridCell>(sql`
    select
      round(coalesce(avg(x) filter (where priority is not null), avg(x))) + ${offsetX} mercatorX,
      round(coalesce(avg(y) filter (where priority is not null), avg(y))) mercatorY,
      min(x) + ${offsetX} minX, max(x) + ${offsetX} maxX, min(y) minY, max(y) maxY,
      count(*) - count(priority) photoCount,
      count(priority) pointCount,
      count(*) filter (where priority = ${PENDING_PRIORITY}) pendingPointCount,
      coalesce(max(priority), -1) statusPriority
    from (${selectPositions(layers)})
    where x between ${minX} and ${maxX} and y between ${minY} and ${maxY}
    group by x / cast(${cellSize} as integer), y / cast(${cellSize} as integer)`);
};

export const hasMapContent = (database: Database, layers: MarkerLayer[]): boolean =>
  layers.length > 0 &&
  database.all(sql`select 1 from (${selectPositions(layers)}) where x is not null limit 1`).length > 0;

/** Returns the bounds of all positions in `layers`, across the antimeridian if that is narrower. Null if none. */
export const findMapExtent = (database: Database, layers: MarkerLayer[]): MercatorBounds | null => {
  if (layers.length === 0) return null;
  const findBounds = (x: SQL): MercatorBounds | undefined =>
    database.all<MercatorBounds>(sql`
      select min(${x}) minX, max(${x}) maxX, min(y) minY, max(y) maxY
      from (${selectPositions(layers)}) having minY is not null`)[0];
  const getWidth = ({ minX, maxX }: MercatorBounds): number => maxX - minX;

  const bounds = findBounds(sql`x`);
  if (!bounds) return null;
  if (getWidth(bounds) <= MERCATOR_WORLD_SIZE / 2) return bounds;
  const crossingBounds = findBounds(sql`iif(x < ${MERCATOR_WORLD_SIZE / 2}, x + ${MERCATOR_WORLD_SIZE}, x)`);
  return crossingBounds && getWidth(crossingBounds) < getWidth(bounds) ? crossingBounds : bounds;
};
