import { sql } from 'drizzle-orm';
import type { Services } from '@/services/createServices';
import { photos } from '@/services/database/schema';
import { selectJsonValues, selectValues } from '@/services/database/selectValues';
import { isPhotoActive } from '@/services/photos/photoConditions';
import type { GroupMember, LibraryCriteria, SelectedPhoto } from '@/types/library.types';
import { buildFilterCondition, narrowFiltersToGroup } from './libraryFilters';
import { buildGroupKey } from './libraryGroups';

/** Returns every photo of the group `groupKey` that matches `criteria`, oldest first. */
export const listGroupMembers = (
  { database }: Services,
  criteria: LibraryCriteria,
  groupKey: string,
): GroupMember[] => {
  const condition = buildFilterCondition(database, narrowFiltersToGroup(criteria, groupKey));
  const query = sql`select id as value from ${photos} where ${condition} order by +localDate, createdAt`;
  return selectValues(database, query).map((id) => ({ id, groupKey }));
};

/** Returns the active photos among `photoIds`, in that order, with their group and visibility under `criteria`. */
export const listSelectedPhotos = (
  { database }: Services,
  { filters, grouping }: LibraryCriteria,
  photoIds: string[],
): SelectedPhoto[] =>
  selectJsonValues(
    database,
    sql`select json_object(
      'id', ${photos.id},
      'groupKey', ${buildGroupKey(grouping)},
      'isHidden', json(iif(${buildFilterCondition(database, filters)}, 'false', 'true'))
    ) as value
    from json_each(${JSON.stringify(photoIds)}) selected cross join ${photos} on ${photos.id} = selected.value
    where ${isPhotoActive}`,
  );
