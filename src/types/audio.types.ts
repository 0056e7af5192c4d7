import type { PermissionAdapter } from './permission.types';

export interface RecordingProgress {
  elapsedSec: number;
  /** Input level, from 0 (silence) to 1. */
  level: number;
}

export interface RecordingRequest {
  maxDurationSec: number;
  /** Aborting ends the recording and keeps it. */
  stopSignal: AbortSignal;
  /** Called once the microphone is capturing. */
  onStart: () => void;
  onProgress: (progress: RecordingProgress) => void;
}

export interface RecordedAudio {
  /** An M4A file, for `FileStorage.importFile`. */
  uri: string;
  durationSec: number;
}

export interface PlaybackRequest {
  uri: string;
  startSec: number;
  stopSignal: AbortSignal;
  onProgress: (positionSec: number) => void;
}

export type PlaybackOutcome = 'finished' | 'stopped';

/** The caller waits for a recording or a playback to settle before it starts another. */
export interface AudioAdapter {
  microphonePermission: PermissionAdapter;
  /** Settles once the microphone is off. Resolves to null if the recording was too short to be playable. */
  recordAudio: (request: RecordingRequest) => Promise<RecordedAudio | null>;
  playAudio: (request: PlaybackRequest) => Promise<PlaybackOutcome>;
}
