import { sql } from 'drizzle-orm';
import type { MercatorPosition } from '@/types/geo.types';
import type { MarkerFilter, MarkerLayer, MercatorBounds } from '@/types/mapCluster.types';
import type { Database } from '@/types/storage.types';
import { MERCATOR_WORLD_SIZE } from '@/utils/mercator';
import type { WrappedBounds } from '@/utils/mercatorBounds';

/** A status's index is its priority. A cluster counts its pending points, and shows the worst outcome of the others. */
export const STATUSES_BY_PRIORITY = ['pending', 'done', 'notFound', 'inaccessible'] as const;

const OUTCOME_CASES = STATUSES_BY_PRIORITY.map((status, priority) => `when '${status}' then ${priority}`).join(' ');

// These queries are plain SQL text, since they run during pans and building one with Drizzle takes longer than running
// it at street level. They interpolate only numbers, constants and a quoted id.
const SELECT_PHOTOS = 'select mercatorX x, mercatorY y, null priority, null hasDefect, null name from photos';
const SELECT_POINTS = `
  select mercatorX x, mercatorY y, case visitOutcome ${OUTCOME_CASES} else visited end priority, 0 hasDefect, name
  from missionPoints`;

const quoteText = (text: string): string => `'${text.replaceAll("'", "''")}'`;

/** Selects `x`, `y`, and three columns that are null for a photo. `markerLayers` must not be empty. */
const selectPositions = ({ markerLayers, missionId }: MarkerFilter): string => {
  const missionCondition = missionId === null ? 'true' : `missionId = ${quoteText(missionId)}`;
  const queries: Record<MarkerLayer, string> = {
    photos: `${SELECT_PHOTOS} where status = 'active' and ${missionCondition}`,
    pendingPoints: `${SELECT_POINTS} where visited = 0 and ${missionCondition}`,
    visitedPoints: `${SELECT_POINTS} where visited = 1 and ${missionCondition}`,
  };
  return markerLayers.map((layer) => queries[layer]).join(' union all ');
};

/** The content of one grid cell. Its position is the mean of its points or, if it has none, of its photos. */
export interface GridCell extends MercatorPosition, MercatorBounds {
  photoCount: number;
  pointCount: number;
  pendingPointCount: number;
  defectPointCount: number;
  /** The name of one of its points. */
  pointName: string | null;
  /** An index into `STATUSES_BY_PRIORITY`, or -1 if `pointCount` is 0. */
  statusPriority: number;
}

/** Groups the positions inside `bounds` into squares of `cellSize` Mercator units. */
export const listGridCells = (
  database: Database,
  filter: MarkerFilter,
  { minX, maxX, minY, maxY, offsetX }: WrappedBounds,
  cellSize: number,
): GridCell[] => {
  if (filter.markerLayers.length === 0) return [];
  const divisor = Math.ceil(cellSize);
  const query = `
    select
      round(coalesce(avg(x) filter (where priority is not null), avg(x))) + ${offsetX} mercatorX,
      round(coalesce(avg(y) filter (where priority is not null), avg(y))) mercatorY,
      min(x) + ${offsetX} minX, max(x) + ${offsetX} maxX, min(y) minY, max(y) maxY,
      count(*) - count(priority) photoCount,
      count(priority) pointCount,
      count(*) filter (where priority = ${STATUSES_BY_PRIORITY.indexOf('pending')}) pendingPointCount,
      total(hasDefect) defectPointCount,
      max(name) pointName,
      coalesce(max(priority), -1) statusPriority
    from (${selectPositions(filter)})
    where x between ${minX} and ${maxX} and y between ${minY} and ${maxY}
    group by x / ${divisor}, y / ${divisor}`;
  return database.all<GridCell>(sql.raw(query));
};

export const hasMapContent = (database: Database, filter: MarkerFilter): boolean =>
  filter.markerLayers.length > 0 &&
  database.all(sql.raw(`select 1 from (${selectPositions(filter)}) where x is not null limit 1`)).length > 0;

/** Returns the bounds of all positions that match `filter`, across the antimeridian if that is narrower. Null if none. */
export const findMapExtent = (database: Database, filter: MarkerFilter): MercatorBounds | null => {
  if (filter.markerLayers.length === 0) return null;
  const findBounds = (xExpression: string): MercatorBounds | undefined => {
    const query = `
      select min(${xExpression}) minX, max(${xExpression}) maxX, min(y) minY, max(y) maxY
      from (${selectPositions(filter)}) having minY is not null`;
    return database.all<MercatorBounds>(sql.raw(query))[0];
  };
  const getWidth = ({ minX, maxX }: MercatorBounds): number => maxX - minX;

  const bounds = findBounds('x');
  if (!bounds) return null;
  if (getWidth(bounds) <= MERCATOR_WORLD_SIZE / 2) return bounds;
  const crossingBounds = findBounds(`iif(x < ${MERCATOR_WORLD_SIZE / 2}, x + ${MERCATOR_WORLD_SIZE}, x)`);
  return crossingBounds && getWidth(crossingBounds) < getWidth(bounds) ? crossingBounds : bounds;
};
