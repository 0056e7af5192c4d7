import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { useStoreWithRetry } from '@/hooks/feedback/useStoreWithRetry';
import { updateDraft } from '@/services/drafts/editDraft';
import { MAX_VOICE_DURATION_SEC, recordVoiceNote } from '@/services/voice/voiceNoteAudio';
import type { RecordingProgress } from '@/types/audio.types';
import type { PhotoDraft, VoiceNote } from '@/types/photo.types';
import type { AudioSession } from './useAudioSession';
import type { MicrophoneAccess } from './useMicrophoneAccess';

const INITIAL_PROGRESS: RecordingProgress = { elapsedSec: 0, level: 0 };

interface VoiceNoteEditor {
  progress: RecordingProgress;
  /** True after a deletion or a replacement, for as long as the editor shows this photo. */
  canUndo: boolean;
  startRecording: () => void;
  deleteVoiceNote: () => void;
  undoChange: () => void;
}

const triggerHaptic = (): void => void impactAsync(ImpactFeedbackStyle.Heavy);

/** Records, replaces and deletes the voice note of a draft. */
export const useVoiceNoteEditor = (
  { photoId, voiceNote }: PhotoDraft,
  audioSession: AudioSession,
  microphone: MicrophoneAccess,
): VoiceNoteEditor => {
  const { t } = useTranslation();
  const services = useServices();
  const { runAction, showToast } = useFeedback();
  const storeWithRetry = useStoreWithRetry(t('voice.notStoredTitle'));
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  const [previousVoiceNote, setPreviousVoiceNote] = useState<VoiceNote | null>(null);

  const runRecording = async (stopSignal: AbortSignal): Promise<void> => {
    setProgress(INITIAL_PROGRESS);
    if (!(await microphone.ensureAccess()) || stopSignal.aborted) return;

    const request = { stopSignal, onStart: triggerHaptic, onProgress: setProgress };
    const recording = await recordVoiceNote(services, photoId, request);
    if (!recording) return showToast({ message: t('voice.tooShort') });
    if (!(await storeWithRetry(recording.storeVoiceNote))) return;

    triggerHaptic();
    setPreviousVoiceNote(voiceNote);
    if (recording.voiceNote.durationSec === MAX_VOICE_DURATION_SEC) {
      showToast({ message: t('voice.limitReached', { minuteCount: MAX_VOICE_DURATION_SEC / 60 }) });
    }
  };

  const changeVoiceNote = (nextVoiceNote: VoiceNote | null, restorableVoiceNote: VoiceNote | null): void =>
    runAction(async () => {
      await audioSession.finishActivity();
      updateDraft(services, photoId, { voiceNote: nextVoiceNote });
      setPreviousVoiceNote(restorableVoiceNote);
    });

  return {
    progress,
    canUndo: previousVoiceNote !== null,
    startRecording: () => audioSession.startActivity('recording', runRecording),
    deleteVoiceNote: () => changeVoiceNote(null, voiceNote),
    undoChange: () => changeVoiceNote(previousVoiceNote, null),
  };
};
