import fc from 'fast-check';
import { createTestServices } from '@test/support/createTestServices';
import { ALL_MARKERS, insertGeotaggedPhotos, sumProperty } from '@test/support/mapRecords';
import { insertMission } from '@test/support/records';
import { missions, photos } from '@/services/database/schema';
import { computeRegionBounds, computeViewOffset, MAX_MAP_ZOOM, MIN_MAP_ZOOM, panRegion } from '@/utils/mapRegion';
import { MERCATOR_WORLD_SIZE, unprojectFromMercator } from '@/utils/mercator';
import { listClusterMembers } from './listClusterMembers';
import { listClusters } from './listClusters';

const VIEW_SIZE = { width: 600, height: 700 };
const ZOOM_LEVELS = Array.from({ length: MAX_MAP_ZOOM - MIN_MAP_ZOOM + 1 }, (_, index) => MIN_MAP_ZOOM + index);

// The narrow range makes dense groups around the centre. The wide one reaches outside the view.
const offsetArbitrary = fc.oneof(fc.integer({ min: -60, max: 60 }), fc.integer({ min: -450, max: 450 }));
const mercatorArbitrary = fc.integer({ min: 0, max: MERCATOR_WORLD_SIZE - 1 });
const regionArbitrary = fc.record({
  // 0 and MERCATOR_WORLD_SIZE are the antimeridian.
  mercatorX: fc.oneof(mercatorArbitrary, fc.constantFrom(0, MERCATOR_WORLD_SIZE, -MERCATOR_WORLD_SIZE)),
  mercatorY: mercatorArbitrary,
  zoom: fc.integer({ min: MIN_MAP_ZOOM * 10, max: MAX_MAP_ZOOM * 10 }).map((tenths) => tenths / 10),
});
const sceneArbitrary = fc.record({
  region: regionArbitrary,
  photoOffsets: fc.array(fc.record({ x: offsetArbitrary, y: offsetArbitrary }), { minLength: 5, maxLength: 20 }),
  pointOffsets: fc.array(fc.record({ x: offsetArbitrary, y: offsetArbitrary, visited: fc.boolean() })),
});

let services;

beforeAll(async () => {
  services = await createTestServices();
});

const assertForScenes = (checkScene) =>
  fc.assert(
    fc.property(sceneArbitrary, ({ region, photoOffsets, pointOffsets }) => {
      const toRecord = ({ x, y, ...values }) => ({ ...values, ...unprojectFromMercator(panRegion(region, { x, y })) });
      services.database.delete(photos).run();
      services.database.delete(missions).run();
      const photoRows = insertGeotaggedPhotos(services, photoOffsets.map(toRecord));
      const { points } = insertMission(services, { points: pointOffsets.map(toRecord) });
      checkScene({ region, photoRows, points });
    }),
    { numRuns: 30 },
  );

const listViewClusters = (region) =>
  listClusters(services.database, {
    bounds: computeRegionBounds(region, VIEW_SIZE, 0),
    zoom: region.zoom,
    filter: ALL_MARKERS,
  });

const filterInView = (rows, region) =>
  rows.filter((row) => {
    const { x, y } = computeViewOffset(region, row);
    return Math.abs(x) <= VIEW_SIZE.width / 2 && Math.abs(y) <= VIEW_SIZE.height / 2;
  });

it('has counts that add up to the markers in view at every zoom, across the antimeridian too', () => {
  assertForScenes(({ region: sceneRegion, photoRows, points }) => {
    for (const zoom of [sceneRegion.zoom, ...ZOOM_LEVELS]) {
      const region = { ...sceneRegion, zoom };
      const clusters = listViewClusters(region);
      const pointsInView = filterInView(points, region);

      expect(sumProperty(clusters, 'photoCount')).toBe(filterInView(photoRows, region).length);
      expect(sumProperty(clusters, 'pointCount')).toBe(pointsInView.length);
      expect(sumProperty(clusters, 'pendingPointCount')).toBe(pointsInView.filter(({ visited }) => !visited).length);
    }
  });
});

it('never overlaps two 56 dp touch targets', () => {
  assertForScenes(({ region }) => {
    const clusters = listViewClusters(region);
    const offsets = clusters.map((cluster) => computeViewOffset(region, cluster));
    const gapsDp = offsets.flatMap((first, index) =>
      offsets.slice(index + 1).map((second) => Math.max(Math.abs(first.x - second.x), Math.abs(first.y - second.y))),
    );

    expect(Math.min(...gapsDp)).toBeGreaterThan(55.999);
  });
});

it('lists exactly the members that each cluster counts', () => {
  assertForScenes(({ region }) => {
    for (const { memberBounds, photoCount, pointCount } of listViewClusters(region)) {
      const members = listClusterMembers(services.database, { memberBounds, filter: ALL_MARKERS });

      expect([members.photos.length, members.points.length]).toEqual([photoCount, pointCount]);
    }
  });
});
