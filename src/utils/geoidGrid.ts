// Rows run from 90° N to 90° S, and columns eastwards from the prime meridian.
export const GEOID_STEP_DEG = 0.25;
export const GEOID_ROW_COUNT = 180 / GEOID_STEP_DEG + 1;
export const GEOID_COLUMN_COUNT = 360 / GEOID_STEP_DEG;

/** Heights of the EGM96 geoid above the WGS 84 ellipsoid, in centimetres, row by row. */
export type GeoidGrid = Int16Array;

const interpolateLinearly = (start: number, end: number, fraction: number): number => start + fraction * (end - start);

/** Returns the height of mean sea level above the ellipsoid, in metres. */
export const interpolateGeoidHeight = (grid: GeoidGrid, lat: number, lon: number): number => {
  const row = (90 - lat) / GEOID_STEP_DEG;
  const column = (lon + 360) / GEOID_STEP_DEG;
  const readNode = (rowIndex: number, columnIndex: number): number =>
    grid[rowIndex * GEOID_COLUMN_COUNT + (columnIndex % GEOID_COLUMN_COUNT)] ?? NaN;
  const interpolateRow = (rowIndex: number): number =>
    interpolateLinearly(readNode(rowIndex, Math.floor(column)), readNode(rowIndex, Math.ceil(column)), column % 1);

  return interpolateLinearly(interpolateRow(Math.floor(row)), interpolateRow(Math.ceil(row)), row % 1) / 100;
};
