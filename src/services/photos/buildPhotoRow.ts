import type { CaptureRecord, Photo } from '@/types/photo.types';
import type { Survey } from '@/types/survey.types';
import { formatCaptureDate } from '@/utils/captureTime';
import { projectToMercator } from '@/utils/mercator';
import { buildSearchText } from './buildSearchText';
import { getPhotoDirectory, ORIGINAL_FILE_NAME } from './photoFiles';

/** Returns the row of a photo of `survey` that has been neither edited nor rendered. */
export const buildPhotoRow = (
  { template, ...record }: CaptureRecord,
  survey: Pick<Survey, 'id' | 'templateId' | 'searchText'>,
): Photo => {
  const { lat, lon } = record;
  const content = { ...record, note: '', surveyId: survey.id, templateId: survey.templateId };
  return {
    ...content,
    ...(lat === null || lon === null ? { mercatorX: null, mercatorY: null } : projectToMercator({ lat, lon })),
    originalPath: `${getPhotoDirectory(record.id)}/${ORIGINAL_FILE_NAME}`,
    originalSize: null,
    originalSha256: null,
    originalState: 'present',
    backupLocation: null,
    replacedPhotoId: null,
    localDate: formatCaptureDate(record),
    searchText: buildSearchText(content, survey),
    voiceNoteId: null,
    annotationStrokes: null,
    status: 'active',
    trashedAt: null,
    editedAt: null,
    exportedAt: null,
    stampRevision: 1,
    renderedRevision: 0,
    renderedLimits: null,
    stampedPath: null,
    thumbnailPath: null,
    stampedSize: null,
    stampedCrc32: null,
    stampedSha256: null,
  };
};
