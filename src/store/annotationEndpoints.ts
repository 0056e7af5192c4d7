import { findDraftStrokes } from '@/services/annotation/annotationDrafts';
import { findPhotoToAnnotate } from '@/services/surveys/storedAnnotation';
import type { Stroke } from '@/types/annotation.types';
import type { Photo } from '@/types/photo.types';
import { serviceApi } from './serviceApi';

export const { useGetPhotoToAnnotateQuery } = serviceApi.injectEndpoints({
  endpoints: (build) => ({
    getPhotoToAnnotate: build.query<{ photo: Photo | null; draftStrokes: Stroke[] | null }, string>({
      query:
        (photoId) =>
        ({ database }) => ({
          photo: findPhotoToAnnotate(database, photoId),
          draftStrokes: findDraftStrokes(database, photoId),
        }),
      providesTags: ['photos', 'drafts'],
    }),
  }),
});
