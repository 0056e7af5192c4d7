import { sql } from 'drizzle-orm';
import type { Services } from '@/services/createServices';
import { selectValues } from '@/services/database/selectValues';
import { PHOTOS_DIRECTORY } from '@/services/photos/photoFiles';
import type { IndexFile } from '@/types/backup.types';
import type { ExternalDirectory } from '@/types/externalStorage.types';
import type { Database } from '@/types/storage.types';
import { listIndexFiles } from '../backupLayout';
import { withAttachedIndex, withDatabaseFile } from '../indexDatabase';
import { copyRows, type BatchCallback } from '../mergeSql';
import { rethrowLocalFailure } from '../rethrowLocalFailure';
import { assertIndexRowsValid } from '../validateIndex';
import { loadManifest } from './loadManifest';

const COPIED_TABLE_NAMES = ['missions', 'missionPoints', 'pointVisits', 'surveys', 'photos'];

const excludeIndexedPhotos = (indexDatabase: Database, photoIds: string[]): string[] =>
  selectValues(
    indexDatabase,
    sql`select value from json_each(${JSON.stringify(photoIds)}) where value not in (select id from main.photos)`,
  );

const listUnindexedPhotoIds = async (
  indexDatabase: Database,
  directory: ExternalDirectory,
  onBatchEnd: BatchCallback,
): Promise<string[]> => {
  const photoIds: string[] = [];
  const shards = directory.listEntries().directories.get(PHOTOS_DIRECTORY)?.listEntries().directories;
  for (const shard of shards?.values() ?? []) {
    photoIds.push(...excludeIndexedPhotos(indexDatabase, [...shard.listEntries().directories.keys()]));
    await onBatchEnd();
  }
  return photoIds;
};

/** Copies the rows that only the attached manifest has, and records them as deleted. */
const copyDeletedRows = (transaction: Database): void => {
  // The visit of a point that still exists has been replaced or unticked since.
  transaction.run(sql`delete from backup.pointVisits where pointId in (select id from main.missionPoints)`);
  copyRows(transaction, 'backup', 'templateVersions', sql`target.id is null`);
  for (const tableName of COPIED_TABLE_NAMES) {
    const table = sql.identifier(tableName);
    transaction.run(sql`
      insert into main.deletedRows select ${tableName}, id, versionVector from backup.${table}
      where id not in (select id from main.${table})`);
    copyRows(transaction, 'backup', tableName, sql`target.id is null`);
  }
  copyRows(transaction, 'backup', 'voiceNotes', sql`target.id is null`);
  transaction.run(sql`insert into main.backupFiles select * from backup.backupFiles`);
};

/**
 * A version 1 manifest omits the photos that were deleted before it, although their files stay on the drive. This finds
 * their rows in the manifests that precede `latestManifest`, and adds them to its index as deleted.
 */
export const addDeletedPhotos = async (
  services: Services,
  indexDatabase: Database,
  { directory, latestManifest }: { directory: ExternalDirectory; latestManifest: IndexFile },
  onBatchEnd: BatchCallback,
): Promise<void> => {
  const manifests = listIndexFiles(directory).filter(
    ({ sequenceNumber }) => sequenceNumber < latestManifest.sequenceNumber,
  );
  let photoIds = manifests.length > 0 ? await listUnindexedPhotoIds(indexDatabase, directory, onBatchEnd) : [];

  for (const { file } of manifests) {
    if (photoIds.length === 0) return;
    const includedIds = new Set(photoIds);
    const path = services.temporaryFiles.createStagingPath();
    try {
      await withDatabaseFile(services, path, async ({ database }) => {
        await loadManifest(database, await file.readBytes(), onBatchEnd, (photoId) => includedIds.has(photoId));
        await assertIndexRowsValid(database, onBatchEnd);
      });
      const copyManifestRows = (): Promise<void> => Promise.resolve(indexDatabase.transaction(copyDeletedRows));
      await withAttachedIndex(services, path, copyManifestRows, indexDatabase);
    } catch (error) {
      // A damaged manifest is skipped, since an earlier one may have the same photos.
      await rethrowLocalFailure(services, error);
    } finally {
      services.fileStorage.deleteFile(path);
    }
    photoIds = excludeIndexedPhotos(indexDatabase, photoIds);
  }
};
