import type { DictationAdapter } from '@/types/dictation.types';
import { waitForDelay } from '@/utils/scheduling';
import { getSimulatorState } from '../simulator/simulatorState';

const WORD_INTERVAL_MS = 350;

/** Recognizes the simulator's dictated text, one word at a time. */
export const previewDictation: DictationAdapter = {
  checkAvailability: (language) =>
    Promise.resolve(
      getSimulatorState().hasOnDeviceDictation
        ? { isAvailable: true, locale: language }
        : { isAvailable: false, reason: 'languageNotInstalled' },
    ),
  recognizeSpeech: async ({ stopSignal, onTranscript }) => {
    const words = getSimulatorState().dictatedText.trim().split(/\s+/);
    for (let wordCount = 1; wordCount <= words.length && !stopSignal.aborted; wordCount++) {
      onTranscript(words.slice(0, wordCount).join(' '));
      await waitForDelay(WORD_INTERVAL_MS);
    }
  },
};
