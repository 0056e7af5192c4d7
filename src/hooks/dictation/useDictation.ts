import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import type { AudioSession } from '@/hooks/voice/useAudioSession';
import type { MicrophoneAccess } from '@/hooks/voice/useMicrophoneAccess';
import { getCurrentLanguage } from '@/i18n/i18n';
import type { DictationUnavailableReason } from '@/types/dictation.types';

interface Dictation {
  /** The text recognized so far in the current dictation. */
  partialTranscript: string;
  startDictation: () => void;
}

/** Checks before each dictation that recognition stays on the device. `onComplete` receives a non-empty transcript. */
export const useDictation = (
  audioSession: AudioSession,
  microphone: MicrophoneAccess,
  onComplete: (transcript: string) => void,
): Dictation => {
  const { t } = useTranslation();
  const { dictation } = useServices();
  const { showNotice, showToast } = useFeedback();
  const [partialTranscript, setPartialTranscript] = useState('');

  const explainUnavailability = (reason: DictationUnavailableReason): void =>
    void showNotice({
      title: t('dictation.unavailableTitle'),
      message: `${t(`dictation.unavailable.${reason}`)}\n\n${t('dictation.privacyNotice')}`,
    });

  const transcribeSpeech = async (locale: string, stopSignal: AbortSignal): Promise<void> => {
    let transcript = '';
    const handleTranscript = (latestTranscript: string): void => {
      transcript = latestTranscript;
      setPartialTranscript(latestTranscript);
    };
    try {
      await dictation.recognizeSpeech({ locale, stopSignal, onTranscript: handleTranscript });
      if (transcript === '' && !stopSignal.aborted) showToast({ message: t('dictation.nothingHeard') });
    } finally {
      // The words recognized before a failure are kept too.
      if (transcript !== '') onComplete(transcript);
    }
  };

  const runDictation = async (stopSignal: AbortSignal): Promise<void> => {
    Keyboard.dismiss();
    setPartialTranscript('');
    const availability = await dictation.checkAvailability(getCurrentLanguage());
    if (!availability.isAvailable) return explainUnavailability(availability.reason);
    if (!(await microphone.ensureAccess()) || stopSignal.aborted) return;
    await transcribeSpeech(availability.locale, stopSignal);
  };

  return { partialTranscript, startDictation: () => audioSession.startActivity('dictation', runDictation) };
};
