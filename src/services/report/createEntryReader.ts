import { and } from 'drizzle-orm';
import { photos } from '@/services/database/schema';
import { readPointRecords, readSurveysById, readTemplatesById } from '@/services/export/readExportContent';
import { isPhotoActive, isPhotoUnfinished } from '@/services/photos/photoConditions';
import type { ExportScope, PointRecord } from '@/types/export.types';
import type { EntryOutline, PointEntry, ReportContent, ReportEntry, ReportMission } from '@/types/report.types';
import type { Database } from '@/types/storage.types';
import { groupByKey } from '@/utils/groupByKey';
import { mapInBatches } from '@/utils/mapInBatches';
import { buildPointSurveys, buildUnassignedSurveys } from './reportSurveys';
import { MAX_VOLUME_FIGURE_COUNT, splitEntry } from './splitIntoVolumes';

/** Retains none of the rows that it reads. */
interface EntryReader {
  readRecords: (pointIds: string[]) => PointRecord[];
  buildPointEntry: (reportMission: ReportMission, record: PointRecord) => PointEntry;
  readUnassignedEntry: (surveyIds: string[], onBatchEnd: () => Promise<void>) => Promise<ReportEntry>;
  readEntries: ReportContent['readEntries'];
}

export const createEntryReader = (database: Database, scope: ExportScope, scopePhotoIds: Set<string>): EntryReader => {
  const templatesById = readTemplatesById(database);
  const source = { database, selectedPhotoIds: scope.kind === 'selection' ? scopePhotoIds : null };
  const unfinishedPhotos = groupByKey(
    database.select({ pointId: photos.pointId }).from(photos).where(and(isPhotoActive, isPhotoUnfinished)).all(),
    ({ pointId }) => pointId,
  );

  const readRecords: EntryReader['readRecords'] = (pointIds) => readPointRecords(database, templatesById, pointIds);

  const buildPointEntry: EntryReader['buildPointEntry'] = (reportMission, record) => ({
    ...reportMission,
    point: record.point,
    visits: [...record.visits].reverse(),
    surveys: buildPointSurveys(source, reportMission.mission, record),
    unfinishedPhotoCount: unfinishedPhotos.get(record.point.id)?.length ?? 0,
  });

  const readUnassignedEntry: EntryReader['readUnassignedEntry'] = async (surveyIds, onBatchEnd) => {
    const records = await mapInBatches(surveyIds, (ids) => readSurveysById(database, templatesById, ids), onBatchEnd);
    return { point: null, surveys: buildUnassignedSurveys(records, scopePhotoIds) };
  };

  const readEntries: EntryReader['readEntries'] = async (outlines, onBatchEnd) => {
    const records = readRecords(outlines.flatMap(({ point }) => point?.id ?? []));
    const readWholeEntry = async (outline: EntryOutline): Promise<ReportEntry> => {
      if (!outline.point) return readUnassignedEntry(outline.surveyIds, onBatchEnd);
      const record = records.find(({ point }) => point.id === outline.point.id);
      if (!record) throw new Error(`Point not found: pointId=${outline.point.id}`);
      return buildPointEntry(outline, record);
    };

    const entries: ReportEntry[] = [];
    for (const outline of outlines) {
      await onBatchEnd();
      const entry = splitEntry(await readWholeEntry(outline), MAX_VOLUME_FIGURE_COUNT)[outline.partIndex];
      if (entry) entries.push(entry);
    }
    return entries;
  };

  return { readRecords, buildPointEntry, readUnassignedEntry, readEntries };
};
