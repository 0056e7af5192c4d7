import { and, inArray, or } from 'drizzle-orm';
import { isInList } from '@/services/database/conditions';
import { photos } from '@/services/database/schema';
import { isPhotoActive } from '@/services/photos/photoConditions';
import { photoTemplateName } from '@/services/photos/photoQueries';
import { readSettings } from '@/services/settings/storedSettings';
import type { Photo } from '@/types/photo.types';
import type { Database } from '@/types/storage.types';
import { formatCaptureDateTime } from '@/utils/captureTime';
import { padTwoDigits } from '@/utils/numbers';
import { extractScanReferences } from '@/utils/scanReference';
import { assignSequenceNumbers } from './assignSequenceNumbers';
import { FALLBACK_NAME, formatBaseName, type FileNameValues } from './fileNamePattern';

type NamingField =
  'id' | 'createdAt' | 'utcOffsetMinutes' | 'missionName' | 'pointId' | 'pointName' | 'photoStep' | 'note';

type NamingRow = Pick<Photo, NamingField> & { templateName: string | null };

// formatBaseName never outputs two consecutive separators, so a suffixed name cannot equal an unsuffixed one.
const SUFFIX_SEPARATOR = '--';

/** Returns the photos of `photoIds` and the other active photos of their points, oldest first. */
const listNamingRows = (database: Database, photoIds: string[]): NamingRow[] => {
  const { id, createdAt, utcOffsetMinutes, missionName, pointId, pointName, photoStep, note } = photos;
  const isRequested = isInList(id, photoIds);
  const requestedPointIds = database.select({ pointId }).from(photos).where(isRequested);
  return database
    .select({
      id,
      createdAt,
      utcOffsetMinutes,
      missionName,
      pointId,
      pointName,
      photoStep,
      note,
      templateName: photoTemplateName,
    })
    .from(photos)
    .where(or(isRequested, and(inArray(pointId, requestedPointIds), isPhotoActive)))
    .orderBy(createdAt, id)
    .all();
};

const buildFileNameValues = (row: NamingRow, numberAtPoint: number | undefined): FileNameValues => {
  const [date = '', time = ''] = formatCaptureDateTime(row).replace(/:/g, '').split(' ');
  return {
    pointName: row.pointName ?? FALLBACK_NAME,
    photoIndex: numberAtPoint === undefined ? time : padTwoDigits(numberAtPoint),
    photoStep: row.photoStep ?? '',
    date,
    time,
    missionName: row.missionName ?? '',
    templateName: row.templateName ?? '',
    scanReference: extractScanReferences(row.note)[0] ?? '',
  };
};

const reserveBaseNames = (transaction: Database, photoIds: string[]): Map<string, string> => {
  const { fileNamePattern } = readSettings(transaction);
  const rows = listNamingRows(transaction, photoIds);

  const pointMembers = rows.flatMap(({ id, pointId }) =>
    pointId === null ? [] : [{ photoId: id, sequenceId: `point/${pointId}` }],
  );
  const numbersAtPoint = assignSequenceNumbers(transaction, pointMembers);

  const nameMembers = rows.map((row) => {
    const name = formatBaseName(fileNamePattern, buildFileNameValues(row, numbersAtPoint.get(row.id)));
    return { photoId: row.id, sequenceId: `name/${name.toLowerCase()}`, name };
  });
  const suffixes = assignSequenceNumbers(transaction, nameMembers);

  return new Map(
    nameMembers.map(({ photoId, name }) => {
      const suffix = suffixes.get(photoId);
      return [photoId, suffix === 1 ? name : `${name}${SUFFIX_SEPARATOR}${suffix}`];
    }),
  );
};

/**
 * Reserves a base name for each photo in `photoIds`, and returns the function that gives it. Indexes and suffixes are
 * stored, so no other photo gets the name, even after this one is moved or deleted.
 */
export const createPhotoNamer = (database: Database, photoIds: string[]): ((photoId: string) => string) => {
  const baseNames = database.transaction((transaction) => reserveBaseNames(transaction, photoIds));
  return (photoId) => {
    const baseName = baseNames.get(photoId);
    if (baseName === undefined) throw new Error(`Photo has no base name: photoId=${photoId}`);
    return baseName;
  };
};
