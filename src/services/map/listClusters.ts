import { sizes } from '@/theme/dimensions';
import type { MercatorPosition } from '@/types/geo.types';
import type { MapCluster, MarkerFilter, MercatorBounds } from '@/types/mapCluster.types';
import type { Database } from '@/types/storage.types';
import { computeUnitsPerDp } from '@/utils/mapRegion';
import { splitAtAntimeridian } from '@/utils/mercatorBounds';
import { listGridCells, STATUSES_BY_PRIORITY, type GridCell } from './positionQueries';

/** Two clusters are at least this far apart on one axis, so their touch targets never overlap. */
export const MARKER_SPACING_DP = sizes.touchTarget;

const CELL_SIZE_DP = 72;

export interface ClusterQuery {
  bounds: MercatorBounds;
  zoom: number;
  filter: MarkerFilter;
}

/** The first cell gives the group its position. */
type CellGroup = [GridCell, ...GridCell[]];

/** Groups cells whose positions are closer than `spacing` on both axes. Cells with points keep their position. */
const groupOverlappingCells = (cells: GridCell[], spacing: number): CellGroup[] => {
  // A spatial hash with buckets `spacing` wide, each of which can hold only one group.
  const groupsByBucket = new Map<string, CellGroup>();
  const getBucketKey = ({ mercatorX, mercatorY }: GridCell, columnOffset = 0, rowOffset = 0): string =>
    `${Math.floor(mercatorX / spacing) + columnOffset}:${Math.floor(mercatorY / spacing) + rowOffset}`;
  const areOverlapping = (first: GridCell, second: GridCell): boolean =>
    Math.abs(first.mercatorX - second.mercatorX) < spacing && Math.abs(first.mercatorY - second.mercatorY) < spacing;

  const findOverlappingGroup = (cell: GridCell): CellGroup | null => {
    for (const columnOffset of [0, -1, 1]) {
      for (const rowOffset of [0, -1, 1]) {
        const group = groupsByBucket.get(getBucketKey(cell, columnOffset, rowOffset));
        if (group && areOverlapping(group[0], cell)) return group;
      }
    }
    return null;
  };

  for (const cell of [...cells].sort((a, b) => b.pointCount - a.pointCount || b.photoCount - a.photoCount)) {
    const group = findOverlappingGroup(cell);
    if (group) group.push(cell);
    else groupsByBucket.set(getBucketKey(cell), [cell]);
  }
  return [...groupsByBucket.values()];
};

export const getClusterId = ({ mercatorX, mercatorY }: MercatorPosition): string => `${mercatorX}:${mercatorY}`;

const buildCluster = (cells: CellGroup): MapCluster => {
  const [{ mercatorX, mercatorY, pointName }] = cells;
  const sumCounts = (key: Extract<keyof GridCell, `${string}Count`>): number =>
    cells.reduce((total, cell) => total + cell[key], 0);
  const pointCount = sumCounts('pointCount');
  return {
    id: getClusterId({ mercatorX, mercatorY }),
    mercatorX,
    mercatorY,
    photoCount: sumCounts('photoCount'),
    pointCount,
    pendingPointCount: sumCounts('pendingPointCount'),
    defectPointCount: sumCounts('defectPointCount'),
    pointName: pointCount === 1 ? pointName : null,
    pointStatus: STATUSES_BY_PRIORITY[Math.max(...cells.map((cell) => cell.statusPriority))] ?? null,
    memberBounds: cells.map(({ minX, maxX, minY, maxY }) => ({ minX, maxX, minY, maxY })),
  };
};

/** Clusters the active photos and the mission points inside `bounds`. Each is counted in exactly one cluster. */
export const listClusters = (database: Database, { bounds, zoom, filter }: ClusterQuery): MapCluster[] => {
  const unitsPerDp = computeUnitsPerDp(zoom);
  const cells = splitAtAntimeridian(bounds).flatMap((wrappedBounds) =>
    listGridCells(database, filter, wrappedBounds, CELL_SIZE_DP * unitsPerDp),
  );
  return groupOverlappingCells(cells, MARKER_SPACING_DP * unitsPerDp).map(buildCluster);
};
