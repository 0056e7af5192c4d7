import { desc } from 'drizzle-orm';
import { photos } from '@/services/database/schema';
import { findLatestPhoto } from '@/services/photos/photoQueries';
import type { LibraryCriteria, LibraryFilters, LibraryPage, LibraryPhoto, NamedGrouping } from '@/types/library.types';
import type { Database } from '@/types/storage.types';
import { buildFilterCondition, narrowFiltersToGroup } from './libraryFilters';
import { buildGroupKey, GROUP_ID_FIELDS, listNamedGroups, UNASSIGNED_KEY } from './libraryGroups';
import { listGroupedPhotos } from './listGroupedPhotos';
import { libraryPhotoColumns } from './photoSummaryColumns';
import { listLatestPointIds, listPointGroups } from './pointGroups';

export const FIRST_PAGE_SIZE = 60;

// The order is that of photosByDay, photosByMission and photosByTemplate, so the scan stops at `limit` matches.
const listNewestPhotos = (database: Database, { filters, grouping }: LibraryCriteria, limit: number): LibraryPhoto[] =>
  database
    .select({ ...libraryPhotoColumns, groupKey: buildGroupKey(grouping) })
    .from(photos)
    .where(buildFilterCondition(database, filters))
    .orderBy(desc(photos.localDate), desc(photos.createdAt))
    .limit(limit)
    .all();

type GroupedPhotos = Pick<LibraryPage, 'photos' | 'namedGroups'>;

const readNamedGroups = (
  database: Database,
  filters: LibraryFilters,
  grouping: NamedGrouping,
  limit: number,
): GroupedPhotos => {
  const requiredKey = filters[GROUP_ID_FIELDS[grouping]];
  const namedGroups = listNamedGroups(database, grouping).filter(
    ({ groupKey }) => requiredKey === null || groupKey === requiredKey,
  );
  const groupKeys = namedGroups.map(({ groupKey }) => groupKey);
  return { namedGroups, photos: listGroupedPhotos(database, { filters, grouping }, groupKeys, limit) };
};

const readPointGroups = (database: Database, criteria: LibraryCriteria, limit: number): GroupedPhotos => {
  const { filters } = criteria;
  const pointIds = listLatestPointIds(database, filters, limit);
  const pointPhotos = listGroupedPhotos(database, { filters, grouping: 'point' }, pointIds, limit);
  const unassignedCriteria = { ...criteria, filters: narrowFiltersToGroup(criteria, UNASSIGNED_KEY) };
  const unassignedPhotos = listNewestPhotos(database, unassignedCriteria, limit - pointPhotos.length);
  return { namedGroups: listPointGroups(database, pointPhotos), photos: [...pointPhotos, ...unassignedPhotos] };
};

const readGroupedPhotos = (database: Database, criteria: LibraryCriteria, limit: number): GroupedPhotos => {
  const { filters, grouping } = criteria;
  if (grouping === 'day') return { namedGroups: [], photos: listNewestPhotos(database, criteria, limit) };
  if (grouping === 'point') return readPointGroups(database, criteria, limit);
  return readNamedGroups(database, filters, grouping, limit);
};

/** Returns the first `limit` photos that match `criteria`, group by group, newest group first. It counts nothing. */
export const readLibraryPage = (database: Database, criteria: LibraryCriteria, limit: number): LibraryPage => {
  // The extra row determines `hasMore`.
  const { namedGroups, photos: rows } = readGroupedPhotos(database, criteria, limit + 1);
  return {
    criteria,
    namedGroups,
    photos: rows.slice(0, limit),
    hasMore: rows.length > limit,
    isLibraryEmpty: rows.length === 0 && findLatestPhoto(database) === null,
  };
};
