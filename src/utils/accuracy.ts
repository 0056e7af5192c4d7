import type { AccuracyClass } from '@/types/geo.types';

const GOOD_ACCURACY_LIMIT_M = 10;
const FAIR_ACCURACY_LIMIT_M = 30;

export const classifyAccuracy = (accuracyM: number | null): AccuracyClass => {
  if (accuracyM === null) return 'none';
  if (accuracyM <= GOOD_ACCURACY_LIMIT_M) return 'good';
  return accuracyM <= FAIR_ACCURACY_LIMIT_M ? 'fair' : 'poor';
};
