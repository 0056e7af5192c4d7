import type { ParseKeys } from 'i18next';
import type { Database } from '@/types/storage.types';
import { UserFacingError } from '@/utils/errors';
import { listSeriesPhotos } from './draftQueries';

/** Throws with `messageKey` if one of `photoIds` belongs to the series in progress. */
export const assertNotInOpenSeries = (database: Database, photoIds: string[], messageKey: ParseKeys): void => {
  const photo = listSeriesPhotos(database).find(({ id }) => photoIds.includes(id));
  if (photo) throw new UserFacingError(`Photo is in the open series: photoId=${photo.id}`, messageKey);
};
