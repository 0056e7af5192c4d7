import fc from 'fast-check';
import { createTestServices } from '@test/support/createTestServices';
import { insertMission } from '@test/support/records';
import { findMissionSummary } from './missionQueries';
import { getPoint } from './pointQueries';
import { EMPTY_VISIT, recordVisit, writeVisit } from './pointVisits';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

it('keeps a mission completed exactly while all its points are visited', () => {
  const changeArbitrary = fc.tuple(fc.nat(2), fc.constantFrom('done', 'inaccessible', 'notFound', null));

  fc.assert(
    fc.property(fc.array(changeArbitrary), (changes) => {
      const { mission, points } = insertMission(services, { points: [{}, {}, {}] });
      for (const [index, outcome] of changes) {
        if (outcome) recordVisit(services, points[index].id, outcome);
        else writeVisit(services, points[index].id, EMPTY_VISIT);
      }

      const visitedCount = [...new Map(changes).values()].filter(Boolean).length;
      expect(findMissionSummary(services.database, mission.id)).toMatchObject({
        visitedCount,
        status: visitedCount === 3 ? 'completed' : 'open',
      });
    }),
    { numRuns: 60 },
  );
});

it('keeps the visit time when the outcome is corrected', () => {
  const { points } = insertMission(services, { points: [{ visited: true, visitedAt: 1000 }] });
  recordVisit(services, points[0].id, 'inaccessible', ' Locked gate ');

  expect(getPoint(services.database, points[0].id)).toMatchObject({
    visitedAt: 1000,
    visitOutcome: 'inaccessible',
    visitComment: 'Locked gate',
  });
});
