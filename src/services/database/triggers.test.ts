import { eq } from 'drizzle-orm';
import { createTestServices } from '@test/support/createTestServices';
import { insertMission } from '@test/support/records';
import { missionPoints, missions, replica, rowChanges } from './schema';
import { readRevision } from './versionedTables';

let database, pointId;

beforeEach(async () => {
  ({ database } = await createTestServices());
  pointId = insertMission({ database }).points[0].id;
});

const updatePoint = (values) => database.update(missionPoints).set(values).run();
const readVersionVector = () => database.select().from(missionPoints).all()[0].versionVector;

it('gives an edited row the revision of the edit in this replica', () => {
  const [{ id: replicaId }] = database.select().from(replica).all();
  const expectedRevision = readRevision(database) + 1;

  updatePoint({ name: 'P-100' });

  expect(readVersionVector()).toEqual({ created: 1, [replicaId]: expectedRevision });
});

it.each([
  ['an equal value', { name: 'P-001' }],
  ['a derived column', { photoCount: 3 }],
])('records no change for a write of %s', (_description, values) => {
  const expectedRevision = readRevision(database);

  updatePoint(values);

  expect([readRevision(database), readVersionVector()]).toEqual([expectedRevision, { created: 1 }]);
});

it('keeps the version that a statement sets', () => {
  updatePoint({ name: 'P-100', versionVector: { created: 1, rOther: 7 } });

  expect(readVersionVector()).toEqual({ created: 1, rOther: 7 });
});

it('logs only the latest change of a row, which can be a cascaded deletion', () => {
  database.delete(missions).run();

  expect(database.select().from(rowChanges).where(eq(rowChanges.rowKey, pointId)).all()).toMatchObject([
    { tableName: 'missionPoints', isDeleted: true },
  ]);
});
