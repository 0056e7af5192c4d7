import type { Services } from '@/services/createServices';
import type { Azimuth } from '@/types/geo.types';
import type { CaptureRecord } from '@/types/photo.types';
import { buildCaptureRecord, buildShutterReading } from './captureRecord';
import { resolveCaptureTarget, type CaptureSelection } from './captureState';

/** Reads the time, the fix, the survey and the step of a shutter press, before the camera has returned the image. */
export const readShutterRecord = (
  { database, positionTracker }: Services,
  selection: CaptureSelection,
  azimuth: Azimuth | null,
): CaptureRecord => {
  const reading = buildShutterReading(positionTracker.readFix(), azimuth);
  return buildCaptureRecord(database, reading, resolveCaptureTarget(database, selection));
};
