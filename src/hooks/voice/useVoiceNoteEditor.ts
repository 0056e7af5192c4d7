import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { useStoreWithRetry } from '@/hooks/feedback/useStoreWithRetry';
import { updatePhotoDraft } from '@/services/surveys/editDraft';
import { MAX_VOICE_DURATION_SEC, recordVoiceNote } from '@/services/voice/voiceNoteAudio';
import type { RecordingProgress } from '@/types/audio.types';
import type { PhotoDraft, VoiceNote } from '@/types/photo.types';
import { formatAudioTime } from '@/utils/formatAudioTime';
import { useAudioSession, type AudioSession } from './useAudioSession';
import { useMicrophoneAccess, type MicrophoneAccess } from './useMicrophoneAccess';

type ProgressListener = (progress: RecordingProgress) => void;

export interface VoiceNoteEditor {
  audioSession: AudioSession;
  microphone: MicrophoneAccess;
  /** The last voice note that was deleted or replaced, which `restoreVoiceNote` accepts until the form closes. */
  removedVoiceNote: VoiceNote | null;
  /** Asks first if the photo has a voice note. */
  startRecording: (draft: PhotoDraft, onProgress: ProgressListener) => void;
  deleteVoiceNote: (voiceNote: VoiceNote) => void;
  restoreVoiceNote: (voiceNote: VoiceNote) => void;
}

const triggerHaptic = (): void => void impactAsync(ImpactFeedbackStyle.Heavy);

/** Records, replaces and deletes the voice notes of a form's photos, through one audio session. */
export const useVoiceNoteEditor = (): VoiceNoteEditor => {
  const { t } = useTranslation();
  const services = useServices();
  const { runAction, showToast, requestConfirmation } = useFeedback();
  const audioSession = useAudioSession();
  const microphone = useMicrophoneAccess();
  const storeWithRetry = useStoreWithRetry(t('voice.notStoredTitle'));
  const [removedVoiceNote, setRemovedVoiceNote] = useState<VoiceNote | null>(null);

  const runRecording = async (
    draft: PhotoDraft,
    onProgress: ProgressListener,
    stopSignal: AbortSignal,
  ): Promise<void> => {
    onProgress({ elapsedSec: 0, level: 0 });
    if (!(await microphone.ensureAccess()) || stopSignal.aborted) return;

    const recording = await recordVoiceNote(services, draft.photoId, {
      stopSignal,
      onStart: triggerHaptic,
      onProgress,
    });
    if (!recording) return showToast({ message: t('voice.tooShort') });
    if (!(await storeWithRetry(recording.storeVoiceNote))) return;

    triggerHaptic();
    if (draft.voiceNote) setRemovedVoiceNote(draft.voiceNote);
    if (recording.voiceNote.durationSec === MAX_VOICE_DURATION_SEC) {
      showToast({ message: t('voice.limitReached', { minuteCount: MAX_VOICE_DURATION_SEC / 60 }) });
    }
  };

  const confirmReplacement = ({ durationSec }: VoiceNote): Promise<boolean> =>
    requestConfirmation({
      title: t('voice.replaceTitle'),
      message: t('voice.replaceMessage', { duration: formatAudioTime(durationSec) }),
      confirmLabel: t('voice.replace'),
      isDestructive: true,
    });

  const writeVoiceNote = (photoId: string, voiceNote: VoiceNote | null, restorableVoiceNote: VoiceNote | null): void =>
    runAction(async () => {
      await audioSession.finishActivity();
      updatePhotoDraft(services, photoId, { voiceNote });
      setRemovedVoiceNote(restorableVoiceNote);
    });

  return {
    audioSession,
    microphone,
    removedVoiceNote,
    startRecording: (draft, onProgress) =>
      runAction(async () => {
        if (draft.voiceNote && !(await confirmReplacement(draft.voiceNote))) return;
        audioSession.startActivity('recording', (stopSignal) => runRecording(draft, onProgress, stopSignal));
      }),
    deleteVoiceNote: (voiceNote) => writeVoiceNote(voiceNote.photoId, null, voiceNote),
    restoreVoiceNote: (voiceNote) => writeVoiceNote(voiceNote.photoId, voiceNote, null),
  };
};
