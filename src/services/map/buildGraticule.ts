import type { CoordinateFormat } from '@/types/appSettings.types';
import type { MercatorPosition } from '@/types/geo.types';
import type { MercatorBounds } from '@/types/mapCluster.types';
import { formatDms } from '@/utils/geoFormatting';
import { computeUnitsPerDp } from '@/utils/mapRegion';
import { MERCATOR_WORLD_SIZE, projectToMercator, unprojectFromMercator, wrapLongitude } from '@/utils/mercator';

/** Wide enough for the longest label. */
const MIN_LINE_SPACING_DP = 100;
const MAX_STEP_DEG = 90;
const WHOLE_DEGREE_STEPS = [1, 2, 5, 10, 20, 30, 45];

/** Ascending, in degrees. Each divides 180, so that the lines stay regular across the antimeridian. */
const STEPS_BY_FORMAT: Record<CoordinateFormat, number[]> = {
  dd: [...[1e-5, 1e-4, 1e-3, 1e-2, 1e-1].flatMap((power) => [power, 2 * power, 5 * power]), ...WHOLE_DEGREE_STEPS],
  dms: [
    ...[0.1, 0.2, 0.5, 1, 2, 5, 10, 15, 30].map((seconds) => seconds / 3600),
    ...[1, 2, 5, 10, 15, 30].map((minutes) => minutes / 60),
    ...WHOLE_DEGREE_STEPS,
  ],
};

type Axis = 'lat' | 'lon';

/** A parallel (`lat`) or a meridian (`lon`) through the position. */
export interface GraticuleLine extends MercatorPosition {
  axis: Axis;
  label: string;
}

const buildLine = (axis: Axis, degrees: number, stepDeg: number, coordFormat: CoordinateFormat): GraticuleLine => {
  const coordinates = axis === 'lat' ? { lat: degrees, lon: 0 } : { lat: 0, lon: wrapLongitude(degrees) };
  const line = { axis, ...projectToMercator(coordinates) };
  if (coordFormat === 'dms') return { ...line, label: formatDms(coordinates[axis], axis) };
  const decimalCount = Math.max(0, Math.ceil(-Math.log10(stepDeg)));
  return { ...line, label: `${coordinates[axis].toFixed(decimalCount)}°` };
};

/** Returns the parallels and meridians inside `bounds`, at values that are round in `coordFormat`. */
export const buildGraticule = (
  bounds: MercatorBounds,
  zoom: number,
  coordFormat: CoordinateFormat,
): GraticuleLine[] => {
  const buildAxisLines = (axis: Axis, startDeg: number, spanDeg: number, spanUnits: number): GraticuleLine[] => {
    const minStepDeg = (spanDeg / spanUnits) * computeUnitsPerDp(zoom) * MIN_LINE_SPACING_DP;
    const stepDeg = STEPS_BY_FORMAT[coordFormat].find((step) => step >= minStepDeg) ?? MAX_STEP_DEG;
    const lines: GraticuleLine[] = [];
    for (let index = Math.ceil(startDeg / stepDeg); index * stepDeg <= startDeg + spanDeg; index += 1) {
      lines.push(buildLine(axis, index * stepDeg, stepDeg, coordFormat));
    }
    return lines;
  };

  const { minX, maxX, minY, maxY } = bounds;
  const southWest = unprojectFromMercator({ mercatorX: minX, mercatorY: maxY });
  const northWest = unprojectFromMercator({ mercatorX: minX, mercatorY: minY });
  return [
    ...buildAxisLines('lat', southWest.lat, northWest.lat - southWest.lat, maxY - minY),
    ...buildAxisLines('lon', southWest.lon, ((maxX - minX) / MERCATOR_WORLD_SIZE) * 360, maxX - minX),
  ];
};
