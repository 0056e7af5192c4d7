import { sizes, spacing } from '@/theme/dimensions';
import type { Coordinates } from '@/types/geo.types';
import type { Size } from '@/types/graphics.types';
import type { MapCluster, MercatorBounds } from '@/types/mapCluster.types';
import type { MapRegion } from '@/types/mapView.types';
import { clampZoom, computeUnitsPerDp, computeZoomForSpan, MAX_MAP_ZOOM, panRegion } from '@/utils/mapRegion';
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
/** The extent of the left button column, which is the taller one, from the top left corner of the view. */
export const BUTTON_COLUMN_SIZE: Size = {
  width: spacing.md + sizes.touchTarget,
  height: spacing.md + 3 * sizes.touchTarget + 2 * spacing.sm,
};

/** A marker's radius and a margin. */
const FIT_PADDING_DP = MARKER_SPACING_DP / 2 + spacing.xs;
/** Also clears the scale bar. */
const FIT_BOTTOM_PADDING_DP = 2 * FIT_PADDING_DP;

/** Fits `bounds` between the two button columns or below them, whichever gives the higher zoom. */
export const computeFittedRegion = (bounds: MercatorBounds, size: Size, maxZoom = STREET_ZOOM): MapRegion => {
  const center = { mercatorX: (bounds.minX + bounds.maxX) / 2, mercatorY: (bounds.minY + bounds.maxY) / 2 };
  const computeAxisZoom = (spanUnits: number, spanDp: number): number =>
    computeZoomForSpan(spanUnits, Math.max(spanDp, MARKER_SPACING_DP));

  const fitWithPadding = (sideDp: number, topDp: number): MapRegion => {
    const widthZoom = computeAxisZoom(bounds.maxX - bounds.minX, size.width - 2 * sideDp);
    const heightZoom = computeAxisZoom(bounds.maxY - bounds.minY, size.height - topDp - FIT_BOTTOM_PADDING_DP);
    const zoom = clampZoom(Math.min(widthZoom, heightZoom, maxZoom));
    return panRegion({ ...center, zoom }, { x: 0, y: (FIT_BOTTOM_PADDING_DP - topDp) / 2 });
  };

  const regionBetween = fitWithPadding(BUTTON_COLUMN_SIZE.width + FIT_PADDING_DP, FIT_BOTTOM_PADDING_DP);
  const regionBelow = fitWithPadding(FIT_PADDING_DP, BUTTON_COLUMN_SIZE.height + FIT_PADDING_DP);
  return regionBelow.zoom > regionBetween.zoom ? regionBelow : regionBetween;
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
