import { GOOD_FIX } from '@test/fakes/createFakeLocation';
import { projectToMercator } from '@/utils/mercator';
import { selectMapFile } from './mapFileCoverage';
import { projectDeclaredBounds } from './tileCoverage';

const MAP_FILES = [
  { id: 'region', tileSize: 512, minZoom: 0, maxZoom: 14, coverage: [projectDeclaredBounds([2, 45, 4, 47])] },
  {
    id: 'orthophoto',
    tileSize: 256,
    minZoom: 16,
    maxZoom: 19,
    coverage: [projectDeclaredBounds([3.08, 45.77, 3.09, 45.78])],
  },
];

it.each([
  ['the most detailed file', GOOD_FIX.lon, 18, null, 'orthophoto'],
  ['a file past its last level', GOOD_FIX.lon, 20, 'region', 'region'],
  ['no file below its first level', GOOD_FIX.lon, 15, 'orthophoto', 'region'],
  ['a file under the centre over one at the edge', 3.0905, 18, null, 'region'],
  ['the preferred file while it is in view', 3.0905, 18, 'orthophoto', 'orthophoto'],
  ['another file once the preferred one is out of view', 3.5, 18, 'orthophoto', 'region'],
  ['nothing outside every file', 5, 18, null, undefined],
])('selects %s', (_name, lon, zoom, preferredId, expectedId) => {
  const region = { ...projectToMercator({ lat: GOOD_FIX.lat, lon }), zoom };

  expect(selectMapFile(MAP_FILES, region, { width: 390, height: 630 }, preferredId)?.id).toBe(expectedId);
});
