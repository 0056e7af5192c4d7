import { isInList } from '@/services/database/conditions';
import { insertRows } from '@/services/database/insertRows';
import { photoSequences } from '@/services/database/schema';
import type { Database } from '@/types/storage.types';
import { groupByKey } from '@/utils/groupByKey';

interface SequenceMember {
  sequenceId: string;
  photoId: string;
}

/**
 * Appends each member to its stored sequence unless it is already there, and returns the one-based numbers by
 * `photoId`. Runs inside the caller's transaction.
 */
export const assignSequenceNumbers = (transaction: Database, members: SequenceMember[]): Map<string, number> => {
  const membersBySequenceId = groupByKey(members, ({ sequenceId }) => sequenceId);
  const isRequested = isInList(photoSequences.id, [...membersBySequenceId.keys()]);
  const storedSequences = transaction.delete(photoSequences).where(isRequested).returning().all();
  const storedPhotoIds = new Map(storedSequences.map(({ id, photoIds }) => [id, photoIds]));
  const numbersByPhotoId = new Map<string, number>();

  const sequences = [...membersBySequenceId].map(([id, sequenceMembers]) => {
    const numbers = new Map(storedPhotoIds.get(id)?.map((photoId, index) => [photoId, index + 1]));
    for (const { photoId } of sequenceMembers) {
      const sequenceNumber = numbers.get(photoId) ?? numbers.size + 1;
      numbers.set(photoId, sequenceNumber);
      numbersByPhotoId.set(photoId, sequenceNumber);
    }
    return { id, photoIds: [...numbers.keys()] };
  });
  insertRows(transaction, photoSequences, sequences);
  return numbersByPhotoId;
};
