import type { CaptureRecord, Photo } from '@/types/photo.types';
import { formatCaptureDate } from '@/utils/captureTime';
import { projectToMercator } from '@/utils/mercator';
import { buildSearchText } from './buildSearchText';
import { getPhotoDirectory, ORIGINAL_FILE_NAME } from './photoFiles';

/** Returns the row of a photo that has been neither edited nor rendered. */
export const buildPhotoRow = (record: CaptureRecord): Photo => {
  const { lat, lon } = record;
  const content = { ...record, note: '', templateValues: {} };
  return {
    ...content,
    ...(lat === null || lon === null ? { mercatorX: null, mercatorY: null } : projectToMercator({ lat, lon })),
    originalPath: `${getPhotoDirectory(record.id)}/${ORIGINAL_FILE_NAME}`,
    localDate: formatCaptureDate(record),
    searchText: buildSearchText(content),
    voiceNoteId: null,
    annotationStrokes: null,
    status: 'active',
    trashedAt: null,
    exportedAt: null,
    stampRevision: 1,
    renderedRevision: 0,
    stampedPath: null,
    thumbnailPath: null,
    stampedSize: null,
    stampedCrc32: null,
    stampedSha256: null,
  };
};
