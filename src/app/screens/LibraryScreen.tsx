import { skipToken } from '@reduxjs/toolkit/query/react';
import type { FC } from 'react';
import { LibraryHeader } from '@/components/library/LibraryHeader';
import { LibraryResults } from '@/components/library/LibraryResults';
import { SearchRow } from '@/components/library/SearchRow';
import { SelectionActions } from '@/components/library/SelectionActions';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { useLibrarySelection } from '@/hooks/library/useLibrarySelection';
import { usePageLimit } from '@/hooks/library/usePageLimit';
import { useIsScreenVisible } from '@/hooks/navigation/useAppLifecycle';
import { selectLibraryCriteria } from '@/store/filtersSlice';
import { useGetLibraryPageQuery } from '@/store/libraryEndpoints';
import { useAppSelector } from '@/store/storeHooks';

export const LibraryScreen: FC = () => {
  const isVisible = useIsScreenVisible();
  const criteria = useAppSelector(selectLibraryCriteria);
  const selection = useLibrarySelection(criteria);
  const { limit, extendLimit } = usePageLimit(criteria);
  const query = useGetLibraryPageQuery(isVisible ? { criteria, limit } : skipToken);

  return (
    <Screen header={<LibraryHeader selection={selection} hasPhotos={Boolean(query.data?.photos.length)} />}>
      <SearchRow />
      <QueryView query={query}>
        {(page) => <LibraryResults page={page} selection={selection} onLoadMore={extendLimit} />}
      </QueryView>
      {selection.isSelecting && <SelectionActions selection={selection} />}
    </Screen>
  );
};
