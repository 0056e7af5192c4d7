import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import Papa from 'papaparse';
import { createRandom } from '@dev/createRandom';
import { coordinatesArbitrary } from '@test/support/arbitraries';
import { mutateBytes, MUTATION_COUNT } from '@test/support/mutateBytes';
import { createSourceFile, readerAdapters } from '@test/support/parseRouteBytes';
import { listRouteFixtures, parseRouteContent, readRouteFixture } from '@test/support/routeFiles';
import { readShapeLayers } from './readShapeLayers';
import { RouteRejectionError } from './routeRejectionError';

const nameArbitrary = fc
  .string({ unit: fc.constantFrom(...'aZ09é’œ📍 ,;|"\'<>&/=\\'), maxLength: 12 })
  .map((name) => name.trim())
  .filter(Boolean);
const pointArbitrary = fc.tuple(nameArbitrary, coordinatesArbitrary).map(([name, position]) => ({ name, ...position }));

const formatNameElement = (name) => `<name>${name.replaceAll('&', '&amp;').replaceAll('<', '&lt;')}</name>`;
const formatWaypoint = ({ name, lat, lon }) => `<wpt lat="${lat}" lon="${lon}">${formatNameElement(name)}</wpt>`;
const formatPlacemark = ({ name, lat, lon }) =>
  `<Placemark>${formatNameElement(name)}<Point><coordinates>${lon},${lat}</coordinates></Point></Placemark>`;
const toFeature = ({ name, lat, lon }) => ({
  properties: { name },
  geometry: { type: 'Point', coordinates: [lon, lat] },
});
const toFrenchRow = ({ name, lat, lon }) => ({
  Nom: name,
  Latitude: String(lat).replace('.', ','),
  Longitude: String(lon).replace('.', ','),
});

const isValidPoint = ({ name, lat, lon }) => name !== '' && Math.abs(lat) <= 90 && Math.abs(lon) <= 180;

const expectValidResult = async (bytes) => {
  const { status, points = [] } = await parseRouteContent(bytes, { crs: 'EPSG:2154' });

  expect(['imported', 'needsLayer', 'needsMapping', 'rejected']).toContain(status);
  expect(points.filter((point) => !isValidPoint(point))).toEqual([]);
};

const expectValidShapes = async (bytes) => {
  const layers = await readShapeLayers(readerAdapters, [createSourceFile('lines.dat', bytes)], {
    maxVertexCount: 1000,
  }).catch((error) => (error instanceof RouteRejectionError ? [] : Promise.reject(error)));
  const values = layers.flatMap(({ features }) => features.flatMap(({ geometry }) => geometry.coordinates.flat(3)));

  expect(values.filter((value) => !(Math.abs(value) <= 180))).toEqual([]);
};

/** Usually mutates one entry of an archive, since a mutation of its compressed bytes rarely reaches a parser. */
const mutateFile = (bytes, random) => {
  const isArchive = Buffer.from(bytes).indexOf('PK') === 0;
  if (!isArchive || random() < 0.2) return mutateBytes(bytes, random);
  const entries = unzipSync(bytes, { filter: ({ originalSize }) => originalSize > 0 });
  const entryNames = Object.keys(entries);
  const entryName = entryNames[Math.floor(random() * entryNames.length)];
  return zipSync({ ...entries, [entryName]: mutateBytes(entries[entryName], random) }, { level: 0 });
};

it.each([
  ['CSV', (points) => Papa.unparse(points)],
  ['French CSV', (points) => Papa.unparse(points.map(toFrenchRow), { delimiter: ';' })],
  ['GPX', (points) => `<gpx>${points.map(formatWaypoint).join('')}</gpx>`],
  ['KML', (points) => `<kml>${points.map(formatPlacemark).join('')}</kml>`],
  ['GeoJSON', (points) => JSON.stringify({ type: 'FeatureCollection', features: points.map(toFeature) })],
])('round-trips points through %s', async (_format, serializePoints) => {
  await fc.assert(
    fc.asyncProperty(fc.array(pointArbitrary, { minLength: 1, maxLength: 5 }), async (points) => {
      expect(await parseRouteContent(serializePoints(points))).toMatchObject({ points, skippedRows: [] });
    }),
    { numRuns: 50 },
  );
});

it('returns a valid result for arbitrary bytes', async () => {
  const prefixArbitrary = fc.constantFrom('', '<gpx>', '{"features":[', 'lat,lon\n', 'PK\x03\x04');

  await fc.assert(
    fc.asyncProperty(prefixArbitrary, fc.uint8Array({ maxLength: 100, size: 'max' }), (prefix, bytes) =>
      expectValidResult(Buffer.concat([Buffer.from(prefix), bytes])),
    ),
  );
});

it('returns a valid result for mutated fixtures', async () => {
  const fixtures = listRouteFixtures().map(readRouteFixture);
  const random = createRandom(1);

  for (let index = 0; index < MUTATION_COUNT; index += 1) {
    const bytes = mutateFile(fixtures[index % fixtures.length], random);
    await expectValidResult(bytes);
    await expectValidShapes(bytes);
  }
});
