import { getPhotoSegments, type DirectoryCache } from '@/services/backupIndex/backupLayout';
import { isFullSizeImage } from '@/services/backupIndex/photoFileSets';
import { stageDriveFile, verifyPhoneFile } from '@/services/backupIndex/verifyFiles';
import type { Services } from '@/services/createServices';
import { getPhotoDirectory } from '@/services/photos/photoFiles';
import type { MeasuredDigest, PhotoFile } from '@/types/backup.types';
import type { OriginalState } from '@/types/photo.types';
import { isCopied, type PlannedRow } from './plannedRows';
import type { FileSetPair } from './readFileSetPairs';

export interface PhotoJob extends FileSetPair {
  row: PlannedRow;
  /** True if the user has included the photo's freed images. */
  includesFreedImages: boolean;
}

export interface StagedPhoto {
  row: PlannedRow;
  hasDirectory: boolean;
  /** Intact copies from the drive, of the files that the phone lacks or has damaged. */
  stagedFiles: PhotoFile[];
  /** Intact on neither side. */
  missingFiles: PhotoFile[];
  /** False if the row that wins has no stamped JPEG, or if it is missing. */
  hasStampedFile: boolean;
  originalState: OriginalState;
  originalDigest: MeasuredDigest | null;
  /** True if the backup's row is copied, and describes the files as they now are. */
  isAsInBackup: boolean;
}

/** A deleted photo that the user has asked for comes with its images, if this drive has them. */
const isFreedAfterRestore = ({ row, backupSet, phoneSet, includesFreedImages }: PhotoJob): boolean =>
  (phoneSet ?? backupSet).originalState === 'freed' &&
  !includesFreedImages &&
  (row.groupKey === null || backupSet.files[0].copyDigest === null);

/** Copies to `stagingDirectory` the files that the photo's winning row needs. A file that is intact is never copied. */
export const stagePhotoFiles = async (
  services: Services,
  directoryCache: DirectoryCache,
  job: PhotoJob,
  stagingDirectory: string,
): Promise<StagedPhoto> => {
  const { row, backupSet, phoneSet } = job;
  const isFreed = isFreedAfterRestore(job);
  const { files } = isCopied(row) ? backupSet : (phoneSet ?? backupSet);
  const neededFiles = files.filter((file) => !(isFreed && isFullSizeImage(file)));
  const hasDirectory =
    phoneSet !== undefined || services.fileStorage.listDirectory(getPhotoDirectory(row.rowKey)).length > 0;

  const digests = new Map<PhotoFile, MeasuredDigest | null>();
  if (hasDirectory) for (const file of neededFiles) digests.set(file, await verifyPhoneFile(services, file));

  const absentFiles = neededFiles.filter((file) => !digests.get(file));
  const driveDirectory =
    absentFiles.length > 0 ? directoryCache.findDirectory(getPhotoSegments(row.rowKey)) : undefined;
  const copies = driveDirectory?.listEntries().files;
  for (const file of absentFiles) {
    // A copy that an interrupted backup has left can be verified only if the row has its hash.
    const copy = file.copyDigest || file.rowDigest.sha256 ? copies?.get(file.fileName) : undefined;
    if (copy) digests.set(file, await stageDriveFile(services, file, copy, stagingDirectory));
  }

  const missingFiles = absentFiles.filter((file) => !digests.get(file));
  const originalDigest = digests.get(files[0]) ?? null;
  const verifiedState = originalDigest ? 'present' : 'damaged';
  return {
    row,
    hasDirectory,
    stagedFiles: absentFiles.filter((file) => digests.get(file)),
    missingFiles,
    hasStampedFile: files.some((file) => file.kind === 'stamped' && !missingFiles.includes(file)),
    originalState: isFreed ? 'freed' : verifiedState,
    originalDigest,
    isAsInBackup:
      isCopied(row) && backupSet.originalState === 'present' && !isFreed && missingFiles.length === 0 && job.hasRowHash,
  };
};

/** Flushes the staged files and moves them into `photos/`, which therefore receives only complete files. */
export const installPhotoFiles = async (
  { fileStorage }: Services,
  { row, hasDirectory, stagedFiles }: StagedPhoto,
  stagingDirectory: string,
): Promise<void> => {
  if (stagedFiles.length === 0) return;
  const photoDirectory = getPhotoDirectory(row.rowKey);
  await fileStorage.syncPaths([
    ...stagedFiles.map(({ fileName }) => `${stagingDirectory}/${fileName}`),
    stagingDirectory,
  ]);
  if (!hasDirectory) {
    // The source would end up inside an empty directory of that name.
    fileStorage.deleteDirectory(photoDirectory);
    return fileStorage.moveDirectory(stagingDirectory, photoDirectory);
  }
  for (const { fileName, path } of stagedFiles) {
    fileStorage.deleteFile(path);
    await fileStorage.moveFile(`${stagingDirectory}/${fileName}`, path);
  }
  await fileStorage.syncPaths([photoDirectory]);
};
