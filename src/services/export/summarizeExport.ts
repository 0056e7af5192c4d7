import { count, eq } from 'drizzle-orm';
import type { Services } from '@/services/createServices';
import { isInList } from '@/services/database/conditions';
import { missionPoints, photos, voiceNotes } from '@/services/database/schema';
import { estimateStampedSizes } from '@/services/sharing/estimateStampedSizes';
import type { ExportRequest, ExportSummary } from '@/types/export.types';
import type { Mission } from '@/types/mission.types';
import type { Database } from '@/types/storage.types';
import { buildExportCondition, listExportMissions } from './exportQueries';

// Allowances for table rows, the text note, checksums and ZIP headers.
const METADATA_BYTES_PER_PHOTO = 8000;
const METADATA_BYTES_PER_POINT = 500;

const countExportPoints = (database: Database, missions: Mission[]): number => {
  const missionIds = missions.map(({ id }) => id);
  const isExported = isInList(missionPoints.missionId, missionIds);
  return database.select({ pointCount: count() }).from(missionPoints).where(isExported).all()[0]?.pointCount ?? 0;
};

export const isExportEmpty = ({ photoCount, pointCount }: ExportSummary): boolean => photoCount + pointCount === 0;

export const summarizeExport = (
  { database, fileStorage }: Services,
  { scope, includesOriginals }: ExportRequest,
): ExportSummary => {
  const rows = database
    .select({ stampedSize: photos.stampedSize, originalPath: photos.originalPath, voicePath: voiceNotes.path })
    .from(photos)
    .leftJoin(voiceNotes, eq(voiceNotes.photoId, photos.id))
    .where(buildExportCondition(scope))
    .all();
  const missions = listExportMissions(database, scope);
  const pointCount = countExportPoints(database, missions);
  const voicePaths = rows.flatMap(({ voicePath }) => voicePath ?? []);
  const originalPaths = includesOriginals ? rows.map(({ originalPath }) => originalPath) : [];

  const { stampedBytes, pendingRenderBytes } = estimateStampedSizes(fileStorage, rows);
  const attachmentBytes = [...voicePaths, ...originalPaths].reduce(
    (sum, path) => sum + (fileStorage.getFileSize(path) ?? 0),
    0,
  );
  const metadataBytes = rows.length * METADATA_BYTES_PER_PHOTO + pointCount * METADATA_BYTES_PER_POINT;
  return {
    photoCount: rows.length,
    voiceNoteCount: voicePaths.length,
    pointCount,
    missionNames: missions.map(({ name }) => name),
    sizeBytes: stampedBytes + attachmentBytes + metadataBytes,
    pendingRenderBytes,
  };
};
