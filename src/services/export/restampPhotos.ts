import { and, count, eq, sql, type SQL } from 'drizzle-orm';
import isDeepEqual from 'fast-deep-equal';
import type { Services } from '@/services/createServices';
import { commitBulkWrite } from '@/services/database/commitBulkWrite';
import { photos } from '@/services/database/schema';
import { findMission } from '@/services/missions/missionQueries';
import { readStampOptions } from '@/services/settings/readStampOptions';
import type { ExportScope } from '@/types/export.types';
import type { Photo } from '@/types/photo.types';
import type { Database } from '@/types/storage.types';
import { buildExportCondition } from './exportQueries';

/** Photos whose stamps have the same settings and mission. */
interface StampGroup {
  photoCount: number;
  condition: SQL | undefined;
  currentValues: Pick<Photo, 'missionName' | 'stampOptions'>;
}

const hasOriginal = eq(photos.originalState, 'present');
const nextStampRevision = sql`${photos.stampRevision} + 1`;

/** Makes the render queue draw the photos that match `condition` again, with the same stamp. */
export const invalidateStamps = (database: Database, condition: SQL | undefined): void => {
  database.update(photos).set({ stampRevision: nextStampRevision }).where(condition).run();
};

const listOutdatedGroups = (database: Database, scope: ExportScope): StampGroup[] => {
  const isInScope = and(buildExportCondition(scope), hasOriginal);
  const { missionId, missionName, stampOptions } = photos;
  return database
    .select({ missionId, missionName, stampOptions, photoCount: count() })
    .from(photos)
    .where(isInScope)
    .groupBy(missionId, missionName, stampOptions)
    .all()
    .flatMap(({ photoCount, ...group }) => {
      const currentValues = {
        missionName: findMission(database, group.missionId)?.name ?? group.missionName,
        stampOptions: readStampOptions(database, group),
      };
      if (isDeepEqual(group, { ...group, ...currentValues })) return [];
      const hasMission = sql`${missionId} is ${group.missionId} and ${missionName} is ${group.missionName}`;
      return { photoCount, currentValues, condition: and(isInScope, hasMission, eq(stampOptions, group.stampOptions)) };
    });
};

/** Counts the photos whose stamp has an earlier language, setting or mission name. */
export const countOutdatedStamps = (database: Database, scope: ExportScope): number =>
  listOutdatedGroups(database, scope).reduce((sum, { photoCount }) => sum + photoCount, 0);

/** Gives the current settings and mission name to the stamps that differ. Those photos are then not yet exported. */
export const restampPhotos = (services: Services, scope: ExportScope): Promise<void> => {
  const { database } = services;
  const editValues = { stampRevision: nextStampRevision, editedAt: Date.now(), exportedAt: null };
  const statements = listOutdatedGroups(database, scope).map(({ condition, currentValues }) =>
    database
      .update(photos)
      .set({ ...currentValues, ...editValues })
      .where(condition),
  );
  return commitBulkWrite(services, 'photos', statements);
};
