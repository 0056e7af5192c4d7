import type { LengthUnit } from '@/types/appSettings.types';
import type { MapRegion } from '@/types/mapView.types';
import { METRES_PER_FOOT } from '@/utils/geoFormatting';
import { computeMetresPerDp } from '@/utils/mapRegion';

const MAX_WIDTH_DP = 140;
const METRES_PER_MILE = 5280 * METRES_PER_FOOT;

/** Rounds `value` down to 1, 2 or 5 times a power of ten. */
const roundDownToStep = (value: number): number => {
  const power = 10 ** Math.floor(Math.log10(value));
  return [5 * power, 2 * power].find((step) => step <= value) ?? power;
};

/** Returns a distance that is round in `units`, and its width at the centre of `region`. */
export const computeScaleBar = (region: MapRegion, units: LengthUnit): { distanceM: number; widthDp: number } => {
  const metresPerDp = computeMetresPerDp(region);
  const maxDistanceM = MAX_WIDTH_DP * metresPerDp;
  const imperialUnitM = maxDistanceM < METRES_PER_MILE ? METRES_PER_FOOT : METRES_PER_MILE;
  const unitM = units === 'm' ? 1 : imperialUnitM;
  const distanceM = roundDownToStep(maxDistanceM / unitM) * unitM;
  return { distanceM, widthDp: distanceM / metresPerDp };
};
