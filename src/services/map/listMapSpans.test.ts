import { GOOD_FIX } from '@test/fakes/createFakeLocation';
import { createTestServices } from '@test/support/createTestServices';
import { insertSpans } from '@test/support/mapRecords';
import { insertMission } from '@test/support/records';
import { computeGreatCircleDistance, computeInitialBearing } from '@/utils/geodesy';
import { listMapSpans } from './listMapSpans';

let services;
let points;

beforeEach(async () => {
  services = await createTestServices();
  ({ points } = insertMission(services, { points: [{}, {}] }));
});

it('joins two points', async () => {
  await insertSpans(services, points[0].id, [{ targetPointId: points[1].id }]);

  expect(listMapSpans(services.database, null)).toMatchObject([
    { originName: 'P-001', targetName: 'P-002', geometry: { coordinates: points.map(({ lat, lon }) => [lon, lat]) } },
  ]);
});

it('reaches a label by its length and azimuth', async () => {
  await insertSpans(services, points[0].id, [{ targetLabel: 'Façade' }]);

  const [lon, lat] = listMapSpans(services.database, null)[0].geometry.coordinates[1];
  expect(computeGreatCircleDistance(GOOD_FIX, { lat, lon })).toBeCloseTo(38, 0);
  expect(computeInitialBearing(GOOD_FIX, { lat, lon })).toBeCloseTo(44, 0);
});

it.each([{ lengthM: null }, { azimuthRef: 'magnetic' }])('omits a span to a label with %j', async (values) => {
  await insertSpans(services, points[0].id, [values]);

  expect(listMapSpans(services.database, null)).toEqual([]);
});

it('omits the spans of another mission', async () => {
  await insertSpans(services, points[0].id, [{}]);

  expect(listMapSpans(services.database, insertMission(services).mission.id)).toEqual([]);
});
