import { buildPlainTarget, buildShutterReading } from '@/services/capture/captureRecord';
import { GOOD_FIX } from '../fakes/createFakeLocation';

/** A photo taken at `GOOD_FIX` on 2027-01-07 at 14:32:05 UTC+1. */
export const buildStampContent = ({ stampOptions = {}, ...overrides } = {}) => ({
  id: 'photo-id',
  ...buildShutterReading({ ...GOOD_FIX, fixAgeMs: 0 }, null, new Date('2027-01-07T13:32:05Z')),
  ...buildPlainTarget('survey-id'),
  utcOffsetMinutes: 60,
  note: '',
  annotationStrokes: null,
  stampOptions: { language: 'en', coordFormat: 'dd', units: 'm', stampPosition: 'bottom', ...stampOptions },
  ...overrides,
});
