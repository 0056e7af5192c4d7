import { v4 as createUuid } from 'uuid';
import type { CoreServices } from '@/services/createServices';
import { isInList } from '@/services/database/conditions';
import { photos } from '@/services/database/schema';
import { createProgressReporter } from '@/utils/createProgressReporter';
import { deleteUnreferencedFiles } from './fileCleanup';
import { getPhotoDirectory } from './photoFiles';

/** The photos whose files and rows one transaction of a restore or of Free up space changes. */
interface PhotoBatch {
  /** Photos that have no directory yet. */
  addedPhotoIds: string[];
  changedPhotoIds: string[];
}

/** Makes the files agree with the rows, whether or not the batch has committed. */
const cleanUpBatch = async (services: CoreServices, { addedPhotoIds, changedPhotoIds }: PhotoBatch): Promise<void> => {
  const { database, fileStorage } = services;
  const { id, originalState, originalPath, stampedPath } = photos;
  const rows = database
    .select({ id, originalState, originalPath, stampedPath })
    .from(photos)
    .where(isInList(id, [...addedPhotoIds, ...changedPhotoIds]))
    .all();

  const committedIds = new Set(rows.map((row) => row.id));
  for (const photoId of addedPhotoIds) {
    if (!committedIds.has(photoId)) fileStorage.deleteDirectory(getPhotoDirectory(photoId));
  }
  const reportProgress = createProgressReporter({});
  for (const row of rows.filter((candidate) => changedPhotoIds.includes(candidate.id))) {
    deleteUnreferencedFiles(services, 'render', row.id);
    deleteUnreferencedFiles(services, 'voice', row.id);
    if (row.originalState === 'freed') {
      for (const path of [row.originalPath, row.stampedPath]) if (path !== null) fileStorage.deleteFile(path);
    }
    await reportProgress(1);
  }
};

/** Runs `writeBatch`, then deletes the files that no row needs. After a kill, the next launch does the latter. */
export const runPhotoBatch = async (
  services: CoreServices,
  batch: PhotoBatch,
  writeBatch: () => Promise<void> | void,
): Promise<void> => {
  const { fileStorage, temporaryFiles } = services;
  const entryPath = temporaryFiles.getJournalPath('batch', createUuid());
  await temporaryFiles.writeFileAtomically(entryPath, new TextEncoder().encode(JSON.stringify(batch)));
  let isCommitted = false;
  try {
    await writeBatch();
    isCommitted = true;
  } finally {
    await cleanUpBatch(services, isCommitted ? { ...batch, addedPhotoIds: [] } : batch);
    fileStorage.deleteFile(entryPath);
  }
};

export const replayPhotoBatch = async (services: CoreServices, entryPath: string): Promise<void> => {
  const text = new TextDecoder().decode(await services.fileStorage.readFile(entryPath));
  // A power loss can empty the entry. Recovery then gives the directories rows, which a restore replaces.
  if (text.endsWith('}')) await cleanUpBatch(services, JSON.parse(text) as PhotoBatch);
};
