import { sql, type SQL } from 'drizzle-orm';
import { missions, photos, templates } from '@/services/database/schema';
import { photoTemplateName } from '@/services/photos/photoQueries';
import type { Grouping, NamedGroup, NamedGrouping } from '@/types/library.types';
import type { Database } from '@/types/storage.types';

/** The group key and filter value of the photos that have no point, no mission or no template. */
export const UNASSIGNED_KEY = 'unassigned';

/** The field of `LibraryFilters`, and the column of `photos`, that holds each grouping's id. */
export const GROUP_ID_FIELDS = { point: 'pointId', mission: 'missionId', template: 'templateId' } as const;

export const GROUP_COLUMNS = {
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
