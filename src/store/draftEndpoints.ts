import { isInOpenSeries, listDraftEntries, listEditorEntries } from '@/services/drafts/draftQueries';
import { readStampOptions } from '@/services/settings/storedSettings';
import type { DraftEntry, PhotoDraft } from '@/types/photo.types';
import { serviceApi } from './serviceApi';

export const { useListEditorEntriesQuery, useGetSeriesDraftQuery } = serviceApi.injectEndpoints({
  endpoints: (build) => ({
    // Save applies the current stamp settings, so the preview shows them too.
    listEditorEntries: build.query<DraftEntry[], string>({
      query:
        (photoId) =>
        ({ database }) =>
          listEditorEntries(database, photoId).map(({ photo, draft }) => ({
            photo: { ...photo, stampOptions: readStampOptions(database) },
            draft,
          })),
      providesTags: ['photos', 'drafts'],
    }),
    // Null unless the photo belongs to the series in progress.
    getSeriesDraft: build.query<PhotoDraft | null, string>({
      query:
        (photoId) =>
        ({ database }) =>
          listDraftEntries(database).find((entry) => entry.photo.id === photoId && isInOpenSeries(entry))?.draft ??
          null,
      providesTags: ['photos', 'drafts'],
    }),
  }),
});
