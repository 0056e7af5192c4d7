import { count, eq, max, sql } from 'drizzle-orm';
import type { Services } from '@/services/createServices';
import { commitWrite } from '@/services/database/commitWrite';
import { missionPoints, photos } from '@/services/database/schema';
import type { Coordinates } from '@/types/geo.types';
import { nameSchema } from './missionInputs';
import { getPoint } from './pointQueries';
import { assertPointCount, buildPointDeletion, buildPointRenaming, buildPointRow } from './pointRows';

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

export const renamePoint = (services: Services, pointId: string, typedName: string): void =>
  commitWrite(services, 'photos', (transaction) => {
    const point = getPoint(transaction, pointId);
    const name = nameSchema.parse(typedName);
    if (name === point.name) return;
    for (const statement of buildPointRenaming(transaction, point.missionId, [{ ...point, name }])) {
      transaction.run(statement);
    }
  });

/** Its photos and their values stay in the library, and are exported again, since their names can use its columns. */
export const deletePoint = (services: Services, pointId: string): void =>
  commitWrite(services, 'missions', (transaction) => {
    const { missionId } = getPoint(transaction, pointId);
    transaction.update(photos).set({ exportedAt: null }).where(eq(photos.pointId, pointId)).run();
    for (const statement of buildPointDeletion(eq(missionPoints.id, pointId))) transaction.run(statement);
    // Any changed point makes the next export list the whole mission, from which this one is then absent.
    transaction.run(sql`update missionPoints set hasUnexportedChange = true
      where id = (select id from missionPoints where missionId = ${missionId} limit 1)`);
  });
