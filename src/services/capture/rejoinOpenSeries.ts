import type { Services } from '@/services/createServices';
import { photoDrafts } from '@/services/database/schema';
import { isInOpenSeries, listDraftEntries, listSeriesPhotos } from '@/services/drafts/draftQueries';
import { buildUnchangedDraft } from '@/services/drafts/editDraft';
import { findPhoto } from '@/services/photos/photoQueries';

/** Returns each restored photo of the series in progress to its step, unless that step has been taken again. */
export const rejoinOpenSeries = ({ database, changes }: Services, photoIds: string[]): void => {
  const seriesEntry = listDraftEntries(database).find(isInOpenSeries);
  if (!seriesEntry) return;

  for (const photoId of photoIds) {
    const photo = findPhoto(database, photoId);
    if (photo?.status !== 'active' || photo.seriesId !== seriesEntry.photo.seriesId) continue;
    if (listSeriesPhotos(database).some(({ photoStepIndex }) => photoStepIndex === photo.photoStepIndex)) continue;
    const { templateInputs } = seriesEntry.draft;
    database
      .insert(photoDrafts)
      .values({ ...buildUnchangedDraft(database, photoId), isNewPhoto: true, templateInputs })
      .run();
  }
  changes.emit('photos');
};
