import { eq } from 'drizzle-orm';
import { v4 as createUuid } from 'uuid';
import type { Services } from '@/services/createServices';
import { commitWrite } from '@/services/database/commitWrite';
import { buildBulkInsert } from '@/services/database/jsonRows';
import { missionPoints, missions } from '@/services/database/schema';
import type { RoutePoint } from '@/types/routeImport.types';
import { nameSchema } from './missionInputs';
import { assertPointCount, buildPointRow, deletePointRows } from './pointRows';

type MissionSettings = Partial<Omit<typeof missions.$inferInsert, 'id' | 'name' | 'createdAt' | 'versionVector'>>;

interface NewMission extends MissionSettings {
  name: string;
  points?: RoutePoint[];
}

/** Stores a mission and its points in one transaction, and returns its id. */
export const createMission = (services: Services, { name, points = [], ...settings }: NewMission): string => {
  assertPointCount(points.length);
  const missionId = createUuid();
  const pointRows = points.map((point, order) => buildPointRow(point, { missionId, order, origin: 'list' }));
  commitWrite(services, 'missions', (transaction) => {
    transaction
      .insert(missions)
      .values({
        ...settings,
        sourceFile: settings.sourceFile ?? '',
        id: missionId,
        name: nameSchema.parse(name),
        createdAt: Date.now(),
      })
      .run();
    transaction.run(buildBulkInsert('missionPoints', pointRows));
  });
  return missionId;
};

/** Existing surveys keep their template when `templateId` changes. */
export const updateMission = (services: Services, missionId: string, settings: MissionSettings): void => {
  commitWrite(services, 'missions', (transaction) =>
    transaction.update(missions).set(settings).where(eq(missions.id, missionId)).run(),
  );
};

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
export const deleteMission = (services: Services, missionId: string): void =>
  commitWrite(services, 'missions', (transaction) => {
    deletePointRows(transaction, eq(missionPoints.missionId, missionId));
    transaction.delete(missions).where(eq(missions.id, missionId)).run();
  });
