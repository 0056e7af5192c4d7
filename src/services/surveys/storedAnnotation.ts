import { deleteAnnotationDraft } from '@/services/annotation/annotationDrafts';
import type { Services } from '@/services/createServices';
import { commitWrite } from '@/services/database/commitWrite';
import { editPhoto } from '@/services/photos/editPhoto';
import { findPhoto, findPhotoDraft, getPhoto } from '@/services/photos/photoQueries';
import { readStampOptions } from '@/services/settings/readStampOptions';
import type { Stroke } from '@/types/annotation.types';
import type { Photo } from '@/types/photo.types';
import type { Database } from '@/types/storage.types';
import { findSurveyDraft } from './draftQueries';
import { updatePhotoDraft } from './editDraft';

/** Returns the photo as an edit would stamp it: with the current stamp settings, and its draft's note and strokes. */
export const findPhotoToAnnotate = (database: Database, photoId: string): Photo | null => {
  const photo = findPhoto(database, photoId);
  if (!photo) return null;
  const { note, photoStep, annotationStrokes } = findPhotoDraft(database, photoId) ?? photo;
  return { ...photo, note, photoStep, annotationStrokes, stampOptions: readStampOptions(database, photo) };
};

/** Stores `strokes` in the photo's draft if it has one or its form is open, so that Discard covers them too. */
export const saveAnnotation = (services: Services, photoId: string, strokes: Stroke[]): void => {
  const { database } = services;
  const photo = getPhoto(database, photoId);
  const annotationStrokes = strokes.length > 0 ? strokes : null;
  if (findPhotoDraft(database, photoId) ?? findSurveyDraft(database, photo.surveyId)?.isFormOpen) {
    updatePhotoDraft(services, photoId, { annotationStrokes });
  } else {
    commitWrite(services, 'photos', (transaction) => editPhoto(transaction, photo, { annotationStrokes }));
  }
  deleteAnnotationDraft(services, photoId);
};
