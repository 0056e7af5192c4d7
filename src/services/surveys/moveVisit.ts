import isDeepEqual from 'fast-deep-equal';
import type { Services } from '@/services/createServices';
import { commitWrite } from '@/services/database/commitWrite';
import { isInList } from '@/services/database/conditions';
import { photos } from '@/services/database/schema';
import { findPoint } from '@/services/missions/pointQueries';
import { insertVisit, listPointVisits } from '@/services/missions/pointVisits';
import type { MissionPoint, PointVisit } from '@/types/mission.types';
import type { Database } from '@/types/storage.types';
import type { SurveyRecord } from '@/types/survey.types';
import { readListedPrefill } from './surveyPrefill';
import { listPointRecords, listSurveysAtPoint } from './surveyQueries';

export interface VisitMove {
  source: MissionPoint;
  /** The latest visit of `source`. */
  visit: PointVisit;
  /** Null if the photos go to no point, or to one that is already done. */
  target: MissionPoint | null;
  /** The fields whose value is the one that the list prefills at `source`, and not at `target`. */
  prefilledLabels: string[];
}

/** Returns null unless the photos that are at a point other than `targetId` are all at the same one. */
const findSourcePoint = (database: Database, photoIds: string[], targetId: string | null): MissionPoint | null => {
  const [source, ...otherSources] = database
    .selectDistinct({ pointId: photos.pointId })
    .from(photos)
    .where(isInList(photos.id, photoIds))
    .all()
    .filter(({ pointId }) => pointId !== null && pointId !== targetId);
  return source && otherSources.length === 0 ? findPoint(database, source.pointId) : null;
};

const listPrefilledLabels = (database: Database, { survey, template }: SurveyRecord, targetId: string): string[] => {
  const fields = template?.fields ?? [];
  const sourceValues = readListedPrefill(database, survey.pointId, fields);
  const targetValues = readListedPrefill(database, targetId, fields);
  return fields
    .filter(({ id }) => id in sourceValues && isDeepEqual(sourceValues[id], survey.templateValues[id]))
    .filter(({ id }) => !isDeepEqual(sourceValues[id], targetValues[id]))
    .map(({ label }) => label);
};

/** Returns the visit that moving `photoIds` to `targetId` would leave without a photo. Call it before that move. */
export const planVisitMove = (
  { database }: Services,
  photoIds: string[],
  targetId: string | null,
): VisitMove | null => {
  const source = findSourcePoint(database, photoIds, targetId);
  const visit = source?.visited && listPointVisits(database, source.id)[0];
  if (!visit) return null;

  // A plain tick has closed no survey, and covers all those of its point.
  const records = listPointRecords(database, source.id).filter(
    ({ survey }) => visit.surveyId === null || visit.surveyId === survey.id,
  );
  const visitPhotos = records.flatMap((record) => record.photos);
  if (visitPhotos.length === 0 || !visitPhotos.every(({ id }) => photoIds.includes(id))) return null;

  const target = findPoint(database, targetId);
  if (!target || target.visitOutcome === 'done') return { source, visit, target: null, prefilledLabels: [] };

  const prefilledLabels = records.flatMap((record) => listPrefilledLabels(database, record, target.id));
  return { source, visit, target, prefilledLabels };
};

/**
 * Unticks `source`, and gives `target` a visit with the outcome, comment, time and surveyor of `visit`. Returns the ids
 * of the added visits.
 */
export const applyVisitMove = (services: Services, { source, visit, target }: VisitMove): string[] =>
  commitWrite(services, 'missions', (transaction) => {
    const untickId = insertVisit(transaction, { pointId: source.id, outcome: null });
    if (!target) return [untickId];

    const { outcome, comment, createdAt, surveyorName } = visit;
    // A survey stays at `source` when its photos join one that `target` already has.
    const surveyId = listSurveysAtPoint(transaction, target.id).find(({ id }) => id === visit.surveyId)?.id;
    return [
      untickId,
      insertVisit(transaction, { pointId: target.id, outcome, comment, createdAt, surveyorName, surveyId }),
    ];
  });
