import { listEditorEntries } from '@/services/drafts/draftQueries';
import type { DraftEntry } from '@/types/photo.types';
import { serviceApi } from './serviceApi';

export const { useListEditorEntriesQuery } = serviceApi.injectEndpoints({
  endpoints: (build) => ({
    listEditorEntries: build.query<DraftEntry[], string>({
      query: (photoId) => (services) => listEditorEntries(services.database, photoId),
      providesTags: ['photos', 'drafts'],
    }),
  }),
});
