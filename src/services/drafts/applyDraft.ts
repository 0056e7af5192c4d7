import { eq } from 'drizzle-orm';
import { photoDrafts, voiceNotes } from '@/services/database/schema';
import { editPhoto } from '@/services/photos/editPhoto';
import { parseTemplateInputs } from '@/services/templates/templateValues';
import type { DraftEntry } from '@/types/photo.types';
import type { Database } from '@/types/storage.types';

/** Copies a draft into its photo and deletes the draft. Runs inside the caller's transaction. */
export const applyDraft = (transaction: Database, { photo, draft }: DraftEntry): void => {
  transaction.delete(voiceNotes).where(eq(voiceNotes.photoId, photo.id)).run();
  if (draft.voiceNote) transaction.insert(voiceNotes).values(draft.voiceNote).run();

  editPhoto(transaction, photo, {
    note: draft.note.trim(),
    templateValues: parseTemplateInputs(photo.templateSnapshot?.fields ?? [], draft.templateInputs),
    annotationStrokes: draft.annotationStrokes,
    voiceNoteId: draft.voiceNote?.id ?? null,
  });
  transaction.delete(photoDrafts).where(eq(photoDrafts.photoId, photo.id)).run();
};
