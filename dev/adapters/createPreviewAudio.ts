import type { AudioAdapter, PlaybackOutcome, PlaybackRequest, RecordingRequest } from '@/types/audio.types';
import { waitForDelay } from '@/utils/scheduling';
import { waitForAbort } from '@/utils/waitForAbort';
import type { MemoryFileStorage } from './createMemoryFileStorage';
import { createPreviewPermission } from './createPreviewPermission';
import { encodeToneWav } from './encodeToneWav';

const PROGRESS_INTERVAL_MS = 100;
const MIN_DURATION_SEC = 0.5;

/** Reports a varying level until the recording stops, and returns its duration in seconds. */
const simulateMicrophone = async ({
  maxDurationSec,
  stopSignal,
  onStart,
  onProgress,
}: RecordingRequest): Promise<number> => {
  const startTimeMs = Date.now();
  const getElapsedSec = (): number => Math.min((Date.now() - startTimeMs) / 1000, maxDurationSec);
  onStart();
  while (!stopSignal.aborted && getElapsedSec() < maxDurationSec) {
    const elapsedSec = getElapsedSec();
    onProgress({ elapsedSec, level: 0.5 + 0.3 * Math.sin(elapsedSec * 7) * Math.cos(elapsedSec * 3) });
    await waitForDelay(PROGRESS_INTERVAL_MS);
  }
  return getElapsedSec();
};

const playAudio = async ({ uri, startSec, stopSignal, onProgress }: PlaybackRequest): Promise<PlaybackOutcome> => {
  const element = new Audio(uri);
  element.currentTime = startSec;
  await element.play();
  const progressTimer = setInterval(() => onProgress(element.currentTime), PROGRESS_INTERVAL_MS);
  await Promise.race([waitForAbort(stopSignal), new Promise((resolve) => element.addEventListener('ended', resolve))]);
  clearInterval(progressTimer);
  element.pause();
  return element.ended ? 'finished' : 'stopped';
};

/** Never opens the computer's microphone. A recording is a quiet tone of the same duration. */
export const createPreviewAudio = (fileStorage: MemoryFileStorage): AudioAdapter => ({
  microphonePermission: createPreviewPermission('microphone'),
  recordAudio: async (request) => {
    const durationSec = await simulateMicrophone(request);
    if (durationSec < MIN_DURATION_SEC) return null;
    return { uri: fileStorage.createImportableFile(encodeToneWav(durationSec)), durationSec };
  },
  playAudio,
});
