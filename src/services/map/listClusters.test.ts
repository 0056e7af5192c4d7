import { GOOD_FIX } from '@test/fakes/createFakeLocation';
import { createTestServices } from '@test/support/createTestServices';
import { ALL_MARKERS, insertGeotaggedPhotos } from '@test/support/mapRecords';
import { createSavedPhoto, insertMission } from '@test/support/records';
import { computeRegionBounds, MAX_MAP_ZOOM } from '@/utils/mapRegion';
import { projectToMercator, unprojectFromMercator } from '@/utils/mercator';
import { listClusters } from './listClusters';
import { computeExpansionRegion, computeFittedRegion } from './mapFraming';
import { findMapExtent, hasMapContent } from './positionQueries';

const VIEW_SIZE = { width: 390, height: 630 };
const METRES_PER_DEGREE = 111_195;

let services;

beforeEach(async () => {
  services = await createTestServices();
});

const offsetNorth = (distanceM) => ({ lat: GOOD_FIX.lat + distanceM / METRES_PER_DEGREE, lon: GOOD_FIX.lon });

const listRegionClusters = (region, filter = {}) =>
  listClusters(services.database, {
    bounds: computeRegionBounds(region, VIEW_SIZE, 0),
    zoom: region.zoom,
    filter: { ...ALL_MARKERS, ...filter },
  });

const listClustersAtZoom = (zoom, filter?) => listRegionClusters({ ...projectToMercator(GOOD_FIX), zoom }, filter);

describe('listClusters', () => {
  it.each(['trashed', 'deleted'])('omits a %s photo', (status) => {
    insertGeotaggedPhotos(services, [{ status }]);

    expect(listClustersAtZoom(15)).toEqual([]);
  });

  it.each(['done', 'inaccessible', 'notFound'])('keeps the %s status of a point among its photos', (visitOutcome) => {
    insertMission(services, { points: [{ visited: true, visitOutcome }] });
    insertGeotaggedPhotos(services, [3, -4, 6].map(offsetNorth));

    expect(listClustersAtZoom(18)).toMatchObject([{ pointCount: 1, photoCount: 3, pointStatus: visitOutcome }]);
  });

  it('keeps the position of a point among its photos', () => {
    insertMission(services);
    insertGeotaggedPhotos(services, [8, 9, 10].map(offsetNorth));

    expect(listClustersAtZoom(18)).toMatchObject([projectToMercator(GOOD_FIX)]);
  });

  it('counts the points left to visit, and gives the worst outcome of the others', () => {
    insertMission(services, { points: [{ visited: true }, {}, { visited: true, visitOutcome: 'notFound' }] });

    expect(listClustersAtZoom(10)).toMatchObject([
      { pointCount: 3, pendingPointCount: 1, pointStatus: 'notFound', pointName: null },
    ]);
  });

  it('omits the points and the photos of an archived mission', () => {
    const { mission } = insertMission(services, { isArchived: true });
    insertGeotaggedPhotos(services, [{ missionId: mission.id }, { missionId: null }]);

    expect(listClustersAtZoom(10)).toMatchObject([{ pointCount: 0, photoCount: 1 }]);
  });

  it('counts the points that have a defect', () => {
    insertMission(services, { points: [{}, {}, {}] });
    services.connection.run('update missionPoints set defectCount = "order"');

    expect(listClustersAtZoom(10)).toMatchObject([{ pointCount: 3, defectPointCount: 2 }]);
  });

  it('keeps only the points and the photos of one mission', () => {
    const missionId = "mission ' or true";
    insertMission(services, { id: missionId, points: [{ name: 'CH-01' }] });
    insertMission(services);
    insertGeotaggedPhotos(services, [{ missionId }, { missionId: null }]);

    expect(listClustersAtZoom(10, { missionId })).toMatchObject([{ pointName: 'CH-01', pointCount: 1, photoCount: 1 }]);
  });

  it.each([
    [['photos'], [{ photoCount: 1, pointCount: 0 }]],
    [['pendingPoints'], [{ photoCount: 0, pointCount: 2 }]],
    [['visitedPoints'], [{ photoCount: 0, pointCount: 1 }]],
    [[], []],
  ])('counts only the layers %j', (markerLayers, expected) => {
    insertMission(services, { points: [{}, {}, { visited: true }] });
    insertGeotaggedPhotos(services, [{}]);

    expect(listClustersAtZoom(10, { markerLayers })).toMatchObject(expected);
  });
});

describe('map extent', () => {
  it('is empty when the only photo has no fix', async () => {
    await createSavedPhoto(services, { fix: null });

    expect(findMapExtent(services.database, ALL_MARKERS)).toBeNull();
    expect(hasMapContent(services.database, ALL_MARKERS)).toBe(false);
  });

  it('crosses the antimeridian when that is narrower', () => {
    insertGeotaggedPhotos(services, [{ lon: 179.99 }, { lon: -179.97 }]);

    const region = computeFittedRegion(findMapExtent(services.database, ALL_MARKERS), VIEW_SIZE);

    expect(unprojectFromMercator(region).lon).toBeCloseTo(-179.99, 5);
    expect(listRegionClusters(region)).toHaveLength(2);
  });
});

describe('computeExpansionRegion', () => {
  const expandClusterAtZoom = (zoom) => computeExpansionRegion(listClustersAtZoom(zoom)[0], zoom, VIEW_SIZE);

  it('splits two photos 100 m apart in one step', () => {
    insertGeotaggedPhotos(services, [0, 100].map(offsetNorth));

    expect(listRegionClusters(expandClusterAtZoom(8))).toHaveLength(2);
  });

  it('is null for photos that are too close to split', () => {
    insertGeotaggedPhotos(services, [0, 2].map(offsetNorth));

    expect(expandClusterAtZoom(8)).toBeNull();
  });

  it('is null for a point with photos taken around it', () => {
    insertMission(services);
    insertGeotaggedPhotos(services, [-7, 8].map(offsetNorth));

    expect(expandClusterAtZoom(15)).toBeNull();
  });

  it('is null for any cluster at the maximum zoom', () => {
    insertGeotaggedPhotos(services, [0, 100].map(offsetNorth));

    expect(computeExpansionRegion(listClustersAtZoom(8)[0], MAX_MAP_ZOOM, VIEW_SIZE)).toBeNull();
  });
});
