// SKELETON
import type { FC } from 'react';

interface SavedVoiceNoteProps {
  photoId: string;
}

export const SavedVoiceNote: FC<SavedVoiceNoteProps> = () => null;
