import { eq, sql, type SQL } from 'drizzle-orm';
import isDeepEqual from 'fast-deep-equal';
import { photos, surveys } from '@/services/database/schema';
import { readStampOptions } from '@/services/settings/readStampOptions';
import type { Photo } from '@/types/photo.types';
import type { Database } from '@/types/storage.types';
import { normalizeSearchText } from '@/utils/text';
import { buildSearchText, POINT_TEXT_SEPARATOR } from './buildSearchText';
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

/** An SQL expression on `photos`: the current stamp settings of `missionId`, with the photo's own surveyor. */
export const selectStampOptions = (database: Database, missionId: string | null): SQL => sql`json_patch(
  ${JSON.stringify(readStampOptions(database, { missionId }))},
  json_object('surveyorName', stampOptions ->> 'surveyorName')
)`;

/** One statement with the effect of `editPhoto` on the `pointName` of every photo at `points` of `missionId`. */
export const buildPointNameUpdate = (
  database: Database,
  missionId: string,
  points: { id: string; name: string }[],
): SQL => {
  const rows = points.map(({ id, name }) => ({ id, name, searchText: normalizeSearchText(name) }));
  return sql`
    update photos set
      pointName = value ->> 'name', stampOptions = ${selectStampOptions(database, missionId)},
      searchText = (value ->> 'searchText') || substr(searchText, instr(searchText, ${POINT_TEXT_SEPARATOR})),
      stampRevision = stampRevision + 1, editedAt = ${Date.now()}, exportedAt = null
    from json_each(${JSON.stringify(rows)})
    where pointId = value ->> 'id' and pointName is not value ->> 'name'`;
};
