import type { MercatorPosition } from '@/types/geo.types';
import type { Size } from '@/types/graphics.types';
import type { MercatorBounds } from '@/types/mapCluster.types';
import type { MapRegion } from '@/types/mapView.types';
import { MERCATOR_WORLD_SIZE } from './mercator';

// The functions marked 'worklet' also run on the UI thread, during gestures.

export const MIN_MAP_ZOOM = 1;
export const MAX_MAP_ZOOM = 20;
export const REGION_ANIMATION_MS = 300;

const TILE_SIZE_DP = 256;

/** In dp from the centre of the view, rightwards and downwards. */
interface ViewOffset {
  x: number;
  y: number;
}

/** Returns the length of 1 dp in Mercator units. */
export const computeUnitsPerDp = (zoom: number): number => {
  'worklet';
  return MERCATOR_WORLD_SIZE / (TILE_SIZE_DP * 2 ** zoom);
};

/** Returns the zoom at which `spanUnits` Mercator units cover `spanDp`. */
export const computeZoomForSpan = (spanUnits: number, spanDp: number): number =>
  Math.log2((computeUnitsPerDp(0) * spanDp) / spanUnits);

export const clampZoom = (zoom: number): number => {
  'worklet';
  return Math.min(MAX_MAP_ZOOM, Math.max(MIN_MAP_ZOOM, zoom));
};

/** Returns the offset of `position` from the centre of `region`, by the shorter way around the world. */
export const computeViewOffset = (region: MapRegion, position: MercatorPosition): ViewOffset => {
  'worklet';
  const unitsPerDp = computeUnitsPerDp(region.zoom);
  const deltaX = position.mercatorX - region.mercatorX;
  return {
    x: (deltaX - Math.round(deltaX / MERCATOR_WORLD_SIZE) * MERCATOR_WORLD_SIZE) / unitsPerDp,
    y: (position.mercatorY - region.mercatorY) / unitsPerDp,
  };
};

/** Moves the centre of `region` by `offset`. */
export const panRegion = ({ mercatorX, mercatorY, zoom }: MapRegion, offset: ViewOffset): MapRegion => {
  'worklet';
  const unitsPerDp = computeUnitsPerDp(zoom);
  return {
    mercatorX: mercatorX + offset.x * unitsPerDp,
    mercatorY: Math.min(MERCATOR_WORLD_SIZE, Math.max(0, mercatorY + offset.y * unitsPerDp)),
    zoom,
  };
};

/** Changes the zoom by `zoomDelta`, keeping the position at `focus` fixed on the screen. */
export const zoomRegion = (region: MapRegion, zoomDelta: number, focus: ViewOffset): MapRegion => {
  'worklet';
  const focusedRegion = { ...panRegion(region, focus), zoom: clampZoom(region.zoom + zoomDelta) };
  return panRegion(focusedRegion, { x: -focus.x, y: -focus.y });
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
