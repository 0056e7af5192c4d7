import { findPreviousRecord } from '@/services/surveys/previousSurvey';
import { findStepPhoto } from '@/services/surveys/surveySteps';
import type { MissionPoint } from '@/types/mission.types';
import type { Database } from '@/types/storage.types';
import type { CaptureState } from './captureState';

/**
 * Returns the image of the current step in the mission that this one repeats or, without steps, its first photo. That
 * is the original, which has no stamp or drawing, unless it is no longer on the phone.
 */
export const findGuidePath = (
  database: Database,
  point: MissionPoint,
  { template, steps, currentStep }: CaptureState,
): string | null => {
  const record = findPreviousRecord(database, point, template?.templateId ?? null);
  if (!record) return null;
  const photo = steps.length === 0 ? record.photos[0] : currentStep && findStepPhoto(record.photos, currentStep.name);
  if (!photo) return null;
  return photo.originalState === 'present' ? photo.originalPath : photo.thumbnailPath;
};
