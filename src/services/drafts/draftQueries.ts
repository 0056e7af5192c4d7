import { eq } from 'drizzle-orm';
import { photoDrafts } from '@/services/database/schema';
import { getPhoto } from '@/services/photos/photoQueries';
import type { DraftEntry, Photo, PhotoDraft } from '@/types/photo.types';
import type { Database } from '@/types/storage.types';

export const hasDrafts = (database: Database): boolean =>
  database.select({ photoId: photoDrafts.photoId }).from(photoDrafts).limit(1).all().length > 0;

export const findDraft = (database: Database, photoId: string): PhotoDraft | null =>
  database.select().from(photoDrafts).where(eq(photoDrafts.photoId, photoId)).all()[0] ?? null;

/** Returns every draft with its photo, in step order. */
export const listDraftEntries = (database: Database): DraftEntry[] =>
  database
    .select()
    .from(photoDrafts)
    .all()
    .map((draft) => ({ draft, photo: getPhoto(database, draft.photoId) }))
    .sort((first, second) => (first.photo.photoStepIndex ?? 0) - (second.photo.photoStepIndex ?? 0));

export const isInOpenSeries = ({ photo, draft }: DraftEntry): boolean => draft.isNewPhoto && photo.seriesId !== null;

/** Returns the photos of the series in progress, in step order. */
export const listSeriesPhotos = (database: Database): Photo[] =>
  listDraftEntries(database)
    .filter(isInOpenSeries)
    .map(({ photo }) => photo);

/** Returns what the editor shows for `photoId`: the whole series in progress, or that photo alone. */
export const listEditorEntries = (database: Database, photoId: string): DraftEntry[] => {
  const entries = listDraftEntries(database);
  const ownEntries = entries.filter(({ photo }) => photo.id === photoId);
  return ownEntries.some(isInOpenSeries) ? entries.filter(isInOpenSeries) : ownEntries;
};

/** Returns the draft that a relaunch reopens in the editor. A series with steps left resumes on Capture instead. */
export const findInterruptedEdit = (database: Database): DraftEntry | undefined => {
  const entries = listDraftEntries(database);
  const isLastStep = ({ photo }: DraftEntry): boolean =>
    photo.photoStepIndex === (photo.templateSnapshot?.photoSteps.length ?? 0) - 1;
  return entries.find((entry) => !isInOpenSeries(entry)) ?? entries.find(isLastStep);
};
