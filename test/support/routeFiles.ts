import '@/polyfills';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseRouteBytes } from './parseRouteBytes';

const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures/routes');

/** The points of every `poles` fixture. */
export const POLES = [
  { name: '0747699', lat: 45.777222, lon: 3.087025 },
  { name: 'E000757/63041', lat: 45.781034, lon: 3.092518 },
  { name: 'Armoire Cœur-d’Îlot, n°1', lat: 47.218371, lon: -1.553621 },
];

export const listRouteFixtures = () => readdirSync(FIXTURE_DIRECTORY).sort();

export const readRouteFixture = (fileName) => new Uint8Array(readFileSync(path.join(FIXTURE_DIRECTORY, fileName)));

/** Parses text or bytes under a file name that does not reveal the format. */
export const parseRouteContent = (content, options = {}) =>
  parseRouteBytes({ fileName: 'route.dat', bytes: new Uint8Array(Buffer.from(content)), ...options });

/** Parses as a user who confirms the suggested mapping. */
export const parseAndConfirm = async (content, options = {}) => {
  const { columnMapping, suggestedCrs } = await parseRouteContent(content, options);
  return parseRouteContent(content, { ...options, columnMapping, crs: suggestedCrs });
};

/** Matches a point whose coordinates are equal to `decimalCount` decimals. */
export const matchPoint = ({ lat, lon, ...values }, decimalCount = 7) => ({
  ...values,
  lat: expect.closeTo(lat, decimalCount),
  lon: expect.closeTo(lon, decimalCount),
});
