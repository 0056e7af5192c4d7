import type { MercatorPosition } from '@/types/geo.types';
import type { MercatorBounds } from '@/types/mapCluster.types';
import { MERCATOR_WORLD_SIZE, projectToMercator } from './mercator';

/** Bounds in the range of the stored positions. Adding `offsetX` converts an X back to the original range. */
export interface WrappedBounds extends MercatorBounds {
  offsetX: number;
}

/** Returns one rectangle, or two if `bounds` crosses the antimeridian. `bounds` is at most one world wide. */
export const splitAtAntimeridian = (bounds: MercatorBounds): WrappedBounds[] => {
  const wrapBounds = (worldIndex: number): WrappedBounds => {
    const offsetX = worldIndex * MERCATOR_WORLD_SIZE;
    return {
      ...bounds,
      minX: Math.max(bounds.minX - offsetX, 0),
      maxX: Math.min(bounds.maxX - offsetX, MERCATOR_WORLD_SIZE - 1),
      offsetX,
    };
  };
  const westIndex = Math.floor(bounds.minX / MERCATOR_WORLD_SIZE);
  const eastIndex = Math.floor(bounds.maxX / MERCATOR_WORLD_SIZE);
  return westIndex === eastIndex ? [wrapBounds(westIndex)] : [wrapBounds(westIndex), wrapBounds(eastIndex)];
};

export const computeBoundsUnion = (boundsList: MercatorBounds[]): MercatorBounds => ({
  minX: Math.min(...boundsList.map(({ minX }) => minX)),
  maxX: Math.max(...boundsList.map(({ maxX }) => maxX)),
  minY: Math.min(...boundsList.map(({ minY }) => minY)),
  maxY: Math.max(...boundsList.map(({ maxY }) => maxY)),
});

/** Returns null if the rectangles are disjoint. */
export const intersectBounds = (first: MercatorBounds, second: MercatorBounds): MercatorBounds | null => {
  const minX = Math.max(first.minX, second.minX);
  const maxX = Math.min(first.maxX, second.maxX);
  const minY = Math.max(first.minY, second.minY);
  const maxY = Math.min(first.maxY, second.maxY);
  return minX <= maxX && minY <= maxY ? { minX, maxX, minY, maxY } : null;
};

export const containsPosition = (bounds: MercatorBounds, { mercatorX, mercatorY }: MercatorPosition): boolean =>
  mercatorX >= bounds.minX && mercatorX <= bounds.maxX && mercatorY >= bounds.minY && mercatorY <= bounds.maxY;

export const projectBounds = ([west = NaN, south = NaN, east = NaN, north = NaN]: number[]): MercatorBounds => {
  const northWest = projectToMercator({ lat: north, lon: west });
  const southEast = projectToMercator({ lat: south, lon: east });
  return { minX: northWest.mercatorX, maxX: southEast.mercatorX, minY: northWest.mercatorY, maxY: southEast.mercatorY };
};
