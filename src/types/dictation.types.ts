import type { Language } from './appSettings.types';

export type DictationUnavailableReason =
  | 'systemTooOld'
  | 'noOnDeviceRecognizer'
  | 'languageNotInstalled'
  /** iOS confirms on-device support only for the device's default locale. */
  | 'notDefaultLocale';

export type DictationAvailability =
  { isAvailable: true; locale: string } | { isAvailable: false; reason: DictationUnavailableReason };

export interface RecognitionRequest {
  /** Must come from `checkAvailability`. With another locale, the system may send the audio to a server. */
  locale: string;
  /** Aborting ends the recognition and keeps its transcript. */
  stopSignal: AbortSignal;
  /** Receives the whole transcript so far. */
  onTranscript: (transcript: string) => void;
}

export interface DictationAdapter {
  /** Reports a locale only if its recognition is certain to run on the device. */
  checkAvailability: (language: Language) => Promise<DictationAvailability>;
  /** Requires the microphone permission. Settles after a pause in the speech, an interruption or `stopSignal`. */
  recognizeSpeech: (request: RecognitionRequest) => Promise<void>;
}
