import { and, eq, inArray, isNotNull, isNull, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { missionPoints, photos } from '@/services/database/schema';
import { buildDateRangeCondition, isPhotoActive } from '@/services/photos/photoConditions';
import type { LibraryCriteria, LibraryFilters } from '@/types/library.types';
import type { Database } from '@/types/storage.types';
import { UNBOUNDED_DATE_RANGE } from '@/utils/dateRange';
import { normalizeSearchText, splitSearchTerms } from '@/utils/text';
import { GROUP_ID_FIELDS, listNamedGroups, UNASSIGNED_KEY } from './libraryGroups';

export const EMPTY_FILTERS: LibraryFilters = {
  searchQuery: '',
  dateRange: UNBOUNDED_DATE_RANGE,
  missionId: null,
  pointId: null,
  templateId: null,
  accuracyClasses: [],
  requiresVoiceNote: false,
  requiresDefect: false,
};

/** Matches the photos that have `term` in their own text or their point's imported columns, or are in `missionIds`. */
const buildTermCondition = (database: Database, term: string, missionIds: string[]): SQL | undefined => {
  // Unlike LIKE, instr has no wildcards to escape.
  const pointIds = sql`select id from ${missionPoints} where instr(${missionPoints.searchText}, ${term}) > 0`;
  // Testing each photo against an empty list would slow down the searches that scan the whole index.
  const hasMatchingPoint = database.all(sql`${pointIds} limit 1`).length > 0;
  return or(
    sql`instr(${photos.searchText}, ${term}) > 0`,
    hasMatchingPoint ? sql`${photos.pointId} in (${pointIds})` : undefined,
    missionIds.length > 0 ? inArray(photos.missionId, missionIds) : undefined,
  );
};

const listSearchConditions = (database: Database, searchQuery: string): (SQL | undefined)[] => {
  const terms = splitSearchTerms(searchQuery);
  if (terms.length === 0) return [];
  // Unlike the missions table, the groups include deleted missions, whose names the Library still shows.
  const missions = listNamedGroups(database, 'mission').map(({ groupKey, name }) => ({
    id: groupKey,
    searchText: normalizeSearchText(name ?? ''),
  }));
  return terms.map((term) => {
    const missionIds = missions.filter(({ searchText }) => searchText.includes(term)).map(({ id }) => id);
    return buildTermCondition(database, term, missionIds);
  });
};

const buildIdCondition = (column: SQLWrapper, id: string): SQL =>
  id === UNASSIGNED_KEY ? isNull(column) : eq(column, id);

// An index entry has the rowid and not the surveyId, so this form reads no row of the other photos.
const isPhotoOfDefect = sql`+${photos}.rowid in (
  select candidate.rowid from surveys cross join photos candidate on candidate.surveyId = surveys.id
  where surveys.defectCount > 0
)`;

const listFilterConditions = (filters: LibraryFilters): SQL[] => {
  const { dateRange, missionId, pointId, templateId, accuracyClasses } = filters;
  // The unary plus excludes photosByTemplate from the query plan, since photosByMission is more selective.
  const templateColumn = missionId === null ? photos.templateId : sql`+${photos.templateId}`;
  // Likewise for photosByPoint, which has the unassigned photos in another order than the Library's.
  const pointColumn = pointId === UNASSIGNED_KEY ? sql`+${photos.pointId}` : photos.pointId;

  const dateCondition = buildDateRangeCondition(dateRange);
  const conditions: SQL[] = [];
  if (dateCondition) conditions.push(dateCondition);
  if (missionId !== null) conditions.push(buildIdCondition(photos.missionId, missionId));
  if (pointId !== null) conditions.push(buildIdCondition(pointColumn, pointId));
  if (templateId !== null) conditions.push(buildIdCondition(templateColumn, templateId));
  if (accuracyClasses.length > 0) conditions.push(inArray(photos.accuracyClass, accuracyClasses));
  if (filters.requiresVoiceNote) conditions.push(isNotNull(photos.voiceNoteId));
  if (filters.requiresDefect) conditions.push(isPhotoOfDefect);
  return conditions;
};

export const hasActiveFilters = (filters: LibraryFilters): boolean =>
  listFilterConditions(filters).length + splitSearchTerms(filters.searchQuery).length > 0;

/** Matches the active photos that satisfy `filters`. */
export const buildFilterCondition = (database: Database, filters: LibraryFilters): SQL | undefined =>
  and(isPhotoActive, ...listFilterConditions(filters), ...listSearchConditions(database, filters.searchQuery));

/** Returns the filters that match only the group `groupKey`, which must be one that `filters` allows. */
export const narrowFiltersToGroup = ({ filters, grouping }: LibraryCriteria, groupKey: string): LibraryFilters =>
  grouping === 'day'
    ? { ...filters, dateRange: { startDate: groupKey, endDate: groupKey } }
    : { ...filters, [GROUP_ID_FIELDS[grouping]]: groupKey };
