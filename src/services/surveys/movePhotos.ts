import type { Services } from '@/services/createServices';
import { commitBulkWrite } from '@/services/database/commitBulkWrite';
import { isInList } from '@/services/database/conditions';
import { createReversal } from '@/services/database/createReversal';
import { computeCreationOrder } from '@/services/database/creationOrder';
import { buildBulkInsert, buildBulkUpdate } from '@/services/database/jsonRows';
import { surveys } from '@/services/database/schema';
import { readPointLink } from '@/services/missions/pointQueries';
import { buildPointChangeMark } from '@/services/missions/pointRows';
import { planSpanMove } from '@/services/spans/retargetSpans';
import type { Database } from '@/types/storage.types';
import type { Survey } from '@/types/survey.types';
import type { Reversal, TaskControl } from '@/types/task.types';
import { createProgressReporter, SHORT_YIELD_INTERVAL_MS } from '@/utils/createProgressReporter';
import { mapInBatches } from '@/utils/mapInBatches';
import { listSourceIds, listTargetSurveys, readMoveSources } from './moveQueries';
import { releaseDrafts } from './releaseDrafts';
import { buildAssignmentSnapshot, buildAssignmentUpdate, RESTORE_ASSIGNMENT_SNAPSHOT } from './photoAssignments';
import { planPhotoMove, type MovePlan } from './planPhotoMove';
import { listSurveysAtPoint } from './surveyQueries';
import { buildValueColumns } from './surveyRows';

const PHOTOS_PER_BATCH = 1000;
const SURVEYS_PER_BATCH = 200;

/** A new survey is blank at another point. Unlinked photos keep their values. */
const buildNewSurveys = (database: Database, newSurveys: MovePlan['newSurveys']): Partial<Survey>[] => {
  const isSource = isInList(
    surveys.id,
    newSurveys.map(({ sourceId }) => sourceId),
  );
  const sourcesById = new Map(
    database
      .select()
      .from(surveys)
      .where(isSource)
      .all()
      .map((row) => [row.id, row]),
  );
  const blankContent = { ...buildValueColumns([], {}), measuredPosition: null };
  return newSurveys.map(({ survey, sourceId }) => ({
    ...sourcesById.get(sourceId),
    ...survey,
    ...(survey.pointId !== null && blankContent),
  }));
};

/**
 * Moves active photos to a point by the rules of `planPhotoMove`, or unlinks them if `pointId` is null. Visits never
 * move.
 */
export const movePhotosToPoint = async (
  services: Services,
  photoIds: string[],
  pointId: string | null,
  control: Partial<TaskControl> = {},
): Promise<Reversal<Promise<void>>> => {
  const { database } = services;
  const reportProgress = createProgressReporter(control, SHORT_YIELD_INTERVAL_MS);
  const listBatchSourceIds = (batch: string[]): string[] => listSourceIds(database, batch, pointId);
  const sourceIds = [
    ...new Set(await mapInBatches(photoIds, listBatchSourceIds, () => reportProgress(0), PHOTOS_PER_BATCH)),
  ];
  releaseDrafts(services, [...sourceIds, ...listSurveysAtPoint(database, pointId).map(({ id }) => id)]);

  const movedIds = new Set(photoIds);
  const sources = await mapInBatches(
    sourceIds,
    (batch) => readMoveSources(database, batch, movedIds),
    reportProgress,
    SURVEYS_PER_BATCH,
  );
  const targetSurveys = listTargetSurveys(database, pointId);
  const nextCreationOrder = computeCreationOrder(database, surveys, pointId);
  const plan = planPhotoMove(sources, { pointId, surveys: targetSurveys, nextCreationOrder });
  const newSurveys = await mapInBatches(
    plan.newSurveys,
    (batch) => buildNewSurveys(database, batch),
    () => reportProgress(1),
    SURVEYS_PER_BATCH,
  );

  const sourceSurveys = sources.map(({ survey }) => survey);
  const arrivedIds = new Set(plan.changedSurveys.flatMap((survey) => (survey.pointId === pointId ? survey.id : [])));
  const movedSurveys = sourceSurveys.filter(({ id }) => arrivedIds.has(id));
  const spanMove =
    pointId === null ? null : await planSpanMove(database, movedSurveys, pointId, () => reportProgress(1));

  const statements = [
    ...buildAssignmentSnapshot(plan.assignments),
    buildBulkInsert('surveys', newSurveys),
    buildBulkUpdate('surveys', plan.changedSurveys),
    buildAssignmentUpdate(database, plan.assignments, readPointLink(database, pointId)),
    buildPointChangeMark(sourceSurveys.map((survey) => survey.pointId)),
    ...(spanMove?.statements ?? []),
  ];
  await commitBulkWrite(services, 'photos', statements, control);

  const newSurveyIds = plan.newSurveys.map(({ survey }) => survey.id);
  return createReversal(database, () =>
    commitBulkWrite(services, 'photos', [
      buildBulkUpdate('surveys', [...sourceSurveys, ...targetSurveys.map(({ survey }) => survey)]),
      ...(spanMove?.reversalStatements ?? []),
      RESTORE_ASSIGNMENT_SNAPSHOT,
      database.delete(surveys).where(isInList(surveys.id, newSurveyIds)),
    ]),
  );
};
