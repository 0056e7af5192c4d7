import fc from 'fast-check';
import { createTestServices } from '@test/support/createTestServices';
import { insertMission } from '@test/support/records';
import { findMissionSummary } from './missionQueries';
import { getPoint } from './pointQueries';
import { editVisitComment, listPointVisits, recordVisit } from './pointVisits';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

it('keeps a mission completed exactly while all its points are visited', () => {
  const changeArbitrary = fc.tuple(fc.nat(2), fc.constantFrom('done', 'inaccessible', 'notFound', null));

  fc.assert(
    fc.property(fc.array(changeArbitrary), (changes) => {
      const { mission, points } = insertMission(services, { points: [{}, {}, {}] });
      for (const [index, outcome] of changes) recordVisit(services, points[index].id, outcome);

      const visitedCount = [...new Map(changes).values()].filter(Boolean).length;
      expect(findMissionSummary(services.database, mission.id)).toMatchObject({
        visitedCount,
        status: visitedCount === 3 ? 'completed' : 'open',
      });
    }),
    { numRuns: 60 },
  );
});

it('keeps the visit time when the comment is corrected', () => {
  const { points } = insertMission(services, { points: [{ visited: true, visitedAt: 1000 }] });
  editVisitComment(services, listPointVisits(services.database, points[0].id)[0].id, ' Locked gate ');

  expect(getPoint(services.database, points[0].id)).toMatchObject({
    visitedAt: 1000,
    visitComment: 'Locked gate',
  });
});
