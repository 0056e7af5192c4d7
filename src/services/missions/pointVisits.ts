import { eq } from 'drizzle-orm';
import type { Services } from '@/services/createServices';
import { missionPoints } from '@/services/database/schema';
import type { PointVisit, VisitOutcome } from '@/types/mission.types';
import { getPoint } from './pointQueries';
import { updateMissionStatus } from './updateMissionStatus';

export const EMPTY_VISIT: PointVisit = { visited: false, visitedAt: null, visitOutcome: null, visitComment: '' };

/** Replaces a point's visit, and completes or reopens its mission in the same transaction. */
export const writeVisit = ({ database, changes }: Services, pointId: string, visit: PointVisit): void => {
  const { visited, visitedAt, visitOutcome, visitComment } = visit;
  database.transaction((transaction) => {
    transaction
      .update(missionPoints)
      .set({ visited, visitedAt, visitOutcome, visitComment })
      .where(eq(missionPoints.id, pointId))
      .run();
    updateMissionStatus(transaction, getPoint(transaction, pointId).missionId);
  });
  changes.emit('missions');
};

/** Marks a point visited. Correcting the outcome or the comment of a visited point keeps its `visitedAt`. */
export const recordVisit = (services: Services, pointId: string, visitOutcome: VisitOutcome, comment = ''): void => {
  const visitedAt = getPoint(services.database, pointId).visitedAt ?? Date.now();
  writeVisit(services, pointId, { visited: true, visitedAt, visitOutcome, visitComment: comment.trim() });
};
