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
const LAYER_SOURCES: Record<MarkerLayer, string> = {
  photos: `photos where status = 'active'`,
  pendingPoints: 'missionPoints where visited = 0 and not isRemovedFromList',
  visitedPoints: 'missionPoints where visited = 1',
};

// Each layer is aggregated by itself, so that the many photos do not pay for the columns of the points.
const PHOTO_AGGREGATES = 'count(*) photos, 0 points, 0 pending, 0 defective, null name, -1 priority';
const POINT_AGGREGATES = `0 photos, count(*) points, sum(not visited) pending, sum(defectCount > 0) defective,
  max(name) name, max(case visitOutcome ${OUTCOME_CASES} else 0 end) priority`;

/** Returns the condition on a photo's or a point's `missionId`. Null excludes the archived missions. */
export const buildMissionCondition = (missionId: string | null): string =>
  missionId === null
    ? '(missionId is null or missionId not in (select id from missions where isArchived))'
    : `missionId = '${missionId.replaceAll("'", "''")}'`;

/** Selects from each layer, with `clauses` after its condition. `markerLayers` must not be empty. */
const selectFromLayers = (
  { markerLayers, missionId }: MarkerFilter,
  getColumns: (layer: MarkerLayer) => string,
  clauses = '',
): string =>
  markerLayers
    .map(
      (layer) =>
        `select ${getColumns(layer)} from ${LAYER_SOURCES[layer]} and ${buildMissionCondition(missionId)} ${clauses}`,
    )
    .join(' union all ');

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
  const layerCells = selectFromLayers(
    filter,
    (layer) => `min(mercatorX) west, max(mercatorX) east, min(mercatorY) north, max(mercatorY) south,
      total(mercatorX) sumX, total(mercatorY) sumY, ${layer === 'photos' ? PHOTO_AGGREGATES : POINT_AGGREGATES}`,
    `and mercatorX between ${minX} and ${maxX} and mercatorY between ${minY} and ${maxY}
      group by mercatorX / ${divisor} * ${MERCATOR_WORLD_SIZE} + mercatorY / ${divisor}`,
  );
  const selectMean = (sum: string): string =>
    `round(coalesce(total(${sum}) filter (where points) / sum(points), total(${sum}) / sum(photos)))`;
  const query = `
    select
      ${selectMean('sumX')} + ${offsetX} mercatorX, ${selectMean('sumY')} mercatorY,
      min(west) + ${offsetX} minX, max(east) + ${offsetX} maxX, min(north) minY, max(south) maxY,
      sum(photos) photoCount, sum(points) pointCount, sum(pending) pendingPointCount, sum(defective) defectPointCount,
      max(name) pointName, max(priority) statusPriority
    from (${layerCells})
    group by west / ${divisor}, north / ${divisor}`;
  return database.all<GridCell>(sql.raw(query));
};

export const hasMapContent = (database: Database, filter: MarkerFilter): boolean =>
  filter.markerLayers.length > 0 &&
  database.all(sql.raw(`${selectFromLayers(filter, () => '1', 'and mercatorX is not null')} limit 1`)).length > 0;

/** Returns the bounds of all positions that match `filter`, across the antimeridian if that is narrower. Null if none. */
export const findMapExtent = (database: Database, filter: MarkerFilter): MercatorBounds | null => {
  if (filter.markerLayers.length === 0) return null;
  const findBounds = (xExpression: string): MercatorBounds | undefined => {
    const layerBounds = selectFromLayers(
      filter,
      () => `min(${xExpression}) west, max(${xExpression}) east, min(mercatorY) north, max(mercatorY) south`,
    );
    const query = `
      select min(west) minX, max(east) maxX, min(north) minY, max(south) maxY
      from (${layerBounds}) having minY is not null`;
    return database.all<MercatorBounds>(sql.raw(query))[0];
  };
  const getWidth = ({ minX, maxX }: MercatorBounds): number => maxX - minX;

  const bounds = findBounds('mercatorX');
  if (!bounds) return null;
  if (getWidth(bounds) <= MERCATOR_WORLD_SIZE / 2) return bounds;
  const crossingBounds = findBounds(
    `mercatorX + iif(mercatorX < ${MERCATOR_WORLD_SIZE / 2}, ${MERCATOR_WORLD_SIZE}, 0)`,
  );
  return crossingBounds && getWidth(crossingBounds) < getWidth(bounds) ? crossingBounds : bounds;
};
