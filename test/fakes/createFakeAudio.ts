import { MEMORY_URI_PREFIX } from '@dev/adapters/createMemoryFileStorage';
import { createEmitter } from '@/utils/createEmitter';
import { waitForAbort } from '@/utils/waitForAbort';
import { createFakePermission } from './createFakePermission';

/**
 * Audio time passes only through `advanceTime`. A recorded file holds its duration as text, and plays for that long.
 * Set `recordingError` to make a recording fail when it stops.
 */
export const createFakeAudio = (fileStorage) => {
  const clock = createEmitter<number>();

  /** Resolves to the position reached at `endSec` or at `stopSignal`. */
  const runClock = async ({ startSec, endSec, stopSignal, onTick }) => {
    let positionSec = startSec;
    let unsubscribe;
    const endReached = new Promise<void>((resolve) => {
      unsubscribe = clock.subscribe((stepSec) => {
        positionSec = Math.min(positionSec + stepSec, endSec);
        onTick(positionSec);
        if (positionSec === endSec) resolve();
      });
    });
    await Promise.race([endReached, waitForAbort(stopSignal)]);
    unsubscribe();
    return positionSec;
  };

  const audio = {
    microphonePermission: createFakePermission(),
    isRecording: false,
    isPlaying: false,
    recordingError: null,
    advanceTime: clock.emit,
    recordAudio: async ({ maxDurationSec, stopSignal, onStart, onProgress }) => {
      audio.isRecording = true;
      onStart();
      const onTick = (elapsedSec) => onProgress({ elapsedSec, level: 0.6 });
      const durationSec = await runClock({ startSec: 0, endSec: maxDurationSec, stopSignal, onTick });
      audio.isRecording = false;
      if (audio.recordingError) throw audio.recordingError;
      if (durationSec === 0) return null;
      return { uri: fileStorage.createImportableFile(new TextEncoder().encode(String(durationSec))), durationSec };
    },
    playAudio: async ({ uri, startSec, stopSignal, onProgress }) => {
      const content = new TextDecoder().decode(fileStorage.files.get(uri.slice(MEMORY_URI_PREFIX.length)));
      const endSec = Number(content) || Infinity;
      audio.isPlaying = true;
      const positionSec = await runClock({ startSec, endSec, stopSignal, onTick: onProgress });
      audio.isPlaying = false;
      return positionSec === endSec ? 'finished' : 'stopped';
    },
  };
  return audio;
};
