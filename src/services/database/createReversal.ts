import type { ChangeTopic, CoreServices } from '@/services/createServices';
import type { Database } from '@/types/storage.types';
import type { Reversal } from '@/types/task.types';
import { commitWrite } from './commitWrite';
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

/** Call it just after a commit. `write` restores earlier rows, which is valid until a row changes or a draft opens. */
export const createReversal = (
  services: CoreServices,
  topic: ChangeTopic,
  write: (transaction: Database) => void,
): Reversal => {
  const expectedState = readDatabaseState(services.database);
  const canRevert = (): boolean => readDatabaseState(services.database) === expectedState;
  return {
    canRevert,
    revertChange: () => {
      if (!canRevert()) throw new Error(`Database changed since the command: expectedState=${expectedState}`);
      commitWrite(services, topic, write);
    },
  };
};
