import { useRef } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { MAX_NOTE_LENGTH } from '@/services/surveys/editDraft';
import type { PhotoDraft } from '@/types/photo.types';
import type { SurveyFormValues } from '@/types/survey.types';
import { UserFacingError } from '@/utils/errors';
import { formatScanReference } from '@/utils/scanReference';
import { insertAtCursor, insertFittingWords, type TextWithCursor } from '@/utils/textInsertion';

interface NoteText {
  note: string;
  setNote: (note: string) => void;
  setCursorIndex: (cursorIndex: number) => void;
  /** Throws, and leaves the note unchanged, if the whole reference does not fit. */
  insertScanReference: (value: string) => void;
  /** Inserts the words that fit, then throws with the others. */
  insertTranscript: (transcript: string) => void;
}

/** The note of one photo in the survey's form. Until the user moves the cursor, insertions go at the end. */
export const useNoteText = ({ photoId, note: defaultValue }: PhotoDraft): NoteText => {
  const name = `notes.${photoId}` as const;
  const { getValues } = useFormContext<SurveyFormValues>();
  const { value: note, onChange: setNote } = useController<SurveyFormValues, typeof name>({ name, defaultValue }).field;
  const cursorIndexRef = useRef<number>(null);

  const setCursorIndex = (cursorIndex: number): void => {
    cursorIndexRef.current = cursorIndex;
  };

  // Reads the form rather than `note`, which is stale if the user has typed since a dictation started.
  const readField = (): TextWithCursor => {
    const text = getValues(name);
    return { text, cursorIndex: cursorIndexRef.current ?? text.length };
  };

  const writeField = ({ text, cursorIndex }: TextWithCursor): void => {
    setCursorIndex(cursorIndex);
    setNote(text);
  };

  const insertScanReference = (value: string): void => {
    const result = insertAtCursor(readField(), formatScanReference(value));
    if (result.text.length > MAX_NOTE_LENGTH) {
      throw new UserFacingError(`Note too long: length=${result.text.length}`, 'scanner.noteFull', {
        maxLength: MAX_NOTE_LENGTH,
      });
    }
    writeField(result);
  };

  const insertTranscript = (transcript: string): void => {
    const { overflowText, ...result } = insertFittingWords(readField(), transcript, MAX_NOTE_LENGTH);
    writeField(result);
    if (overflowText !== '') {
      throw new UserFacingError(`Note too long: overflowLength=${overflowText.length}`, 'dictation.noteFull', {
        maxLength: MAX_NOTE_LENGTH,
        overflowText,
      });
    }
  };

  return { note, setNote, setCursorIndex, insertScanReference, insertTranscript };
};
