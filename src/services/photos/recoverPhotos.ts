import { sql } from 'drizzle-orm';
import { buildCaptureRecord, buildShutterReading, EMPTY_CAPTURE_TARGET } from '@/services/capture/captureRecord';
import type { Services } from '@/services/createServices';
import { photos } from '@/services/database/schema';
import { attemptEach } from '@/services/storage/attemptEach';
import type { CaptureRecord } from '@/types/photo.types';
import { yieldToEventLoop } from '@/utils/scheduling';
import { buildPhotoRow } from './buildPhotoRow';
import { CAPTURE_FILE_NAME, getPhotoDirectory, ORIGINAL_FILE_NAME, PHOTOS_DIRECTORY } from './photoFiles';

const BATCH_SIZE = 2000;

const readCaptureRecord = async ({ database, fileStorage }: Services, photoId: string): Promise<CaptureRecord> => {
  try {
    const bytes = await fileStorage.readFile(`${getPhotoDirectory(photoId)}/${CAPTURE_FILE_NAME}`);
    return JSON.parse(new TextDecoder().decode(bytes)) as CaptureRecord;
  } catch {
    // A power loss can truncate capture.json. The image is recovered without a position, at the current time.
    return { ...buildCaptureRecord(database, buildShutterReading(null, null), EMPTY_CAPTURE_TARGET), id: photoId };
  }
};

const recoverPhoto = async (services: Services, photoId: string): Promise<void> => {
  const { database, fileStorage, changes } = services;
  if (fileStorage.getFileSize(`${getPhotoDirectory(photoId)}/${ORIGINAL_FILE_NAME}`) === null) return;

  const photo = buildPhotoRow(await readCaptureRecord(services, photoId));
  database.insert(photos).values(photo).onConflictDoNothing().run();
  changes.emit('photos');
};

/** Inserts a row for each directory that has an original but no row. */
export const recoverPhotos = async (services: Services): Promise<void> => {
  const directoryNames = await services.fileStorage.listDirectoryAsync(PHOTOS_DIRECTORY);
  const orphanIds: string[] = [];
  for (let offset = 0; offset < directoryNames.length; offset += BATCH_SIZE) {
    await yieldToEventLoop();
    const batch = JSON.stringify(directoryNames.slice(offset, offset + BATCH_SIZE));
    const orphans = services.database.all<{ id: string }>(
      sql`select value as id from json_each(${batch}) where value not in (select ${photos.id} from ${photos})`,
    );
    orphanIds.push(...orphans.map(({ id }) => id));
  }
  await attemptEach(orphanIds, (photoId) => recoverPhoto(services, photoId));
};
