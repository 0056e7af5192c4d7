import type { Feature, Position } from 'geojson';
import { listPaths, type ShapeGeometry } from './shapeGeometry';

// A shape layer's `geojson` has one feature on each line, which starts with its bounding box. A press then parses only
// the few features around it.

/** About 1 cm. */
const COORDINATE_SCALE = 1e7;
const COLLECTION_PREFIX = '{"type":"FeatureCollection","features":[';
const FEATURE_SEPARATOR = ',\n';
const COLLECTION_SUFFIX = ']}';

type BoundingBox = [west: number, south: number, east: number, north: number];

const roundCoordinates = (coordinates: ShapeGeometry['coordinates'] | Position): unknown[] =>
  coordinates.map((item) =>
    typeof item === 'number' ? Math.round(item * COORDINATE_SCALE) / COORDINATE_SCALE : roundCoordinates(item),
  );

const computeBoundingBox = (positions: Position[]): BoundingBox => {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [lon = 0, lat = 0] of positions) {
    west = Math.min(west, lon);
    east = Math.max(east, lon);
    south = Math.min(south, lat);
    north = Math.max(north, lat);
  }
  return [west, south, east, north];
};

export const serializeFeature = (geometry: ShapeGeometry): string =>
  JSON.stringify({
    bbox: roundCoordinates(computeBoundingBox(listPaths(geometry).flat())),
    type: 'Feature',
    properties: {},
    geometry: { type: geometry.type, coordinates: roundCoordinates(geometry.coordinates) },
  });

export const joinFeatures = (featureTexts: string[]): string =>
  COLLECTION_PREFIX + featureTexts.join(FEATURE_SEPARATOR) + COLLECTION_SUFFIX;

export const serializeShapes = (geometries: ShapeGeometry[]): string => joinFeatures(geometries.map(serializeFeature));

const splitFeatures = (geojson: string): string[] =>
  geojson.slice(COLLECTION_PREFIX.length, -COLLECTION_SUFFIX.length).split(FEATURE_SEPARATOR);

/** Splits a serialized layer into layers of at most `maxFeatureCount` features. */
export const splitShapes = (geojson: string, maxFeatureCount: number): string[] => {
  const featureTexts = splitFeatures(geojson);
  return Array.from({ length: Math.ceil(featureTexts.length / maxFeatureCount) }, (_, index) =>
    joinFeatures(featureTexts.slice(index * maxFeatureCount, (index + 1) * maxFeatureCount)),
  );
};

/** Parses the bounding boxes in one call, and none of the coordinates. */
const parseBoundingBoxes = (featureTexts: string[]): BoundingBox[] => {
  const boxTexts = featureTexts.map((text) => text.slice(text.indexOf('['), text.indexOf(']') + 1));
  return JSON.parse(`[${boxTexts.join()}]`) as BoundingBox[];
};

/** Returns the features of a serialized layer whose bounding box intersects the given one. */
export const listShapesInBox = (
  geojson: string,
  [west, south, east, north]: BoundingBox,
): { featureIndex: number; geometry: ShapeGeometry }[] => {
  const featureTexts = splitFeatures(geojson);
  return parseBoundingBoxes(featureTexts).flatMap((box, featureIndex) => {
    if (box[0] > east || box[1] > north || box[2] < west || box[3] < south) return [];
    const { geometry } = JSON.parse(featureTexts[featureIndex] ?? '') as Feature<ShapeGeometry>;
    return { featureIndex, geometry };
  });
};

export const computeShapesExtent = (geojson: string): BoundingBox =>
  computeBoundingBox(parseBoundingBoxes(splitFeatures(geojson)).flatMap((box) => [box.slice(0, 2), box.slice(2)]));
