import { createAudioPlayer, type AudioPlayer, type AudioStatus } from 'expo-audio';
import type { PlaybackOutcome, PlaybackRequest } from '@/types/audio.types';
import { waitForAbort } from '@/utils/waitForAbort';

const UPDATE_INTERVAL_MS = 100;

// iOS can report the pause at the end of the file before it sets `didJustFinish`.
const hasReachedEnd = ({ didJustFinish, playing, currentTime, duration }: AudioStatus): boolean =>
  didJustFinish || (!playing && duration > 0 && duration - currentTime < UPDATE_INTERVAL_MS / 1000);

/** Resolves to the first status that satisfies `isExpected`, or to null once `stopSignal` is aborted. */
const waitForStatus = (
  player: AudioPlayer,
  stopSignal: AbortSignal,
  isExpected: (status: AudioStatus) => boolean,
): Promise<AudioStatus | null> =>
  new Promise((resolve, reject) => {
    void waitForAbort(stopSignal).then(() => resolve(null));
    player.addListener('playbackStatusUpdate', (status) => {
      if (status.error) reject(new Error(`Playback failed: error=${status.error}`));
      else if (isExpected(status)) resolve(status);
    });
  });

/** A pause by the system, such as for a call, ends the playback, so that it never resumes by itself. */
export const playDeviceAudio = async ({
  uri,
  startSec,
  stopSignal,
  onProgress,
}: PlaybackRequest): Promise<PlaybackOutcome> => {
  // Without keepAudioSessionActive, a pause on iOS would deactivate the session under the next recording.
  const player = createAudioPlayer({ uri }, { updateInterval: UPDATE_INTERVAL_MS, keepAudioSessionActive: true });
  try {
    if (!player.isLoaded) await waitForStatus(player, stopSignal, ({ isLoaded }) => isLoaded);
    if (stopSignal.aborted) return 'stopped';
    await player.seekTo(startSec);

    let hasStarted = false;
    player.addListener('playbackStatusUpdate', ({ playing, currentTime }) => {
      hasStarted ||= playing;
      if (playing) onProgress(currentTime);
    });
    player.play();
    const isPaused = ({ playing, isBuffering }: AudioStatus): boolean => hasStarted && !playing && !isBuffering;
    const lastStatus = await waitForStatus(player, stopSignal, (status) => hasReachedEnd(status) || isPaused(status));
    return lastStatus && hasReachedEnd(lastStatus) ? 'finished' : 'stopped';
  } finally {
    player.removeAllListeners('playbackStatusUpdate');
    player.pause();
    player.remove();
    player.release();
  }
};
