import type { ChangeTopic, CoreServices } from '@/services/createServices';
import type { Database } from '@/types/storage.types';
import { refreshPointStates } from './refreshPointStates';

/**
 * Runs `write` in a transaction that also refreshes the points that it affects. Then emits `topic`, and `missions` if
 * there was such a point. Every write to a point, a visit, a survey or a photo's content goes through it.
 */
export const commitWrite = <Result>(
  { database, changes }: CoreServices,
  topic: ChangeTopic,
  write: (transaction: Database) => Result,
): Result => {
  const { result, hasChangedPoints } = database.transaction((transaction) => ({
    result: write(transaction),
    hasChangedPoints: refreshPointStates(transaction),
  }));
  changes.emit(topic);
  if (hasChangedPoints && topic !== 'missions') changes.emit('missions');
  return result;
};
