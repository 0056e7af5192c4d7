import { useCurrentFix } from '@/hooks/position/usePosition';
import { formatTravelDistance } from '@/i18n/localizedFormats';
import { useAppSettings } from '@/store/storeHooks';
import type { Coordinates } from '@/types/geo.types';
import { computeGreatCircleDistance, computeInitialBearing } from '@/utils/geodesy';

interface Course {
  distanceText: string;
  /** Clockwise from true north. */
  bearingDeg: number;
}

/** Returns the live distance and bearing to `point`, or null without a fix. It re-renders at each fix. */
export const useCourseToPoint = (point: Coordinates): Course | null => {
  const fix = useCurrentFix();
  const { units } = useAppSettings();
  if (!fix) return null;
  return {
    distanceText: formatTravelDistance(computeGreatCircleDistance(fix, point), units),
    bearingDeg: computeInitialBearing(fix, point),
  };
};
