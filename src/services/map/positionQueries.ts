import { sql } from 'drizzle-orm';
import type { MercatorPosition } from '@/types/geo.types';
import type { MarkerLayer, MercatorBounds } from '@/types/mapCluster.types';
import type { Database } from '@/types/storage.types';
import { MERCATOR_WORLD_SIZE } from '@/utils/mercator';
import type { WrappedBounds } from './mercatorBounds';

/** A status's index is its priority. A cluster shows the status that needs the most attention. */
export const STATUSES_BY_PRIORITY = ['done', 'notFound', 'inaccessible', 'pending'] as const;

const PENDING_PRIORITY = STATUSES_BY_PRIORITY.indexOf('pending');
const OUTCOME_CASES = STATUSES_BY_PRIORITY.map((status, priority) => `when '${status}' then ${priority}`).join(' ');

// These queries are plain SQL text, since they run during pans and building one with Drizzle takes longer than running
// it at street level. They interpolate only numbers and constants.
const LAYER_QUERIES: Record<MarkerLayer, string> = {
  photos: `select mercatorX x, mercatorY y, null priority from photos where status = 'active'`,
  pendingPoints: `select mercatorX x, mercatorY y, ${PENDING_PRIORITY} priority from missionPoints where visited = 0`,
  visitedPoints: `select mercatorX x, mercatorY y, case visitOutcome ${OUTCOME_CASES} else 0 end priority
    from missionPoints where visited = 1`,
};

/** Selects `x`, `y` and `priority`, which is null for a photo. `layers` must not be empty. */
const selectPositions = (layers: MarkerLayer[]): string =>
  layers.map((layer) => LAYER_QUERIES[layer]).join(' union all ');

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
  const divisor = Math.ceil(cellSize);
  const query = `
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
    group by x / ${divisor}, y / ${divisor}`;
  return database.all<GridCell>(sql.raw(query));
};

export const hasMapContent = (database: Database, layers: MarkerLayer[]): boolean =>
  layers.length > 0 &&
  database.all(sql.raw(`select 1 from (${selectPositions(layers)}) where x is not null limit 1`)).length > 0;

/** Returns the bounds of all positions in `layers`, across the antimeridian if that is narrower. Null if none. */
export const findMapExtent = (database: Database, layers: MarkerLayer[]): MercatorBounds | null => {
  if (layers.length === 0) return null;
  const findBounds = (xExpression: string): MercatorBounds | undefined => {
    const query = `
      select min(${xExpression}) minX, max(${xExpression}) maxX, min(y) minY, max(y) maxY
      from (${selectPositions(layers)}) having minY is not null`;
    return database.all<MercatorBounds>(sql.raw(query))[0];
  };
  const getWidth = ({ minX, maxX }: MercatorBounds): number => maxX - minX;

  const bounds = findBounds('x');
  if (!bounds) return null;
  if (getWidth(bounds) <= MERCATOR_WORLD_SIZE / 2) return bounds;
  const crossingBounds = findBounds(`iif(x < ${MERCATOR_WORLD_SIZE / 2}, x + ${MERCATOR_WORLD_SIZE}, x)`);
  return crossingBounds && getWidth(crossingBounds) < getWidth(bounds) ? crossingBounds : bounds;
};
