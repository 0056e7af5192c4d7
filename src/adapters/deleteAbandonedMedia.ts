import { deviceFileStorage } from './deviceFileStorage';

// The output directories of expo-camera, and of expo-audio on Android and on iOS. Each library recreates its own.
const OUTPUT_DIRECTORIES = ['cache/Camera', 'cache/Audio', 'cache/ExpoAudio'];

/** Deletes the pictures and recordings that an earlier launch did not import. Call it before the first capture. */
export const deleteAbandonedMedia = (): void => {
  try {
    OUTPUT_DIRECTORIES.forEach(deviceFileStorage.deleteDirectory);
  } catch {
    // A failed cleanup must not prevent the launch. The next launch retries it.
  }
};
