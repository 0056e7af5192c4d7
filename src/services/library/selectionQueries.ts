import { and, sql } from 'drizzle-orm';
import type { Services } from '@/services/createServices';
import { isInList } from '@/services/database/conditions';
import { photos } from '@/services/database/schema';
import { isPhotoActive } from '@/services/photos/photoConditions';
import type { GroupMember, LibraryCriteria, SelectedPhoto } from '@/types/library.types';
import { buildFilterCondition, narrowFiltersToGroup } from './libraryFilters';
import { buildGroupKey } from './libraryGroups';

/** Returns every photo of the group `groupKey` that matches `criteria`, oldest first. */
export const listGroupMembers = ({ database }: Services, criteria: LibraryCriteria, groupKey: string): GroupMember[] =>
  database
    .select({ id: photos.id, groupKey: buildGroupKey(criteria.grouping) })
    .from(photos)
    .where(buildFilterCondition(database, narrowFiltersToGroup(criteria, groupKey)))
    .orderBy(photos.localDate, photos.createdAt)
    .all();

/** Returns the active photos among `photoIds`, oldest first, with their group and visibility under `criteria`. */
export const listSelectedPhotos = (
  { database }: Services,
  { filters, grouping }: LibraryCriteria,
  photoIds: string[],
): SelectedPhoto[] =>
  database
    .select({
      id: photos.id,
      groupKey: buildGroupKey(grouping),
      // The condition is null, not false, if a compared column is null.
      isHidden: sql`(${buildFilterCondition(database, filters)}) is not true`.mapWith(Boolean),
    })
    .from(photos)
    .where(and(isInList(photos.id, photoIds), isPhotoActive))
    .orderBy(photos.localDate, photos.createdAt)
    .all();
