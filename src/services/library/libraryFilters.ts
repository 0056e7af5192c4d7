import { and, eq, inArray, isNotNull, isNull, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { photos } from '@/services/database/schema';
import { buildDateRangeCondition, isPhotoActive } from '@/services/photos/photoConditions';
import type { LibraryCriteria, LibraryFilters } from '@/types/library.types';
import { UNBOUNDED_DATE_RANGE } from '@/utils/dateRange';
import { splitSearchTerms } from '@/utils/text';

/** The group key and filter value of the photos that have no mission, or no template. */
export const UNASSIGNED_KEY = 'unassigned';

export const EMPTY_FILTERS: LibraryFilters = {
  searchQuery: '',
  dateRange: UNBOUNDED_DATE_RANGE,
  missionId: null,
  templateId: null,
  accuracyClasses: [],
  requiresVoiceNote: false,
};

/** The field of `LibraryFilters`, and the column of `photos`, that holds each grouping's id. */
export const GROUP_ID_FIELDS = { mission: 'missionId', template: 'templateId' } as const;

// Unlike LIKE, instr has no wildcards to escape.
const buildSearchConditions = (searchQuery: string): SQL[] =>
  splitSearchTerms(searchQuery).map((term) => sql`instr(${photos.searchText}, ${term}) > 0`);

const buildIdCondition = (column: SQLWrapper, id: string): SQL =>
  id === UNASSIGNED_KEY ? isNull(column) : eq(column, id);

const listFilterConditions = (filters: LibraryFilters): SQL[] => {
  const { dateRange, missionId, templateId, accuracyClasses } = filters;
  // The unary plus excludes photosByTemplate from the query plan, since photosByMission is more selective.
  const templateColumn = missionId === null ? photos.templateId : sql`+${photos.templateId}`;

  const dateCondition = buildDateRangeCondition(dateRange);
  const conditions: SQL[] = [];
  if (dateCondition) conditions.push(dateCondition);
  if (missionId !== null) conditions.push(buildIdCondition(photos.missionId, missionId));
  if (templateId !== null) conditions.push(buildIdCondition(templateColumn, templateId));
  if (accuracyClasses.length > 0) conditions.push(inArray(photos.accuracyClass, accuracyClasses));
  if (filters.requiresVoiceNote) conditions.push(isNotNull(photos.voiceNoteId));
  return [...conditions, ...buildSearchConditions(filters.searchQuery)];
};

export const hasActiveFilters = (filters: LibraryFilters): boolean => listFilterConditions(filters).length > 0;

/** Matches the active photos that satisfy `filters`. */
export const buildFilterCondition = (filters: LibraryFilters): SQL | undefined =>
  and(isPhotoActive, ...listFilterConditions(filters));

/** Returns the filters that match only the group `groupKey`, which must be one that `filters` allows. */
export const narrowFiltersToGroup = ({ filters, grouping }: LibraryCriteria, groupKey: string): LibraryFilters =>
  grouping === 'day'
    ? { ...filters, dateRange: { startDate: groupKey, endDate: groupKey } }
    : { ...filters, [GROUP_ID_FIELDS[grouping]]: groupKey };
