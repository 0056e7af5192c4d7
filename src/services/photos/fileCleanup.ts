import type { CoreServices } from '@/services/createServices';
import { listRevisionPaths } from './photoFiles';
import { findPhoto, findPhotoDraft, findVoiceNote } from './photoQueries';

// Each operation deletes only its own kinds, because the other may have written a file that it has not committed yet.
const FILE_KINDS_BY_OPERATION = { render: ['stamped', 'thumbnail'], voice: ['voice'] } as const;

type RevisingOperation = keyof typeof FILE_KINDS_BY_OPERATION;

/** Deletes the files of `operation` that no row refers to: superseded revisions and uncommitted writes. */
export const deleteUnreferencedFiles = (
  { database, fileStorage }: CoreServices,
  operation: RevisingOperation,
  photoId: string,
): void => {
  const photo = findPhoto(database, photoId);
  // Recovery may yet adopt the files of a photo that has no row.
  if (!photo) return;

  const referencedPaths =
    operation === 'render'
      ? [photo.stampedPath, photo.thumbnailPath]
      : [findVoiceNote(database, photoId)?.path, findPhotoDraft(database, photoId)?.voiceNote?.path];
  for (const path of listRevisionPaths(fileStorage, photoId, FILE_KINDS_BY_OPERATION[operation])) {
    if (!referencedPaths.includes(path)) fileStorage.deleteFile(path);
  }
};

/**
 * Precedes any write that can leave a file unreferenced. Unless `completeCleanup` follows, the next launch cleans up
 * this photo, so it never has to list the directories of the whole library.
 */
export const scheduleCleanup = (
  { fileStorage, temporaryFiles }: CoreServices,
  operation: RevisingOperation,
  photoId: string,
): void => {
  const entryPath = temporaryFiles.getJournalPath(operation, photoId);
  if (fileStorage.getFileSize(entryPath) === null) fileStorage.writeFile(entryPath, '');
};

export const completeCleanup = (services: CoreServices, operation: RevisingOperation, photoId: string): void => {
  try {
    deleteUnreferencedFiles(services, operation, photoId);
    services.fileStorage.deleteFile(services.temporaryFiles.getJournalPath(operation, photoId));
  } catch {
    // The journal entry remains, so the next launch retries. A committed operation must not be reported as failed.
  }
};
