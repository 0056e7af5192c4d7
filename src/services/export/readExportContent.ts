import { and, sql, type SQL } from 'drizzle-orm';
import { isInList } from '@/services/database/conditions';
import { missionPoints, photos, pointVisits, spans, surveys, templateVersions } from '@/services/database/schema';
import { readRevision } from '@/services/database/versionedTables';
import { sortSurveyPhotos } from '@/services/surveys/surveySteps';
import type { ExportContent, ExportScope, PointRecord } from '@/types/export.types';
import type { MissionPoint } from '@/types/mission.types';
import type { Database } from '@/types/storage.types';
import type { Survey, SurveyRecord } from '@/types/survey.types';
import type { TemplateVersion } from '@/types/template.types';
import { groupByKey } from '@/utils/groupByKey';
import { mapInBatches } from '@/utils/mapInBatches';
import { buildExportCondition, listExportMissions } from './exportQueries';
import { listResentPhotoIds } from './listResentPhotoIds';

/** Each point brings its surveys and photos. */
export const POINTS_PER_BATCH = 10;
const LINKS_PER_BATCH = 500;

type PhotoLink = [photoId: string, surveyId: string];

type TemplatesById = Map<string | null, TemplateVersion>;

export const readTemplatesById = (database: Database): TemplatesById => {
  const rows = database.select().from(templateVersions).all();
  return new Map(rows.map((template) => [template.id, template]));
};

/** Oldest first. An index holds the rowids, whereas the ids need a read of each row. */
export const listPhotoLinks = (
  database: Database,
  condition: SQL | undefined,
  onBatchEnd: () => Promise<void>,
): Promise<PhotoLink[]> => {
  const rowIds = database.values<[number]>(sql`select rowid from photos where ${condition} order by createdAt`).flat();
  const readLinks = (batch: number[]): PhotoLink[] =>
    database.values(sql`
      select photos.id, surveyId from json_each(${JSON.stringify(batch)}) cross join photos on photos.rowid = value`);
  return mapInBatches(rowIds, readLinks, onBatchEnd, LINKS_PER_BATCH);
};

/** Leaves out a survey that is not saved and has no saved photo. */
const readSurveyRecords = (database: Database, templatesById: TemplatesById, rows: Survey[]): SurveyRecord[] => {
  const surveyIds = rows.map(({ id }) => id);
  const photoRows = database
    .select()
    .from(photos)
    .where(and(isInList(photos.surveyId, surveyIds), buildExportCondition({ kind: 'library' })))
    .orderBy(sql`+rowid`)
    .all();
  const spanRows = database.select().from(spans).where(isInList(spans.surveyId, surveyIds)).orderBy(spans.order).all();
  const photosBySurvey = groupByKey(photoRows, ({ surveyId }) => surveyId);
  const spansBySurvey = groupByKey(spanRows, ({ surveyId }) => surveyId);

  return rows
    .filter(({ id, state }) => state === 'saved' || photosBySurvey.has(id))
    .map((survey) => {
      const template = templatesById.get(survey.templateVersionId) ?? null;
      return {
        survey,
        template,
        photos: sortSurveyPhotos(photosBySurvey.get(survey.id) ?? [], template?.photoSteps ?? []),
        spans: spansBySurvey.get(survey.id) ?? [],
      };
    });
};

export const readSurveysById = (
  database: Database,
  templatesById: TemplatesById,
  surveyIds: string[],
): SurveyRecord[] => {
  const rows = database.select().from(surveys).where(isInList(surveys.id, surveyIds)).orderBy(surveys.createdAt).all();
  return readSurveyRecords(database, templatesById, rows);
};

export const readPointRecords = (
  database: Database,
  templatesById: TemplatesById,
  pointIds: string[],
): PointRecord[] => {
  const surveyRows = database
    .select()
    .from(surveys)
    .where(isInList(surveys.pointId, pointIds))
    .orderBy(surveys.creationOrder, surveys.id)
    .all();
  const visitRows = database
    .select()
    .from(pointVisits)
    .where(isInList(pointVisits.pointId, pointIds))
    .orderBy(pointVisits.creationOrder, pointVisits.id)
    .all();
  const surveyRecords = readSurveyRecords(database, templatesById, surveyRows);
  const surveysByPoint = groupByKey(surveyRecords, ({ survey }) => survey.pointId);
  const visitsByPoint = groupByKey(visitRows, ({ pointId }) => pointId);

  return database
    .select()
    .from(missionPoints)
    .where(isInList(missionPoints.id, pointIds))
    .orderBy(missionPoints.order)
    .all()
    .map((point) => ({
      point,
      surveys: surveysByPoint.get(point.id) ?? [],
      visits: visitsByPoint.get(point.id) ?? [],
    }));
};

export const listPointIds = (database: Database, missionId: string): string[] =>
  database.values<[string]>(sql`select id from missionPoints where missionId = ${missionId} order by "order"`).flat();

/** Reads in batches, and awaits `onBatchEnd` after each, so that the caller can yield to the event loop or cancel. */
export const readExportContent = async (
  database: Database,
  scope: ExportScope,
  onBatchEnd: () => Promise<void>,
): Promise<ExportContent> => {
  const revision = readRevision(database);
  const missions = listExportMissions(database, scope);
  const templatesById = readTemplatesById(database);
  const resentPhotoIds = await listResentPhotoIds(database, scope, missions, onBatchEnd);
  const photoLinks = await listPhotoLinks(database, buildExportCondition(scope, resentPhotoIds), onBatchEnd);

  const readPoints = (pointIds: string[]): PointRecord[] => readPointRecords(database, templatesById, pointIds);
  const pointsByMission: PointRecord[][] = [];
  for (const { id } of missions) {
    pointsByMission.push(await mapInBatches(listPointIds(database, id), readPoints, onBatchEnd, POINTS_PER_BATCH));
  }
  const points = pointsByMission.flat();
  const pointSurveys = points.flatMap((record) => record.surveys);
  await onBatchEnd();

  const otherSurveyIds = new Set(photoLinks.map(([, surveyId]) => surveyId));
  for (const { survey } of pointSurveys) otherSurveyIds.delete(survey.id);
  const readSurveys = (surveyIds: string[]): SurveyRecord[] => readSurveysById(database, templatesById, surveyIds);
  const allSurveys = pointSurveys.concat(await mapInBatches([...otherSurveyIds], readSurveys, onBatchEnd));

  const targetIds = allSurveys.flatMap((record) => record.spans).flatMap(({ targetPointId }) => targetPointId ?? []);
  const readTargets = (pointIds: string[]): MissionPoint[] =>
    database.select().from(missionPoints).where(isInList(missionPoints.id, pointIds)).all();
  const spanTargets = await mapInBatches([...new Set(targetIds)], readTargets, onBatchEnd);

  await onBatchEnd();
  const photosById = new Map(allSurveys.flatMap((record) => record.photos).map((photo) => [photo.id, photo]));
  await onBatchEnd();
  const scopePhotos = photoLinks.flatMap(([photoId]) => photosById.get(photoId) ?? []);
  return { revision, missions, points, surveys: allSurveys, spanTargets, photos: scopePhotos };
};
