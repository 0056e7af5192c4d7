import type { ChangeTopic, CoreServices } from '@/services/createServices';
import type { Database } from '@/types/storage.types';
import type { Reversal } from '@/types/task.types';
import { commitWrite } from './commitWrite';
import { surveyDrafts } from './schema';
import { readRevision } from './versionedTables';

const readDatabaseState = (database: Database): string => {
  const drafts = database.select({ surveyId: surveyDrafts.surveyId }).from(surveyDrafts).all();
  return [readRevision(database), ...drafts.map(({ surveyId }) => surveyId)].join();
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
