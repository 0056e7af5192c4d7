import { desc } from 'drizzle-orm';
import { photos } from '@/services/database/schema';
import { findLatestPhoto } from '@/services/photos/photoQueries';
import type { LibraryCriteria, LibraryPage, LibraryPhoto, NamedGroup } from '@/types/library.types';
import type { Database } from '@/types/storage.types';
import { buildFilterCondition, GROUP_ID_FIELDS, narrowFiltersToGroup } from './libraryFilters';
import { buildGroupKey, listNamedGroups } from './libraryGroups';
import { photoSummaryColumns } from './photoSummaryColumns';

export const FIRST_PAGE_SIZE = 60;

// The order is that of photosByDay, photosByMission and photosByTemplate, so the scan stops at `limit` matches.
const listNewestPhotos = (database: Database, { filters, grouping }: LibraryCriteria, limit: number): LibraryPhoto[] =>
  database
    .select({
      ...photoSummaryColumns,
      accuracyClass: photos.accuracyClass,
      voiceNoteId: photos.voiceNoteId,
      groupKey: buildGroupKey(grouping),
    })
    .from(photos)
    .where(buildFilterCondition(database, filters))
    .orderBy(desc(photos.localDate), desc(photos.createdAt))
    .limit(limit)
    .all();

const listAllowedGroups = (database: Database, { filters, grouping }: LibraryCriteria): NamedGroup[] => {
  if (grouping === 'day') return [];
  const requiredKey = filters[GROUP_ID_FIELDS[grouping]];
  return listNamedGroups(database, grouping).filter(({ groupKey }) => requiredKey === null || groupKey === requiredKey);
};

const listPhotosInGroupOrder = (
  database: Database,
  criteria: LibraryCriteria,
  groups: NamedGroup[],
  limit: number,
): LibraryPhoto[] => {
  let rows: LibraryPhoto[] = [];
  for (const { groupKey } of groups) {
    const filters = narrowFiltersToGroup(criteria, groupKey);
    rows = rows.concat(listNewestPhotos(database, { ...criteria, filters }, limit - rows.length));
    if (rows.length === limit) break;
  }
  return rows;
};

/** Returns the first `limit` photos that match `criteria`, group by group and newest first. It counts nothing. */
export const readLibraryPage = (database: Database, criteria: LibraryCriteria, limit: number): LibraryPage => {
  const namedGroups = listAllowedGroups(database, criteria);
  // The extra row determines `hasMore`.
  const rows =
    criteria.grouping === 'day'
      ? listNewestPhotos(database, criteria, limit + 1)
      : listPhotosInGroupOrder(database, criteria, namedGroups, limit + 1);
  return {
    criteria,
    namedGroups,
    photos: rows.slice(0, limit),
    hasMore: rows.length > limit,
    isLibraryEmpty: rows.length === 0 && findLatestPhoto(database) === null,
  };
};
