import { parsePosition } from '../../coordinateText';
import { createEmptyGeometry, isSourcePosition, type ParsedPosition, type SourceGeometry } from '../../sourceLayer';
import type { FeatureLayerBuilder, FeatureProperty } from '../createFeatureLayerBuilder';
import { removeTrackPoints } from './removeTrackPoints';
import type { XmlHandler } from './streamXml';

interface Waypoint {
  depth: number;
  position: ParsedPosition;
  properties: FeatureProperty[];
}

/** About a metre. Some tools round a route point differently from its waypoint. */
const POSITION_KEY_SCALE = 1e5;

const buildPointKey = ({ position }: Waypoint, name: string): string | null =>
  isSourcePosition(position)
    ? `${Math.round(position.x * POSITION_KEY_SCALE)},${Math.round(position.y * POSITION_KEY_SCALE)},${name}`
    : null;

const readName = ({ properties }: Waypoint): string =>
  properties.find(({ name }) => name === 'name')?.text.trim() ?? '';

/** Leaves out a route point that repeats a named point, and an unnamed one at the position of a waypoint. */
const listDistinctRoutePoints = (waypoints: Waypoint[], routePoints: Waypoint[]): Waypoint[] => {
  if (routePoints.length === 0) return [];
  const keys = new Set(waypoints.flatMap((point) => [buildPointKey(point, readName(point)), buildPointKey(point, '')]));
  return routePoints.filter((point) => {
    const name = readName(point);
    const key = buildPointKey(point, name);
    const isRepeat = key !== null && keys.has(key);
    if (name) keys.add(key);
    return !isRepeat;
  });
};

/** Adds waypoints and route points, with the text of their descendants as properties. */
const createPointHandler = (builder: FeatureLayerBuilder): XmlHandler => {
  const waypoints: Waypoint[] = [];
  const routePoints: Waypoint[] = [];
  let waypoint: Waypoint | null = null;

  const addPoint = ({ properties, position }: Waypoint): void => builder.addPoint(properties, position);

  return {
    filterChunk: (chunk, path) => (path.includes('trkseg') ? removeTrackPoints(chunk) : chunk),
    handleOpenTag: (tagName, path, attributes) => {
      if (waypoint) {
        if (tagName === 'link') waypoint.properties.push({ name: 'link', text: attributes.href ?? '' });
      } else if (tagName === 'wpt' || tagName === 'rtept') {
        waypoint = { depth: path.length, position: parsePosition(attributes.lon, attributes.lat), properties: [] };
      } else if (tagName === 'trk') {
        builder.countShapes(1);
      }
    },
    handleCloseTag: (tagName, path, text) => {
      // A route can precede the waypoints that it repeats.
      if (path.length === 1) listDistinctRoutePoints(waypoints, routePoints).forEach(addPoint);
      if (!waypoint) return;
      if (path.length === waypoint.depth) {
        (tagName === 'wpt' ? waypoints : routePoints).push(waypoint);
        if (tagName === 'wpt') addPoint(waypoint);
        waypoint = null;
        return;
      }
      // Garmin stores the calculated road to the next route point here.
      if (path.includes('RoutePointExtension')) return;
      const isNestedName = tagName === 'name' && path.length > waypoint.depth + 1;
      waypoint.properties.push({ name: isNestedName ? path.slice(-2).join('.') : tagName, text });
    },
  };
};

/** Adds each track, with one line for each of its segments. */
const createTrackHandler = (builder: FeatureLayerBuilder): XmlHandler => {
  let track: { geometry: SourceGeometry; properties: FeatureProperty[] } | null = null;

  return {
    handleOpenTag: (tagName, _path, attributes) => {
      if (tagName === 'trk') {
        track = { geometry: createEmptyGeometry(), properties: [] };
      } else if (tagName === 'trkseg') {
        track?.geometry.lines.push([]);
      } else if (tagName === 'trkpt') {
        const position = parsePosition(attributes.lon, attributes.lat);
        if (isSourcePosition(position)) track?.geometry.lines.at(-1)?.push([position.x, position.y]);
      }
    },
    handleCloseTag: (tagName, path, text) => {
      if (path.at(-2) === 'trk') track?.properties.push({ name: tagName, text });
      if (tagName === 'trk' && track) builder.addFeature(track.properties, track.geometry);
    },
  };
};

export const createGpxHandler = (builder: FeatureLayerBuilder): XmlHandler =>
  builder.readsShapes ? createTrackHandler(builder) : createPointHandler(builder);
