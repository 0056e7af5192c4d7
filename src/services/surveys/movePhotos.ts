import type { Services } from '@/services/createServices';
import { commitWrite } from '@/services/database/commitWrite';
import { isInList } from '@/services/database/conditions';
import { createReversal } from '@/services/database/createReversal';
import { computeCreationOrder } from '@/services/database/creationOrder';
import { buildBulkInsert, buildBulkUpdate } from '@/services/database/jsonRows';
import { surveys } from '@/services/database/schema';
import { readPointLink } from '@/services/missions/pointQueries';
import { markPointsChanged } from '@/services/missions/pointRows';
import { retargetMovedSpans } from '@/services/spans/retargetSpans';
import type { Database } from '@/types/storage.types';
import type { Survey } from '@/types/survey.types';
import type { Reversal, TaskControl } from '@/types/task.types';
import { createProgressReporter, SHORT_YIELD_INTERVAL_MS } from '@/utils/createProgressReporter';
import { yieldToEventLoop } from '@/utils/scheduling';
import { mapInBatches } from '@/utils/mapInBatches';
import { listSourceIds, listTargetSurveys, readMoveSources } from './moveQueries';
import { releaseDrafts } from './releaseDrafts';
import { restoreAssignmentSnapshot, snapshotAssignments, writePhotoAssignments } from './photoAssignments';
import { planPhotoMove, type MovePlan, type SurveyPlacement } from './planPhotoMove';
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

const writePlacements = (transaction: Database, placements: SurveyPlacement[]): void => {
  const rows = placements.map(({ id, state, pointId, isCurrent, creationOrder, exportedAt }) => ({
    id,
    state,
    pointId,
    isCurrent,
    creationOrder,
    exportedAt,
  }));
  if (rows.length > 0) transaction.run(buildBulkUpdate('surveys', rows));
};

/**
 * Moves active photos to a point by the rules of `planPhotoMove`, or unlinks them if `pointId` is null. Visits never
 * move. It reads in batches and writes in one transaction, so the caller must block other edits until it settles.
 */
export const movePhotosToPoint = async (
  services: Services,
  photoIds: string[],
  pointId: string | null,
  control: Partial<TaskControl> = {},
): Promise<Reversal> => {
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
  await yieldToEventLoop();
  const revertSpans = commitWrite(services, 'photos', (transaction) => {
    snapshotAssignments(transaction, plan.assignments);
    transaction.run(buildBulkInsert('surveys', newSurveys));
    writePlacements(transaction, plan.changedSurveys);
    writePhotoAssignments(transaction, plan.assignments, readPointLink(transaction, pointId));
    markPointsChanged(
      transaction,
      sources.map(({ survey }) => survey.pointId),
    );
    return pointId === null ? null : retargetMovedSpans(transaction, sourceSurveys, pointId);
  });
  return createReversal(services, 'photos', (transaction) => {
    writePlacements(transaction, [...sourceSurveys, ...targetSurveys.map(({ survey }) => survey)]);
    revertSpans?.(transaction);
    restoreAssignmentSnapshot(transaction);
    const newSurveyIds = plan.newSurveys.map(({ survey }) => survey.id);
    transaction.delete(surveys).where(isInList(surveys.id, newSurveyIds)).run();
  });
};
