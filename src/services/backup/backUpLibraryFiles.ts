import { sql } from 'drizzle-orm';
import { createDirectoryCache, getPhotoSegments } from '@/services/backupIndex/backupLayout';
import { forEachRowBatch } from '@/services/backupIndex/mergeSql';
import {
  createDamageReport,
  isSourceFile,
  readPhotoFileSets,
  reportDamagedFiles,
} from '@/services/backupIndex/photoFileSets';
import { getDriveExpectation } from '@/services/backupIndex/verifyFiles';
import type { Services } from '@/services/createServices';
import { countRows } from '@/services/database/selectValues';
import { readIntactOriginal } from '@/services/photos/originalIntegrity';
import { getPhotoDirectory, ORIGINAL_FILE_NAME } from '@/services/photos/photoFiles';
import { getPhoto } from '@/services/photos/photoQueries';
import type { BackupResult, PhotoFileSet } from '@/types/backup.types';
import type { ExternalDirectory } from '@/types/externalStorage.types';
import type { OriginalState } from '@/types/photo.types';
import type { Database } from '@/types/storage.types';
import type { ProgressReporter } from '@/utils/createProgressReporter';
import { backUpPhotoFiles } from './backUpPhotoFiles';
import { readLastBackup } from './backupStatus';
import { listRecordedPhotos, type RecordedPhoto } from './listRecordedPhotos';

const RECORDS_PER_INSERT = 200;

type FileBackupResult = Omit<BackupResult, 'photoCount' | 'newerRowCount'>;

type FileRecord = [photoId: string, fileName: string, sizeBytes: number, sha256: string];

const insertFileRecords = (database: Database, records: FileRecord[]): void => {
  if (records.length === 0) return;
  database.run(sql`
    insert or replace into backup.backupFiles (photoId, fileName, sizeBytes, sha256)
    select value ->> 0, value ->> 1, value ->> 2, value ->> 3
    from json_each(${JSON.stringify(records)})`);
};

/** Copies the files that the drive lacks for each photo of the phone, and records their digests in the attached index. */
export const backUpLibraryFiles = async (
  services: Services,
  indexDatabase: Database,
  directory: ExternalDirectory,
  reportProgress: ProgressReporter,
): Promise<FileBackupResult> => {
  const { database, fileStorage } = services;
  const directoryCache = createDirectoryCache(directory);
  const previouslyDamagedIds = new Set((await readLastBackup(services))?.damagedPhotoIds);
  const result = { copiedBytes: 0, repairableCount: 0, absentImageCount: 0, damage: createDamageReport() };

  /** Resolves to whether the original is intact, and flags the photo if it is not. */
  const verifyOriginal = async (photoId: string): Promise<boolean> =>
    (await readIntactOriginal(services, getPhoto(database, photoId))) !== null;

  const isUnchanged = ([photoId, phoneState, hasEveryRecord, fileNames, sizes]: RecordedPhoto): boolean => {
    if (!hasEveryRecord || phoneState === 'damaged' || previouslyDamagedIds.has(photoId)) return false;
    const originalSize = fileStorage.getFileSize(`${getPhotoDirectory(photoId)}/${ORIGINAL_FILE_NAME}`);
    if (phoneState === 'present' && originalSize !== sizes[fileNames.indexOf(ORIGINAL_FILE_NAME)]) return false;
    const copies = directoryCache.findDirectory(getPhotoSegments(photoId))?.listEntries().files;
    return fileNames.every((fileName, index) => copies?.get(fileName)?.getSize() === sizes[index]);
  };

  const backUpPhoto = async ({ photoId, files }: PhotoFileSet, phoneState: OriginalState): Promise<FileRecord[]> => {
    const original = files[0];
    const phoneSize = fileStorage.getFileSize(original.path);
    const hasExpectedSize = phoneSize === (getDriveExpectation(original).sizeBytes ?? phoneSize);
    const needsVerification = phoneState === 'damaged' || (phoneState === 'present' && !hasExpectedSize);
    const isDamaged = needsVerification && !(await verifyOriginal(photoId));

    const photoDirectory = directoryCache.ensureDirectory(getPhotoSegments(photoId));
    const { verifiedFiles, copiedFiles, missingFiles } = await backUpPhotoFiles(
      services,
      files,
      photoDirectory,
      isDamaged || previouslyDamagedIds.has(photoId) ? 'content' : 'size',
    );

    const isOriginalMissing = missingFiles.includes(original);
    const isOnAnotherDrive = isOriginalMissing && phoneState === 'freed' && original.copyDigest === null;
    if (isOriginalMissing && phoneState === 'present') await verifyOriginal(photoId);
    if (isOnAnotherDrive) result.absentImageCount += 1;
    if (isDamaged && !isOriginalMissing) result.repairableCount += 1;
    const damagedFiles = missingFiles.filter((file) => isSourceFile(file) && !(isOnAnotherDrive && file === original));
    reportDamagedFiles(result.damage, indexDatabase, photoId, damagedFiles);
    for (const { sizeBytes } of copiedFiles) result.copiedBytes += sizeBytes;
    return [...verifiedFiles, ...copiedFiles].map(({ fileName, sizeBytes, sha256 }) => [
      photoId,
      fileName,
      sizeBytes,
      sha256,
    ]);
  };

  const photoCount = countRows(database, sql`main.photos`);
  let processedCount = 0;
  const onBatchEnd = (): Promise<void> => reportProgress(processedCount / photoCount);
  await forEachRowBatch(database, 'main.photos', onBatchEnd, async (isInBatch) => {
    const statesById = new Map<string, OriginalState>();
    for (const recordedPhoto of listRecordedPhotos(database, isInBatch)) {
      const [photoId, phoneState] = recordedPhoto;
      if (isUnchanged(recordedPhoto)) processedCount += 1;
      else statesById.set(photoId, phoneState);
      await onBatchEnd();
    }
    if (statesById.size === 0) return;

    const records: FileRecord[] = [];
    for (const fileSet of readPhotoFileSets(database, 'backup', [...statesById.keys()])) {
      records.push(...(await backUpPhoto(fileSet, statesById.get(fileSet.photoId) ?? 'present')));
      if (records.length >= RECORDS_PER_INSERT) insertFileRecords(database, records.splice(0));
      processedCount += 1;
      await onBatchEnd();
    }
    insertFileRecords(database, records);
  });
  return result;
};
