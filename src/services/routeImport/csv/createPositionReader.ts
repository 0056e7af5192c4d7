import type { ColumnMapping } from '@/types/routeImport.types';
import { parsePosition, parsePositionPair } from '../coordinateText';
import { isLonFirstHeader } from '../headerMatching';
import { isSourcePosition, type ParsedPosition } from '../routeTable';

const INTEGER_PATTERN = /^[+-]?\d+$/;

/** Returns a function that parses the position in a row's cells. `headerCells` is empty for a file without a header. */
export const createPositionReader = (
  headerCells: string[],
  { latColumnIndex, lonColumnIndex }: Pick<ColumnMapping, 'latColumnIndex' | 'lonColumnIndex'>,
): ((cells: string[]) => ParsedPosition) => {
  if (latColumnIndex === null || lonColumnIndex === null) return () => 'missing_coordinate';
  if (latColumnIndex === lonColumnIndex) {
    const isLonFirst = isLonFirstHeader(headerCells[latColumnIndex] ?? '');
    return (cells) => parsePositionPair(cells[latColumnIndex] ?? '', isLonFirst);
  }
  return (cells) => {
    const lonText = cells[lonColumnIndex] ?? '';
    const latText = cells[latColumnIndex] ?? '';
    const position = parsePosition(lonText, latText);
    // Unquoted decimal commas split `45,77,3,08` into four cells, whose first two look like a valid position.
    const cellCount = cells.at(-1) === '' ? cells.length - 1 : cells.length;
    const hasExtraCells = headerCells.length > 0 && cellCount > headerCells.length;
    const isShifted = hasExtraCells && (INTEGER_PATTERN.test(lonText) || INTEGER_PATTERN.test(latText));
    return isShifted && isSourcePosition(position) ? 'extra_cells' : position;
  };
};
