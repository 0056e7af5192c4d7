import { computeShortestRotation } from '@/services/compass/orientationMath';
import { classifyAccuracy } from '@/utils/accuracy';

/** A centimetre receiver's error is smaller than the asset that the user stands beside. */
const MIN_ARRIVAL_RADIUS_M = 2;
/** Fixes jitter around the arrival radius, so a departure takes this much more. */
const DEPARTURE_MARGIN_M = 15;

/** `uncertain` means that the point is within the error of a poor fix, which does not imply that it is near. */
export type GuidanceStatus = 'approaching' | 'arrived' | 'uncertain';

export const classifyGuidance = (distanceM: number, accuracyM: number): GuidanceStatus => {
  if (distanceM > Math.max(accuracyM, MIN_ARRIVAL_RADIUS_M)) return 'approaching';
  return classifyAccuracy(accuracyM) === 'poor' ? 'uncertain' : 'arrived';
};

export const isBeyondDepartureRadius = (distanceM: number, accuracyM: number): boolean =>
  distanceM > accuracyM + DEPARTURE_MARGIN_M;

/** Clockwise, in sectors of 45°. */
const RELATIVE_DIRECTIONS = [
  'ahead',
  'aheadRight',
  'right',
  'behindRight',
  'behind',
  'behindLeft',
  'left',
  'aheadLeft',
] as const;

export const findRelativeDirection = (headingDeg: number, bearingDeg: number): (typeof RELATIVE_DIRECTIONS)[number] =>
  RELATIVE_DIRECTIONS.at(Math.round(computeShortestRotation(headingDeg, bearingDeg) / 45)) ?? 'ahead';
