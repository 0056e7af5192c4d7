import { and, count, gt, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { Services } from '@/services/createServices';
import { isInList } from '@/services/database/conditions';
import { missions, photos, surveys, templates } from '@/services/database/schema';
import { countPhotos, photoTemplateName } from '@/services/photos/photoQueries';
import type {
  Grouping,
  GroupMember,
  LibraryCounts,
  LibraryCriteria,
  NamedGroup,
  NamedGrouping,
  SelectedPhoto,
} from '@/types/library.types';
import type { Database } from '@/types/storage.types';
import { buildFilterCondition, EMPTY_FILTERS, narrowFiltersToGroup, UNASSIGNED_KEY } from './libraryFilters';

const GROUP_COLUMNS = {
  day: photos.localDate,
  point: photos.pointId,
  mission: photos.missionId,
  template: photos.templateId,
};

const NAME_SOURCES = {
  mission: { table: missions, copiedName: photos.missionName },
  template: { table: templates, copiedName: photoTemplateName },
};

interface GroupNameRow {
  groupId: string | null;
  currentName: string | null;
  copiedName: string | null;
}

export const buildGroupKey = (grouping: Grouping): SQL<string> =>
  sql<string>`coalesce(${GROUP_COLUMNS[grouping]}, ${UNASSIGNED_KEY})`;

/** Returns the groups that have active photos, most recently photographed first and the unassigned group last. */
export const listNamedGroups = (database: Database, grouping: NamedGrouping): NamedGroup[] => {
  const column = GROUP_COLUMNS[grouping];
  const { table, copiedName } = NAME_SOURCES[grouping];
  // A loose index scan: one seek for each distinct id, whereas DISTINCT reads an entry for each photo.
  // The recursion ends with a null id, which matches the unassigned photos.
  const rows = database.all<GroupNameRow>(sql`
    with recursive groupIds(groupId) as (
      select min(${column}) from ${photos}
      union all
      select (select min(${column}) from ${photos} where ${column} > groupId) from groupIds where groupId is not null
    )
    select groupId, ${table.name} as currentName, ${copiedName} as copiedName
    from groupIds
    join ${photos} on ${photos}.rowid = (
      select rowid from ${photos}
      where ${column} is groupId and ${photos.status} = 'active'
      order by ${photos.localDate} desc, ${photos.createdAt} desc
      limit 1
    )
    left join ${table} on ${table.id} = groupId
    order by groupId is null, ${photos.createdAt} desc
  `);
  return rows.map((row) => ({
    groupKey: row.groupId ?? UNASSIGNED_KEY,
    name: row.currentName ?? row.copiedName,
    isDeleted: row.groupId !== null && row.currentName === null,
  }));
};

const countByGroup = (database: Database, grouping: Grouping, condition: SQL | undefined): Record<string, number> =>
  Object.fromEntries(
    database
      .select({ groupKey: buildGroupKey(grouping), photoCount: count() })
      .from(photos)
      .where(condition)
      .groupBy(GROUP_COLUMNS[grouping])
      .all()
      .map(({ groupKey, photoCount }) => [groupKey, photoCount]),
  );

/**
 * Reads an index entry for each candidate photo, so it must not precede the first page. Of the points, which can be
 * thousands, it counts only those in `loadedGroupKeys`.
 */
export const countLibraryPhotos = (
  database: Database,
  { filters, grouping }: LibraryCriteria,
  loadedGroupKeys: string[] = [],
): LibraryCounts => {
  const condition = buildFilterCondition(database, filters);
  if (grouping === 'point') {
    const isLoaded = or(isInList(photos.pointId, loadedGroupKeys), isNull(photos.pointId));
    return {
      totalCount: countPhotos(database, condition),
      countsByGroupKey: countByGroup(database, grouping, and(condition, isLoaded)),
    };
  }
  const countsByGroupKey = countByGroup(database, grouping, condition);
  return {
    totalCount: Object.values(countsByGroupKey).reduce((sum, photoCount) => sum + photoCount, 0),
    countsByGroupKey,
  };
};

export const hasAnyDefect = (database: Database): boolean =>
  database.select({ id: surveys.id }).from(surveys).where(gt(surveys.defectCount, 0)).limit(1).all().length > 0;

const listMembers = (database: Database, grouping: Grouping, condition: SQL | undefined): GroupMember[] =>
  database
    .select({ id: photos.id, groupKey: buildGroupKey(grouping) })
    .from(photos)
    .where(condition)
    .orderBy(photos.localDate, photos.createdAt)
    .all();

/** Returns every photo of the group `groupKey` that matches `criteria`, oldest first. */
export const listGroupMembers = ({ database }: Services, criteria: LibraryCriteria, groupKey: string): GroupMember[] =>
  listMembers(database, criteria.grouping, buildFilterCondition(database, narrowFiltersToGroup(criteria, groupKey)));

/** Returns the active photos among `photoIds`, oldest first, with their group and visibility under `criteria`. */
export const listSelectedPhotos = (
  { database }: Services,
  { filters, grouping }: LibraryCriteria,
  photoIds: string[],
): SelectedPhoto[] => {
  const isSelected = isInList(photos.id, photoIds);
  const visibleIds = new Set(
    listMembers(database, grouping, and(isSelected, buildFilterCondition(database, filters))).map(({ id }) => id),
  );
  return listMembers(database, grouping, and(isSelected, buildFilterCondition(database, EMPTY_FILTERS))).map(
    (member) => ({
      ...member,
      isHidden: !visibleIds.has(member.id),
    }),
  );
};
