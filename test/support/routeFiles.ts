import '@/polyfills';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseRouteFile } from '@/services/routeImport/parseRouteFile';

const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures/routes');

export const listRouteFixtures = () => readdirSync(FIXTURE_DIRECTORY).sort();

export const readRouteFixture = (fileName) => new Uint8Array(readFileSync(path.join(FIXTURE_DIRECTORY, fileName)));

/** Parses text or bytes under a file name that does not reveal the format. */
export const parseRouteContent = (content, options = {}) =>
  parseRouteFile({ fileName: 'route.dat', bytes: new Uint8Array(Buffer.from(content)), ...options });
