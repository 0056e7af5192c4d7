import { z } from 'zod';
import { createProjection } from '@/services/projection/createProjection';
import { normalizeCrsName, WGS_84_CRS } from '@/services/projection/normalizeCrsName';
import {
  findProjectedSystem,
  isWithinSystemBounds,
  type ProjectedSystem,
  suggestProjectedSystem,
} from '@/services/projection/projectedSystems';
import type { ImportedAttributes } from '@/types/mission.types';
import type {
  ColumnMapping,
  ImportedRoute,
  RouteLayout,
  RouteParseRequest,
  SkippedRow,
  UnmappedRoute,
} from '@/types/routeImport.types';
import { MAX_MISSION_POINT_COUNT } from '@/services/missions/missionInputs';
import { RouteRejectionError } from './routeRejectionError';
import {
  isMetricPosition,
  isSourcePosition,
  type ParsedPosition,
  type RouteRow,
  type RouteTable,
  type SourcePosition,
} from './routeTable';

const SAMPLE_VALUE_COUNT = 3;

const latitudeSchema = z.compile(z.number().min(-90).max(90));
const longitudeSchema = z.compile(z.number().min(-180).max(180));

const collectSampleValues = (rows: RouteRow[], columnIndex: number): string[] => {
  const sampleValues: string[] = [];
  for (const { cells } of rows) {
    const value = cells[columnIndex];
    if (value) sampleValues.push(value);
    if (sampleValues.length === SAMPLE_VALUE_COUNT) break;
  }
  return sampleValues;
};

const buildLayout = (table: RouteTable, { fileName, columnMapping }: RouteParseRequest): RouteLayout => ({
  format: table.format,
  columns: table.headers.map((header, index) => ({ header, sampleValues: collectSampleValues(table.rows, index) })),
  columnMapping: columnMapping ?? table.detectedMapping,
  suggestedMissionName: fileName.replace(/\.[a-z]+$/i, '').trim(),
});

const swapAxes = (row: RouteRow): RouteRow =>
  isSourcePosition(row.position) ? { ...row, position: { x: row.position.y, y: row.position.x } } : row;

/** Returns null for WGS 84. */
const resolveProjectedSystem = (crsName: string): ProjectedSystem | null => {
  const crs = normalizeCrsName(crsName);
  if (crs === WGS_84_CRS) return null;
  const system = findProjectedSystem(crs);
  if (!system) throw new RouteRejectionError({ rejectionReason: 'unsupported_crs', crs });
  return system;
};

const validatePosition = ({ position, utmZone }: RouteRow, system: ProjectedSystem | null): ParsedPosition => {
  if (!isSourcePosition(position)) return position;
  if (system) {
    const isInOtherZone = utmZone !== undefined && system.utmZone !== undefined && utmZone !== system.utmZone;
    return isWithinSystemBounds(system, position) && !isInOtherZone ? position : 'outside_crs_bounds';
  }
  if (!z.validate(latitudeSchema, position.y)) return 'latitude_out_of_range';
  return z.validate(longitudeSchema, position.x) ? position : 'longitude_out_of_range';
};

const readName = ({ cells }: RouteRow, { nameColumnIndex }: ColumnMapping): string =>
  nameColumnIndex === null ? '' : (cells[nameColumnIndex] ?? '').replace(/[\r\n\t]\s*/g, ' ');

const readAttributes = ({ cells }: RouteRow, { columns, columnMapping }: RouteLayout): ImportedAttributes => {
  const { nameColumnIndex, latColumnIndex, lonColumnIndex } = columnMapping;
  const entries: [string, string][] = [];
  columns.forEach(({ header }, index) => {
    const value = cells[index];
    const isMapped = index === nameColumnIndex || index === latColumnIndex || index === lonColumnIndex;
    if (value && !isMapped) entries.push([header, value]);
  });
  return Object.fromEntries(entries);
};

const importRows = (
  rows: RouteRow[],
  layout: RouteLayout,
  system: ProjectedSystem | null,
  hasTracks: boolean,
): ImportedRoute => {
  const validRows: { row: RouteRow; position: SourcePosition }[] = [];
  const skippedRows: SkippedRow[] = [];
  for (const row of rows) {
    const position = validatePosition(row, system);
    if (isSourcePosition(position)) validRows.push({ row, position });
    else
      skippedRows.push({ rowNumber: row.rowNumber, name: readName(row, layout.columnMapping), skipReason: position });
  }

  const pointCount = validRows.length;
  if (pointCount === 0) {
    const hasOnlyTracks = hasTracks && rows.length === 0;
    throw new RouteRejectionError({ rejectionReason: 'no_valid_points', hasOnlyTracks, skippedRows, layout });
  }
  if (pointCount > MAX_MISSION_POINT_COUNT) {
    throw new RouteRejectionError({
      rejectionReason: 'too_many_points',
      pointCount,
      maxPointCount: MAX_MISSION_POINT_COUNT,
    });
  }

  const projection = system && createProjection(system);
  const points = validRows.map(({ row, position }, index) => {
    const { lat, lon } = projection?.toCoordinates(position) ?? { lat: position.y, lon: position.x };
    const name = readName(row, layout.columnMapping) || `Point ${index + 1}`;
    return { name, lat, lon, importedAttributes: readAttributes(row, layout) };
  });
  return { status: 'imported', ...layout, points, skippedRows, crs: system?.crs ?? null };
};

/** Converts a table to WGS 84 points, or reports the choices that the user must make first. */
export const convertRouteTable = (table: RouteTable, request: RouteParseRequest): ImportedRoute | UnmappedRoute => {
  const layout = buildLayout(table, request);
  const rows = layout.columnMapping.areAxesSwapped ? table.rows.map(swapAxes) : table.rows;
  if (table.declaredCrs) return importRows(rows, layout, resolveProjectedSystem(table.declaredCrs), table.hasTracks);

  // A position at 0, 0 is often a placeholder, and does not indicate the unit.
  const positions = rows
    .map(({ position }) => position)
    .filter(isSourcePosition)
    .filter(({ x, y }) => x !== 0 || y !== 0);
  const metricPositions = positions.filter(isMetricPosition);
  const isCrsRequired = metricPositions.length > positions.length / 2;
  const crs = isCrsRequired ? request.crs : WGS_84_CRS;
  if (table.isMappingAmbiguous || !crs) {
    const suggestedCrs = isCrsRequired ? (suggestProjectedSystem(metricPositions)?.crs ?? null) : null;
    return {
      status: 'needsMapping',
      ...layout,
      areColumnsRequired: table.isMappingAmbiguous,
      isCrsRequired,
      suggestedCrs,
    };
  }
  return importRows(rows, layout, resolveProjectedSystem(crs), table.hasTracks);
};
