import { GOOD_FIX } from '@test/fakes/createFakeLocation';
import { createTestServices } from '@test/support/createTestServices';
import { insertSpans } from '@test/support/mapRecords';
import { insertMission } from '@test/support/records';
import { computeGreatCircleDistance, computeInitialBearing } from '@/utils/geodesy';
import { buildSpanLayer, findMapSpan, MAX_SPAN_COUNT } from './spanLayer';

let services;
let points;

beforeEach(async () => {
  services = await createTestServices();
  ({ points } = insertMission(services, { points: [{}, {}] }));
});

const listDrawnSpans = async (missionId = null) =>
  (await buildSpanLayer(services.database, missionId)).spanIds.map((id) => findMapSpan(services.database, id));

it('joins two points', async () => {
  await insertSpans(services, points[0].id, [{ targetPointId: points[1].id }]);

  expect(await listDrawnSpans()).toMatchObject([
    { originName: 'P-001', targetName: 'P-002', geometry: { coordinates: points.map(({ lat, lon }) => [lon, lat]) } },
  ]);
});

it('reaches a label by its length and azimuth', async () => {
  await insertSpans(services, points[0].id, [{ targetLabel: 'Façade' }]);

  const [lon, lat] = (await listDrawnSpans())[0].geometry.coordinates[1];
  expect(computeGreatCircleDistance(GOOD_FIX, { lat, lon })).toBeCloseTo(38);
  expect(computeInitialBearing(GOOD_FIX, { lat, lon })).toBeCloseTo(44);
});

it.each([{ lengthM: null }, { azimuthRef: 'magnetic' }])('omits a span to a label with %j', async (values) => {
  await insertSpans(services, points[0].id, [values]);

  expect(await listDrawnSpans()).toEqual([]);
});

it('omits the spans of another mission', async () => {
  await insertSpans(services, points[0].id, [{}]);

  expect(await listDrawnSpans(insertMission(services).mission.id)).toEqual([]);
});

it('lists the span ids in the order of the features', async () => {
  await insertSpans(services, points[0].id, [{ lengthM: 10 }, { lengthM: null }, { lengthM: 30 }]);

  const { features } = JSON.parse((await buildSpanLayer(services.database, null)).geojson);
  expect(features.map(({ geometry }) => geometry.coordinates[1][1])).toEqual(
    (await listDrawnSpans()).map(({ geometry }) => expect.closeTo(geometry.coordinates[1][1], 6)),
  );
});

it('omits the oldest span past the limit', async () => {
  await insertSpans(services, points[0].id, [{}]);
  const [oldestSpan] = await listDrawnSpans();
  await insertSpans(services, points[1].id, Array(MAX_SPAN_COUNT).fill({}));

  const { spanIds, isTruncated } = await buildSpanLayer(services.database, null);

  expect(isTruncated).toBe(true);
  expect(spanIds).toHaveLength(MAX_SPAN_COUNT);
  expect(spanIds).not.toContain(oldestSpan.id);
});
