import { isInList } from '@/services/database/conditions';
import { buildBulkInsert } from '@/services/database/jsonRows';
import { photoSequences } from '@/services/database/schema';
import type { Database } from '@/types/storage.types';

export interface SequenceMember {
  sequenceId: string;
  /** The id of a photo, or of a point's step. */
  memberId: string;
}

/** Returns the member ids of those of `sequenceIds` that are stored. */
export const readSequences = (database: Database, sequenceIds: string[]): Map<string, string[]> => {
  const rows = database.select().from(photoSequences).where(isInList(photoSequences.id, sequenceIds)).all();
  return new Map(rows.map(({ id, photoIds }) => [id, photoIds]));
};

/**
 * Appends each member to its stored sequence unless it is already there, and returns the function that gives its
 * one-based number. Runs inside the caller's transaction.
 */
export const assignSequenceNumbers = (
  transaction: Database,
  members: SequenceMember[],
): ((member: SequenceMember) => number) => {
  const sequences = readSequences(
    transaction,
    members.map(({ sequenceId }) => sequenceId),
  );
  const changedIds = new Set<string>();
  for (const { sequenceId, memberId } of members) {
    const memberIds = sequences.get(sequenceId) ?? [];
    if (memberIds.includes(memberId)) continue;
    memberIds.push(memberId);
    sequences.set(sequenceId, memberIds);
    changedIds.add(sequenceId);
  }

  transaction
    .delete(photoSequences)
    .where(isInList(photoSequences.id, [...changedIds]))
    .run();
  const changedRows = [...changedIds].map((id) => ({ id, photoIds: sequences.get(id) }));
  transaction.run(buildBulkInsert('photoSequences', changedRows));
  return ({ sequenceId, memberId }) => (sequences.get(sequenceId) ?? []).indexOf(memberId) + 1;
};
