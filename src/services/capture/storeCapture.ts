import { and, desc, eq, ne } from 'drizzle-orm';
import type { Services } from '@/services/createServices';
import { photoDrafts, photos } from '@/services/database/schema';
import { listDraftEntries } from '@/services/drafts/draftQueries';
import { buildPhotoRow } from '@/services/photos/buildPhotoRow';
import { CAPTURE_FILE_NAME, getPhotoDirectory, ORIGINAL_FILE_NAME } from '@/services/photos/photoFiles';
import { markPhotosTrashed } from '@/services/photos/trash';
import { formatTemplateInputs } from '@/services/templates/templateValues';
import type { CaptureRecord } from '@/types/photo.types';
import type { Database } from '@/types/storage.types';
import type { TemplateValues } from '@/types/template.types';

/** A further single photo of a point starts with the latest values entered there with the same template. */
const readInitialValues = (
  database: Database,
  { id, pointId, templateId, seriesId }: CaptureRecord,
): TemplateValues => {
  if (pointId === null || templateId === null || seriesId !== null) return {};
  const [latestPhoto] = database
    .select({ templateValues: photos.templateValues })
    .from(photos)
    .where(
      and(
        eq(photos.pointId, pointId),
        eq(photos.status, 'active'),
        eq(photos.templateId, templateId),
        ne(photos.id, id),
      ),
    )
    .orderBy(desc(photos.createdAt))
    .limit(1)
    .all();
  return latestPhoto?.templateValues ?? {};
};

const insertPhotoWithDraft = (transaction: Database, record: CaptureRecord): void => {
  const seriesEntries =
    record.seriesId === null
      ? []
      : listDraftEntries(transaction).filter(({ photo }) => photo.seriesId === record.seriesId);
  const retakenEntry = seriesEntries.find(({ photo }) => photo.photoStepIndex === record.photoStepIndex);
  const templateInputs =
    seriesEntries[0]?.draft.templateInputs ??
    formatTemplateInputs(record.templateSnapshot?.fields ?? [], readInitialValues(transaction, record));

  if (retakenEntry) markPhotosTrashed(transaction, [retakenEntry.photo.id]);
  // Start-up recovery can insert the row between the directory's move and this transaction.
  transaction.insert(photos).values(buildPhotoRow(record)).onConflictDoNothing().run();
  transaction
    .insert(photoDrafts)
    .values({ photoId: record.id, isNewPhoto: true, note: retakenEntry?.draft.note ?? '', templateInputs })
    .run();
};

/**
 * Returns the operation that moves the camera's file into a complete photo directory, then commits the row and its
 * draft. After a failure, such as a full disk, calling it again resumes at the step that failed.
 */
export const prepareCaptureStorage = (
  { database, fileStorage, temporaryFiles, changes }: Services,
  record: CaptureRecord,
  imageUri: string,
): (() => Promise<void>) => {
  const stagingDirectory = temporaryFiles.createStagingPath();
  const photoDirectory = getPhotoDirectory(record.id);
  const hasOriginal = (directory: string): boolean =>
    fileStorage.getFileSize(`${directory}/${ORIGINAL_FILE_NAME}`) !== null;

  const stageFiles = async (): Promise<void> => {
    fileStorage.deleteDirectory(stagingDirectory);
    fileStorage.writeFile(`${stagingDirectory}/${CAPTURE_FILE_NAME}`, JSON.stringify(record));
    await fileStorage.importFile(imageUri, `${stagingDirectory}/${ORIGINAL_FILE_NAME}`);
  };

  return async () => {
    if (!hasOriginal(photoDirectory)) {
      if (!hasOriginal(stagingDirectory)) await stageFiles();
      await fileStorage.moveDirectory(stagingDirectory, photoDirectory);
    }
    database.transaction((transaction) => insertPhotoWithDraft(transaction, record));
    changes.emit('photos');
  };
};
