import { and, eq, sql } from 'drizzle-orm';
import { deliveredFiles, photos } from '@/services/database/schema';
import { previewPhotoNames, removeNumberSuffix } from '@/services/fileNames/reservePhotoNames';
import type { ExportScope } from '@/types/export.types';
import type { Mission } from '@/types/mission.types';
import type { Database } from '@/types/storage.types';
import { getArchivePath } from './archive/photoEntries';
import { buildExportCondition, buildRecipientCondition, buildSubsetCondition } from './exportQueries';

type DeliveredPhoto = [photoId: string, exportedAt: number | null, path: string];

/** Returns the delivered photos outside `scope` whose name can have changed, oldest first. */
const listCandidates = (database: Database, scope: ExportScope, missions: Mission[]): DeliveredPhoto[] => {
  const isInSubset = buildSubsetCondition(scope);
  if (!isInSubset) return [];
  const deliveredPhotos = sql`${photos} cross join ${deliveredFiles} on ${and(
    buildExportCondition({ kind: 'library' }),
    sql`(${isInSubset}) is not true`,
    eq(deliveredFiles.photoId, photos.id),
    eq(deliveredFiles.kind, 'image'),
    sql`+${deliveredFiles.missionId} = coalesce(${photos.missionId}, '')`,
    buildRecipientCondition(scope, missions),
  )}`;
  const editedPhotos = sql`${deliveredPhotos} where ${buildSubsetCondition({ kind: 'notExported' })}`;
  // With `or` in place of `union`, the query would read every photo.
  return database.values(sql`
    select id, exportedAt, path from ${deliveredPhotos} where id in (
      select id from ${editedPhotos}
      union all select photoId from deliveredFiles where instr(path, '--')
      union all select id from photos where pointId in (
        select pointId from photos where ${buildExportCondition(scope)}
        union all select pointId from ${editedPhotos}
      )
    ) order by +createdAt, id`);
};

/**
 * Lists the delivered photos outside `scope` that an edit has renamed, or that have lost or gained the unsuffixed name
 * of their step. They are sent again, since another photo could otherwise overwrite the office's only copy. `missions`
 * are those that the export lists.
 */
export const listResentPhotoIds = async (
  database: Database,
  scope: ExportScope,
  missions: Mission[],
  yieldIfBusy: () => Promise<void>,
): Promise<string[]> => {
  await yieldIfBusy();
  const candidates = listCandidates(database, scope, missions);
  await yieldIfBusy();
  const candidateIds = candidates.map(([photoId]) => photoId);
  const getName = await previewPhotoNames(database, candidateIds, yieldIfBusy);
  return candidates.flatMap(([photoId, exportedAt, path]) => {
    const newPath = getArchivePath(getName(photoId), 'image');
    const hasSameStem = removeNumberSuffix(newPath) === removeNumberSuffix(path);
    return newPath !== path && (exportedAt === null || hasSameStem) ? photoId : [];
  });
};
