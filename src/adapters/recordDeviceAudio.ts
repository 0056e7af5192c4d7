import { requireNativeModule } from 'expo';
import {
  AudioModule,
  RecordingPresets,
  type AudioRecorder,
  type RecordingOptions,
  type RecordingStatus,
} from 'expo-audio';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import type { RecordedAudio, RecordingRequest } from '@/types/audio.types';
import { clampNumber } from '@/utils/numbers';
import { rejectOnTimeout } from '@/utils/scheduling';
import { VOICE_BIT_RATE } from '@/utils/voiceBitRate';
import { waitForAbort } from '@/utils/waitForAbort';

const POLL_INTERVAL_MS = 100;
const FINISH_EVENT_TIMEOUT_MS = 2000;
// Android fails to finalize a file that holds almost no audio.
const MIN_DURATION_SEC = 0.5;
const METER_RANGE_DB = 60;

// Mono AAC, about 1 MB for two minutes. The LOW_QUALITY preset would be AMR on Android.
const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: VOICE_BIT_RATE,
  isMeteringEnabled: true,
};

/** Unlike `prepareToRecordAsync`, the constructor expects the platform's options at the top level. */
const createRecorder = (): AudioRecorder =>
  new AudioModule.AudioRecorder({
    ...RECORDING_OPTIONS,
    ...(Platform.OS === 'ios' ? RECORDING_OPTIONS.ios : RECORDING_OPTIONS.android),
  });

/** iOS mutes haptics during a recording, and expo-audio has no option for it. Implemented in modules/recording-haptics. */
const allowRecordingHaptics = (): void => {
  if (Platform.OS === 'ios') requireNativeModule<{ allowHaptics: () => void }>('RecordingHaptics').allowHaptics();
};

const readLevel = (recorder: AudioRecorder): number =>
  clampNumber(1 + (recorder.getStatus().metering ?? -METER_RANGE_DB) / METER_RANGE_DB, 0, 1);

/**
 * Records until `stopSignal`, the duration limit or an interruption, and returns the duration in seconds.
 * It is timed here, because the recorder resets its own duration when it stops.
 */
const recordUntilStopped = async (
  recorder: AudioRecorder,
  { maxDurationSec, stopSignal, onStart, onProgress }: RecordingRequest,
  finishEvent: Promise<RecordingStatus>,
): Promise<number> => {
  const startTimeMs = performance.now();
  const getElapsedSec = (): number => Math.min((performance.now() - startTimeMs) / 1000, maxDurationSec);
  recorder.record({ forDuration: maxDurationSec });
  onStart();

  let pollTimer: ReturnType<typeof setInterval> | undefined;
  // A call pauses the recorder without an event, and the library would resume it afterwards.
  const interruption = new Promise<void>((resolve) => {
    pollTimer = setInterval(() => {
      if (recorder.isRecording) onProgress({ elapsedSec: getElapsedSec(), level: readLevel(recorder) });
      else resolve();
    }, POLL_INTERVAL_MS);
  });
  await Promise.race([waitForAbort(stopSignal), finishEvent, interruption]);
  clearInterval(pollTimer);
  return getElapsedSec();
};

/** A failed `stop()` resolves on Android, so only the event tells whether the file is complete. */
const waitForFileUri = async (recorder: AudioRecorder, finishEvent: Promise<RecordingStatus>): Promise<string> => {
  // iOS may emit no event for a recorder that an interruption stopped.
  const status = await rejectOnTimeout(finishEvent, FINISH_EVENT_TIMEOUT_MS).catch(() => null);
  const uri = status ? status.url : recorder.uri;
  if (!uri) throw new Error(`Recording failed: error=${status?.error}`);
  return uri;
};

const deleteRecordedFile = ({ uri }: AudioRecorder): void => {
  const file = uri ? new File(uri) : null;
  if (file?.exists) file.delete();
};

/** Uses a new recorder each time: a second prepare throws on Android, and iOS restarts a prepared one by itself. */
export const recordDeviceAudio = async (request: RecordingRequest): Promise<RecordedAudio | null> => {
  const recorder = createRecorder();
  const finishEvent = new Promise<RecordingStatus>((resolve) => recorder.addListener('recordingStatusUpdate', resolve));
  try {
    await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
    allowRecordingHaptics();
    const durationSec = request.stopSignal.aborted ? 0 : await recordUntilStopped(recorder, request, finishEvent);
    await recorder.stop();
    if (durationSec >= MIN_DURATION_SEC) return { uri: await waitForFileUri(recorder, finishEvent), durationSec };
    deleteRecordedFile(recorder);
    return null;
  } finally {
    recorder.removeAllListeners('recordingStatusUpdate');
    recorder.release();
  }
};
