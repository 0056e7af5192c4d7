import type { Services } from '@/services/createServices';
import { commitWrite } from '@/services/database/commitWrite';
import { isInList } from '@/services/database/conditions';
import { photos } from '@/services/database/schema';
import { findPoint } from '@/services/missions/pointQueries';
import { insertVisit, listPointVisits } from '@/services/missions/pointVisits';
import type { MissionPoint, PointVisit } from '@/types/mission.types';
import type { Database } from '@/types/storage.types';
import { listPointRecords, listSurveysAtPoint } from './surveyQueries';

export interface VisitMove {
  source: MissionPoint;
  /** The latest visit of `source`. */
  visit: PointVisit;
  /** Null if the photos go to no point, or to one that is already done. */
  target: MissionPoint | null;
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

/** Returns the photos of the survey that `visit` closed or, after a plain tick, all those of its point. */
const listVisitPhotoIds = (database: Database, { pointId, surveyId }: PointVisit): string[] =>
  listPointRecords(database, pointId)
    .filter(({ survey }) => surveyId === null || survey.id === surveyId)
    .flatMap((record) => record.photos.map(({ id }) => id));

/** Returns the visit that moving `photoIds` to `targetId` would leave without a photo. Call it before that move. */
export const planVisitMove = (
  { database }: Services,
  photoIds: string[],
  targetId: string | null,
): VisitMove | null => {
  const source = findSourcePoint(database, photoIds, targetId);
  const visit = source?.visited && listPointVisits(database, source.id)[0];
  if (!visit) return null;

  const visitPhotoIds = listVisitPhotoIds(database, visit);
  const movedIds = new Set(photoIds);
  if (visitPhotoIds.length === 0 || !visitPhotoIds.every((photoId) => movedIds.has(photoId))) return null;

  const target = findPoint(database, targetId);
  return { source, visit, target: target?.visitOutcome === 'done' ? null : target };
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
