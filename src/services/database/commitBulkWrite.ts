import type { SQLWrapper } from 'drizzle-orm';
import { SQLiteSyncDialect } from 'drizzle-orm/sqlite-core';
import type { ChangeTopic, CoreServices } from '@/services/createServices';
import type { TaskControl } from '@/types/task.types';
import { throwIfAborted } from '@/utils/errors';
import { REFRESH_STATEMENTS } from './refreshPointStates';

const dialect = new SQLiteSyncDialect();

/**
 * Like `commitWrite`, for thousands of rows: the transaction runs outside the JavaScript thread. It waits for the
 * background jobs, and the caller keeps a progress dialog open from its first read, so that nothing else writes.
 */
export const commitBulkWrite = async (
  { runTransactionAsync, photoFileLock, changes }: CoreServices,
  topic: ChangeTopic,
  statements: SQLWrapper[],
  { signal, onCommitStart }: Partial<TaskControl> = {},
): Promise<void> => {
  const sources = [...statements, ...REFRESH_STATEMENTS].map(
    (statement) => dialect.sqlToQuery(statement.getSQL().inlineParams()).sql,
  );
  await photoFileLock.runExclusively(async () => {
    if (signal) throwIfAborted(signal);
    onCommitStart?.();
    try {
      await runTransactionAsync(sources);
    } finally {
      // After a failure, a query may have read uncommitted rows before the rollback.
      changes.emit(topic);
      if (topic !== 'missions') changes.emit('missions');
    }
  });
};
