import { parsePosition } from '../coordinateText';
import type { FeatureProperty, FeatureTableBuilder, ParsedPosition } from '../routeTable';
import type { XmlHandler } from './xmlHandler.types';

/** Adds waypoints and route points to `builder`, with the text of their descendants as properties. */
export const createGpxHandler = (builder: FeatureTableBuilder): XmlHandler => {
  let waypoint: { depth: number; position: ParsedPosition; properties: FeatureProperty[] } | null = null;

  return {
    handleOpenTag: (tagName, path, attributes) => {
      if (waypoint) {
        if (tagName === 'link') waypoint.properties.push({ name: 'link', text: attributes.href ?? '' });
      } else if (tagName === 'wpt' || tagName === 'rtept') {
        waypoint = { depth: path.length, position: parsePosition(attributes.lon, attributes.lat), properties: [] };
      } else if (tagName === 'trk') {
        builder.markTrack();
      }
    },
    handleCloseTag: (tagName, path, text) => {
      if (!waypoint) return;
      if (path.length === waypoint.depth) {
        builder.addFeature(waypoint.properties, waypoint.position);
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
