import { millisecondsInDay } from 'date-fns/constants';
import { and, eq } from 'drizzle-orm';
import type { Services } from '@/services/createServices';
import { photos, voiceNotes } from '@/services/database/schema';
import { applyPhotoDraft } from '@/services/surveys/applyDraft';
import { getPhotoDirectory } from '@/services/photos/photoFiles';
import { computeExpiryTime } from '@/services/photos/trash';
import { assertFreeSpace } from '@/services/storage/freeSpace';
import type { PhotoRestoreJob, PhotoRows, RestorableFile, RestoreResult } from '@/types/backup.types';
import type { Photo } from '@/types/photo.types';
import type { Database, FileStorage } from '@/types/storage.types';
import { includesImage, includesPath } from './photoPaths';

const MIN_REMAINING_TRASH_DAYS = 3;

/** Resolves to false if this file alone is unreadable. Rejects if the phone is full or the drive is disconnected. */
const stageFile = async (
  fileStorage: FileStorage,
  { source, fileName, sizeBytes }: RestorableFile,
  stagingDirectory: string,
): Promise<boolean> => {
  const stagingPath = `${stagingDirectory}/${fileName}`;
  const [copy] = await Promise.allSettled([source.copyToStorage(stagingPath)]);
  if (copy.status === 'fulfilled' && fileStorage.getFileSize(stagingPath) === sizeBytes) return true;

  fileStorage.deleteFile(stagingPath);
  await assertFreeSpace(fileStorage, sizeBytes);
  if (source.getSize() !== sizeBytes) throw new Error(`Source is no longer available: fileName=${fileName}`);
  return false;
};

const isPurgeImminent = (database: Database, { trashedAt }: Photo): boolean =>
  trashedAt !== null && trashedAt < computeExpiryTime(database) + MIN_REMAINING_TRASH_DAYS * millisecondsInDay;

const buildRestoredRow = (database: Database, photo: Photo, files: RestorableFile[]): Photo => {
  const hasRenderFiles = includesPath(files, photo.stampedPath) && includesPath(files, photo.thumbnailPath);
  const needsRender = !hasRenderFiles && includesPath(files, photo.originalPath);
  return {
    ...photo,
    renderedRevision: needsRender ? 0 : photo.renderedRevision,
    trashedAt: isPurgeImminent(database, photo) ? Date.now() : photo.trashedAt,
  };
};

const insertPhotoRows = (transaction: Database, { photo, voiceNote, draft }: PhotoRows): void => {
  // Replaces the placeholder, or the row of a deleted photo that the render queue has not removed yet.
  transaction
    .delete(photos)
    .where(and(eq(photos.id, photo.id), eq(photos.status, 'deleted')))
    .run();
  transaction.insert(photos).values(photo).run();
  if (voiceNote) transaction.insert(voiceNotes).values(voiceNote).run();
  if (draft) applyPhotoDraft(transaction, { photo, draft });
};

/**
 * A `deleted` row stands in for the photo while its directory moves. After an interruption, the render queue removes
 * both. Without that row, start-up recovery would insert one that has no note, which no restore overwrites.
 */
const addStagedPhoto = async (
  { database, fileStorage }: Services,
  rows: PhotoRows,
  stagingDirectory: string,
): Promise<void> => {
  const photoDirectory = getPhotoDirectory(rows.photo.id);
  const placeholderRows: PhotoRows = { photo: { ...rows.photo, status: 'deleted' }, voiceNote: null, draft: null };
  database.transaction((transaction) => insertPhotoRows(transaction, placeholderRows));
  fileStorage.deleteDirectory(photoDirectory);
  await fileStorage.moveDirectory(stagingDirectory, photoDirectory);
  database.transaction((transaction) => insertPhotoRows(transaction, rows));
};

const repairPhotoFiles = async (fileStorage: FileStorage, photoId: string, stagingDirectory: string): Promise<void> => {
  for (const fileName of fileStorage.listDirectory(stagingDirectory)) {
    const targetPath = `${getPhotoDirectory(photoId)}/${fileName}`;
    fileStorage.deleteFile(targetPath);
    await fileStorage.moveFile(`${stagingDirectory}/${fileName}`, targetPath);
  }
};

/** Copies the job's files to a staging directory, so that `photos/` only ever receives complete files. */
export const runPhotoRestoreJob = async (
  services: Services,
  { rows, isNewPhoto, files }: PhotoRestoreJob,
): Promise<RestoreResult> => {
  const { database, fileStorage, temporaryFiles } = services;
  const { photo } = rows;
  const stagingDirectory = temporaryFiles.createStagingPath();
  const stagedFiles: RestorableFile[] = [];
  const result: RestoreResult = { photoCount: 0, damagedFiles: [] };

  try {
    for (const file of files) {
      if (await stageFile(fileStorage, file, stagingDirectory)) stagedFiles.push(file);
      else result.damagedFiles.push({ photo, fileName: file.fileName });
    }
    if (!isNewPhoto) {
      await repairPhotoFiles(fileStorage, photo.id, stagingDirectory);
    } else if (includesImage(stagedFiles, photo)) {
      const restoredRows = { ...rows, photo: buildRestoredRow(database, photo, stagedFiles) };
      await addStagedPhoto(services, restoredRows, stagingDirectory);
      result.photoCount = 1;
    }
    return result;
  } finally {
    fileStorage.deleteDirectory(stagingDirectory);
  }
};
