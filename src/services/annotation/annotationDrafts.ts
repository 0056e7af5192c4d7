import { eq } from 'drizzle-orm';
import type { Services } from '@/services/createServices';
import { annotationDrafts } from '@/services/database/schema';
import type { Stroke } from '@/types/annotation.types';
import type { Database } from '@/types/storage.types';

/** Returns the id of the photo that had unsaved strokes when the app closed. */
export const findInterruptedAnnotationPhotoId = (database: Database): string | null =>
  database.select({ photoId: annotationDrafts.photoId }).from(annotationDrafts).get()?.photoId ?? null;

export const findDraftStrokes = (database: Database, photoId: string): Stroke[] | null =>
  database.select().from(annotationDrafts).where(eq(annotationDrafts.photoId, photoId)).get()?.strokes ?? null;

/** Stores unsaved strokes. It emits no change, since only the open editor shows them. */
export const writeAnnotationDraft = ({ database }: Services, photoId: string, strokes: Stroke[]): void => {
  database
    .insert(annotationDrafts)
    .values({ photoId, strokes })
    .onConflictDoUpdate({ target: annotationDrafts.photoId, set: { strokes } })
    .run();
};

export const deleteAnnotationDraft = ({ database }: Services, photoId: string): void => {
  database.delete(annotationDrafts).where(eq(annotationDrafts.photoId, photoId)).run();
};
