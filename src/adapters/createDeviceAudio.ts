import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync, setAudioModeAsync } from 'expo-audio';
import type { AudioAdapter } from '@/types/audio.types';
import { createPermissionAdapter } from './createPermissionAdapter';
import { playDeviceAudio } from './playDeviceAudio';
import { recordDeviceAudio } from './recordDeviceAudio';

// iOS resets every omitted field, so each call passes the whole mode.
const applyAudioMode = ({ allowsRecording }: { allowsRecording: boolean }): Promise<void> =>
  setAudioModeAsync({ allowsRecording, playsInSilentMode: true, interruptionMode: 'doNotMix' });

export const createDeviceAudio = (): AudioAdapter => ({
  microphonePermission: createPermissionAdapter(getRecordingPermissionsAsync, requestRecordingPermissionsAsync),
  recordAudio: async (request) => {
    await applyAudioMode({ allowsRecording: true });
    try {
      return await recordDeviceAudio(request);
    } finally {
      // iOS can refuse the change during a call, which must not lose the recording. Playback sets the mode again.
      await applyAudioMode({ allowsRecording: false }).catch(() => undefined);
    }
  },
  playAudio: async (request) => {
    await applyAudioMode({ allowsRecording: false });
    return playDeviceAudio(request);
  },
});
