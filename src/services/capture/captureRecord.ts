import { v4 as createUuid } from 'uuid';
import type { PositionTracker } from '@/services/position/createPositionTracker';
import { readStampOptions } from '@/services/settings/storedSettings';
import type { Azimuth } from '@/types/geo.types';
import type { CaptureRecord, CaptureTarget, PointLink, ShutterReading } from '@/types/photo.types';
import type { Database } from '@/types/storage.types';
import { classifyAccuracy } from '@/utils/accuracy';

export const EMPTY_POINT_LINK: PointLink = { missionId: null, missionName: null, pointId: null, pointName: null };

export const EMPTY_CAPTURE_TARGET: CaptureTarget = {
  ...EMPTY_POINT_LINK,
  templateId: null,
  templateSnapshot: null,
  seriesId: null,
  photoStep: null,
  photoStepIndex: null,
};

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
  stampOptions: readStampOptions(database),
});
