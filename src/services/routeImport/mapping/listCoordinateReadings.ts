import { createProjection } from '@/services/projection/createProjection';
import { normalizeCrsName } from '@/services/projection/normalizeCrsName';
import {
  findUtmZone,
  isWithinSystemBounds,
  listUtmSystems,
  NATIONAL_SYSTEMS,
  type ProjectedSystem,
  WEB_MERCATOR,
} from '@/services/projection/projectedSystems';
import type { Coordinates } from '@/types/geo.types';
import type { ColumnMapping, CoordinateReading } from '@/types/routeImport.types';
import { computeGreatCircleDistance } from '@/utils/geodesy';
import { findMedian } from '@/utils/numbers';
import { identifiesAxes } from '../coordinateText';
import { findFirstAxis, findHeaderCrs, matchCoordinateColumns } from '../headerMatching';
import {
  isDegreePosition,
  isMetricPosition,
  isSourcePosition,
  type RouteRow,
  sampleEvenly,
  type SourceLayer,
  type SourcePosition,
  swapAxes,
} from '../sourceLayer';

export interface CoordinateReadings {
  isMetric: boolean;
  /** Best first. */
  readings: CoordinateReading[];
  suggestedReading?: CoordinateReading;
}

interface AxisOrder {
  areAxesSwapped: boolean;
  center: SourcePosition;
}

const SAMPLE_ROW_COUNT = 500;
const UTM_ZONE_WIDTH_DEG = 6;

/** A position at 0, 0 is often a placeholder, and does not indicate the unit. */
const hasMeaningfulPosition = (row: RouteRow): row is RouteRow & { position: SourcePosition } =>
  isSourcePosition(row.position) && (row.position.x !== 0 || row.position.y !== 0);

const isAxisOrderStated = ({ headerCells }: SourceLayer, rows: RouteRow[], mapping: ColumnMapping): boolean => {
  const { latColumnIndex, lonColumnIndex } = mapping;
  if (!headerCells || latColumnIndex === null || lonColumnIndex === null) return true;
  if (rows.every(({ cells }) => identifiesAxes(`${cells[latColumnIndex]} ${cells[lonColumnIndex]}`))) return true;
  const headers = [headerCells[latColumnIndex] ?? '', headerCells[lonColumnIndex] ?? ''] as const;
  if (latColumnIndex === lonColumnIndex) return findFirstAxis(headers[0]) !== null;
  return matchCoordinateColumns([...headers]).some((match) => match.latColumnIndex !== match.lonColumnIndex);
};

const listSystemReadings = (
  system: ProjectedSystem,
  orders: AxisOrder[],
  isOrderStated: boolean,
): CoordinateReading[] =>
  orders
    .filter(({ center }) => isWithinSystemBounds(system, center))
    // Swiss surveyors call the northing X, so a stated order gives way if it does not fit the system.
    .slice(0, isOrderStated ? 1 : undefined)
    .flatMap(({ areAxesSwapped, center: position }) => {
      const center = createProjection(system).toCoordinates(position);
      return center ? [{ crs: system.crs, areAxesSwapped, center }] : [];
    });

/** The same values are valid in every zone, so only the rows or the device can indicate one. */
const listCandidateUtmZones = (rows: RouteRow[], devicePosition: Coordinates | null): number[] => {
  const statedZone = rows[0]?.utmZone;
  if (statedZone) return [statedZone];
  if (!devicePosition) return [];
  return [-1, 0, 1].map((zoneOffset) => findUtmZone(devicePosition.lon + zoneOffset * UTM_ZONE_WIDTH_DEG));
};

/** Lists the plausible meanings of the positions of a layer that declares no system, nearest to the device first. */
export const listCoordinateReadings = (
  layer: SourceLayer,
  rows: RouteRow[],
  mapping: ColumnMapping,
  devicePosition: Coordinates | null,
): CoordinateReadings => {
  const sampleRows = sampleEvenly(rows.filter(hasMeaningfulPosition), SAMPLE_ROW_COUNT);
  const positions = sampleRows.map(({ position }) => position);
  const center = { x: findMedian(positions.map(({ x }) => x)), y: findMedian(positions.map(({ y }) => y)) };
  const isOrderStated = isAxisOrderStated(layer, sampleRows, mapping);
  const orders = [
    { areAxesSwapped: false, center },
    { areAxesSwapped: true, center: swapAxes(center) },
  ];
  const measureDistance = (reading: CoordinateReading): number =>
    devicePosition ? computeGreatCircleDistance(devicePosition, reading.center) : 0;
  const compareDistances = (a: CoordinateReading, b: CoordinateReading): number =>
    measureDistance(a) - measureDistance(b);

  const isMetric = positions.filter(isMetricPosition).length > positions.length / 2;
  if (!isMetric) {
    const readings = (isOrderStated ? [] : orders)
      .filter((order) => isDegreePosition(order.center))
      .map(({ areAxesSwapped, center: { x, y } }) => ({ crs: null, areAxesSwapped, center: { lat: y, lon: x } }))
      .sort(compareDistances);
    return { isMetric, readings: readings.length > 1 ? readings : [], suggestedReading: readings[0] };
  }

  const listReadings = (systems: ProjectedSystem[]): CoordinateReading[] =>
    systems.flatMap((system) => listSystemReadings(system, orders, isOrderStated)).sort(compareDistances);
  const utmReadings = listReadings(listCandidateUtmZones(sampleRows, devicePosition).flatMap(listUtmSystems));
  const headerCrs = normalizeCrsName(findHeaderCrs(layer.headers[mapping.lonColumnIndex ?? -1] ?? '') ?? '');
  const readings = [...utmReadings.slice(0, 1), ...listReadings([...NATIONAL_SYSTEMS, WEB_MERCATOR])].sort(
    (a, b) => Number(b.crs === headerCrs) - Number(a.crs === headerCrs) || compareDistances(a, b),
  );
  // Any values fit Web Mercator, so only their distance can recommend it.
  const suggestedReading = readings.find(({ crs }) => devicePosition || crs === headerCrs || crs !== WEB_MERCATOR.crs);
  return { isMetric, readings, suggestedReading };
};
