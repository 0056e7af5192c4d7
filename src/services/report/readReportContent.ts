import { and } from 'drizzle-orm';
import { i18n } from '@/i18n/i18n';
import { photos } from '@/services/database/schema';
import { countUnfinishedPhotos, getScopeMissionId } from '@/services/export/exportQueries';
import { readExportContent } from '@/services/export/readExportContent';
import { reservePhotoNames } from '@/services/fileNames/reservePhotoNames';
import { isPhotoActive, isPhotoUnfinished } from '@/services/photos/photoConditions';
import { readStampOptions } from '@/services/settings/readStampOptions';
import { readLogoUri } from '@/services/settings/surveyorProfile';
import type { ExportContent, ExportScope, PointRecord } from '@/types/export.types';
import type { Photo } from '@/types/photo.types';
import type { PointEntry, ReportContent, ReportEntry, ReportMission } from '@/types/report.types';
import type { Database } from '@/types/storage.types';
import { formatLocalDate } from '@/utils/dateRange';
import { groupByKey } from '@/utils/groupByKey';
import { mapInBatches } from '@/utils/mapInBatches';
import { buildPointSurveys, buildUnassignedSurveys } from './reportSurveys';

const isPointInScope = (scope: ExportScope, scopePhotos: Set<Photo>, record: PointRecord): boolean => {
  if (record.surveys.some((survey) => survey.photos.some((photo) => scopePhotos.has(photo)))) return true;
  const surveys = record.surveys.map(({ survey }) => survey).filter(({ state }) => state === 'saved');
  switch (scope.kind) {
    case 'library':
    case 'mission':
      return true;
    case 'selection':
      return false;
    case 'notExported':
      return record.point.hasUnexportedChange || [...surveys, ...record.visits].some((row) => row.exportedAt === null);
    case 'dateRange':
      return [...surveys.map(({ updatedAt }) => updatedAt), ...record.visits.map(({ createdAt }) => createdAt)]
        .map(formatLocalDate)
        .some((date) => date >= (scope.range.startDate ?? date) && date <= (scope.range.endDate ?? date));
  }
};

const readEntries = async (
  database: Database,
  scope: ExportScope,
  content: ExportContent,
  missions: ReportMission[],
  onBatchEnd: () => Promise<void>,
): Promise<ReportEntry[]> => {
  const scopePhotos = new Set(content.photos);
  const pointsById = new Map(content.points.map(({ point }) => [point.id, point]));
  const source = { database, pointsById, selectedPhotos: scope.kind === 'selection' ? scopePhotos : null };
  const unfinishedPhotos = groupByKey(
    database.select({ pointId: photos.pointId }).from(photos).where(and(isPhotoActive, isPhotoUnfinished)).all(),
    ({ pointId }) => pointId,
  );

  const buildEntry = (reportMission: ReportMission, record: PointRecord): PointEntry => {
    const { point } = record;
    const surveys = buildPointSurveys(source, reportMission.mission, record);
    const unfinishedPhotoCount = unfinishedPhotos.get(point.id)?.length ?? 0;
    const hasSheet = point.visited || point.visitComment !== '' || surveys.length + unfinishedPhotoCount > 0;
    return { ...reportMission, point, visits: [...record.visits].reverse(), surveys, unfinishedPhotoCount, hasSheet };
  };

  const entries: ReportEntry[] = [];
  const filterBatch = (batch: PointRecord[]): PointRecord[] =>
    batch.filter((record) => isPointInScope(scope, scopePhotos, record));
  const recordsByMission = groupByKey(
    await mapInBatches(content.points, filterBatch, onBatchEnd),
    ({ point }) => point.missionId,
  );
  for (const reportMission of missions) {
    for (const record of recordsByMission.get(reportMission.mission.id) ?? []) {
      entries.push(buildEntry(reportMission, record));
      await onBatchEnd();
    }
  }

  const unassignedRecords = content.surveys.filter(({ survey }) => !pointsById.has(survey.pointId ?? ''));
  const surveys = buildUnassignedSurveys(unassignedRecords, scopePhotos);
  return surveys.length > 0 ? [...entries, { point: null, surveys, hasSheet: true }] : entries;
};

/** Awaits `onBatchEnd` between batches, so that the caller can yield to the event loop or cancel. */
export const readReportContent = async (
  database: Database,
  scope: ExportScope,
  onBatchEnd: () => Promise<void>,
): Promise<ReportContent> => {
  const missionId = getScopeMissionId(scope);
  const content = await readExportContent(database, scope, onBatchEnd);
  const pointsByMission = groupByKey(
    content.points.map(({ point }) => point),
    (point) => point.missionId,
  );
  const missions = content.missions.map((mission) => {
    const allPoints = pointsByMission.get(mission.id) ?? [];
    return { mission, allPoints, pointsByLatitude: [...allPoints].sort((first, second) => first.lat - second.lat) };
  });
  const entries = await readEntries(database, scope, content, missions, onBatchEnd);

  const surveys = entries.flatMap((entry) => entry.surveys);
  const photoIds = surveys
    .flatMap(({ figures }) => figures.flatMap(({ photo, side }) => (photo && side !== 'before' ? photo : [])))
    .sort((first, second) => first.createdAt - second.createdAt)
    .map(({ id }) => id);
  await onBatchEnd();
  const getName = await reservePhotoNames(database, photoIds, onBatchEnd);
  const authoredRows = [
    ...surveys.map(({ record }) => record.survey),
    ...entries.flatMap((entry) => (entry.point ? entry.visits : [])),
  ];

  return {
    title: missionId === null ? i18n.t('report.selectionTitle') : (missions[0]?.mission.name ?? ''),
    createdAt: Date.now(),
    isMission: missionId !== null,
    isPartial: scope.kind !== 'mission',
    photoCount: photoIds.length,
    unfinishedPhotoCount: countUnfinishedPhotos(database, scope),
    missions,
    entries,
    surveyorNames: [...new Set(authoredRows.map(({ surveyorName }) => surveyorName))].filter(Boolean),
    logoUri: readLogoUri({ database }),
    displayOptions: readStampOptions(database, { missionId }),
    getBaseName: (photoId) => getName(photoId).baseName,
  };
};
