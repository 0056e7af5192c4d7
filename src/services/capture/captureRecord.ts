import { v4 as createUuid } from 'uuid';
import type { Services } from '@/services/createServices';
import { EMPTY_POINT_LINK } from '@/services/missions/pointQueries';
import type { PositionTracker } from '@/services/position/createPositionTracker';
import { readStampOptions } from '@/services/settings/readStampOptions';
import type { Azimuth } from '@/types/geo.types';
import type { CaptureRecord, CaptureTarget, ShutterReading } from '@/types/photo.types';
import type { Database } from '@/types/storage.types';
import { classifyAccuracy } from '@/utils/accuracy';
import { resolveCaptureTarget, type CaptureSelection } from './captureState';

/** Returns the target of a photo that has no point and no template. */
export const buildPlainTarget = (surveyId: string): CaptureTarget => ({
  ...EMPTY_POINT_LINK,
  surveyId,
  template: null,
  photoStep: null,
  photoStepIndex: null,
});

const MISSING_FIX = { lat: null, lon: null, altitude: null, accuracyM: null, fixAgeMs: null, isMocked: false };
const MISSING_AZIMUTH = { azimuthDeg: null, azimuthRef: null };

export const buildShutterReading = (
  fix: ReturnType<PositionTracker['readFix']>,
  azimuth: Azimuth | null,
  time = new Date(),
): ShutterReading => ({
  createdAt: time.getTime(),
  // The subtraction avoids -0 for UTC.
  utcOffsetMinutes: 0 - time.getTimezoneOffset(),
  ...(fix ?? MISSING_FIX),
  ...(azimuth ?? MISSING_AZIMUTH),
  accuracyClass: classifyAccuracy(fix?.accuracyM ?? null),
});

export const buildCaptureRecord = (
  database: Database,
  reading: ShutterReading,
  target: CaptureTarget,
): CaptureRecord => ({
  id: createUuid(),
  ...reading,
  ...target,
  stampOptions: readStampOptions(database, target),
});

/** Reads the time, the fix, the survey and the step of a shutter press, before the camera has returned the image. */
export const readShutterRecord = (
  { database, positionTracker }: Services,
  selection: CaptureSelection,
  azimuth: Azimuth | null,
): CaptureRecord => {
  const reading = buildShutterReading(positionTracker.readFix(), azimuth);
  return buildCaptureRecord(database, reading, resolveCaptureTarget(database, selection));
};
