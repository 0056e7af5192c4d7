import { count, eq, max } from 'drizzle-orm';
import type { Services } from '@/services/createServices';
import { commitWrite } from '@/services/database/commitWrite';
import { isInList } from '@/services/database/conditions';
import { buildBulkUpdate } from '@/services/database/jsonRows';
import { missionPoints, photos } from '@/services/database/schema';
import { editPhoto } from '@/services/photos/editPhoto';
import type { Coordinates } from '@/types/geo.types';
import type { MissionPoint } from '@/types/mission.types';
import type { Database } from '@/types/storage.types';
import { nameSchema } from './missionInputs';
import { getPoint } from './pointQueries';
import { assertPointCount, buildPointRow, buildPointSearchText, deletePointRows } from './pointRows';

/** Appends an unvisited point to the route, which reopens a completed mission, and returns its id. */
export const appendPoint = (
  services: Services,
  missionId: string,
  name: string,
  { lat, lon, accuracyM }: Coordinates & { accuracyM?: number },
): string =>
  commitWrite(services, 'missions', (transaction) => {
    const [route] = transaction
      .select({ pointCount: count(), lastOrder: max(missionPoints.order) })
      .from(missionPoints)
      .where(eq(missionPoints.missionId, missionId))
      .all();
    assertPointCount((route?.pointCount ?? 0) + 1);
    const row = buildPointRow(
      { name: nameSchema.parse(name), lat, lon, importedAttributes: {} },
      { missionId, order: (route?.lastOrder ?? -1) + 1, origin: 'site' },
    );
    transaction
      .insert(missionPoints)
      .values({ ...row, siteAccuracyM: accuracyM, hasUnexportedChange: true })
      .run();
    return row.id;
  });

/**
 * Stores the new name of each of `points`. Their photos are stamped with it, and so exported again. Runs inside
 * `commitWrite`.
 */
export const writePointNames = (
  transaction: Database,
  points: Pick<MissionPoint, 'id' | 'name' | 'importedAttributes'>[],
): void => {
  if (points.length === 0) return;
  const updates = points.map((point) => ({
    id: point.id,
    name: point.name,
    searchText: buildPointSearchText(point),
    hasUnexportedChange: true,
    isStale: true,
  }));
  transaction.run(buildBulkUpdate('missionPoints', updates));

  const pointIds = points.map(({ id }) => id);
  const pointPhotos = transaction
    .select({ id: photos.id, pointName: missionPoints.name })
    .from(photos)
    .innerJoin(missionPoints, eq(missionPoints.id, photos.pointId))
    .where(isInList(photos.pointId, pointIds))
    .all();
  for (const photo of pointPhotos) editPhoto(transaction, photo, { pointName: photo.pointName });
};

export const renamePoint = (services: Services, pointId: string, typedName: string): void =>
  commitWrite(services, 'photos', (transaction) => {
    const point = getPoint(transaction, pointId);
    const name = nameSchema.parse(typedName);
    if (name !== point.name) writePointNames(transaction, [{ ...point, name }]);
  });

/** Its photos and their values stay in the library, and are exported again, since their names can use its columns. */
export const deletePoint = (services: Services, pointId: string): void =>
  commitWrite(services, 'missions', (transaction) => {
    transaction.update(photos).set({ exportedAt: null }).where(eq(photos.pointId, pointId)).run();
    deletePointRows(transaction, eq(missionPoints.id, pointId));
  });
