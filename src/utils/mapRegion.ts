import type { MercatorPosition } from '@/types/geo.types';
import type { Size } from '@/types/graphics.types';
import type { MercatorBounds } from '@/types/mapCluster.types';
import type { MapRegion } from '@/types/mapView.types';
import { computeGreatCircleDistance } from './geodesy';
import { MERCATOR_WORLD_SIZE, unprojectFromMercator } from './mercator';
import { clampNumber } from './numbers';

export const MIN_MAP_ZOOM = 1;
export const MAX_MAP_ZOOM = 20;
export const REGION_ANIMATION_MS = 300;
export const TILE_SIZE_DP = 256;

const POSITION_TOLERANCE_DP = 2;
const ZOOM_TOLERANCE = 0.02;

/** In dp from the centre of the view, rightwards and downwards. */
interface ViewOffset {
  x: number;
  y: number;
}

/** Returns the length of 1 dp in Mercator units. */
export const computeUnitsPerDp = (zoom: number): number => MERCATOR_WORLD_SIZE / (TILE_SIZE_DP * 2 ** zoom);

/** Returns the zoom at which `spanUnits` Mercator units cover `spanDp`. */
export const computeZoomForSpan = (spanUnits: number, spanDp: number): number =>
  Math.log2((computeUnitsPerDp(0) * spanDp) / spanUnits);

export const clampZoom = (zoom: number): number => clampNumber(zoom, MIN_MAP_ZOOM, MAX_MAP_ZOOM);

/** Keeps a provider's zoom, and therefore the clusters, constant from one pan to the next. */
export const roundZoom = (zoom: number): number => clampZoom(Number(zoom.toFixed(2)));

/** Returns the offset of `position` from the centre of `region`, by the shorter way around the world. */
export const computeViewOffset = (region: MapRegion, position: MercatorPosition): ViewOffset => {
  const unitsPerDp = computeUnitsPerDp(region.zoom);
  const deltaX = position.mercatorX - region.mercatorX;
  return {
    x: (deltaX - Math.round(deltaX / MERCATOR_WORLD_SIZE) * MERCATOR_WORLD_SIZE) / unitsPerDp,
    y: (position.mercatorY - region.mercatorY) / unitsPerDp,
  };
};

/** Moves the centre of `region` by `offset`. */
export const panRegion = ({ mercatorX, mercatorY, zoom }: MapRegion, offset: ViewOffset): MapRegion => {
  const unitsPerDp = computeUnitsPerDp(zoom);
  return {
    mercatorX: mercatorX + offset.x * unitsPerDp,
    mercatorY: clampNumber(mercatorY + offset.y * unitsPerDp, 0, MERCATOR_WORLD_SIZE),
    zoom,
  };
};

/** Returns the scale at the centre of `region`. */
export const computeMetresPerDp = (region: MapRegion): number =>
  computeGreatCircleDistance(unprojectFromMercator(region), unprojectFromMercator(panRegion(region, { x: 1, y: 0 })));

/** A provider also reports the region that a camera command has set, with a rounding error. */
export const areRegionsEquivalent = (first: MapRegion, second: MapRegion): boolean => {
  const { x, y } = computeViewOffset(first, second);
  return Math.hypot(x, y) < POSITION_TOLERANCE_DP && Math.abs(first.zoom - second.zoom) < ZOOM_TOLERANCE;
};

/** Returns the bounds of a view of `size`, extended by `marginDp` on each side. */
export const computeRegionBounds = (region: MapRegion, size: Size, marginDp: number): MercatorBounds => {
  const unitsPerDp = computeUnitsPerDp(region.zoom);
  const halfWidth = (size.width / 2 + marginDp) * unitsPerDp;
  const halfHeight = (size.height / 2 + marginDp) * unitsPerDp;
  // A view wider than the world contains each position once.
  const minX = Math.ceil(region.mercatorX - Math.min(halfWidth, MERCATOR_WORLD_SIZE / 2));
  return {
    minX,
    maxX: Math.min(Math.floor(region.mercatorX + halfWidth), minX + MERCATOR_WORLD_SIZE - 1),
    minY: Math.max(Math.ceil(region.mercatorY - halfHeight), 0),
    maxY: Math.min(Math.floor(region.mercatorY + halfHeight), MERCATOR_WORLD_SIZE - 1),
  };
};
