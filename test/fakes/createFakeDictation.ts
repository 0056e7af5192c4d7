import { waitForAbort } from '@/utils/waitForAbort';

/** While it listens, `recognition` holds the locale and the controls. Set `unavailableReason` to refuse dictation. */
export const createFakeDictation = () => {
  const dictation = {
    unavailableReason: null,
    recognition: null,
    checkAvailability: async (language) =>
      dictation.unavailableReason
        ? { isAvailable: false, reason: dictation.unavailableReason }
        : { isAvailable: true, locale: { en: 'en-GB', fr: 'fr-FR' }[language] },
    recognizeSpeech: ({ locale, stopSignal, onTranscript }) =>
      new Promise<void>((resolve, reject) => {
        dictation.recognition = { locale, emitTranscript: onTranscript, emitEnd: resolve, emitError: reject };
        waitForAbort(stopSignal).then(resolve);
      }).finally(() => {
        dictation.recognition = null;
      }),
  };
  return dictation;
};
