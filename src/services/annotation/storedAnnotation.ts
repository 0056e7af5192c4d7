import type { Services } from '@/services/createServices';
import { findDraft } from '@/services/drafts/draftQueries';
import { updateDraft } from '@/services/drafts/editDraft';
import { editPhoto } from '@/services/photos/editPhoto';
import { findPhoto, getPhoto } from '@/services/photos/photoQueries';
import { readStampOptions } from '@/services/settings/storedSettings';
import type { Stroke } from '@/types/annotation.types';
import type { Photo } from '@/types/photo.types';
import type { Database } from '@/types/storage.types';

/** Returns the photo as an edit would stamp it: with the current stamp settings, and its draft's note and strokes. */
export const findPhotoToAnnotate = (database: Database, photoId: string): Photo | null => {
  const photo = findPhoto(database, photoId);
  if (!photo) return null;
  const { note, annotationStrokes } = findDraft(database, photoId) ?? photo;
  return { ...photo, note, annotationStrokes, stampOptions: readStampOptions(database) };
};

/** Stores `strokes` in the photo's draft if it has one, so that the editor's Discard covers them too. */
export const saveAnnotation = (services: Services, photoId: string, strokes: Stroke[]): void => {
  const { database, changes } = services;
  const annotationStrokes = strokes.length > 0 ? strokes : null;
  if (findDraft(database, photoId)) return updateDraft(services, photoId, { annotationStrokes });

  editPhoto(database, getPhoto(database, photoId), { annotationStrokes });
  changes.emit('photos');
};
