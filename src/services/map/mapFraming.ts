import type { Services } from '@/services/createServices';
import { coversPosition, coversView, toRegionZoom } from '@/services/mapFiles/mapFileCoverage';
import { findLayerExtent } from '@/services/missionLayers/missionLayerQueries';
import { sizes, spacing } from '@/theme/dimensions';
import type { MercatorPosition } from '@/types/geo.types';
import type { Size } from '@/types/graphics.types';
import type { MapCluster, MarkerFilter, MercatorBounds } from '@/types/mapCluster.types';
import type { MapFile } from '@/types/mapFile.types';
import type { MapRegion } from '@/types/mapView.types';
import { clampZoom, computeUnitsPerDp, computeZoomForSpan, MAX_MAP_ZOOM, panRegion } from '@/utils/mapRegion';
import { projectToMercator } from '@/utils/mercator';
import { computeBoundsUnion } from '@/utils/mercatorBounds';
import { clampNumber } from '@/utils/numbers';
import { MARKER_SPACING_DP } from './listClusters';
import { findMapExtent } from './positionQueries';

/** Markers are loaded this far outside the view, so that they are drawn before a pan reveals them. */
export const OVERSCAN_DP = 160;

export const WORLD_REGION: MapRegion = { ...projectToMercator({ lat: 20, lon: 0 }), zoom: 2 };

/** At this zoom a marker covers about 25 m: a point's photos join its marker, and neighbouring poles do not. */
const STREET_ZOOM = 18;
/** One level under the maximum, since satellite imagery can limit the provider's zoom. */
const MAX_EXPANDABLE_ZOOM = MAX_MAP_ZOOM - 1;
export const MIN_POINT_NAME_ZOOM = 16;

/** The strip at the bottom of the view for Google's logo, a map file's attribution or the grid's labels. */
export const CREDIT_HEIGHT_DP = 36;
export const BUTTON_COLUMN_WIDTH_DP = spacing.md + sizes.touchTarget;
/** The left column reaches down from the top of the view, and the right column up from its bottom. */
export const BUTTON_COLUMN_HEIGHTS_DP = {
  left: spacing.md + 2 * sizes.touchTarget + spacing.sm,
  right: CREDIT_HEIGHT_DP + 3 * sizes.touchTarget + 2 * spacing.sm,
};

/** A marker's radius and a margin. */
const FIT_PADDING_DP = MARKER_SPACING_DP / 2 + spacing.xs;
/** Also clears the accuracy badge and the scale bar. */
const FIT_END_PADDING_DP = 2 * FIT_PADDING_DP;

interface CornerPadding {
  sideDp: number;
  endDp: number;
}

/** Content clears a column of buttons either beside it or past its end. */
const listCornerPaddings = (columnHeightDp: number): CornerPadding[] => [
  { sideDp: BUTTON_COLUMN_WIDTH_DP + FIT_PADDING_DP, endDp: FIT_END_PADDING_DP },
  { sideDp: FIT_PADDING_DP, endDp: columnHeightDp + FIT_PADDING_DP },
];

/** Returns the closest region that shows `bounds` clear of the buttons. */
export const computeFittedRegion = (bounds: MercatorBounds, size: Size, maxZoom = STREET_ZOOM): MapRegion => {
  const center = { mercatorX: (bounds.minX + bounds.maxX) / 2, mercatorY: (bounds.minY + bounds.maxY) / 2 };
  const computeAxisZoom = (spanUnits: number, spanDp: number): number =>
    spanDp > 0 ? computeZoomForSpan(spanUnits, spanDp) : -Infinity;

  const fitWithPadding = (topLeft: CornerPadding, bottomRight: CornerPadding): MapRegion => {
    const widthZoom = computeAxisZoom(bounds.maxX - bounds.minX, size.width - topLeft.sideDp - bottomRight.sideDp);
    const heightZoom = computeAxisZoom(bounds.maxY - bounds.minY, size.height - topLeft.endDp - bottomRight.endDp);
    const zoom = clampZoom(Math.min(widthZoom, heightZoom, maxZoom));
    const unitsPerDp = computeUnitsPerDp(zoom);
    const marginX = (size.width - (bounds.maxX - bounds.minX) / unitsPerDp) / 2;
    const marginY = (size.height - (bounds.maxY - bounds.minY) / unitsPerDp) / 2;
    // The bounds leave the centre of the view only as far as the paddings require.
    return panRegion(
      { ...center, zoom },
      {
        x: clampNumber(0, bottomRight.sideDp - marginX, marginX - topLeft.sideDp),
        y: clampNumber(0, bottomRight.endDp - marginY, marginY - topLeft.endDp),
      },
    );
  };

  const { left, right } = BUTTON_COLUMN_HEIGHTS_DP;
  return listCornerPaddings(left)
    .flatMap((topLeft) => listCornerPaddings(right).map((bottomRight) => fitWithPadding(topLeft, bottomRight)))
    .reduce((closest, region) => (region.zoom > closest.zoom ? region : closest));
};

/** Returns a region centred on `position`, at street level or at `currentZoom` if that is closer. */
export const computeStreetRegion = (
  { mercatorX, mercatorY }: MercatorPosition,
  currentZoom = STREET_ZOOM,
): MapRegion => ({
  mercatorX,
  mercatorY,
  zoom: Math.max(currentZoom, STREET_ZOOM),
});

/** Frames the markers that match `filter`, else a mission's layer, else the own position. Returns null without any. */
export const computeDefaultRegion = (
  { database, positionTracker }: Services,
  filter: MarkerFilter,
  size: Size,
): MapRegion | null => {
  const extent = findMapExtent(database, filter) ?? findLayerExtent(database, filter.missionId);
  if (extent) return computeFittedRegion(extent, size);
  const fix = positionTracker.readFix();
  return fix && computeStreetRegion(projectToMercator(fix));
};

/** Returns `region` if `mapFile` draws something there, or else a region that shows the file. */
export const computeFileRegion = (mapFile: MapFile, region: MapRegion, size: Size): MapRegion => {
  if (coversView(mapFile, region, size) && coversPosition(mapFile, region)) return region;
  const fittedRegion = computeFittedRegion(computeBoundsUnion(mapFile.coverage), size);
  return { ...fittedRegion, zoom: clampZoom(Math.max(fittedRegion.zoom, toRegionZoom(mapFile, mapFile.minZoom))) };
};

/** Returns the region that splits `cluster`, or null if it cannot split or is one point with its nearby photos. */
export const computeExpansionRegion = (cluster: MapCluster, currentZoom: number, size: Size): MapRegion | null => {
  const bounds = computeBoundsUnion(cluster.memberBounds);
  const spanUnits = Math.max(bounds.maxX - bounds.minX, bounds.maxY - bounds.minY);
  const minSpanUnits = MARKER_SPACING_DP * computeUnitsPerDp(cluster.pointCount === 1 ? STREET_ZOOM : MAX_MAP_ZOOM);
  if (spanUnits < minSpanUnits || currentZoom >= MAX_EXPANDABLE_ZOOM) return null;

  const region = computeFittedRegion(bounds, size, MAX_MAP_ZOOM);
  return { ...region, zoom: Math.max(region.zoom, currentZoom + 1) };
};
