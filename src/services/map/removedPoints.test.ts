import { createTestServices } from '@test/support/createTestServices';
import { insertMission } from '@test/support/records';
import { MERCATOR_WORLD_SIZE } from '@/utils/mercator';
import { listClusterMembers } from './listClusterMembers';
import { listGridCells } from './positionQueries';
import { searchMapPoints } from './searchMapPoints';

const FILTER = { markerLayers: ['pendingPoints', 'visitedPoints'], missionId: null };
const WORLD_BOUNDS = { minX: 0, maxX: MERCATOR_WORLD_SIZE - 1, minY: 0, maxY: MERCATOR_WORLD_SIZE - 1, offsetX: 0 };

describe('a point that was removed from the list', () => {
  let database;

  beforeEach(async () => {
    const services = await createTestServices();
    insertMission(services, { points: [{ isRemovedFromList: true }, { isRemovedFromList: true, visited: true }] });
    database = services.database;
  });

  it('has a marker only if it is visited', () => {
    expect(listGridCells(database, FILTER, WORLD_BOUNDS, MERCATOR_WORLD_SIZE)).toMatchObject([
      { pointCount: 1, pendingPointCount: 0 },
    ]);
  });

  it('is in a cluster’s card only if it is visited', () => {
    const { points } = listClusterMembers(database, { memberBounds: [WORLD_BOUNDS], filter: FILTER });

    expect(points).toMatchObject([{ name: 'P-002' }]);
  });

  it('is found by the search only if it is visited', () => {
    expect(searchMapPoints(database, { searchText: 'P-00', missionId: null })).toMatchObject([{ name: 'P-002' }]);
  });
});
