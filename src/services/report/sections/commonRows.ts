import type { PDFImage } from '@cantoo/pdf-lib';
import { needsVisit } from '@/services/missions/pointFilters';
import type { MissionPoint } from '@/types/mission.types';
import { formatLocalDateTime } from '@/utils/dateRange';
import { fitSize } from '@/utils/fitSize';
import type { Bounds, PageCanvas } from '../layout/createPageCanvas';
import type { Row } from '../layout/createPageFlow';
import { CELL_PADDING, CONTENT_WIDTH, pageColors, textStyles, type TextStyle } from '../layout/pageStyles';
import type { ReportJob } from './reportContext.types';

const MAX_HEADING_LINE_COUNT = 2;

export interface LabelledValue {
  label: string;
  value: string;
  style?: TextStyle;
}

export const formatTimestamp = (timestamp: number | null): string =>
  timestamp === null ? '–' : formatLocalDateTime(timestamp);

export const formatOutcome = ({ labels, statusLabels }: ReportJob, point: MissionPoint): string =>
  point.visited || needsVisit(point) ? statusLabels[point.visitOutcome ?? 'pending'] : labels.removedFromList;

export const buildTextRow = (canvas: PageCanvas, text: string, style: TextStyle): Row => ({
  cells: [{ x: 0, lines: canvas.layOutText(text, style, CONTENT_WIDTH) }],
  verticalPadding: 4,
});

/** Builds a full-width bar of at most `MAX_HEADING_LINE_COUNT` lines. */
export const buildBarRow = (
  canvas: PageCanvas,
  text: string,
  style: TextStyle,
  background = pageColors.surface,
): Row => {
  const lines = canvas.layOutText(text, style, CONTENT_WIDTH - 2 * CELL_PADDING, MAX_HEADING_LINE_COUNT);
  return { cells: [{ x: CELL_PADDING, lines }], verticalPadding: 3, background };
};

/** Centres `image` in `frame`, at the largest size that fits. */
export const drawFittedImage = (canvas: PageCanvas, image: PDFImage, frame: Bounds): void => {
  const { width, height } = fitSize(image.width / image.height, frame);
  canvas.drawImage(image, {
    x: frame.x + (frame.width - width) / 2,
    y: frame.y + (frame.height - height) / 2,
    width,
    height,
  });
};

/** Builds a grid with each label above its value. */
export const buildValueRows = (
  canvas: PageCanvas,
  values: LabelledValue[],
  columnCount: number,
  width = CONTENT_WIDTH,
): Row[] => {
  const columnWidth = width / columnCount;
  const textWidth = columnWidth - 2 * CELL_PADDING;
  const rows: Row[] = [];
  for (let startIndex = 0; startIndex < values.length; startIndex += columnCount) {
    const cells = values.slice(startIndex, startIndex + columnCount).map(({ label, value, style }, columnIndex) => ({
      x: columnIndex * columnWidth + CELL_PADDING,
      lines: [
        ...canvas.layOutText(label, textStyles.small, textWidth),
        ...canvas.layOutText(value, style ?? textStyles.body, textWidth),
      ],
    }));
    rows.push({ cells, verticalPadding: 2, hasDivider: true });
  }
  return rows;
};
