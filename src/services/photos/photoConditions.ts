import { and, eq, gte, lte, sql, type SQL } from 'drizzle-orm';
import { photoDrafts, photos } from '@/services/database/schema';
import type { DateRange } from '@/types/datePicker.types';

/** Without `likely`, the query planner assumes that the status is selective and ignores better indexes. */
export const isPhotoActive = sql`likely(${photos.status} = 'active')`;

export const isPhotoTrashed = eq(photos.status, 'trashed');

/** Matches a new photo whose draft is still open. Every index holds the rowid, whereas ids would read each row. */
export const isPhotoUnfinished = sql`${photos}.rowid in (
  select rowid from ${photos} where id in (select photoId from ${photoDrafts} where isNewPhoto)
)`;

/** Compares the date in the capture's time zone. Returns undefined for an unbounded range. */
export const buildDateRangeCondition = ({ startDate, endDate }: DateRange): SQL | undefined =>
  and(
    startDate === null ? undefined : gte(photos.localDate, startDate),
    endDate === null ? undefined : lte(photos.localDate, endDate),
  );
