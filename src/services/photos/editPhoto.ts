import { eq } from 'drizzle-orm';
import { photos } from '@/services/database/schema';
import { readStampOptions } from '@/services/settings/storedSettings';
import type { Photo, PointLink } from '@/types/photo.types';
import type { Database } from '@/types/storage.types';
import { buildSearchText } from './buildSearchText';
import { getPhoto } from './photoQueries';

type PhotoEdit = Partial<Pick<Photo, 'note' | 'templateValues' | 'annotationStrokes' | 'voiceNoteId'> & PointLink>;

const STAMPED_FIELDS: (keyof Photo)[] = ['note', 'annotationStrokes', 'pointName', 'missionName', 'stampOptions'];

/**
 * The only way to change a photo's content. It keeps the search text, the stamp revision and the export mark
 * consistent, and does nothing if no value differs. The caller emits `photos` after its transaction.
 */
export const editPhoto = (database: Database, { id }: Pick<Photo, 'id'>, edit: PhotoEdit): void => {
  // The caller's row may predate another edit, whose stamp revision this one would then reuse.
  const photo = getPhoto(database, id);
  const values = { ...edit, stampOptions: readStampOptions(database) };
  const fields = Object.keys(values) as (keyof typeof values)[];
  const changedFields = fields.filter((field) => JSON.stringify(values[field]) !== JSON.stringify(photo[field]));
  if (changedFields.length === 0) return;

  const changesStamp = changedFields.some((field) => STAMPED_FIELDS.includes(field));
  database
    .update(photos)
    .set({
      ...values,
      searchText: buildSearchText({ ...photo, ...edit }),
      stampRevision: photo.stampRevision + (changesStamp ? 1 : 0),
      exportedAt: null,
    })
    .where(eq(photos.id, id))
    .run();
};
