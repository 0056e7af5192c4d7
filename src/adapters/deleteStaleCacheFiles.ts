import { deviceFileStorage } from './deviceFileStorage';
import { INCOMING_FILE_DIRECTORY } from './deviceIncomingFiles';

// The output directories of expo-camera, and of expo-audio on Android and on iOS. Each library recreates its own.
const OUTPUT_DIRECTORIES = ['cache/Camera', 'cache/Audio', 'cache/ExpoAudio'];

/** Deletes the pictures, recordings and documents that an earlier launch left. Call it before the first capture. */
export const deleteStaleCacheFiles = (): void => {
  try {
    [...OUTPUT_DIRECTORIES, INCOMING_FILE_DIRECTORY].forEach(deviceFileStorage.deleteDirectory);
  } catch {
    // A failed cleanup must not prevent the launch. The next launch retries it.
  }
};
