import { eq, sql } from 'drizzle-orm';
import { photos } from '@/services/database/schema';

/** Without `likely`, the query planner assumes that the status is selective and ignores better indexes. */
export const isPhotoActive = sql`likely(${photos.status} = 'active')`;

export const isPhotoTrashed = eq(photos.status, 'trashed');
