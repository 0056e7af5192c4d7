import { sql, type SQL } from 'drizzle-orm';
import { selectJsonValues } from '@/services/database/selectValues';
import { CAPTURE_FILE_NAME, ORIGINAL_FILE_NAME, PHOTOS_DIRECTORY } from '@/services/photos/photoFiles';
import type { OriginalState } from '@/types/photo.types';
import type { Database } from '@/types/storage.types';

/** `fileNames` and `sizes` describe the recorded copies. An object whose keys are unique names is slower to parse. */
export type RecordedPhoto = [
  photoId: string,
  originalState: OriginalState,
  hasEveryRecord: 0 | 1,
  fileNames: string[],
  sizes: number[],
];

// Plain text, since it interpolates only constants.
const HAS_EVERY_RECORD = sql.raw(`total(
  case fileName
    when '${CAPTURE_FILE_NAME}' then true
    when '${ORIGINAL_FILE_NAME}' then sizeBytes = coalesce(originalSize, sizeBytes)
    else concat('${PHOTOS_DIRECTORY}/', source.id, '/', fileName) in (stampedPath, thumbnailPath, voice.path)
  end
) = 2 + (stampedPath is not null) + (thumbnailPath is not null) + (voice.path is not null)
and source.id not in (select photoId from main.photoDrafts)`);

/** Returns the columns that identify an unchanged photo, for the phone's photos that match `condition`. */
export const listRecordedPhotos = (database: Database, condition: SQL): RecordedPhoto[] =>
  selectJsonValues(
    database,
    sql`select json_array(source.id, originalState, ${HAS_EVERY_RECORD}, json_group_array(fileName), json_group_array(sizeBytes)) as value
      from main.photos source
      left join main.voiceNotes voice on voice.photoId = source.id
      left join backup.backupFiles copy on copy.photoId = source.id
      where ${condition} and +status <> 'deleted' group by source.rowid`,
  );
