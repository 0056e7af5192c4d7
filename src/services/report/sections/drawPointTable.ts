import { i18n } from '@/i18n/i18n';
import type { ReportPoint } from '@/types/report.types';
import { formatCoordinates } from '@/utils/geoFormatting';
import type { PageCanvas } from '../layout/createPageCanvas';
import { measureRowsHeight, type Cell, type Row } from '../layout/createPageFlow';
import { CELL_PADDING, pageColors, statusColors, textStyles, type TextStyle } from '../layout/pageStyles';
import { formatTimestamp } from './commonRows';
import type { ReportContext } from './reportContext.types';

const COLUMNS = {
  point: { x: 0, width: 102 },
  coordinates: { x: 102, width: 120 },
  outcome: { x: 222, width: 68 },
  visitedAt: { x: 290, width: 76 },
  photoCount: { x: 366, width: 42 },
  comment: { x: 408, width: 104 },
};

type ColumnName = keyof typeof COLUMNS;

/** The point's own section has the full comment. */
const MAX_COMMENT_LINE_COUNT = 3;

const buildCell = (canvas: PageCanvas, column: ColumnName, text: string, style: TextStyle): Cell => {
  const { x, width } = COLUMNS[column];
  const maxLineCount = column === 'comment' ? MAX_COMMENT_LINE_COUNT : Infinity;
  return { x: x + CELL_PADDING, lines: canvas.layOutText(text, style, width - CELL_PADDING, maxLineCount) };
};

const buildHeaderRow = (canvas: PageCanvas): Row => ({
  cells: (Object.keys(COLUMNS) as ColumnName[]).map((column) =>
    buildCell(canvas, column, i18n.t(`report.columns.${column}`), { ...textStyles.strong, color: pageColors.white }),
  ),
  verticalPadding: 5,
  background: pageColors.navy,
});

const buildPointRow = ({ canvas, content }: ReportContext, { point, photos }: ReportPoint): Row => {
  const status = point.visitOutcome ?? 'pending';
  const statusStyle = { ...textStyles.body, color: statusColors[status] };
  const coordinates = formatCoordinates(point, content.displayOptions.coordFormat);
  return {
    cells: [
      buildCell(canvas, 'point', point.name, textStyles.strong),
      buildCell(canvas, 'coordinates', coordinates, textStyles.caption),
      buildCell(canvas, 'outcome', i18n.t(`missions.pointStatus.${status}`), statusStyle),
      buildCell(canvas, 'visitedAt', formatTimestamp(point.visitedAt), textStyles.caption),
      buildCell(canvas, 'photoCount', String(photos.length), textStyles.body),
      buildCell(canvas, 'comment', point.visitComment, textStyles.caption),
    ],
    verticalPadding: 3,
    hasDivider: true,
  };
};

export const drawPointTable = async (context: ReportContext, points: ReportPoint[]): Promise<void> => {
  const { canvas, flow, advanceProgress } = context;
  const [firstPoint] = points;
  if (!firstPoint) return;

  const headerRow = buildHeaderRow(canvas);
  flow.reserveHeight(measureRowsHeight([headerRow, buildPointRow(context, firstPoint)]));
  flow.drawRow(headerRow);
  flow.setRepeatedRow(headerRow);
  for (const point of points) {
    flow.drawRow(buildPointRow(context, point));
    await advanceProgress('point');
  }
  flow.setRepeatedRow(null);
};
