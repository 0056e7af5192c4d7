import { eq } from 'drizzle-orm';
import type { Services } from '@/services/createServices';
import { isInList } from '@/services/database/conditions';
import { missionPoints, photos, voiceNotes } from '@/services/database/schema';
import { estimateStampedSizes } from '@/services/sharing/estimateStampedSizes';
import type { ExportRequest, ExportSummary } from '@/types/export.types';
import { buildExportCondition, countPoints, countUnfinishedPhotos, listExportMissions } from './exportQueries';

// Allowances for table rows, the text note, checksums and ZIP headers.
const METADATA_BYTES_PER_PHOTO = 8000;
const METADATA_BYTES_PER_POINT = 500;
// The camera encodes at a higher quality than the stamp renderer.
const ORIGINAL_TO_STAMPED_SIZE_RATIO = 1.25;
// AAC at 64 kbit/s.
const VOICE_BYTES_PER_SECOND = 8000;

export const isExportEmpty = ({ photoCount, pointCount }: ExportSummary): boolean => photoCount + pointCount === 0;

export const summarizeExport = (
  { database, fileStorage }: Services,
  { scope, includesOriginals }: ExportRequest,
): ExportSummary => {
  const rows = database
    .select({
      stampedSize: photos.stampedSize,
      originalPath: photos.originalPath,
      voiceDurationSec: voiceNotes.durationSec,
    })
    .from(photos)
    .leftJoin(voiceNotes, eq(voiceNotes.photoId, photos.id))
    .where(buildExportCondition(scope))
    .all();
  const missions = listExportMissions(database, scope);
  const missionIds = missions.map(({ id }) => id);
  const pointCount = countPoints(database, isInList(missionPoints.missionId, missionIds));
  const voiceDurationsSec = rows.flatMap(({ voiceDurationSec }) => voiceDurationSec ?? []);

  const { stampedBytes, pendingRenderBytes } = estimateStampedSizes(fileStorage, rows);
  // Estimates: measuring each file would take thousands of synchronous native calls.
  const originalBytes = includesOriginals ? stampedBytes * ORIGINAL_TO_STAMPED_SIZE_RATIO : 0;
  const voiceBytes = voiceDurationsSec.reduce((sum, durationSec) => sum + durationSec * VOICE_BYTES_PER_SECOND, 0);
  const metadataBytes = rows.length * METADATA_BYTES_PER_PHOTO + pointCount * METADATA_BYTES_PER_POINT;
  return {
    photoCount: rows.length,
    unfinishedPhotoCount: countUnfinishedPhotos(database, scope),
    voiceNoteCount: voiceDurationsSec.length,
    pointCount,
    missionNames: missions.map(({ name }) => name),
    sizeBytes: stampedBytes + originalBytes + voiceBytes + metadataBytes,
    pendingRenderBytes,
  };
};
