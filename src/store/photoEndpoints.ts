import { findLatestPhoto } from '@/services/photos/photoQueries';
import { findPhotoView, type PhotoView } from '@/services/surveys/surveyViews';
import type { Photo } from '@/types/photo.types';
import { serviceApi } from './serviceApi';

export const { useGetPhotoViewQuery, useGetLatestPhotoQuery } = serviceApi.injectEndpoints({
  endpoints: (build) => ({
    getPhotoView: build.query<PhotoView | null, string>({
      query: (photoId) => (services) => findPhotoView(services, photoId),
      providesTags: ['photos', 'drafts'],
    }),
    getLatestPhoto: build.query<Photo | null, void>({
      query: () => (services) => findLatestPhoto(services.database),
      providesTags: ['photos'],
    }),
  }),
});
