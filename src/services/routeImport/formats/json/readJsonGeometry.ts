import type { Position } from 'geojson';
import { parsePosition } from '../../coordinateText';
import { createEmptyGeometry, type ParsedPosition, type SourceGeometry } from '../../sourceLayer';
import { groupRings } from '../groupRings';
import { isJsonObject, type JsonObject } from './parseJsonInSlices';

export const formatJsonValue = (value: unknown): string => {
  if (value === null || value === undefined) return '';
  return typeof value === 'string' ? value : JSON.stringify(value);
};

const toArray = (value: unknown): unknown[] => (Array.isArray(value) ? value : []);

const readPoint = (value: unknown): ParsedPosition => {
  const [x, y] = toArray(value);
  return parsePosition(formatJsonValue(x), formatJsonValue(y));
};

const readLine = (value: unknown): Position[] =>
  toArray(value).map((vertex) => toArray(vertex).map((number) => (typeof number === 'number' ? number : NaN)));

const readLines = (value: unknown): Position[][] => toArray(value).map(readLine);

const readGeoJsonParts = ({ type, coordinates, geometries }: JsonObject): Partial<SourceGeometry> => {
  switch (formatJsonValue(type).toLowerCase()) {
    case 'point':
      return { points: [readPoint(coordinates)] };
    case 'multipoint':
      return { points: toArray(coordinates).map(readPoint) };
    case 'linestring':
      return { lines: [readLine(coordinates)] };
    case 'multilinestring':
      return { lines: readLines(coordinates) };
    case 'polygon':
      return { polygons: [readLines(coordinates)] };
    case 'multipolygon':
      return { polygons: toArray(coordinates).map(readLines) };
    default: {
      const members = toArray(geometries).map(readJsonGeometry);
      return {
        points: members.flatMap(({ points }) => points),
        lines: members.flatMap(({ lines }) => lines),
        polygons: members.flatMap(({ polygons }) => polygons),
      };
    }
  }
};

const readEsriParts = ({ x, y, points, paths, rings }: JsonObject): SourceGeometry => ({
  points: x === undefined ? toArray(points).map(readPoint) : [readPoint([x, y])],
  lines: readLines(paths),
  polygons: groupRings(readLines(rings)),
});

/** Reads a GeoJSON or Esri JSON geometry. Any other value is an empty geometry. */
export const readJsonGeometry = (value: unknown): SourceGeometry => {
  if (!isJsonObject(value)) return createEmptyGeometry();
  return 'type' in value ? { ...createEmptyGeometry(), ...readGeoJsonParts(value) } : readEsriParts(value);
};
