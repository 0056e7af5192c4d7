import { countLibraryPhotos, hasAnyDefect } from '@/services/library/libraryCounts';
import { listNamedGroups } from '@/services/library/libraryGroups';
import { readLibraryPage } from '@/services/library/readLibraryPage';
import { readTrashPage } from '@/services/library/trashQueries';
import type {
  LibraryCounts,
  LibraryCriteria,
  LibraryPage,
  NamedGroup,
  NamedGrouping,
  TrashPage,
} from '@/types/library.types';
import { yieldToEventLoop } from '@/utils/scheduling';
import { serviceApi } from './serviceApi';

export const {
  useGetLibraryPageQuery,
  useGetLibraryCountsQuery,
  useListNamedGroupsQuery,
  useHasAnyDefectQuery,
  useGetTrashPageQuery,
} = serviceApi.injectEndpoints({
  endpoints: (build) => ({
    getLibraryPage: build.query<LibraryPage, { criteria: LibraryCriteria; limit: number }>({
      query: (request) => (services) => readLibraryPage(services.database, request.criteria, request.limit),
      providesTags: ['photos', 'missions', 'templates'],
    }),
    getLibraryCounts: build.query<LibraryCounts, { criteria: LibraryCriteria; loadedGroupKeys?: string[] }>({
      query:
        ({ criteria, loadedGroupKeys }) =>
        async (services) => {
          // The page is drawn before the count blocks the thread.
          await yieldToEventLoop();
          return countLibraryPhotos(services.database, criteria, loadedGroupKeys);
        },
      providesTags: ['photos'],
    }),
    listNamedGroups: build.query<NamedGroup[], NamedGrouping>({
      query: (grouping) => (services) => listNamedGroups(services.database, grouping),
      providesTags: ['photos', 'missions', 'templates'],
    }),
    hasAnyDefect: build.query<boolean, void>({
      query: () => (services) => hasAnyDefect(services.database),
      providesTags: ['photos'],
    }),
    getTrashPage: build.query<TrashPage, number>({
      query: (limit) => (services) => readTrashPage(services.database, limit),
      providesTags: ['photos'],
    }),
  }),
});
