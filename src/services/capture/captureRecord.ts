import { v4 as createUuid } from 'uuid';
import { EMPTY_POINT_LINK } from '@/services/missions/pointQueries';
import type { PositionTracker } from '@/services/position/createPositionTracker';
import { readStampOptions } from '@/services/settings/readStampOptions';
import type { Azimuth } from '@/types/geo.types';
import type { CaptureRecord, CaptureTarget, ShutterReading } from '@/types/photo.types';
import type { Database } from '@/types/storage.types';
import { classifyAccuracy } from '@/utils/accuracy';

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
