import { findVoiceNote } from '@/services/photos/photoQueries';
import type { VoiceNote } from '@/types/photo.types';
import { serviceApi } from './serviceApi';

export const { useGetVoiceNoteQuery } = serviceApi.injectEndpoints({
  endpoints: (build) => ({
    getVoiceNote: build.query<VoiceNote | null, string>({
      query: (photoId) => (services) => findVoiceNote(services.database, photoId),
      providesTags: ['photos'],
    }),
  }),
});
