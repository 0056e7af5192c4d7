import { eq } from 'drizzle-orm';
import isDeepEqual from 'fast-deep-equal';
import { photos, surveys } from '@/services/database/schema';
import { readStampOptions } from '@/services/settings/readStampOptions';
import type { Photo } from '@/types/photo.types';
import type { Database } from '@/types/storage.types';
import { buildSearchText } from './buildSearchText';
import { getPhoto } from './photoQueries';

type PhotoEdit = Partial<Pick<Photo, 'note' | 'annotationStrokes' | 'voiceNoteId' | 'photoStep' | 'pointName'>>;

const STAMPED_FIELDS = ['note', 'annotationStrokes', 'photoStep', 'pointName', 'stampOptions'] as const;

/**
 * Changes a photo's content and applies the current stamp settings. It keeps the search text, the stamp revision and
 * the export mark consistent, and does nothing if no value of `edit` differs. Runs inside `commitWrite`.
 */
export const editPhoto = (transaction: Database, { id }: Pick<Photo, 'id'>, edit: PhotoEdit): void => {
  // The caller's row may predate another edit, whose stamp revision this one would then reuse.
  const photo = getPhoto(transaction, id);
  if (isDeepEqual(photo, { ...photo, ...edit })) return;

  const values = { ...edit, stampOptions: readStampOptions(transaction, photo) };
  const editedPhoto = { ...photo, ...values };
  const changesStamp = STAMPED_FIELDS.some((field) => !isDeepEqual(photo[field], editedPhoto[field]));
  const [survey = { searchText: '' }] = transaction
    .select({ searchText: surveys.searchText })
    .from(surveys)
    .where(eq(surveys.id, photo.surveyId))
    .all();
  transaction
    .update(photos)
    .set({
      ...values,
      searchText: buildSearchText(editedPhoto, survey),
      stampRevision: photo.stampRevision + (changesStamp ? 1 : 0),
      editedAt: Date.now(),
      exportedAt: null,
    })
    .where(eq(photos.id, id))
    .run();
};
