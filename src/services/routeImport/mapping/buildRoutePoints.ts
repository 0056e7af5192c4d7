import { isWithinSystemBounds, type ProjectedSystem } from '@/services/projection/projectedSystems';
import type { CoordinateSystem } from '@/services/projection/resolveDeclaredCrs';
import type { Coordinates } from '@/types/geo.types';
import type { ImportedRoute, RouteLayout, RoutePoint, SkippedRow, SkipReason } from '@/types/routeImport.types';
import { MAX_MISSION_POINT_COUNT } from '@/services/missions/missionInputs';
import { createStageReporter, type ProgressReporter } from '@/utils/createProgressReporter';
import { forEachInBatches } from '@/utils/mapInBatches';
import { RouteRejectionError } from '../routeRejectionError';
import { isSourcePosition, readAttributes, type RouteRow, type SourcePosition, swapAxes } from '../sourceLayer';
import { createPositionConverter } from './createPositionConverter';
import { findDistantPoints } from './findDistantPoints';

interface PointOptions {
  layout: RouteLayout;
  system: CoordinateSystem;
  /** Set if the user chose the system. The choice can be wrong, so each position must lie in its area. */
  chosenSystem?: ProjectedSystem;
  omitsDistantPoints: boolean;
  reportProgress: ProgressReporter;
}

interface LocatedRow extends Coordinates {
  row: RouteRow;
}

const isInSystemArea = (system: ProjectedSystem, position: SourcePosition, utmZone: number | undefined): boolean => {
  const isInOtherZone = utmZone !== undefined && system.utmZone !== undefined && utmZone !== system.utmZone;
  return isWithinSystemBounds(system, position) && !isInOtherZone;
};

/** Converts rows to WGS 84 points. Rejects more points than a mission holds. */
export const buildRoutePoints = async (
  rows: RouteRow[],
  { layout, system, chosenSystem, omitsDistantPoints, reportProgress }: PointOptions,
): Promise<Pick<ImportedRoute, 'points' | 'skippedRows' | 'distantPoints'>> => {
  const { nameColumnIndex, latColumnIndex, lonColumnIndex, areAxesSwapped } = layout.columnMapping;
  const convertPosition = createPositionConverter(system);
  const locatedRows: LocatedRow[] = [];
  const skippedRows: SkippedRow[] = [];

  const readName = ({ cells }: RouteRow): string =>
    nameColumnIndex === null ? '' : (cells[nameColumnIndex] ?? '').replace(/[\r\n\t]\s*/g, ' ');
  const skipRow = (row: RouteRow, skipReason: SkipReason): void => {
    skippedRows.push({ rowNumber: row.rowNumber, name: readName(row), skipReason });
  };
  const locateRow = (row: RouteRow): Coordinates | SkipReason => {
    if (!isSourcePosition(row.position)) return row.position;
    const position = areAxesSwapped ? swapAxes(row.position) : row.position;
    if (chosenSystem && !isInSystemArea(chosenSystem, position, row.utmZone)) return 'outside_crs_bounds';
    return convertPosition(position);
  };

  await forEachInBatches(rows, createStageReporter(reportProgress, 0, 2), (row) => {
    const coordinates = locateRow(row);
    if (typeof coordinates === 'string') skipRow(row, coordinates);
    else locatedRows.push({ row, lat: coordinates.lat, lon: coordinates.lon });
  });
  if (locatedRows.length > MAX_MISSION_POINT_COUNT) {
    const counts = { pointCount: locatedRows.length, maxPointCount: MAX_MISSION_POINT_COUNT };
    throw new RouteRejectionError({ rejectionReason: 'too_many_points', ...counts, layout });
  }

  const headers = layout.columns.map(({ header }) => header);
  const mappedIndexes = [nameColumnIndex, latColumnIndex, lonColumnIndex];
  const distancesByRow = findDistantPoints(locatedRows);
  const points: RoutePoint[] = [];
  const distantPoints: ImportedRoute['distantPoints'] = [];
  await forEachInBatches(locatedRows, createStageReporter(reportProgress, 1, 2), (locatedRow, index) => {
    const { row, lat, lon } = locatedRow;
    const listedName = readName(row);
    const name = listedName || `Point ${index + 1}`;
    const distanceM = distancesByRow.get(locatedRow);
    if (distanceM !== undefined) {
      distantPoints.push({ name, distanceM });
      if (omitsDistantPoints) return skipRow(row, 'distant_point');
    }
    const point = { name, lat, lon, importedAttributes: readAttributes(headers, row.cells, mappedIndexes) };
    points.push(listedName ? point : { ...point, isNameGenerated: true });
  });
  return { points, skippedRows: skippedRows.sort((a, b) => a.rowNumber - b.rowNumber), distantPoints };
};
