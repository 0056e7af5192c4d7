import { and, count, eq, inArray, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import { isInList } from '@/services/database/conditions';
import { photos } from '@/services/database/schema';
import { readSettings } from '@/services/settings/storedSettings';
import type { Photo } from '@/types/photo.types';
import type { Database } from '@/types/storage.types';
import { formatCaptureDateTime } from '@/utils/captureTime';
import { padTwoDigits } from '@/utils/numbers';
import { extractScanReferences } from '@/utils/scanReference';
import { createNameAllocator } from './createNameAllocator';
import { FALLBACK_NAME, formatBaseName, hasPatternToken, type FileNameValues } from './fileNamePattern';

type NamingField = 'id' | 'createdAt' | 'utcOffsetMinutes' | 'missionName' | 'pointName' | 'photoStep' | 'note';

interface NamingRow extends Pick<Photo, NamingField> {
  templateName: string | null;
  /** One-based among the photos of the same point, or 0 without a point. */
  indexAtPoint: number;
}

/** Returns the photos of `photoIds` and every photo whose name could collide with theirs, oldest first. */
const listNamingRows = (database: Database, photoIds: string[], pattern: string): NamingRow[] => {
  const sibling = alias(photos, 'sibling');
  const isNotLater = sql`(${sibling.createdAt}, ${sibling.id}) <= (${photos.createdAt}, ${photos.id})`;
  const indexAtPoint = database
    .select({ siblingCount: count() })
    .from(sibling)
    .where(and(eq(sibling.pointId, photos.pointId), isNotLater));
  const captureDates = database.select({ date: photos.localDate }).from(photos).where(isInList(photos.id, photoIds));

  return database
    .select({
      id: photos.id,
      createdAt: photos.createdAt,
      utcOffsetMinutes: photos.utcOffsetMinutes,
      missionName: photos.missionName,
      pointName: photos.pointName,
      photoStep: photos.photoStep,
      note: photos.note,
      templateName: sql<string | null>`json_extract(${photos.templateSnapshot}, '$.name')`,
      indexAtPoint: sql<number>`${indexAtPoint}`,
    })
    .from(photos)
    .where(hasPatternToken(pattern, 'date') ? inArray(photos.localDate, captureDates) : undefined)
    .orderBy(photos.createdAt, photos.id)
    .all();
};

const buildFileNameValues = (row: NamingRow): FileNameValues => {
  const [date = '', time = ''] = formatCaptureDateTime(row).replace(/:/g, '').split(' ');
  return {
    pointName: row.pointName ?? FALLBACK_NAME,
    // Unlike a counter, the time does not restart when the user empties the library.
    photoIndex: row.indexAtPoint === 0 ? time : padTwoDigits(row.indexAtPoint),
    photoStep: row.photoStep ?? '',
    date,
    time,
    missionName: row.missionName ?? '',
    templateName: row.templateName ?? '',
    scanReference: extractScanReferences(row.note)[0] ?? '',
  };
};

/**
 * Returns a function that gives the unique base name of each photo in `photoIds`. Indexes and suffixes follow capture
 * order in the whole library, trash included, so that a name does not depend on which photos are exported with it.
 */
export const createPhotoNamer = (database: Database, photoIds: string[]): ((photoId: string) => string) => {
  const { fileNamePattern } = readSettings(database);
  const { allocateName } = createNameAllocator();
  const baseNames = new Map<string, string>();
  for (const row of listNamingRows(database, photoIds, fileNamePattern)) {
    baseNames.set(row.id, allocateName(formatBaseName(fileNamePattern, buildFileNameValues(row))));
  }

  return (photoId) => {
    const baseName = baseNames.get(photoId);
    if (baseName === undefined) throw new Error(`Photo has no base name: photoId=${photoId}`);
    return baseName;
  };
};
