import { findLatestPhoto, findPhoto } from '@/services/photos/photoQueries';
import type { Photo } from '@/types/photo.types';
import { serviceApi } from './serviceApi';

export const { useGetPhotoQuery, useGetLatestPhotoQuery } = serviceApi.injectEndpoints({
  endpoints: (build) => ({
    getPhoto: build.query<Photo | null, string>({
      query: (photoId) => (services) => findPhoto(services.database, photoId),
      providesTags: ['photos'],
    }),
    getLatestPhoto: build.query<Photo | null, void>({
      query: () => (services) => findLatestPhoto(services.database),
      providesTags: ['photos'],
    }),
  }),
});
