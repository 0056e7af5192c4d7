import { featureFilter, validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { baseMapColors, shapeStyles } from '@/theme/mapStyles';
import { buildShapeLayers } from '@/utils/mapLibreLayers';
import { buildOfflineStyle, GRID_STYLE } from './buildOfflineStyle';

const DIRECTORY = '/data/user/0/app.jalon.field/files/media/maps/1';
const GEOMETRY_TYPES = { point: 1, line: 2, polygon: 3 };

const buildStyle = (content, container = 'pmtiles') =>
  buildOfflineStyle({ container, content, tileSize: 256 }, `file://${DIRECTORY}/tiles.${container}`);

const listUrls = (style) => JSON.stringify(style).match(/[^"]*\/\/[^"]*/g) ?? [];

describe.each(['shortbread', 'openMapTiles', 'protomaps', 'raster'])('the %s style', (content) => {
  const expectedGlyphUrls = content === 'raster' ? [] : [`file://${DIRECTORY}/{fontstack}/{range}.pbf`];

  it("passes MapLibre's validator", () => {
    expect(validateStyleMin(buildStyle(content))).toEqual([]);
  });

  it.each([
    ['mbtiles', `mbtiles://${DIRECTORY}/tiles.mbtiles`],
    ['pmtiles', `pmtiles://file://${DIRECTORY}/tiles.pmtiles`],
  ])('names no network URL for %s', (container, expectedUrl) => {
    expect(listUrls(buildStyle(content, container))).toEqual([...expectedGlyphUrls, expectedUrl]);
  });
});

it('names no URL for the grid', () => {
  expect(listUrls(GRID_STYLE)).toEqual([]);
});

it.each(Object.entries(shapeStyles))("passes MapLibre's validator with a %s shape", (id, shapeStyle) => {
  const sources = { [id]: { type: 'geojson', data: { type: 'FeatureCollection', features: [] } } };
  const layers = [...GRID_STYLE.layers, ...buildShapeLayers(id, shapeStyle)];

  expect(validateStyleMin({ ...GRID_STYLE, sources, layers })).toEqual([]);
});

it.each([
  ['shortbread', 'track', 'streets', 'line', { kind: 'track' }],
  ['shortbread', 'wood', 'land', 'polygon', { kind: 'forest' }],
  ['shortbread', 'houseNumber', 'addresses', 'point', { housenumber: '12' }],
  ['openMapTiles', 'path', 'transportation', 'line', { class: 'path' }],
  ['openMapTiles', 'minorRoad', 'transportation', 'line', { class: 'minor' }],
  ['openMapTiles', 'wood', 'landcover', 'polygon', { class: 'wood' }],
  ['protomaps', 'track', 'roads', 'line', { kind: 'path', kind_detail: 'track' }],
  ['protomaps', 'majorRoad', 'roads', 'line', { 'pmap:kind': 'major_road', 'pmap:kind_detail': 'primary' }],
  ['protomaps', 'wood', 'natural', 'polygon', { 'pmap:kind': 'wood' }],
  ['protomaps', 'houseNumber', 'buildings', 'point', { kind: 'address', addr_housenumber: '12' }],
])('draws a %s %s', (schema, colorName, sourceLayer, geometryType, properties) => {
  const colors = buildStyle(schema)
    .layers.filter((layer) => layer['source-layer'] === sourceLayer)
    .filter(({ filter }) =>
      featureFilter(filter, 'filter').filter({ zoom: 17 }, { type: GEOMETRY_TYPES[geometryType], properties }),
    )
    .flatMap(({ paint }) => paint['fill-color'] ?? paint['line-color'] ?? paint['text-color']);

  expect(colors).toContain(baseMapColors[colorName]);
});
