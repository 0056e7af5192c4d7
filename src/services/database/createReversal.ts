import type { Database } from '@/types/storage.types';
import type { Reversal } from '@/types/task.types';
import { surveyDrafts } from './schema';
import { readRevision } from './versionedTables';

const invalidationCounts = new WeakMap<Database, number>();

/** Ends every pending reversal, for a write that leaves the revision unchanged. */
export const invalidateReversals = (database: Database): void => {
  invalidationCounts.set(database, (invalidationCounts.get(database) ?? 0) + 1);
};

const readDatabaseState = (database: Database): string => {
  const drafts = database.select({ surveyId: surveyDrafts.surveyId }).from(surveyDrafts).all();
  return [readRevision(database), invalidationCounts.get(database), ...drafts.map(({ surveyId }) => surveyId)].join();
};

/** Call it just after a commit. `restoreRows` is valid until a row changes or a draft opens. */
export const createReversal = <Result>(database: Database, restoreRows: () => Result): Reversal<Result> => {
  const expectedState = readDatabaseState(database);
  const canRevert = (): boolean => readDatabaseState(database) === expectedState;
  return {
    canRevert,
    revertChange: () => {
      if (!canRevert()) throw new Error(`Database changed since the command: expectedState=${expectedState}`);
      return restoreRows();
    },
  };
};
