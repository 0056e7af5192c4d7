import type { Coordinates } from '@/types/geo.types';
import type { Size } from '@/types/graphics.types';
import type { MapCluster, MercatorBounds } from '@/types/mapCluster.types';
import type { MapRegion } from '@/types/mapView.types';
import { clampZoom, computeUnitsPerDp, computeZoomForSpan, MAX_MAP_ZOOM } from '@/utils/mapRegion';
import { projectToMercator } from '@/utils/mercator';
import { MARKER_SPACING_DP } from './listClusters';
import { computeBoundsUnion } from './mercatorBounds';

/** Markers and grid lines are loaded this far outside the view, so that they are drawn before a pan reveals them. */
export const OVERSCAN_DP = 160;

export const WORLD_REGION: MapRegion = { ...projectToMercator({ lat: 20, lon: 0 }), zoom: 2 };

/** At this zoom a marker covers about 25 m: a point's photos join its marker, and neighbouring poles do not. */
const STREET_ZOOM = 18;
/** One level under the maximum, since satellite imagery can limit the provider's zoom. */
const MAX_EXPANDABLE_ZOOM = MAX_MAP_ZOOM - 1;
/** Keeps fitted markers clear of the edges and of the two button columns. */
const FIT_PADDING_DP = { x: 96, y: 56 };

export const computeFittedRegion = (bounds: MercatorBounds, size: Size, maxZoom = STREET_ZOOM): MapRegion => {
  const computeAxisZoom = (spanUnits: number, lengthDp: number, paddingDp: number): number =>
    computeZoomForSpan(spanUnits, Math.max(lengthDp - 2 * paddingDp, MARKER_SPACING_DP));
  const widthZoom = computeAxisZoom(bounds.maxX - bounds.minX, size.width, FIT_PADDING_DP.x);
  const heightZoom = computeAxisZoom(bounds.maxY - bounds.minY, size.height, FIT_PADDING_DP.y);
  return {
    mercatorX: (bounds.minX + bounds.maxX) / 2,
    mercatorY: (bounds.minY + bounds.maxY) / 2,
    zoom: clampZoom(Math.min(widthZoom, heightZoom, maxZoom)),
  };
};

/** Returns a region centred on `coordinates`, at street level or at `currentZoom` if that is closer. */
export const computeStreetRegion = (coordinates: Coordinates, currentZoom = STREET_ZOOM): MapRegion => ({
  ...projectToMercator(coordinates),
  zoom: Math.max(currentZoom, STREET_ZOOM),
});

/** Returns the region that splits `cluster`, or null if it cannot split or is one point with its nearby photos. */
export const computeExpansionRegion = (cluster: MapCluster, currentZoom: number, size: Size): MapRegion | null => {
  const bounds = computeBoundsUnion(cluster.memberBounds);
  const spanUnits = Math.max(bounds.maxX - bounds.minX, bounds.maxY - bounds.minY);
  const minSpanUnits = MARKER_SPACING_DP * computeUnitsPerDp(cluster.pointCount === 1 ? STREET_ZOOM : MAX_MAP_ZOOM);
  if (spanUnits < minSpanUnits || currentZoom >= MAX_EXPANDABLE_ZOOM) return null;

  const region = computeFittedRegion(bounds, size, MAX_MAP_ZOOM);
  return { ...region, zoom: Math.max(region.zoom, currentZoom + 1) };
};
