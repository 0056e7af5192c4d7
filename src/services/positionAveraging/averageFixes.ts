import type { PositionFix } from '@/types/geo.types';
import type { MeasuredPosition } from '@/types/survey.types';
import { computeGreatCircleDistance } from '@/utils/geodesy';
import { projectToMercator, wrapLongitude } from '@/utils/mercator';
import { findMedian } from '@/utils/numbers';

// Keeps the weight of a fix finite when a receiver reports an accuracy of 0.
const MIN_ACCURACY_M = 0.01;

const computeWeightedMean = (fixes: PositionFix[], getValue: (fix: PositionFix) => number): number => {
  const getWeight = ({ accuracyM }: PositionFix): number => 1 / Math.max(accuracyM, MIN_ACCURACY_M) ** 2;
  const totalWeight = fixes.reduce((sum, fix) => sum + getWeight(fix), 0);
  return fixes.reduce((sum, fix) => sum + getWeight(fix) * getValue(fix), 0) / totalWeight;
};

/** Eight decimals are about 1 mm. */
const roundDegrees = (degrees: number): number => Number(degrees.toFixed(8));

/**
 * Returns the inverse-variance weighted mean of `fixes`, or null if there are none. Consecutive fixes are correlated,
 * so `accuracyM` is their median accuracy, or their RMS distance from the mean if that is larger.
 */
export const averageFixes = (fixes: PositionFix[]): MeasuredPosition | null => {
  const [firstFix] = fixes;
  if (!firstFix) return null;
  // Offsets from the first fix are continuous across the antimeridian.
  const lonOffset = computeWeightedMean(fixes, ({ lon }) => wrapLongitude(lon - firstFix.lon));
  const mean = {
    lat: roundDegrees(computeWeightedMean(fixes, ({ lat }) => lat)),
    lon: roundDegrees(wrapLongitude(firstFix.lon + lonOffset)),
  };
  const spreadM = Math.sqrt(computeWeightedMean(fixes, (fix) => computeGreatCircleDistance(mean, fix) ** 2));
  const accuracyM = Math.max(findMedian(fixes.map((fix) => fix.accuracyM)), spreadM);
  return { ...mean, ...projectToMercator(mean), accuracyM, fixCount: fixes.length };
};
