import type { MercatorBounds } from '@/types/mapCluster.types';
import { MERCATOR_WORLD_SIZE } from '@/utils/mercator';
import { intersectBounds, projectBounds } from '@/utils/mercatorBounds';
import type { TileIndex } from './tileArchive.types';

/** Bounds the memory that a file's coverage takes, whatever its size. */
const MAX_COVERAGE_TILE_COUNT = 4096;

export const computeTileBounds = (zoom: number, northWest: TileIndex, southEast = northWest): MercatorBounds => {
  const tileUnits = MERCATOR_WORLD_SIZE / 2 ** zoom;
  return {
    minX: northWest.x * tileUnits,
    maxX: (southEast.x + 1) * tileUnits - 1,
    minY: northWest.y * tileUnits,
    maxY: (southEast.y + 1) * tileUnits - 1,
  };
};

/** Returns null unless `[west, south, east, north]` is a rectangle with an area. */
export const projectDeclaredBounds = (degrees: number[]): MercatorBounds | null => {
  const bounds = projectBounds(degrees);
  return bounds.minX < bounds.maxX && bounds.minY < bounds.maxY ? bounds : null;
};

const countTiles = ({ minX, maxX, minY, maxY }: MercatorBounds, zoom: number): number => {
  const tileUnits = MERCATOR_WORLD_SIZE / 2 ** zoom;
  return Math.ceil((maxX - minX) / tileUnits) * Math.ceil((maxY - minY) / tileUnits);
};

/**
 * Returns one rectangle for each run of tiles in a row, at the deepest zoom that has few enough tiles. A region's
 * `bounds` also contain parts of its neighbours, where the file has nothing to draw.
 */
export const computeCoverage = async (
  bounds: MercatorBounds,
  { minZoom, maxZoom }: { minZoom: number; maxZoom: number },
  listTiles: (zoom: number) => TileIndex[] | Promise<TileIndex[]>,
): Promise<MercatorBounds[]> => {
  let zoom = maxZoom;
  while (countTiles(bounds, zoom) > MAX_COVERAGE_TILE_COUNT) zoom -= 1;
  const tiles = zoom >= minZoom ? await listTiles(zoom) : [];
  if (tiles.length === 0) return [bounds];

  const runs: MercatorBounds[] = [];
  for (const tile of tiles.sort((a, b) => a.y - b.y || a.x - b.x)) {
    const tileBounds = computeTileBounds(zoom, tile);
    const run = runs.at(-1);
    if (run?.minY === tileBounds.minY && run.maxX + 1 === tileBounds.minX) run.maxX = tileBounds.maxX;
    else runs.push(tileBounds);
  }
  return runs.flatMap((run) => intersectBounds(run, bounds) ?? []);
};
