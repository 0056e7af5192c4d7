import { parsePosition, parsePositionPair } from '../coordinateText';
import type { CoordinateColumns } from '../headerMatching';
import { isDegreePosition, isMetricPosition, isSourcePosition, swapAxes, type TableRow } from '../sourceLayer';

interface ColumnCandidate extends CoordinateColumns {
  /** Higher for values that are more typical of coordinates. */
  score: number;
}

const PRECISE_ANGLE_PATTERN = /[.,]\d{3}|[°ºᵒ]/;
/** Below this, a number beside a coordinate is more often a point number or an altitude. */
const MIN_TYPICAL_METRIC_VALUE = 10_000;
const TYPICAL_ANGLE_DECIMAL_COUNT = 5;

const countDecimals = (text: string): number => /[.,](\d+)$/.exec(text)?.[1]?.length ?? 0;

const inferColumnsAtIndex = (cells: string[], index: number): ColumnCandidate | null => {
  const texts = [cells[index] ?? '', cells[index + 1] ?? ''] as const;
  const position = parsePosition(...texts);
  const decimalCount = Math.min(...texts.map(countDecimals));

  if (isSourcePosition(position) && isMetricPosition(position)) {
    const magnitudes = [Math.abs(position.x), Math.abs(position.y)] as const;
    const isTypical = Math.min(...magnitudes) >= MIN_TYPICAL_METRIC_VALUE;
    // The last term is under 1, and prefers the pair that includes the northing.
    const score = (isTypical ? 3 : 0) + Math.sign(decimalCount) + (magnitudes[0] + magnitudes[1]) / 1e8;
    return { lonColumnIndex: index, latColumnIndex: index + 1, isAmbiguous: true, score };
  }
  const isAnglePair = isSourcePosition(position) && [position, swapAxes(position)].some(isDegreePosition);
  if (isAnglePair && texts.every((text) => PRECISE_ANGLE_PATTERN.test(text))) {
    const score = decimalCount >= TYPICAL_ANGLE_DECIMAL_COUNT ? 5 : 2;
    return { latColumnIndex: index, lonColumnIndex: index + 1, isAmbiguous: true, score };
  }
  if (PRECISE_ANGLE_PATTERN.test(texts[0]) && isSourcePosition(parsePositionPair(texts[0]))) {
    return { latColumnIndex: index, lonColumnIndex: index, isAmbiguous: true, score: 5 };
  }
  return null;
};

/** Finds the cell, or the two adjacent cells, whose values in `rows` most resemble positions. */
export const inferCoordinateColumns = (rows: TableRow[]): CoordinateColumns | null => {
  const guessesByColumns = new Map<string, ColumnCandidate>();
  for (const row of rows) {
    const cells = row.storedCells ?? row.cells;
    for (const index of cells.keys()) {
      const guess = inferColumnsAtIndex(cells, index);
      if (!guess) continue;
      const key = `${guess.latColumnIndex},${guess.lonColumnIndex}`;
      guessesByColumns.set(key, { ...guess, score: guess.score + (guessesByColumns.get(key)?.score ?? 0) });
    }
  }
  return [...guessesByColumns.values()].sort((a, b) => b.score - a.score)[0] ?? null;
};
