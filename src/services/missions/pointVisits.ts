import { and, desc, eq, ne } from 'drizzle-orm';
import { v4 as createUuid } from 'uuid';
import type { Services } from '@/services/createServices';
import { commitWrite } from '@/services/database/commitWrite';
import { computeCreationOrder } from '@/services/database/creationOrder';
import { pointVisits } from '@/services/database/schema';
import { readSettings } from '@/services/settings/storedSettings';
import type { PointVisit, VisitOutcome } from '@/types/mission.types';
import type { Database } from '@/types/storage.types';
import { buildPointChangeMark } from './pointRows';

type NewVisit = Pick<PointVisit, 'pointId' | 'outcome'> &
  Partial<Pick<PointVisit, 'comment' | 'surveyId' | 'createdAt' | 'surveyorName'>>;

/** Adds the point's latest visit, and returns its id. Runs inside `commitWrite`. */
export const insertVisit = (transaction: Database, { comment = '', ...visit }: NewVisit): string => {
  const id = createUuid();
  transaction
    .insert(pointVisits)
    .values({
      id,
      createdAt: Date.now(),
      surveyorName: readSettings(transaction).surveyorName,
      creationOrder: computeCreationOrder(transaction, pointVisits, visit.pointId),
      comment: comment.trim(),
      ...visit,
    })
    .run();
  return id;
};

/** Gives a point its status, and returns the id of the visit. A null `outcome` unticks the point. */
export const recordVisit = (services: Services, pointId: string, outcome: VisitOutcome | null, comment = ''): string =>
  commitWrite(services, 'missions', (transaction) => insertVisit(transaction, { pointId, outcome, comment }));

/** Corrects a visit's comment. Its time and its rank stay. */
export const editVisitComment = (services: Services, visitId: string, typedComment: string): void => {
  const comment = typedComment.trim();
  commitWrite(services, 'missions', (transaction) =>
    transaction
      .update(pointVisits)
      .set({ comment, exportedAt: null })
      .where(and(eq(pointVisits.id, visitId), ne(pointVisits.comment, comment)))
      .run(),
  );
};

/** Undoes a visit, which gives the point its previous status. */
export const deleteVisit = (services: Services, visitId: string): void =>
  commitWrite(services, 'missions', (transaction) => {
    const [visit] = transaction.delete(pointVisits).where(eq(pointVisits.id, visitId)).returning().all();
    if (visit && visit.exportedAt !== null) transaction.run(buildPointChangeMark([visit.pointId]));
  });

/** Returns the latest first. */
export const listPointVisits = (database: Database, pointId: string): PointVisit[] =>
  database
    .select()
    .from(pointVisits)
    .where(eq(pointVisits.pointId, pointId))
    .orderBy(desc(pointVisits.creationOrder), desc(pointVisits.id))
    .all();
