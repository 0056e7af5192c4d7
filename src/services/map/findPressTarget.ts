import { sizes } from '@/theme/dimensions';
import type { MercatorPosition } from '@/types/geo.types';
import type { MapCluster } from '@/types/mapCluster.types';
import type { ShapeLayerProps } from '@/types/mapView.types';
import { computeMetresPerDp, computeViewOffset, panRegion } from '@/utils/mapRegion';
import { unprojectFromMercator } from '@/utils/mercator';
import { measureProximity, type ShapeGeometry } from '@/utils/shapeGeometry';
import { listShapesInBox } from '@/utils/shapeText';

const TOUCH_RADIUS_DP = sizes.touchTarget / 2;
/** Lines that are this close hide each other. */
const OVERLAP_DP = 2;

export interface ShapeReference {
  layer: Pick<ShapeLayerProps, 'id' | 'geojson'>;
  featureIndex: number;
  geometry: ShapeGeometry;
}

/** A provider reports a press on the own position, which can hide a cluster, as a press on the map. */
export const findPressedCluster = (
  clusters: MapCluster[],
  position: MercatorPosition,
  zoom: number,
): MapCluster | null =>
  clusters.find((cluster) => {
    const { x, y } = computeViewOffset({ ...position, zoom }, cluster);
    return Math.hypot(x, y) <= TOUCH_RADIUS_DP;
  }) ?? null;

/**
 * Returns the nearest line or outline within a touch target of `position`, or else the innermost area around it.
 * Cables share ducts and poles, so it also returns the shapes that overlap that one, from the top down.
 */
export const findPressedShapes = (
  layers: ShapeReference['layer'][],
  position: MercatorPosition,
  zoom: number,
): ShapeReference[] => {
  const origin = unprojectFromMercator(position);
  const region = { ...position, zoom };
  const metresPerDp = computeMetresPerDp(region);
  const { lat: south, lon: west } = unprojectFromMercator(
    panRegion(region, { x: -TOUCH_RADIUS_DP, y: TOUCH_RADIUS_DP }),
  );
  const { lat: north, lon: east } = unprojectFromMercator(
    panRegion(region, { x: TOUCH_RADIUS_DP, y: -TOUCH_RADIUS_DP }),
  );
  const candidates: { shape: ShapeReference; distanceDp: number }[] = [];

  for (const layer of layers) {
    for (const { featureIndex, geometry } of listShapesInBox(layer.geojson, [west, south, east, north])) {
      const { distanceM, isInside } = measureProximity(geometry, origin);
      const distanceDp = distanceM / metresPerDp;
      if (isInside || distanceDp <= TOUCH_RADIUS_DP) {
        candidates.push({ shape: { layer, featureIndex, geometry }, distanceDp });
      }
    }
  }

  const minDistanceDp = candidates.reduce((minimum, { distanceDp }) => Math.min(minimum, distanceDp), Infinity);
  return candidates
    .filter(({ distanceDp }) => distanceDp <= minDistanceDp + OVERLAP_DP)
    .map(({ shape }) => shape)
    .reverse();
};
