import { findAdjacentPhotos, type AdjacentPhotos } from '@/services/library/findAdjacentPhotos';
import { findLatestPhoto } from '@/services/photos/photoQueries';
import { findPhotoView, type PhotoView } from '@/services/surveys/surveyViews';
import type { PhotoList } from '@/types/navigation.types';
import type { Photo } from '@/types/photo.types';
import { serviceApi } from './serviceApi';

export const { useGetPhotoViewQuery, useGetAdjacentPhotosQuery, useGetLatestPhotoQuery } = serviceApi.injectEndpoints({
  endpoints: (build) => ({
    getPhotoView: build.query<PhotoView | null, string>({
      query: (photoId) => (services) => findPhotoView(services, photoId),
      providesTags: ['photos', 'drafts'],
    }),
    // It has no tag, so a photo keeps its neighbours when an edit takes it out of a search result.
    getAdjacentPhotos: build.query<AdjacentPhotos, { list: PhotoList; photoId: string }>({
      query: (request) => (services) => findAdjacentPhotos(services, request.list, request.photoId),
    }),
    getLatestPhoto: build.query<Photo | null, void>({
      query: () => (services) => findLatestPhoto(services.database),
      providesTags: ['photos'],
    }),
  }),
});
