import { sizes } from '@/theme/dimensions';
import type { MapCluster, MarkerLayer, MercatorBounds } from '@/types/mapCluster.types';
import type { Database } from '@/types/storage.types';
import { computeUnitsPerDp } from '@/utils/mapRegion';
import { splitAtAntimeridian } from './mercatorBounds';
import { listGridCells, STATUSES_BY_PRIORITY, type GridCell } from './positionQueries';

/** Two clusters are at least this far apart on one axis, so their touch targets never overlap. */
export const MARKER_SPACING_DP = sizes.touchTarget;

const CELL_SIZE_DP = 72;

export interface ClusterQuery {
  bounds: MercatorBounds;
  zoom: number;
  layers: MarkerLayer[];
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

const buildCluster = (cells: CellGroup): MapCluster => {
  const [{ mercatorX, mercatorY }] = cells;
  return {
    id: `${mercatorX}:${mercatorY}`,
    mercatorX,
    mercatorY,
    photoCount: cells.reduce((total, cell) => total + cell.photoCount, 0),
    pointCount: cells.reduce((total, cell) => total + cell.pointCount, 0),
    pendingPointCount: cells.reduce((total, cell) => total + cell.pendingPointCount, 0),
    pointStatus: STATUSES_BY_PRIORITY[Math.max(...cells.map((cell) => cell.statusPriority))] ?? null,
    memberBounds: cells.map(({ minX, maxX, minY, maxY }) => ({ minX, maxX, minY, maxY })),
  };
};

/** Clusters the active photos and the mission points inside `bounds`. Each is counted in exactly one cluster. */
export const listClusters = (database: Database, { bounds, zoom, layers }: ClusterQuery): MapCluster[] => {
  const unitsPerDp = computeUnitsPerDp(zoom);
  const cells = splitAtAntimeridian(bounds).flatMap((wrappedBounds) =>
    listGridCells(database, layers, wrappedBounds, CELL_SIZE_DP * unitsPerDp),
  );
  return groupOverlappingCells(cells, MARKER_SPACING_DP * unitsPerDp).map(buildCluster);
};
