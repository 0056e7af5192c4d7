import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { createTestServices } from '@test/support/createTestServices';
import { insertMission } from '@test/support/records';
import { CancellationError } from '@/utils/errors';
import { yieldToEventLoop } from '@/utils/scheduling';
import { commitBulkWrite } from './commitBulkWrite';
import { buildBulkUpdate } from './jsonRows';
import { missionPoints, missions } from './schema';

const SQL_FRAGMENTS = ["'", "''", '"', ';', '--', '/*', '\\', '?', '$&', '\n', 'é', '🚧', ' commit'];
const textArbitrary = fc.string({ unit: fc.constantFrom(...SQL_FRAGMENTS) });

let services;
let mission;
let points;

beforeEach(async () => {
  services = await createTestServices();
  ({ mission, points } = insertMission(services, { name: 'North' }));
});

const buildRenaming = (name) => services.database.update(missions).set({ name }).where(eq(missions.id, mission.id));
const readName = () => services.database.select().from(missions).all()[0].name;

it.each([
  ['a builder', buildRenaming],
  ['JSON rows', (name) => buildBulkUpdate('missions', [{ id: mission.id, name }])],
])('stores any text of %s as text', (_source, buildStatement) =>
  fc.assert(
    fc.asyncProperty(textArbitrary, async (name) => {
      await commitBulkWrite(services, 'missions', [buildStatement(name)]);

      expect(readName()).toBe(name);
    }),
    { seed: 2027, numRuns: 50 },
  ),
);

it('refreshes the points that it affects', async () => {
  await commitBulkWrite(services, 'missions', [
    buildBulkUpdate('missionPoints', [{ id: points[0].id, listedLat: 12.5 }]),
  ]);

  expect(services.database.select().from(missionPoints).all()).toMatchObject([{ lat: 12.5, isStale: false }]);
});

it('emits its topic and that of the points', async () => {
  const topics = [];
  services.changes.subscribe((topic) => topics.push(topic));
  await commitBulkWrite(services, 'photos', [buildRenaming('South')]);

  expect(topics).toEqual(['photos', 'missions']);
});

it('waits for a background job', async () => {
  const nameDuringJob = services.photoFileLock.runExclusively(async () => {
    await yieldToEventLoop();
    return readName();
  });
  await commitBulkWrite(services, 'missions', [buildRenaming('South')]);

  expect([await nameDuringJob, readName()]).toEqual(['North', 'South']);
});

it('writes nothing if it is cancelled while it waits for a background job', async () => {
  const controller = new AbortController();
  void services.photoFileLock.runExclusively(() => controller.abort());

  await expect(
    commitBulkWrite(services, 'missions', [buildRenaming('South')], { signal: controller.signal }),
  ).rejects.toThrow(CancellationError);
  expect(readName()).toBe('North');
});

it('calls onCommitStart before it writes', async () => {
  const onCommitStart = jest.fn(readName);
  await commitBulkWrite(services, 'missions', [buildRenaming('South')], { onCommitStart });

  expect(onCommitStart).toHaveReturnedWith('North');
});

it('emits its topic after a rollback', async () => {
  const topics = [];
  services.changes.subscribe((topic) => topics.push(topic));

  await expect(commitBulkWrite(services, 'missions', [buildRenaming(null)])).rejects.toThrow('NOT NULL');
  expect(topics).toEqual(['missions']);
});
