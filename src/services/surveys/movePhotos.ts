import { and, eq, sql } from 'drizzle-orm';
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
import { retargetMovedSpans } from '@/services/spans/retargetSpans';
import type { Database } from '@/types/storage.types';
import type { Survey } from '@/types/survey.types';
import type { Reversal, TaskControl } from '@/types/task.types';
import { createProgressReporter, type ProgressReporter } from '@/utils/createProgressReporter';
import { releaseDrafts } from './releaseDrafts';
import { restoreAssignmentSnapshot, snapshotAssignments, writePhotoAssignments } from './photoAssignments';
import { planPhotoMove, type MovePlan, type MoveSource, type SurveyPlacement } from './planPhotoMove';
import { listSurveysAtPoint } from './surveyQueries';
import { buildValueColumns } from './surveyRows';

const SURVEYS_PER_BATCH = 200;

type SourceRow = SurveyPlacement & { activePhotoIds: string[]; trashedPhotoIds: string[] };

const mapBatches = async <Item, Result>(
  items: Item[],
  reportProgress: ProgressReporter,
  mapBatch: (batch: Item[]) => Result[],
): Promise<Result[]> => {
  const results: Result[] = [];
  for (let offset = 0; offset < items.length; offset += SURVEYS_PER_BATCH) {
    results.push(...mapBatch(items.slice(offset, offset + SURVEYS_PER_BATCH)));
    await reportProgress(results.length / items.length);
  }
  return results;
};

const listSourceIds = (database: Database, photoIds: string[], pointId: string | null): string[] =>
  database
    .selectDistinct({ surveyId: photos.surveyId })
    .from(photos)
    .where(and(isInList(photos.id, photoIds), isPhotoActive, sql`${photos.pointId} is not ${pointId}`))
    .all()
    .map(({ surveyId }) => surveyId);

const readMoveSources = (database: Database, surveyIds: string[], movedIds: Set<string>): MoveSource[] =>
  database
    .select({
      json: sql<string>`json_object(
        'id', surveys.id, 'state', state, 'pointId', surveys.pointId, 'templateId', surveys.templateId,
        'hasProblem', hasProblem, 'isCurrent', isCurrent, 'creationOrder', creationOrder, 'exportedAt', surveys.exportedAt,
        'activePhotoIds', json_group_array(photos.id) filter (where status = 'active'),
        'trashedPhotoIds', json_group_array(photos.id) filter (where status <> 'active')
      )`,
    })
    .from(surveys)
    .innerJoin(photos, eq(photos.surveyId, surveys.id))
    .where(isInList(surveys.id, surveyIds))
    .groupBy(surveys.id)
    .all()
    .map(({ json }) => {
      const { activePhotoIds, trashedPhotoIds, ...survey } = JSON.parse(json) as SourceRow;
      const movedPhotoIds = activePhotoIds.filter((photoId) => movedIds.has(photoId));
      return { survey, movedPhotoIds, trashedPhotoIds, isWhole: movedPhotoIds.length === activePhotoIds.length };
    });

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
  if (placements.length > 0) transaction.run(buildBulkUpdate('surveys', placements));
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
  const targetSurveys = listSurveysAtPoint(database, pointId);
  const sourceIds = listSourceIds(database, photoIds, pointId);
  releaseDrafts(services, [...sourceIds, ...targetSurveys.map(({ id }) => id)]);

  const movedIds = new Set(photoIds);
  const sources = await mapBatches(sourceIds, reportProgress, (batch) => readMoveSources(database, batch, movedIds));
  const nextCreationOrder = computeCreationOrder(database, surveys, pointId);
  const plan = planPhotoMove(sources, { pointId, surveys: targetSurveys, nextCreationOrder });
  const newSurveys = await mapBatches(
    plan.newSurveys,
    () => reportProgress(1),
    (batch) => buildNewSurveys(database, batch),
  );

  const sourceSurveys = sources.map(({ survey }) => survey);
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
    writePlacements(transaction, sourceSurveys);
    revertSpans?.(transaction);
    restoreAssignmentSnapshot(transaction);
    const newSurveyIds = plan.newSurveys.map(({ survey }) => survey.id);
    transaction.delete(surveys).where(isInList(surveys.id, newSurveyIds)).run();
  });
};
