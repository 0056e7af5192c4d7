import { sql } from 'drizzle-orm';
import type { Services } from '@/services/createServices';
import { photos } from '@/services/database/schema';
import { isPhotoActive } from '@/services/photos/photoConditions';
import type { GroupMember, LibraryCriteria, SelectedPhoto } from '@/types/library.types';
import { buildFilterCondition, narrowFiltersToGroup } from './libraryFilters';
import { buildGroupKey } from './libraryGroups';

// A selection can have thousands of photos. One JSON array is several times faster to read than a row for each.

/** Returns every photo of the group `groupKey` that matches `criteria`, oldest first. */
export const listGroupMembers = ({ database }: Services, criteria: LibraryCriteria, groupKey: string): GroupMember[] =>
  database
    .select({ json: sql<string>`json_group_array(id order by localDate, createdAt)` })
    .from(photos)
    .where(buildFilterCondition(database, narrowFiltersToGroup(criteria, groupKey)))
    .all()
    .flatMap(({ json }) => (JSON.parse(json) as string[]).map((id) => ({ id, groupKey })));

/** Returns the active photos among `photoIds`, in that order, with their group and visibility under `criteria`. */
export const listSelectedPhotos = (
  { database }: Services,
  { filters, grouping }: LibraryCriteria,
  photoIds: string[],
): SelectedPhoto[] =>
  database
    .all<{ json: string }>(
      sql`select json_group_array(json_object(
        'id', ${photos.id},
        'groupKey', ${buildGroupKey(grouping)},
        'isHidden', json(iif(${buildFilterCondition(database, filters)}, 'false', 'true'))
      )) as json
      from json_each(${JSON.stringify(photoIds)}) selected cross join ${photos} on ${photos.id} = selected.value
      where ${isPhotoActive}`,
    )
    .flatMap(({ json }) => JSON.parse(json) as SelectedPhoto[]);
