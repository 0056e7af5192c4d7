import { i18n } from '@/i18n/i18n';
import { spans } from '@/services/database/schema';
import {
  buildExportCondition,
  countUnfinishedPhotos,
  getScopeMissionId,
  listExportMissions,
} from '@/services/export/exportQueries';
import { listPhotoLinks, listPointIds, POINTS_PER_BATCH } from '@/services/export/readExportContent';
import { formatDefect, listSurveyDefects } from '@/services/export/tables/buildFindingColumns';
import { reservePhotoNames } from '@/services/fileNames/reservePhotoNames';
import { needsVisit } from '@/services/missions/pointFilters';
import { readStampOptions } from '@/services/settings/readStampOptions';
import { readLogoUri } from '@/services/settings/surveyorProfile';
import type { ExportScope, PointRecord } from '@/types/export.types';
import type { Photo } from '@/types/photo.types';
import type {
  EntryOutline,
  PointEntry,
  PointOutline,
  ReportContent,
  ReportEntry,
  ReportMission,
} from '@/types/report.types';
import type { Database } from '@/types/storage.types';
import { formatLocalDate } from '@/utils/dateRange';
import { groupByKey } from '@/utils/groupByKey';
import { createEntryReader } from './createEntryReader';
import { countFigures, groupBySize, MAX_VOLUME_FIGURE_COUNT, splitEntry } from './splitIntoVolumes';

const isPointInScope = (scope: ExportScope, scopePhotoIds: Set<string>, record: PointRecord): boolean => {
  if (record.surveys.some((survey) => survey.photos.some(({ id }) => scopePhotoIds.has(id)))) return true;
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

/** Leaves out the photos of the previous mission. */
const listOwnPhotos = ({ surveys }: ReportEntry): Photo[] =>
  surveys.flatMap(({ figures }) => figures.flatMap(({ photo, side }) => (photo && side !== 'before' ? photo : [])));

const buildPointOutlines = (reportMission: ReportMission, entry: PointEntry): PointOutline[] => {
  const { point, surveys, unfinishedPhotoCount } = entry;
  const defects = surveys.flatMap(({ kind, record }) => (kind === 'current' ? listSurveyDefects(record) : []));
  return splitEntry(entry, MAX_VOLUME_FIGURE_COUNT).map((part, partIndex) => ({
    ...reportMission,
    point,
    partIndex,
    hasSheet: point.visited || point.visitComment !== '' || surveys.length + unfinishedPhotoCount > 0,
    figureCount: countFigures(part),
    photoCount: listOwnPhotos(part).length,
    defectLabels: partIndex === 0 ? defects.map(formatDefect) : [],
  }));
};

/** Reads every entry of `scope` in batches, and keeps only what the summary and the file names need. */
const readOutlines = async (
  database: Database,
  scope: ExportScope,
  onBatchEnd: () => Promise<void>,
): Promise<Pick<ReportContent, 'missions' | 'outlines' | 'surveyorNames' | 'readEntries'> & { photoIds: string[] }> => {
  const photoLinks = await listPhotoLinks(database, buildExportCondition(scope), onBatchEnd);
  const scopePhotoIds = new Set(photoLinks.map(([photoId]) => photoId));
  // The survey of each point is deleted from it once read.
  const unassignedLinks = groupByKey(photoLinks, ([, surveyId]) => surveyId);
  await onBatchEnd();
  const reader = createEntryReader(database, scope, scopePhotoIds);

  const missions: ReportMission[] = [];
  const outlines: EntryOutline[] = [];
  const ownPhotos: Pick<Photo, 'id' | 'createdAt'>[] = [];
  const surveyorNames = new Set<string>();
  const registerEntry = (entry: ReportEntry): void => {
    for (const { id, createdAt } of listOwnPhotos(entry)) ownPhotos.push({ id, createdAt });
    for (const { record } of entry.surveys) surveyorNames.add(record.survey.surveyorName);
    for (const visit of entry.point ? entry.visits : []) surveyorNames.add(visit.surveyorName);
  };
  const registerPoint = (reportMission: ReportMission, record: PointRecord): void => {
    if (record.point.visited || needsVisit(record.point)) reportMission.countedPoints.push(record.point);
    reportMission.pointsByLatitude.push(record.point);
    for (const { survey } of record.surveys) unassignedLinks.delete(survey.id);
    if (!isPointInScope(scope, scopePhotoIds, record)) return;
    const entry = reader.buildPointEntry(reportMission, record);
    registerEntry(entry);
    outlines.push(...buildPointOutlines(reportMission, entry));
  };

  for (const mission of listExportMissions(database, scope)) {
    const reportMission: ReportMission = { mission, countedPoints: [], pointsByLatitude: [] };
    for (const pointIds of groupBySize(listPointIds(database, mission.id), () => 1, POINTS_PER_BATCH)) {
      for (const record of reader.readRecords(pointIds)) {
        registerPoint(reportMission, record);
        await onBatchEnd();
      }
    }
    reportMission.pointsByLatitude.sort((first, second) => first.lat - second.lat);
    missions.push(reportMission);
  }

  for (const group of groupBySize([...unassignedLinks], ([, links]) => links.length, MAX_VOLUME_FIGURE_COUNT)) {
    const surveyIds = group.map(([surveyId]) => surveyId);
    const entry = await reader.readUnassignedEntry(surveyIds, onBatchEnd);
    registerEntry(entry);
    for (const [partIndex, part] of splitEntry(entry, MAX_VOLUME_FIGURE_COUNT).entries()) {
      outlines.push({ point: null, surveyIds, partIndex, hasSheet: true, figureCount: countFigures(part) });
    }
  }

  return {
    missions,
    outlines,
    photoIds: ownPhotos.sort((first, second) => first.createdAt - second.createdAt).map(({ id }) => id),
    surveyorNames: [...surveyorNames].filter(Boolean),
    readEntries: reader.readEntries,
  };
};

/** Awaits `onBatchEnd` between batches, so that the caller can yield to the event loop or cancel. */
export const readReportContent = async (
  database: Database,
  scope: ExportScope,
  onBatchEnd: () => Promise<void>,
): Promise<ReportContent> => {
  const missionId = getScopeMissionId(scope);
  const { photoIds, ...content } = await readOutlines(database, scope, onBatchEnd);
  await onBatchEnd();
  const getName = await reservePhotoNames(database, photoIds, onBatchEnd);
  const spanTargets = database.selectDistinct({ id: spans.targetPointId }).from(spans).all();

  return {
    ...content,
    title: missionId === null ? i18n.t('report.selectionTitle') : (content.missions[0]?.mission.name ?? ''),
    createdAt: Date.now(),
    isMission: missionId !== null,
    isPartial: scope.kind !== 'mission',
    photoCount: photoIds.length,
    unfinishedPhotoCount: countUnfinishedPhotos(database, scope),
    spanTargetIds: new Set(spanTargets.map(({ id }) => id)),
    logoUri: readLogoUri({ database }),
    displayOptions: readStampOptions(database, { missionId }),
    getBaseName: (photoId) => getName(photoId).baseName,
  };
};
