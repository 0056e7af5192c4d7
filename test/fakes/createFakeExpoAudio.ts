import { createFakeNativeEmitter } from './createFakeNativeEmitter';

/** Follows expo-audio's AudioRecorder.kt or AudioRecorder.swift, depending on `platform`. */
const createFakeRecorder = (platform, native, constructorOptions) => {
  let limitTimer;
  const finishRecording = () => {
    const hasError = native.failsToStop || recorder.state === 'prepared';
    clearTimeout(limitTimer);
    recorder.state = 'stopped';
    const status = {
      isFinished: true,
      hasError,
      error: hasError ? 'stop failed' : null,
      url: hasError ? null : recorder.uri,
    };
    if (native.emitsFinishEvent) setTimeout(() => recorder.emit('recordingStatusUpdate', status), 0);
  };

  const recorder = {
    constructorOptions,
    state: 'idle',
    uri: '',
    metering: -30,
    get isRecording() {
      return recorder.state === 'recording';
    },
    prepareToRecordAsync: jest.fn(async (options) => {
      if (platform === 'android' && recorder.state === 'prepared') throw new Error('Already prepared');
      await new Promise((resolve) => setTimeout(resolve, native.prepareDurationMs));
      if (native.failsToPrepare) throw new Error('Failed to prepare recorder');
      const hasNewFile = platform === 'android' || options !== undefined;
      recorder.uri = `file:///cache/recording-${hasNewFile ? native.recorders.length : 0}.m4a`;
      recorder.state = 'prepared';
    }),
    record: jest.fn(({ forDuration }) => {
      recorder.state = 'recording';
      limitTimer = setTimeout(finishRecording, forDuration * 1000);
    }),
    // Android emits an event for every stop. iOS ignores a stop unless it is recording or paused.
    stop: async () => {
      if (platform === 'android' || ['recording', 'paused'].includes(recorder.state)) finishRecording();
    },
    getStatus: () => ({ metering: recorder.metering }),
    release: () => {
      clearTimeout(limitTimer);
      recorder.state = 'released';
    },
  };
  return Object.assign(recorder, createFakeNativeEmitter());
};

const createFakePlayer = (options) => {
  const player = {
    ...createFakeNativeEmitter(),
    options,
    isLoaded: false,
    seekTo: jest.fn(async () => {}),
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
    emitStatus: (changes) =>
      player.emit('playbackStatusUpdate', {
        isLoaded: true,
        isBuffering: false,
        playing: false,
        didJustFinish: false,
        currentTime: 0,
        duration: 18,
        error: null,
        ...changes,
      }),
  };
  return player;
};

/** Returns a replacement for the expo-audio module. Tests configure and inspect it through `native`. */
export const createFakeExpoAudio = (platform) => {
  const native = {
    reset: () =>
      Object.assign(native, {
        recorders: [],
        players: [],
        prepareDurationMs: 200,
        failsToPrepare: false,
        failsToStop: false,
        emitsFinishEvent: true,
      }),
  };
  return {
    native,
    RecordingPresets: {
      HIGH_QUALITY: {
        extension: '.m4a',
        android: { outputFormat: 'mpeg4', audioEncoder: 'aac' },
        ios: { outputFormat: 'aac ', audioQuality: 127 },
      },
    },
    AudioModule: {
      AudioRecorder: jest.fn((options) => {
        native.recorders.push(createFakeRecorder(platform, native, options));
        return native.recorders.at(-1);
      }),
    },
    createAudioPlayer: (_source, options) => {
      native.players.push(createFakePlayer(options));
      return native.players.at(-1);
    },
    setAudioModeAsync: jest.fn(async () => {}),
  };
};
