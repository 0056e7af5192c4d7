import type { FeatureCollection } from 'geojson';
import { sizes } from '@/theme/dimensions';
import type { MercatorPosition } from '@/types/geo.types';
import type { MapCluster } from '@/types/mapCluster.types';
import { computeMetresPerDp, computeViewOffset } from '@/utils/mapRegion';
import { unprojectFromMercator } from '@/utils/mercator';
import { measureProximity, type ShapeGeometry } from './shapeGeometry';

const TOUCH_RADIUS_DP = sizes.touchTarget / 2;

interface SerializedLayer {
  id: string;
  geojson: string;
}

export interface ShapeReference {
  layerId: string;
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

/** A layer is parsed at the first press, since drawing it takes no parsing. */
const geometriesByLayer = new WeakMap<SerializedLayer, ShapeGeometry[]>();

const getGeometries = (layer: SerializedLayer): ShapeGeometry[] => {
  const geometries =
    geometriesByLayer.get(layer) ??
    (JSON.parse(layer.geojson) as FeatureCollection<ShapeGeometry>).features.map(({ geometry }) => geometry);
  geometriesByLayer.set(layer, geometries);
  return geometries;
};

/**
 * Returns the nearest line or outline within a touch target of `position`, or else the innermost area around it.
 * A tie goes to the later layer, which is drawn on top.
 */
export const findPressedShape = (
  layers: SerializedLayer[],
  position: MercatorPosition,
  zoom: number,
): ShapeReference | null => {
  const origin = unprojectFromMercator(position);
  const metresPerDp = computeMetresPerDp({ ...position, zoom });
  let nearestShape: ShapeReference | null = null;
  let nearestDistanceDp = Infinity;

  for (const layer of layers) {
    getGeometries(layer).forEach((geometry, featureIndex) => {
      const { distanceM, isInside } = measureProximity(geometry, origin);
      const distanceDp = Math.round(distanceM / metresPerDp);
      if ((isInside || distanceDp <= TOUCH_RADIUS_DP) && distanceDp <= nearestDistanceDp) {
        nearestShape = { layerId: layer.id, featureIndex, geometry };
        nearestDistanceDp = distanceDp;
      }
    });
  }
  return nearestShape;
};
