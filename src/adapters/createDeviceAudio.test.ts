import { Platform } from 'react-native';
import { createDeviceAudio } from './createDeviceAudio';

const mockAllowHaptics = jest.fn();
jest.mock('expo', () => ({ requireNativeModule: () => ({ allowHaptics: mockAllowHaptics }) }));
const mockDeleteFile = jest.fn();
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ exists: true, delete: () => mockDeleteFile(uri) })),
}));
jest.mock('expo-audio', () =>
  jest
    .requireActual('@test/fakes/createFakeExpoAudio')
    .createFakeExpoAudio(jest.requireActual('react-native').Platform.OS),
);

const { native, setAudioModeAsync } = jest.requireMock('expo-audio');
const FIRST_URI = 'file:///cache/recording-1.m4a';

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  native.reset();
});

/** `getResult` lets pending native events arrive, and returns the resolved value or the error. */
const startOperation = (operation, parameters) => {
  const controller = new AbortController();
  const onProgress = jest.fn();
  const result = operation({ ...parameters, stopSignal: controller.signal, onProgress }).catch((error) => error);
  const getResult = () => jest.advanceTimersByTimeAsync(3000).then(() => result);
  const stopAndGetResult = () => {
    controller.abort();
    return getResult();
  };
  return { onProgress, getResult, stopAndGetResult };
};

const startRecording = () =>
  startOperation(createDeviceAudio().recordAudio, { maxDurationSec: 120, onStart: jest.fn() });

const recordForDuration = async (durationMs) => {
  const recording = startRecording();
  await jest.advanceTimersByTimeAsync(native.prepareDurationMs + durationMs);
  return { ...recording, recorder: native.recorders.at(-1) };
};

const loadPlayback = async (startSec = 0) => {
  const playback = startOperation(createDeviceAudio().playAudio, { uri: FIRST_URI, startSec });
  await jest.advanceTimersByTimeAsync(0);
  return { ...playback, player: native.players[0] };
};

const startPlayback = async (startSec = 0) => {
  const playback = await loadPlayback(startSec);
  playback.player.emitStatus({ isLoaded: true });
  await jest.advanceTimersByTimeAsync(0);
  playback.player.emitStatus({ playing: true, currentTime: startSec });
  return playback;
};

describe('recordAudio', () => {
  it('allows haptics on iOS before it reports the start', async () => {
    const onStart = jest.fn(() => mockAllowHaptics.mock.calls.length);
    const recording = startOperation(createDeviceAudio().recordAudio, { maxDurationSec: 120, onStart });
    await jest.advanceTimersByTimeAsync(native.prepareDurationMs);
    await recording.stopAndGetResult();

    expect(onStart).toHaveReturnedWith(Platform.select({ android: 0, ios: 1 }));
  });

  it('returns the file and the duration', async () => {
    const { stopAndGetResult } = await recordForDuration(18_000);

    expect(await stopAndGetResult()).toEqual({ uri: FIRST_URI, durationSec: 18 });
  });

  it('stops by itself at the duration limit', async () => {
    const { getResult } = await recordForDuration(130_000);

    expect(await getResult()).toEqual({ uri: FIRST_URI, durationSec: 120 });
  });

  it('records AAC into an M4A file', async () => {
    const { recorder } = await recordForDuration(0);

    expect(recorder.constructorOptions).toMatchObject({
      extension: '.m4a',
      ...Platform.select({ android: { outputFormat: 'mpeg4', audioEncoder: 'aac' }, ios: { outputFormat: 'aac ' } }),
    });
  });

  it('writes each recording to a new file', async () => {
    const first = await (await recordForDuration(1000)).stopAndGetResult();
    const second = await (await recordForDuration(1000)).stopAndGetResult();

    expect([first.uri, second.uri]).toEqual([FIRST_URI, 'file:///cache/recording-2.m4a']);
  });

  it.each([
    [-160, 0],
    [-30, 0.5],
    [3, 1],
    [undefined, 0],
  ])('converts a metering of %s dB to level %d', async (metering, level) => {
    const { recorder, onProgress } = await recordForDuration(0);
    recorder.metering = metering;
    await jest.advanceTimersByTimeAsync(1000);

    expect(onProgress).toHaveBeenLastCalledWith({ elapsedSec: 1, level });
  });

  it('deletes a recording shorter than 0.5 s', async () => {
    native.failsToStop = Platform.OS === 'android';
    const { stopAndGetResult } = await recordForDuration(400);

    expect(await stopAndGetResult()).toBeNull();
    expect(mockDeleteFile).toHaveBeenCalledWith(FIRST_URI);
  });

  it('releases the recorder unstarted after a stop during prepare', async () => {
    const { stopAndGetResult } = startRecording();
    await jest.advanceTimersByTimeAsync(native.prepareDurationMs / 2);

    expect(await stopAndGetResult()).toBeNull();
    expect(native.recorders[0].record).not.toHaveBeenCalled();
    expect(native.recorders[0].state).toBe('released');
  });

  it('releases the recorder when prepare fails', async () => {
    native.failsToPrepare = true;

    expect(await startRecording().getResult()).toEqual(new Error('Failed to prepare recorder'));
    expect(native.recorders[0].state).toBe('released');
  });

  it('finishes a recording that a call or the background has paused', async () => {
    const { recorder, getResult } = await recordForDuration(7000);
    recorder.state = 'paused';

    expect(await getResult()).toEqual({ uri: FIRST_URI, durationSec: 7.1 });
  });

  it('keeps the file when no finish event arrives', async () => {
    native.emitsFinishEvent = false;
    const { stopAndGetResult } = await recordForDuration(7000);

    expect(await stopAndGetResult()).toEqual({ uri: FIRST_URI, durationSec: 7 });
  });

  it('rejects when only the event reports that the stop failed', async () => {
    native.failsToStop = true;
    const { stopAndGetResult } = await recordForDuration(7000);

    expect(await stopAndGetResult()).toEqual(new Error('Recording failed: error=stop failed'));
  });

  it('allows recording only while it records, and keeps playsInSilentMode', async () => {
    await (await recordForDuration(1000)).stopAndGetResult();

    expect(setAudioModeAsync.mock.calls).toMatchObject([
      [{ allowsRecording: true, playsInSilentMode: true }],
      [{ allowsRecording: false, playsInSilentMode: true }],
    ]);
  });

  it('keeps the recording when the audio mode cannot be restored', async () => {
    const { stopAndGetResult } = await recordForDuration(7000);
    setAudioModeAsync.mockRejectedValueOnce(new Error('Insufficient priority'));

    expect(await stopAndGetResult()).toEqual({ uri: FIRST_URI, durationSec: 7 });
  });
});

describe('playAudio', () => {
  it('keeps the audio session active', async () => {
    const { player } = await loadPlayback();

    expect(player.options.keepAudioSessionActive).toBe(true);
  });

  it('plays in silent mode', async () => {
    await loadPlayback();

    expect(setAudioModeAsync).toHaveBeenCalledWith(expect.objectContaining({ playsInSilentMode: true }));
  });

  it('does not seek before the file is loaded', async () => {
    const { player } = await loadPlayback(5);

    expect(player.seekTo).not.toHaveBeenCalled();
  });

  it('plays from startSec', async () => {
    const { player } = await startPlayback(5);

    expect(player.seekTo).toHaveBeenCalledWith(5);
    expect(player.play).toHaveBeenCalled();
  });

  it('reports the position', async () => {
    const { player, onProgress } = await startPlayback();
    player.emitStatus({ playing: true, currentTime: 2.5 });

    expect(onProgress).toHaveBeenLastCalledWith(2.5);
  });

  it.each([
    ['finished', 'the end of the file', { didJustFinish: true, currentTime: 18 }],
    ['finished', 'a pause at the end of the file', { currentTime: 17.98 }],
    ['stopped', 'a pause by the system', { currentTime: 6 }],
  ])('resolves to %s after %s', async (expectedOutcome, _cause, status) => {
    const { player, getResult } = await startPlayback();
    player.emitStatus(status);

    expect(await getResult()).toBe(expectedOutcome);
  });

  it('releases the player after a stop', async () => {
    const { player, stopAndGetResult } = await startPlayback();
    await stopAndGetResult();

    expect(player.release).toHaveBeenCalled();
  });

  it('never plays after a stop during loading', async () => {
    const { player, stopAndGetResult } = await loadPlayback();

    expect(await stopAndGetResult()).toBe('stopped');
    expect(player.play).not.toHaveBeenCalled();
  });

  it('rejects for an unreadable file', async () => {
    const { player, getResult } = await loadPlayback();
    player.emitStatus({ isLoaded: false, error: 'Source error' });

    expect(await getResult()).toEqual(new Error('Playback failed: error=Source error'));
  });
});
