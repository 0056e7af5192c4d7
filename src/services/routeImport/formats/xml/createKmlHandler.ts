import type { Position } from 'geojson';
import { parsePosition } from '../../coordinateText';
import { createEmptyGeometry, type ParsedPosition, type SourceGeometry } from '../../sourceLayer';
import type { FeatureLayerBuilder, FeatureProperty } from '../createFeatureLayerBuilder';
import { parseKmlDescription } from './parseKmlDescription';
import type { XmlHandler } from './streamXml';

interface Placemark {
  depth: number;
  geometry: SourceGeometry;
  properties: FeatureProperty[];
}

/** Parses `lon,lat[,altitude]`. More values mean decimal commas or several tuples. */
const parseCoordinateTuple = (text: string): ParsedPosition => {
  const values = text.split(',', 4);
  return values.length > 3 ? 'invalid_coordinate' : parsePosition(values[0], values[1]);
};

const parseVertices = (text: string): Position[] =>
  (text.replace(/,\s+/g, ',').match(/\S+/g) ?? []).map((tuple) => tuple.split(',', 2).map(Number));

/** Keeps a data field apart from the placemark's own name. */
const qualifyDataField = ({ name, text }: FeatureProperty): FeatureProperty => ({
  name: name === 'name' ? 'data.name' : name,
  text,
});

const isContainer = (tagName: string | undefined): boolean => tagName === 'Folder' || tagName === 'Document';

/** Adds every placemark, with the path of its folder as a property. `namesRootDocument` starts the path at the root. */
export const createKmlHandler = (builder: FeatureLayerBuilder, namesRootDocument: boolean): XmlHandler => {
  const containerNames: string[] = [];
  let placemark: Placemark | null = null;
  let dataName = '';

  const addCoordinates = ({ points, lines, polygons }: SourceGeometry, path: readonly string[], text: string): void => {
    if (path.at(-2) === 'Point') {
      points.push(parseCoordinateTuple(text));
      return;
    }
    const parts = path.includes('Polygon') ? polygons.at(-1) : lines;
    parts?.push(builder.readsShapes ? parseVertices(text) : []);
  };

  const addProperty = (properties: FeatureProperty[], relativePath: string, text: string): void => {
    switch (relativePath) {
      case 'name':
      case 'address':
      case 'phoneNumber':
        properties.push({ name: relativePath, text });
        break;
      case 'description':
        for (const field of parseKmlDescription(text)) properties.push(qualifyDataField(field));
        break;
      case 'ExtendedData/Data/value':
      case 'ExtendedData/SchemaData/SimpleData':
        properties.push(qualifyDataField({ name: dataName, text }));
        break;
    }
  };

  const handleContainerChild = (tagName: string, path: readonly string[], text: string): void => {
    if (isContainer(tagName)) containerNames.pop();
    if (tagName !== 'name' || !isContainer(path.at(-2))) return;
    const isRootDocument = containerNames.length === 1 && path.at(-2) === 'Document';
    if (namesRootDocument || !isRootDocument) containerNames[containerNames.length - 1] = text.trim();
  };

  return {
    handleOpenTag: (tagName, path, attributes) => {
      if (tagName === 'Placemark') placemark = { depth: path.length, geometry: createEmptyGeometry(), properties: [] };
      else if (tagName === 'Data' || tagName === 'SimpleData') dataName = attributes.name ?? '';
      else if (tagName === 'Polygon') placemark?.geometry.polygons.push([]);
      else if (tagName === 'Track') placemark?.geometry.lines.push([]);
      else if (!placemark && isContainer(tagName)) containerNames.push('');
    },
    handleCloseTag: (tagName, path, text) => {
      if (!placemark) return handleContainerChild(tagName, path, text);
      const { depth, geometry, properties } = placemark;
      if (path.length === depth) {
        properties.push({ name: 'folder', text: containerNames.filter(Boolean).join(' / ') });
        builder.addFeature(properties, geometry);
        placemark = null;
      } else if (tagName === 'coordinates') {
        addCoordinates(geometry, path, text);
      } else if (tagName === 'coord') {
        geometry.lines.at(-1)?.push(text.trim().split(/\s+/, 2).map(Number));
      } else {
        addProperty(properties, path.slice(depth).join('/'), text);
      }
    },
  };
};
