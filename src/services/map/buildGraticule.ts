import type { MultiLineString } from 'geojson';
import type { CoordinateFormat } from '@/types/appSettings.types';
import type { MercatorPosition } from '@/types/geo.types';
import type { Size } from '@/types/graphics.types';
import type { MercatorBounds } from '@/types/mapCluster.types';
import type { MapRegion } from '@/types/mapView.types';
import { formatDms } from '@/utils/geoFormatting';
import { computeUnitsPerDp, computeViewOffset, panRegion } from '@/utils/mapRegion';
import { MERCATOR_WORLD_SIZE, projectToMercator, unprojectFromMercator, wrapLongitude } from '@/utils/mercator';
import { BUTTON_COLUMN_HEIGHTS_DP, CREDIT_HEIGHT_DP } from './mapFraming';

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

/** Longitudes continue past ±180°, so that a parallel across the antimeridian does not run the other way round. */
export const buildGraticuleGeometry = (lines: GraticuleLine[], bounds: MercatorBounds): MultiLineString => {
  const { lat: north, lon: west } = unprojectFromMercator({ mercatorX: bounds.minX, mercatorY: bounds.minY });
  const { lat: south } = unprojectFromMercator({ mercatorX: bounds.minX, mercatorY: bounds.maxY });
  const east = west + ((bounds.maxX - bounds.minX) / MERCATOR_WORLD_SIZE) * 360;
  const coordinates = lines.map((line) => {
    const { lat, lon } = unprojectFromMercator(line);
    return line.axis === 'lat' ? [west, east].map((end) => [end, lat]) : [south, north].map((end) => [lon, end]);
  });
  return { type: 'MultiLineString', coordinates };
};

/** Centres the labels of meridians along the bottom edge, and those of parallels between the buttons and the scale. */
export const positionGraticuleLabels = (lines: GraticuleLine[], region: MapRegion, size: Size): GraticuleLine[] => {
  const [halfWidth, halfHeight] = [size.width / 2, size.height / 2];
  return lines.flatMap((line) => {
    const { x, y } = computeViewOffset(region, line);
    const offset =
      line.axis === 'lon' ? { x, y: halfHeight - CREDIT_HEIGHT_DP / 2 } : { x: MIN_LINE_SPACING_DP / 2 - halfWidth, y };
    const isVisible =
      line.axis === 'lon'
        ? Math.abs(x) < halfWidth
        : y > BUTTON_COLUMN_HEIGHTS_DP.left - halfHeight && y < halfHeight - 2 * CREDIT_HEIGHT_DP;
    return isVisible ? { ...line, ...panRegion(region, offset) } : [];
  });
};
