import { and, count, eq, isNull, ne, sql, type SQL } from 'drizzle-orm';
import type { Services } from '@/services/createServices';
import { isInList } from '@/services/database/conditions';
import { deliveredFiles, missionPoints, photos, voiceNotes } from '@/services/database/schema';
import { readDeliverySettings } from '@/services/settings/readDeliverySettings';
import type { ExportScope, ExportSummary } from '@/types/export.types';
import type { Database } from '@/types/storage.types';
import { createProgressReporter, SHORT_YIELD_INTERVAL_MS } from '@/utils/createProgressReporter';
import { VOICE_BYTES_PER_SECOND } from '@/utils/voiceBitRate';
import {
  buildExportCondition,
  buildWithdrawnCondition,
  countPoints,
  countUnfinishedPhotos,
  getScopeMissionId,
  listExportMissions,
} from './exportQueries';
import { listResentPhotoIds } from './listResentPhotoIds';

// Allowances for table rows, the text note, checksums and ZIP headers.
const EMPTY_TABLE_BYTES = 20_000;
const TABLE_BYTES_PER_PHOTO = 8000;
const TABLE_BYTES_PER_POINT = 2000;
// For an original that has not been measured yet. The camera encodes at a higher quality than the stamp renderer.
const ORIGINAL_TO_STAMPED_SIZE_RATIO = 1.25;

const hasImages = ne(photos.originalState, 'freed');

export const estimateTableBytes = (photoCount: number, pointCount: number): number =>
  EMPTY_TABLE_BYTES + photoCount * TABLE_BYTES_PER_PHOTO + pointCount * TABLE_BYTES_PER_POINT;

export const isExportEmpty = ({ photoCount, pointCount, withdrawnFileCount }: ExportSummary): boolean =>
  photoCount + pointCount + withdrawnFileCount === 0;

/** A photo of `scope` that has never been rendered counts as its original, up to the size limit. */
export const estimatePendingRenderBytes = ({ database, fileStorage }: Services, scope: ExportScope): number => {
  const maxFileSizeBytes = readDeliverySettings(database, getScopeMissionId(scope)).maxFileSizeBytes ?? Infinity;
  const pendingRowIds = sql`(select rowid from photos where renderedRevision < stampRevision)`;
  return database
    .select({ originalSize: photos.originalSize, originalPath: photos.originalPath })
    .from(photos)
    .where(and(sql`rowid in ${pendingRowIds}`, isNull(photos.stampedSize), hasImages, buildExportCondition(scope)))
    .all()
    .map(({ originalSize, originalPath }) => originalSize ?? fileStorage.getFileSize(originalPath) ?? 0)
    .reduce((sum, sizeBytes) => sum + Math.min(sizeBytes, maxFileSizeBytes), 0);
};

/** Uses the stored sizes: measuring each file would take thousands of synchronous native calls. */
const readPhotoTotals = (
  database: Database,
  condition: SQL | undefined,
  includesOriginals: boolean,
): Pick<ExportSummary, 'photoCount' | 'voiceNoteCount' | 'sizeBytes'> => {
  const { stampedSize, originalSize } = photos;
  const originalBytes = sql`coalesce(${originalSize}, ${stampedSize} * ${ORIGINAL_TO_STAMPED_SIZE_RATIO}, 0)`;
  const voiceBytes = sql`coalesce(${voiceNotes.durationSec} * ${VOICE_BYTES_PER_SECOND}, 0)`;
  const fileBytes = sql`coalesce(${stampedSize}, 0) + ${voiceBytes} + ${includesOriginals ? originalBytes : 0}`;
  const [totals] = database
    .select({
      photoCount: count(),
      voiceNoteCount: count(voiceNotes.id),
      sizeBytes: sql<number>`total(${fileBytes}) filter (where ${hasImages})`,
    })
    .from(photos)
    .leftJoin(voiceNotes, eq(voiceNotes.id, photos.voiceNoteId))
    .where(condition)
    .all();
  if (!totals) throw new Error('Aggregate query returned no row');
  return totals;
};

/** Describes the archive that an export of `scope` would write now. */
export const summarizeExport = async (services: Services, scope: ExportScope): Promise<ExportSummary> => {
  const { database } = services;
  const reportProgress = createProgressReporter({}, SHORT_YIELD_INTERVAL_MS);
  const missions = listExportMissions(database, scope);
  const resentPhotoIds = await listResentPhotoIds(database, scope, missions, () => reportProgress(0));
  const { includesOriginals } = readDeliverySettings(database, getScopeMissionId(scope));
  const totals = readPhotoTotals(database, buildExportCondition(scope, resentPhotoIds), includesOriginals);
  await reportProgress(0);

  const missionIds = missions.map(({ id }) => id);
  const pointCount = countPoints(database, isInList(missionPoints.missionId, missionIds));
  const [withdrawn] = database
    .select({ fileCount: count() })
    .from(deliveredFiles)
    .where(buildWithdrawnCondition(scope, missions))
    .all();
  const tableBytes = estimateTableBytes(totals.photoCount, pointCount);
  return {
    ...totals,
    resentPhotoCount: resentPhotoIds.length,
    unfinishedPhotoCount: countUnfinishedPhotos(database, scope),
    withdrawnFileCount: withdrawn?.fileCount ?? 0,
    pointCount,
    missionNames: missions.map(({ name }) => name),
    sizeBytes: totals.sizeBytes + estimatePendingRenderBytes(services, scope) + tableBytes,
  };
};
