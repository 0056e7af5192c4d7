import { and, sql } from 'drizzle-orm';
import type { Services } from '@/services/createServices';
import { commitWrite } from '@/services/database/commitWrite';
import { isInList } from '@/services/database/conditions';
import { createReversal } from '@/services/database/createReversal';
import { computeCreationOrder } from '@/services/database/creationOrder';
import { buildBulkInsert, buildBulkUpdate } from '@/services/database/jsonRows';
import { photos, surveys } from '@/services/database/schema';
import { readPointLink } from '@/services/missions/pointQueries';
import { markPointsChanged } from '@/services/missions/pointRows';
import { isPhotoActive } from '@/services/photos/photoConditions';
import type { Database } from '@/types/storage.types';
import type { Survey } from '@/types/survey.types';
import type { Reversal, TaskControl } from '@/types/task.types';
import { createProgressReporter, type ProgressReporter } from '@/utils/createProgressReporter';
import { groupByKey } from '@/utils/groupByKey';
import { assertNoDraft } from './assertNoDraft';
import {
  buildPhotoAssignment,
  listAssignablePhotos,
  writePhotoAssignments,
  type PhotoAssignment,
} from './photoAssignments';
import { planPhotoMove, type MoveSource } from './planPhotoMove';
import { listSurveysAtPoint } from './surveyQueries';

const SURVEYS_PER_BATCH = 100;

const readMoveSources = async (
  database: Database,
  photoIds: string[],
  pointId: string | null,
  reportProgress: ProgressReporter,
): Promise<MoveSource[]> => {
  const surveyIds = database
    .selectDistinct({ surveyId: photos.surveyId })
    .from(photos)
    .where(and(isInList(photos.id, photoIds), isPhotoActive, sql`${photos.pointId} is not ${pointId}`))
    .all()
    .map(({ surveyId }) => surveyId);
  assertNoDraft(database, surveyIds, 'capture.finishSeriesFirst');

  const movedIds = new Set(photoIds);
  const sources: MoveSource[] = [];
  for (let offset = 0; offset < surveyIds.length; offset += SURVEYS_PER_BATCH) {
    await reportProgress(offset / surveyIds.length);
    const batchIds = surveyIds.slice(offset, offset + SURVEYS_PER_BATCH);
    const batchPhotos = listAssignablePhotos(database, isInList(photos.surveyId, batchIds));
    const photosBySurvey = groupByKey(batchPhotos, ({ surveyId }) => surveyId);
    for (const survey of database.select().from(surveys).where(isInList(surveys.id, batchIds)).all()) {
      const photosByRole = groupByKey(
        photosBySurvey.get(survey.id) ?? [],
        ({ id, status }) => movedIds.has(id) && status === 'active',
      );
      sources.push({ survey, movedPhotos: photosByRole.get(true) ?? [], otherPhotos: photosByRole.get(false) ?? [] });
    }
  }
  return sources.sort((first, second) => first.survey.creationOrder - second.survey.creationOrder);
};

const writeSurveyPlacements = (transaction: Database, placedSurveys: Survey[]): void => {
  const rows = placedSurveys.map(({ id, state, pointId, creationOrder, exportedAt }) => ({
    id,
    state,
    pointId,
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
  const reportProgress = createProgressReporter(control);
  const link = readPointLink(database, pointId);
  const targetSurveys = listSurveysAtPoint(database, pointId);
  assertNoDraft(
    database,
    targetSurveys.map(({ id }) => id),
    'capture.finishSeriesFirst',
  );

  const sources = await readMoveSources(database, photoIds, pointId, reportProgress);
  const nextCreationOrder = computeCreationOrder(database, surveys, pointId);
  const plan = planPhotoMove(sources, { pointId, surveys: targetSurveys, nextCreationOrder });

  const assignments: PhotoAssignment[] = [];
  const previousAssignments: PhotoAssignment[] = [];
  for (const transfer of plan.transfers) {
    await reportProgress(1);
    for (const photo of transfer.photos) {
      const { note, photoStep, status, ...previousAssignment } = photo;
      const assignment = buildPhotoAssignment(photo, transfer.survey, link);
      // A photo that joins a survey does not displace the one that was taken there for the same step.
      assignments.push(transfer.isJoining ? { ...assignment, photoStepIndex: null } : assignment);
      previousAssignments.push({ ...previousAssignment, stampRevision: assignment.stampRevision + 1 });
    }
  }
  const changedIds = new Set(plan.changedSurveys.map(({ id }) => id));
  const sourceSurveys = sources.map(({ survey }) => survey);

  commitWrite(services, 'photos', (transaction) => {
    transaction.run(buildBulkInsert('surveys', plan.newSurveys));
    writeSurveyPlacements(transaction, plan.changedSurveys);
    writePhotoAssignments(transaction, assignments);
    markPointsChanged(
      transaction,
      sourceSurveys.map((survey) => survey.pointId),
    );
  });
  return createReversal(services, 'photos', (transaction) => {
    writeSurveyPlacements(
      transaction,
      sourceSurveys.filter(({ id }) => changedIds.has(id)),
    );
    writePhotoAssignments(transaction, previousAssignments);
    const newSurveyIds = plan.newSurveys.map(({ id }) => id);
    transaction.delete(surveys).where(isInList(surveys.id, newSurveyIds)).run();
  });
};
