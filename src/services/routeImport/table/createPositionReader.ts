import type { ColumnMapping } from '@/types/routeImport.types';
import { parsePosition, parsePositionPair } from '../coordinateText';
import { findFirstAxis, findHeaderHemisphere } from '../headerMatching';
import { isMetricPosition, isSourcePosition, type ParsedPosition } from '../sourceLayer';

type PositionReader = (cells: string[]) => ParsedPosition;

const INTEGER_PATTERN = /^[+-]?\d+$/;
/** Degrees, minutes, seconds and hemisphere. */
const MAX_ANGLE_CELL_COUNT = 4;

/** Applies the hemisphere of a header such as `Longitude (W)` to an angle that has none. */
const appendHemisphere = (angleText: string, hemisphere: string): string =>
  hemisphere === '' || /^$|[NSEWO]/i.test(angleText) ? angleText : `${angleText} ${hemisphere}`;

const createAxisColumnsReader = (headerCells: string[], latIndex: number, lonIndex: number): PositionReader => {
  const latHemisphere = findHeaderHemisphere(headerCells[latIndex] ?? '');
  const lonHemisphere = findHeaderHemisphere(headerCells[lonIndex] ?? '');
  const angleCellCount = Math.abs(lonIndex - latIndex);
  const canSpanCells = angleCellCount > 1 && angleCellCount <= MAX_ANGLE_CELL_COUNT;

  const parseCells = (cells: string[], cellCount: number): ParsedPosition =>
    parsePosition(
      appendHemisphere(cells.slice(lonIndex, lonIndex + cellCount).join(' '), lonHemisphere),
      appendHemisphere(cells.slice(latIndex, latIndex + cellCount).join(' '), latHemisphere),
    );

  // Unquoted decimal commas split `45,77,3,08` into four cells, whose first two look like a valid position.
  const isShifted = (cells: string[]): boolean => {
    const cellCount = cells.at(-1) === '' ? cells.length - 1 : cells.length;
    const hasExtraCells = headerCells.length > 0 && cellCount > headerCells.length;
    return hasExtraCells && [lonIndex, latIndex].some((index) => INTEGER_PATTERN.test(cells[index] ?? ''));
  };

  return (cells) => {
    const position = parseCells(cells, 1);
    if (!isSourcePosition(position)) return position;
    if (isShifted(cells)) return 'extra_cells';
    if (!canSpanCells || isMetricPosition(position)) return position;
    // Each angle can continue in the next cells, as in `47.2;N;1.55;W` or `45;46;38;3;5;13`.
    const joinedPosition = parseCells(cells, angleCellCount);
    return isSourcePosition(joinedPosition) ? joinedPosition : position;
  };
};

/** Returns a function that parses the position in a row's cells. `headerCells` is empty for a file without a header. */
export const createPositionReader = (
  headerCells: string[],
  { latColumnIndex, lonColumnIndex }: Pick<ColumnMapping, 'latColumnIndex' | 'lonColumnIndex'>,
): PositionReader => {
  if (latColumnIndex === null || lonColumnIndex === null) return () => 'missing_coordinate';
  if (latColumnIndex !== lonColumnIndex) return createAxisColumnsReader(headerCells, latColumnIndex, lonColumnIndex);
  const firstAxis = findFirstAxis(headerCells[latColumnIndex] ?? '');
  return (cells) => parsePositionPair(cells[latColumnIndex] ?? '', firstAxis);
};
