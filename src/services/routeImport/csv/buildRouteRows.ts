import type { ColumnMapping } from '@/types/routeImport.types';
import { findUtmZoneColumnIndex } from '../headerMatching';
import { isSourcePosition, type RouteRow } from '../routeTable';
import { createPositionReader } from './createPositionReader';
import type { CsvRow } from './readCsvRows';

/**
 * Adds each row's position and UTM zone. A file can stack several tables, as BaseCamp does: the rows under a later
 * header that has the coordinates in other columns are invalid.
 */
export const buildRouteRows = (headerCells: string[], dataRows: CsvRow[], mapping: ColumnMapping): RouteRow[] => {
  const readPosition = createPositionReader(headerCells, mapping);
  const zoneColumnIndex = findUtmZoneColumnIndex(headerCells);
  const coordinateIndexes = [mapping.latColumnIndex, mapping.lonColumnIndex].filter((index) => index !== null);
  const isHeaderRow = (cells: string[]): boolean =>
    coordinateIndexes.map((index) => headerCells[index]).every((header) => header && cells.includes(header));
  let isAligned = true;

  return dataRows.map(({ rowNumber, cells }) => {
    const position = readPosition(cells);
    if (!isSourcePosition(position) && isHeaderRow(cells)) {
      isAligned = coordinateIndexes.every((index) => cells[index] === headerCells[index]);
    }
    const utmZone =
      zoneColumnIndex === null ? undefined : Number.parseInt(cells[zoneColumnIndex] ?? '', 10) || undefined;
    return { rowNumber, cells, position: isAligned ? position : 'invalid_coordinate', utmZone };
  });
};
