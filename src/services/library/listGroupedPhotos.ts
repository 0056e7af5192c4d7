import { sql } from 'drizzle-orm';
import { photos } from '@/services/database/schema';
import type { LibraryFilters, LibraryPhoto } from '@/types/library.types';
import type { Database } from '@/types/storage.types';
import { buildFilterCondition } from './libraryFilters';
import { buildGroupKey, GROUP_ID_FIELDS, UNASSIGNED_KEY } from './libraryGroups';
import { libraryPhotoColumns } from './photoSummaryColumns';

/** The index that has a group's photos in display order. Those of a point are in the order taken. */
const GROUP_INDEXES = {
  point: { indexName: 'photosByPoint', order: 'createdAt' },
  mission: { indexName: 'photosByMission', order: 'localDate desc, createdAt desc' },
  template: { indexName: 'photosByTemplate', order: 'localDate desc, createdAt desc' },
};

/**
 * Returns the first `limit` photos that match `filters`, in the order of `groupKeys`. It reads no group after the one
 * that reaches `limit`. Being one statement, it runs the subqueries of the filters once, not once for each group.
 */
export const listGroupedPhotos = (
  database: Database,
  { filters, grouping }: { filters: LibraryFilters; grouping: keyof typeof GROUP_INDEXES },
  groupKeys: string[],
  limit: number,
): LibraryPhoto[] => {
  const { indexName, order } = GROUP_INDEXES[grouping];
  const groupRowIds = sql`
    select rowid as photoRowId from ${photos} indexed by ${sql.identifier(indexName)}
    where ${photos[GROUP_ID_FIELDS[grouping]]} is nullif(photoGroup.value, ${UNASSIGNED_KEY})
      and ${buildFilterCondition(database, filters)}
    order by ${sql.raw(order)} limit ${limit}`;
  // CROSS JOIN fixes the order of the loops, so the rows are produced in display order and LIMIT needs no sort.
  const pageRows = sql`
    select photoGroup.key as groupIndex, member.key as memberIndex, member.value as photoRowId
    from json_each(${JSON.stringify(groupKeys)}) photoGroup
    cross join json_each((select json_group_array(photoRowId) from (${groupRowIds}))) member
    limit ${limit}`;
  return database
    .select({ ...libraryPhotoColumns, groupKey: buildGroupKey(grouping) })
    .from(sql`(${pageRows}) page`)
    .crossJoin(photos)
    .where(sql`${photos}.rowid = page.photoRowId`)
    .orderBy(sql`page.groupIndex`, sql`page.memberIndex`)
    .all();
};
