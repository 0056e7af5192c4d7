import { and, count, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { Services } from '@/services/createServices';
import { isInList } from '@/services/database/conditions';
import { deliveredFiles, missionPoints, photos, voiceNotes } from '@/services/database/schema';
import { readDeliverySettings } from '@/services/settings/readDeliverySettings';
import { estimateStampedSizes } from '@/services/sharing/estimateStampedSizes';
import type { ExportScope, ExportSummary } from '@/types/export.types';
import {
  buildExportCondition,
  buildWithdrawnCondition,
  countPoints,
  countUnfinishedPhotos,
  getScopeMissionId,
  listExportMissions,
} from './exportQueries';

// Allowances for table rows, the text note, checksums and ZIP headers.
const EMPTY_TABLE_BYTES = 20_000;
const TABLE_BYTES_PER_PHOTO = 8000;
const TABLE_BYTES_PER_POINT = 2000;
// For an original that has not been measured yet. The camera encodes at a higher quality than the stamp renderer.
const ORIGINAL_TO_STAMPED_SIZE_RATIO = 1.25;
// AAC at 64 kbit/s.
const VOICE_BYTES_PER_SECOND = 8000;

export const estimateTableBytes = (photoCount: number, pointCount: number): number =>
  EMPTY_TABLE_BYTES + photoCount * TABLE_BYTES_PER_PHOTO + pointCount * TABLE_BYTES_PER_POINT;

export const isExportEmpty = ({ photoCount, pointCount, withdrawnFileCount }: ExportSummary): boolean =>
  photoCount + pointCount + withdrawnFileCount === 0;

const sumOverAvailablePhotos = (value: SQL): SQL<number> =>
  sql<number>`total(${value}) filter (where ${photos.originalState} <> 'freed')`;

/** Uses the stored sizes: measuring each file would take thousands of synchronous native calls. */
export const summarizeExport = ({ database, fileStorage }: Services, scope: ExportScope): ExportSummary => {
  const { stampedSize, originalSize, originalPath } = photos;
  const isExported = buildExportCondition(scope);
  const { includesOriginals, maxFileSizeBytes } = readDeliverySettings(database, getScopeMissionId(scope));
  const imageSize = sql`min(coalesce(${stampedSize}, ${originalSize}), ${maxFileSizeBytes ?? Number.MAX_SAFE_INTEGER})`;
  const [totals] = database
    .select({
      photoCount: count(),
      voiceNoteCount: count(voiceNotes.id),
      voiceBytes: sumOverAvailablePhotos(sql`${voiceNotes.durationSec} * ${VOICE_BYTES_PER_SECOND}`),
      imageBytes: sumOverAvailablePhotos(imageSize),
      pendingImageBytes: sumOverAvailablePhotos(sql`iif(${stampedSize} is null, ${imageSize}, 0)`),
      originalBytes: sumOverAvailablePhotos(
        sql`coalesce(${originalSize}, ${stampedSize} * ${ORIGINAL_TO_STAMPED_SIZE_RATIO})`,
      ),
    })
    .from(photos)
    .leftJoin(voiceNotes, eq(voiceNotes.id, photos.voiceNoteId))
    .where(isExported)
    .all();
  if (!totals) throw new Error('Aggregate query returned no row');

  const isUnmeasured = and(
    isExported,
    sql`renderedRevision < stampRevision`,
    isNull(stampedSize),
    isNull(originalSize),
  );
  const unmeasuredPhotos = database.select({ stampedSize, originalPath }).from(photos).where(isUnmeasured).all();
  const unmeasuredBytes = estimateStampedSizes(fileStorage, unmeasuredPhotos).stampedBytes;
  const originalBytes = includesOriginals ? totals.originalBytes + unmeasuredBytes : 0;

  const missions = listExportMissions(database, scope);
  const pointCount = countPoints(
    database,
    isInList(
      missionPoints.missionId,
      missions.map(({ id }) => id),
    ),
  );
  const [withdrawn] = database
    .select({ fileCount: count() })
    .from(deliveredFiles)
    .where(buildWithdrawnCondition(scope, missions))
    .all();
  const tableBytes = estimateTableBytes(totals.photoCount, pointCount);
  return {
    photoCount: totals.photoCount,
    unfinishedPhotoCount: countUnfinishedPhotos(database, scope),
    withdrawnFileCount: withdrawn?.fileCount ?? 0,
    voiceNoteCount: totals.voiceNoteCount,
    pointCount,
    missionNames: missions.map(({ name }) => name),
    sizeBytes: totals.imageBytes + unmeasuredBytes + originalBytes + totals.voiceBytes + tableBytes,
    pendingRenderBytes: totals.pendingImageBytes + unmeasuredBytes,
  };
};
