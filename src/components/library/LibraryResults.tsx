import { useIsFocused } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query/react';
import type { FC } from 'react';
import type { LibrarySelection } from '@/hooks/library/useLibrarySelection';
import { hasActiveFilters } from '@/services/library/libraryFilters';
import { useGetLibraryCountsQuery } from '@/store/libraryEndpoints';
import type { LibraryPage } from '@/types/library.types';
import { EmptyLibraryMessage } from './EmptyLibraryMessage';
import { FilterSummary } from './FilterSummary';
import { NoMatchMessage } from './NoMatchMessage';
import { PhotoGrid } from './PhotoGrid';

interface LibraryResultsProps {
  page: LibraryPage;
  selection: LibrarySelection;
  onLoadMore: (loadedRowCount: number) => void;
}

export const LibraryResults: FC<LibraryResultsProps> = ({ page, selection, onLoadMore }) => {
  const isFocused = useIsFocused();
  const loadedGroupKeys = page.namedGroups.map(({ groupKey }) => groupKey);
  // The criteria come from the loaded page, so counting starts only after that page has rendered.
  const { data: counts } = useGetLibraryCountsQuery(
    isFocused ? { criteria: page.criteria, loadedGroupKeys } : skipToken,
  );
  const { filters } = page.criteria;

  if (page.isLibraryEmpty) return <EmptyLibraryMessage />;
  return (
    <>
      {hasActiveFilters(filters) && <FilterSummary filters={filters} resultCount={counts?.totalCount} />}
      {page.photos.length > 0 ? (
        <PhotoGrid page={page} counts={counts} selection={selection} onLoadMore={onLoadMore} />
      ) : (
        <NoMatchMessage />
      )}
    </>
  );
};
