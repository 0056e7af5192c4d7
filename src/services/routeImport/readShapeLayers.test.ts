import { createSourceFile, readerAdapters } from '@test/support/parseRouteBytes';
import { readRouteFixture } from '@test/support/routeFiles';
import { parseRouteFile } from './parseRouteFile';
import { readShapeLayers } from './readShapeLayers';

const parseVertices = (text) => text.split(' ').map((tuple) => tuple.split(',').map(Number));

const CABLE_PARTS = ['3.08,45.77 3.09,45.78', '3.1,45.78 3.11,45.79'];
const ZONE_RINGS = ['3,45 3,46 4,46 3,45', '3.1,45.5 3.3,45.8 3.1,45.8 3.1,45.5'];
const CABLE = {
  type: 'Feature',
  properties: { name: 'C-12' },
  geometry: { type: 'MultiLineString', coordinates: CABLE_PARTS.map(parseVertices) },
};
const ZONE = {
  type: 'Feature',
  properties: { name: 'Z-1' },
  geometry: { type: 'MultiPolygon', coordinates: [ZONE_RINGS.map(parseVertices)] },
};

const createFiles = (content) => [createSourceFile('network.dat', new Uint8Array(Buffer.from(content)))];

/** Rounds coordinates to about a centimetre. */
const readShapes = async (content, maxVertexCount = 100) => {
  const layers = await readShapeLayers(readerAdapters, createFiles(content), { maxVertexCount });
  return JSON.parse(JSON.stringify(layers), (_key, value) =>
    typeof value === 'number' ? Number(value.toFixed(7)) : value,
  );
};

describe.each(['poles_shapefile.zip', 'poles.gpkg'])('%s', (fileName) => {
  it('has its line and area layers in WGS 84', async () => {
    expect(await readShapes(readRouteFixture(fileName))).toMatchObject([
      { name: 'cables', features: [CABLE] },
      { name: 'zones', features: [ZONE] },
    ]);
  });

  it('has its shapes counted when its points are read', async () => {
    const { source } = await parseRouteFile(readerAdapters, { files: createFiles(readRouteFixture(fileName)) });

    expect(source.shapeCount).toBe(2);
  });
});

it.each([
  ['GeoJSON', JSON.stringify({ features: [CABLE, { geometry: { type: 'Point', coordinates: [3, 45] } }, ZONE] })],
  [
    'Esri JSON',
    JSON.stringify({
      features: [
        { attributes: CABLE.properties, geometry: { paths: CABLE.geometry.coordinates } },
        { attributes: ZONE.properties, geometry: { rings: ZONE.geometry.coordinates[0] } },
      ],
    }),
  ],
  [
    'KML',
    `<kml><Placemark><name>C-12</name><MultiGeometry>
      <LineString><coordinates>${CABLE_PARTS[0]}</coordinates></LineString>
      <LineString><coordinates>${CABLE_PARTS[1]}</coordinates></LineString>
    </MultiGeometry></Placemark><Placemark><name>Z-1</name><Polygon>
      <outerBoundaryIs><LinearRing><coordinates>${ZONE_RINGS[0]}</coordinates></LinearRing></outerBoundaryIs>
      <innerBoundaryIs><LinearRing><coordinates>${ZONE_RINGS[1]}</coordinates></LinearRing></innerBoundaryIs>
    </Polygon></Placemark></kml>`,
  ],
])('reads the lines and areas of %s', async (_format, text) => {
  expect(await readShapes(text)).toEqual([{ name: 'network', features: [CABLE, ZONE] }]);
});

it('reads each segment of a GPX track as a line', async () => {
  const formatSegment = (vertices) =>
    `<trkseg>${vertices.map(([lon, lat]) => `<trkpt lat="${lat}" lon="${lon}"/>`).join('')}</trkseg>`;
  const text = `<gpx><trk><name>C-12</name>${CABLE.geometry.coordinates.map(formatSegment).join('')}</trk></gpx>`;

  expect(await readShapes(text)).toEqual([{ name: 'network', features: [CABLE] }]);
});

it('returns no layer for a list of points', async () => {
  expect(await readShapes(readRouteFixture('poles.csv'))).toEqual([]);
});

it('rejects more vertices than the limit, over all layers', async () => {
  await expect(readShapes(readRouteFixture('poles.gpkg'), 11)).rejects.toMatchObject({
    messageKey: 'routeImport.rejection.too_many_vertices',
    messageValues: { maxCount: 11 },
  });
});

it('rejects lines in metres whose system is not declared', async () => {
  const text = JSON.stringify({ type: 'LineString', coordinates: parseVertices('700000,6600000 700100,6600100') });

  await expect(readShapes(text)).rejects.toMatchObject({ messageKey: 'routeImport.rejection.missing_crs' });
});
