import type { ColumnMapping } from '@/types/routeImport.types';
import type { ProgressReporter } from '@/utils/createProgressReporter';
import { forEachInBatches } from '@/utils/mapInBatches';
import { findUtmZoneColumnIndex } from '../headerMatching';
import { isSourcePosition, type RouteRow, type TableRow } from '../sourceLayer';
import { createPositionReader } from './createPositionReader';

/**
 * Adds each row's position and UTM zone. A file can stack several tables, as BaseCamp does: the rows under a later
 * header that has the coordinates in other columns are invalid.
 */
export const locateTableRows = async (
  headerCells: string[],
  dataRows: TableRow[],
  columns: Pick<ColumnMapping, 'latColumnIndex' | 'lonColumnIndex'>,
  reportProgress: ProgressReporter,
): Promise<RouteRow[]> => {
  const readPosition = createPositionReader(headerCells, columns);
  const zoneColumnIndex = findUtmZoneColumnIndex(headerCells);
  const coordinateIndexes = [columns.latColumnIndex, columns.lonColumnIndex].filter((index) => index !== null);
  const isHeaderRow = (cells: string[]): boolean =>
    coordinateIndexes.map((index) => headerCells[index]).every((header) => header && cells.includes(header));
  const rows: RouteRow[] = [];
  let isAligned = true;

  await forEachInBatches(dataRows, reportProgress, ({ rowNumber, cells, storedCells }) => {
    const position = readPosition(storedCells ?? cells);
    if (!isSourcePosition(position) && isHeaderRow(cells)) {
      isAligned = coordinateIndexes.every((index) => cells[index] === headerCells[index]);
    }
    const utmZone =
      zoneColumnIndex === null ? undefined : Number.parseInt(cells[zoneColumnIndex] ?? '', 10) || undefined;
    rows.push({ rowNumber, cells, storedCells, position: isAligned ? position : 'invalid_coordinate', utmZone });
  });
  return rows;
};
