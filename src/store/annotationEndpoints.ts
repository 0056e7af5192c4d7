import { findPhotoToAnnotate } from '@/services/surveys/storedAnnotation';
import type { Photo } from '@/types/photo.types';
import { serviceApi } from './serviceApi';

export const { useGetPhotoToAnnotateQuery } = serviceApi.injectEndpoints({
  endpoints: (build) => ({
    getPhotoToAnnotate: build.query<Photo | null, string>({
      query: (photoId) => (services) => findPhotoToAnnotate(services.database, photoId),
      providesTags: ['photos', 'drafts'],
    }),
  }),
});
