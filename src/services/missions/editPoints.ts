import { count, eq, max } from 'drizzle-orm';
import type { Services } from '@/services/createServices';
import { commitWrite } from '@/services/database/commitWrite';
import { missionPoints, photos } from '@/services/database/schema';
import { editPhoto } from '@/services/photos/editPhoto';
import type { Coordinates } from '@/types/geo.types';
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

/** The point's photos are stamped with the new name, and so exported again. Runs inside `commitWrite`. */
export const writePointName = (transaction: Database, pointId: string, name: string): void => {
  const point = getPoint(transaction, pointId);
  if (name === point.name) return;
  transaction
    .update(missionPoints)
    .set({ name, searchText: buildPointSearchText({ ...point, name }), hasUnexportedChange: true, isStale: true })
    .where(eq(missionPoints.id, pointId))
    .run();
  const pointPhotos = transaction.select({ id: photos.id }).from(photos).where(eq(photos.pointId, pointId)).all();
  for (const photo of pointPhotos) editPhoto(transaction, photo, { pointName: name });
};

export const renamePoint = (services: Services, pointId: string, typedName: string): void =>
  commitWrite(services, 'photos', (transaction) => writePointName(transaction, pointId, nameSchema.parse(typedName)));

/** Its photos and their values stay in the library. */
export const deletePoint = (services: Services, pointId: string): void =>
  commitWrite(services, 'missions', (transaction) => deletePointRows(transaction, eq(missionPoints.id, pointId)));
