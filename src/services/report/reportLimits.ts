import { UserFacingError } from '@/utils/errors';

/** pdf-lib holds every image in memory, and twice while it serializes the document. */
export const MAX_REPORT_PHOTO_COUNT = 1000;

/** Keeps a working day of 420 photos under 50 MB. */
export const MAX_IMAGE_BYTES = 110_000;

export const assertReportPhotoCount = (photoCount: number): void => {
  if (photoCount <= MAX_REPORT_PHOTO_COUNT) return;
  throw new UserFacingError(
    `Too many photos for a report: photoCount=${photoCount}, maxCount=${MAX_REPORT_PHOTO_COUNT}`,
    'report.tooManyPhotos',
    { photoCount, maxCount: MAX_REPORT_PHOTO_COUNT },
  );
};
