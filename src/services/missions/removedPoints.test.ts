import { GOOD_FIX } from '@test/fakes/createFakeLocation';
import { createTestServices } from '@test/support/createTestServices';
import { insertMission } from '@test/support/records';
import { findMissionSummary } from './missionQueries';
import { findNextPoint, listNearbyPoints, snapToCell } from './nearbyPoints';
import { countPointsByFilter } from './pointFilters';
import { findReachedPoint } from './pointProximity';
import { recordVisit } from './pointVisits';
import { readChecklist } from './readChecklist';

describe('an unvisited point that was removed from the list', () => {
  let services, mission, points;

  beforeEach(async () => {
    services = await createTestServices();
    const removedPoint = { isRemovedFromList: true, lat: GOOD_FIX.lat, lon: GOOD_FIX.lon };
    ({ mission, points } = insertMission(services, { points: [removedPoint, { visited: true }] }));
  });

  it('is listed under All, and not under To visit', async () => {
    const checklist = await readChecklist(services.database, mission.id);

    expect(countPointsByFilter(checklist.points)).toMatchObject({ toVisit: 0, all: 2 });
  });

  it('does not keep the mission open', () => {
    expect(findMissionSummary(services.database, mission.id)).toMatchObject({
      status: 'completed',
      visitedCount: 1,
      pointCount: 1,
    });
  });

  it('counts in the progress once it is visited', () => {
    recordVisit(services, points[0].id, 'done');

    expect(findMissionSummary(services.database, mission.id)).toMatchObject({ visitedCount: 2, pointCount: 2 });
  });

  it('is not the next point', () => {
    expect(findNextPoint(services, points[1].id)).toBeNull();
  });

  it('is not suggested on arrival', () => {
    const nearbyPoints = listNearbyPoints(services, snapToCell(GOOD_FIX));

    expect(findReachedPoint(GOOD_FIX, nearbyPoints, { selectedPointId: null, currentMissionId: null })).toBeNull();
  });
});
