import { sql } from 'drizzle-orm';
import { readPhotoFileSets } from '@/services/backupIndex/photoFileSets';
import { getDriveExpectation } from '@/services/backupIndex/verifyFiles';
import { isInList } from '@/services/database/conditions';
import { selectValues } from '@/services/database/selectValues';
import type { PhotoFileSet } from '@/types/backup.types';
import type { Database } from '@/types/storage.types';

export interface FileSetPair {
  backupSet: PhotoFileSet;
  /** Undefined if the phone does not have the photo. */
  phoneSet: PhotoFileSet | undefined;
  /** True if the backup's row already has the hash that the original is expected to have. */
  hasRowHash: boolean;
}

/**
 * Returns the files of each of `photoIds` on both sides, with one digest for their original. That is the phone's, unless
 * it has none or measured it after a recovery, when the file may already have been damaged.
 */
export const readFileSetPairs = (database: Database, photoIds: string[], phoneIds = photoIds): FileSetPair[] => {
  const phoneSets = new Map(readPhotoFileSets(database, 'main', phoneIds).map((fileSet) => [fileSet.photoId, fileSet]));
  const trustedIds = new Set(
    selectValues(
      database,
      sql`select id as value from main.photos
        where ${isInList(sql`id`, [...phoneSets.keys()])} and originalSha256 is not null and versionVector ->> 'created'`,
    ),
  );

  return readPhotoFileSets(database, 'backup', photoIds).map((backupSet) => {
    const phoneSet = phoneSets.get(backupSet.photoId);
    const isTrusted = phoneSet !== undefined && trustedIds.has(backupSet.photoId);
    const rowDigest = isTrusted ? phoneSet.files[0].rowDigest : getDriveExpectation(backupSet.files[0]);
    const hasRowHash = rowDigest.sha256 !== null && rowDigest.sha256 === backupSet.files[0].rowDigest.sha256;
    backupSet.files[0].rowDigest = rowDigest;
    if (phoneSet) phoneSet.files[0].rowDigest = rowDigest;
    return { backupSet, phoneSet, hasRowHash };
  });
};
