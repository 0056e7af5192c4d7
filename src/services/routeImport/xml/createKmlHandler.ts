import { parsePosition } from '../coordinateText';
import type { FeatureProperty, FeatureTableBuilder, ParsedPosition } from '../routeTable';
import type { XmlHandler } from './xmlHandler.types';

interface Placemark {
  depth: number;
  /** The number of children of its MultiGeometry. */
  partCount: number;
  position: ParsedPosition;
  properties: FeatureProperty[];
}

const HTML_LINE_BREAK_PATTERN = /<(?:br\s?\/?|\/(?:p|div|tr|li|h\d))>/gi;
const HTML_TAG_PATTERN =
  /<\/?(?:a|b|i|u|p|em|strong|span|font|div|img|center|hr|h\d|[uo]l|li|table|tbody|thead|t[rdh]|html|head|meta|body)(?:[\s/][^<>]*)?>/gi;
const HTML_ENTITIES: Record<string, string> = {
  '&nbsp;': ' ',
  '&amp;': '&',
  '&lt;': '<',
  '&gt;': '>',
  '&quot;': '"',
  '&#39;': "'",
};

/** Descriptions are HTML, and the app shows attributes as plain text. */
const convertHtmlToText = (html: string): string =>
  html
    .replace(HTML_LINE_BREAK_PATTERN, '\n')
    .replace(HTML_TAG_PATTERN, ' ')
    .replace(/&#?\w+;/g, (entity) => HTML_ENTITIES[entity] ?? entity)
    .replace(/\s+/g, (whitespace) => (whitespace.includes('\n') ? '\n' : ' '));

/** Parses `lon,lat[,altitude]`. More values mean decimal commas or several tuples. */
const parseCoordinateTuple = (text: string): ParsedPosition => {
  const values = text.split(',', 4);
  return values.length > 3 ? 'invalid_coordinate' : parsePosition(values[0], values[1]);
};

/** Adds every placemark to `builder`. Only one whose sole geometry is a Point gets a position. */
export const createKmlHandler = (builder: FeatureTableBuilder): XmlHandler => {
  let placemark: Placemark | null = null;
  let dataName = '';

  return {
    handleOpenTag: (tagName, path, attributes) => {
      if (tagName === 'Placemark') {
        placemark = { depth: path.length, partCount: 0, position: 'not_a_point', properties: [] };
      } else if (tagName === 'Point' && placemark?.depth === path.length - 1) {
        placemark.position = 'missing_coordinate';
      } else if (placemark && path.at(-2) === 'MultiGeometry') {
        placemark.partCount += 1;
      } else if (tagName === 'Data' || tagName === 'SimpleData') {
        dataName = attributes.name === 'name' ? 'data.name' : (attributes.name ?? '');
      }
    },
    handleCloseTag: (_tagName, path, text) => {
      if (!placemark) return;
      const relativePath = path.slice(placemark.depth).join('/');
      switch (relativePath) {
        case '':
          builder.addFeature(placemark.properties, placemark.partCount > 1 ? 'not_a_point' : placemark.position);
          placemark = null;
          break;
        case 'Point/coordinates':
        case 'MultiGeometry/Point/coordinates':
          placemark.position = parseCoordinateTuple(text);
          break;
        case 'name':
        case 'address':
        case 'phoneNumber':
          placemark.properties.push({ name: relativePath, text });
          break;
        case 'description':
          placemark.properties.push({ name: relativePath, text: convertHtmlToText(text) });
          break;
        case 'ExtendedData/Data/value':
        case 'ExtendedData/SchemaData/SimpleData':
          placemark.properties.push({ name: dataName, text });
          break;
      }
    },
  };
};
