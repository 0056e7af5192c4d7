import type { FC } from 'react';
import { QueryView } from '@/components/shared/QueryView';
import { useAudioSession } from '@/hooks/voice/useAudioSession';
import { useGetVoiceNoteQuery } from '@/store/surveyEndpoints';
import { VoicePlayer } from './VoicePlayer';

interface SavedVoiceNoteProps {
  photoId: string;
}

export const SavedVoiceNote: FC<SavedVoiceNoteProps> = ({ photoId }) => {
  const query = useGetVoiceNoteQuery(photoId);
  const audioSession = useAudioSession();
  return (
    <QueryView query={query}>
      {(voiceNote) => voiceNote && <VoicePlayer key={voiceNote.id} voiceNote={voiceNote} audioSession={audioSession} />}
    </QueryView>
  );
};
