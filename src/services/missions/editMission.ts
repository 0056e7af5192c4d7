import { eq } from 'drizzle-orm';
import { v4 as createUuid } from 'uuid';
import type { Services } from '@/services/createServices';
import { commitBulkWrite } from '@/services/database/commitBulkWrite';
import { commitWrite } from '@/services/database/commitWrite';
import { buildBulkInsert } from '@/services/database/jsonRows';
import { missionPoints, missions } from '@/services/database/schema';
import type { RoutePoint } from '@/types/routeImport.types';
import type { TaskControl } from '@/types/task.types';
import { createProgressReporter, SHORT_YIELD_INTERVAL_MS } from '@/utils/createProgressReporter';
import { mapInBatches } from '@/utils/mapInBatches';
import { nameSchema } from './missionInputs';
import { assertPointCount, buildPointDeletion, buildPointRow } from './pointRows';

type MissionSettings = Partial<Omit<typeof missions.$inferInsert, 'id' | 'name' | 'createdAt' | 'versionVector'>>;

interface NewMission extends MissionSettings {
  name: string;
  points?: RoutePoint[];
}

/** Stores a mission and its points in one transaction, and resolves to its id. */
export const createMission = async (
  services: Services,
  { name, points = [], sourceFile = '', ...settings }: NewMission,
  control: Partial<TaskControl> = {},
): Promise<string> => {
  assertPointCount(points.length);
  const missionId = createUuid();
  const row = { ...settings, id: missionId, name: nameSchema.parse(name), sourceFile, createdAt: Date.now() };
  const pointInserts = await mapInBatches(
    [...points.entries()],
    (batch) => {
      const rows = batch.map(([order, point]) => buildPointRow(point, { missionId, order, origin: 'list' }));
      return [buildBulkInsert('missionPoints', rows)];
    },
    createProgressReporter(control, SHORT_YIELD_INTERVAL_MS),
  );
  const missionInsert = services.database.insert(missions).values(row);
  await commitBulkWrite(services, 'missions', [missionInsert, ...pointInserts], control);
  return missionId;
};

export const updateMission = (
  services: Services,
  missionId: string,
  settings: Omit<MissionSettings, 'templateId'>,
): void => {
  commitWrite(services, 'missions', (transaction) =>
    transaction.update(missions).set(settings).where(eq(missions.id, missionId)).run(),
  );
};

/** Existing surveys keep their template. The completeness of every point is derived again. */
export const setMissionTemplate = (services: Services, missionId: string, templateId: string | null): Promise<void> =>
  commitBulkWrite(services, 'missions', [
    services.database.update(missions).set({ templateId }).where(eq(missions.id, missionId)),
  ]);

/** Existing photos keep the `missionName` on their stamp, so none is rendered or exported again. */
export const renameMission = (services: Services, missionId: string, name: string): void => {
  commitWrite(services, 'missions', (transaction) =>
    transaction
      .update(missions)
      .set({ name: nameSchema.parse(name) })
      .where(eq(missions.id, missionId))
      .run(),
  );
};

/** Its photos and their values stay in the library. */
export const deleteMission = (services: Services, missionId: string): Promise<void> =>
  commitBulkWrite(services, 'missions', [
    ...buildPointDeletion(eq(missionPoints.missionId, missionId)),
    services.database.delete(missions).where(eq(missions.id, missionId)),
  ]);
