import { File } from 'expo-file-system';
import { Accelerometer } from 'expo-sensors';
import { Platform } from 'react-native';
import type { Vector3 } from '@/types/compass.types';
import { overwriteExifShort } from '@/utils/exifTags';

// On iOS, expo-camera detects an orientation only while gravity along an edge of the screen reaches 0.75 g, and each
// new view starts as portrait. A phone in landscape that is aimed over 41° up or down would take a rotated picture.
const NATIVE_THRESHOLD_G = 0.75;
// About 12° from flat. Below it, the direction of gravity does not tell how the phone is held.
const MIN_GRAVITY_G = 0.2;

const ORIENTATION_TAG = 0x0112;
// iOS stores the pixels of the rear camera as the sensor reads them, so only the tag depends on the orientation.
const EXIF_ORIENTATIONS = { leftEdgeDown: 1, rightEdgeDown: 3, bottomEdgeDown: 6, topEdgeDown: 8 };
// Holds the JFIF segment and the EXIF segment, of at most 64 KiB each.
const HEADER_BYTES = 2 * 65_536;

const resolveOverride = ({ x, y }: Vector3, previousOverride: number | null): number | null => {
  const gravityG = Math.max(Math.abs(x), Math.abs(y));
  if (gravityG < MIN_GRAVITY_G) return previousOverride;
  if (gravityG >= NATIVE_THRESHOLD_G) return null;
  if (Math.abs(x) > Math.abs(y)) return x < 0 ? EXIF_ORIENTATIONS.leftEdgeDown : EXIF_ORIENTATIONS.rightEdgeDown;
  return y < 0 ? EXIF_ORIENTATIONS.bottomEdgeDown : EXIF_ORIENTATIONS.topEdgeDown;
};

/**
 * Reports the EXIF orientation that a picture taken now needs, or null if that of expo-camera stands, until the
 * returned function is called.
 */
export const watchOrientationOverride = (onChange: (exifOrientation: number | null) => void): (() => void) => {
  let override: number | null = null;
  const handleSample = (sample: Vector3): void => {
    override = resolveOverride(sample, override);
    onChange(override);
  };
  const subscription = Platform.OS === 'ios' ? Accelerometer.addListener(handleSample) : null;
  return () => subscription?.remove();
};

export const overwritePictureOrientation = (uri: string, exifOrientation: number): void => {
  const handle = new File(uri).open();
  try {
    const header = handle.readBytes(HEADER_BYTES);
    overwriteExifShort(header, ORIENTATION_TAG, exifOrientation);
    handle.offset = 0;
    handle.writeBytes(header);
  } finally {
    handle.close();
  }
};
