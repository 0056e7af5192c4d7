import { getLocales } from 'expo-localization';
import {
  ExpoSpeechRecognitionModule as recognizer,
  type ExpoSpeechRecognitionErrorCode,
  type ExpoSpeechRecognitionErrorEvent,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';
import type { Language } from '@/types/appSettings.types';
import type { DictationAdapter, DictationAvailability, RecognitionRequest } from '@/types/dictation.types';
import { UserFacingError } from '@/utils/errors';
import { rejectOnTimeout } from '@/utils/scheduling';
import { collapseWhitespace } from '@/utils/text';
import { waitForAbort } from '@/utils/waitForAbort';

// Before Android 13, `requiresOnDeviceRecognition` is only a preference.
const MIN_ANDROID_API_LEVEL = 33;
const RESPONSE_TIMEOUT_MS = 4000;
const NORMAL_END_CODES: ExpoSpeechRecognitionErrorCode[] = ['no-speech', 'speech-timeout', 'interrupted'];
const MISSING_MODEL_CODES: ExpoSpeechRecognitionErrorCode[] = ['service-not-allowed', 'language-not-supported'];

const checkAndroidAvailability = async (language: Language): Promise<DictationAvailability> => {
  if (Number(Platform.Version) < MIN_ANDROID_API_LEVEL) return { isAvailable: false, reason: 'systemTooOld' };
  if (!recognizer.supportsOnDeviceRecognition()) return { isAvailable: false, reason: 'noOnDeviceRecognizer' };

  // Some manufacturers' recognizers reject this query.
  const support = await rejectOnTimeout(recognizer.getSupportedLocales({}), RESPONSE_TIMEOUT_MS).catch(() => null);
  if (!support) return { isAvailable: false, reason: 'noOnDeviceRecognizer' };

  const installedLocales = support.installedLocales.filter((locale) => locale.split('-')[0] === language);
  const preferredLocale = getLocales().find(({ languageTag }) => installedLocales.includes(languageTag));
  const locale = preferredLocale?.languageTag ?? installedLocales[0];
  return locale ? { isAvailable: true, locale } : { isAvailable: false, reason: 'languageNotInstalled' };
};

/**
 * iOS uses the network for a locale without on-device support, and the support check tests only the default locale.
 * If the recognizer does not list the default locale, that check describes a fallback locale instead.
 */
const checkIosAvailability = async (language: Language): Promise<DictationAvailability> => {
  const [{ languageTag, regionCode }] = getLocales();
  const { locales } = await recognizer.getSupportedLocales({});
  if (languageTag !== `${language}-${regionCode}` || !locales.includes(languageTag)) {
    return { isAvailable: false, reason: 'notDefaultLocale' };
  }
  if (!recognizer.supportsOnDeviceRecognition()) return { isAvailable: false, reason: 'noOnDeviceRecognizer' };
  return { isAvailable: true, locale: languageTag };
};

/** A final result closes a segment. Later results hold only the speech that follows it. */
const subscribeToTranscript = (onTranscript: (transcript: string) => void): void => {
  let finalText = '';
  recognizer.addListener('result', ({ results: [bestResult], isFinal }) => {
    if (!bestResult?.transcript) return;
    const transcript = collapseWhitespace(`${finalText} ${bestResult.transcript}`);
    if (isFinal) finalText = transcript;
    onTranscript(transcript);
  });
};

const toRecognitionError = ({ error, message }: ExpoSpeechRecognitionErrorEvent): UserFacingError =>
  new UserFacingError(
    `Speech recognition failed: error=${error}, message=${message}`,
    MISSING_MODEL_CODES.includes(error) ? 'dictation.unavailable.languageNotInstalled' : 'dictation.failed',
  );

const recognizeSpeech = async ({ locale, stopSignal, onTranscript }: RecognitionRequest): Promise<void> => {
  const startEvent = new Promise((resolve) => recognizer.addListener('start', resolve));
  // On iOS, a failure to create the recognizer emits `error` without `end`.
  const endEvent = new Promise<ExpoSpeechRecognitionErrorEvent | null>((resolve) => {
    recognizer.addListener('error', resolve);
    recognizer.addListener('end', () => resolve(null));
  });
  subscribeToTranscript(onTranscript);

  try {
    recognizer.start({ lang: locale, requiresOnDeviceRecognition: true, interimResults: true, addsPunctuation: true });
    const failure = await Promise.race([endEvent, waitForAbort(stopSignal)]);
    if (failure && !NORMAL_END_CODES.includes(failure.error)) throw toRecognitionError(failure);
    if (!stopSignal.aborted) return;

    // On iOS, a stop that overtakes the start emits `end` and leaves the microphone on.
    void startEvent.then(() => recognizer.stop());
    await rejectOnTimeout(endEvent, RESPONSE_TIMEOUT_MS).catch(() => recognizer.abort());
  } finally {
    for (const eventName of ['start', 'result', 'error', 'end'] as const) recognizer.removeAllListeners(eventName);
  }
};

export const deviceDictation: DictationAdapter = {
  checkAvailability: Platform.OS === 'android' ? checkAndroidAvailability : checkIosAvailability,
  recognizeSpeech,
};
