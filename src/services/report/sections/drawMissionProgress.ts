import { i18n } from '@/i18n/i18n';
import type { MissionPoint } from '@/types/mission.types';
import type { ReportMission } from '@/types/report.types';
import { measureRowsHeight } from '../layout/createPageFlow';
import { BLOCK_GAP, CONTENT_WIDTH, pageColors, statusStyles, textStyles } from '../layout/pageStyles';
import { buildTextRow } from './commonRows';
import type { ReportContext } from './reportContext.types';

const POINT_STATUSES = ['done', 'inaccessible', 'notFound', 'pending'] as const;
const BAR_HEIGHT = 7;
const TILE_HEIGHT = 54;
const TILE_WIDTH = (CONTENT_WIDTH + BLOCK_GAP) / POINT_STATUSES.length - BLOCK_GAP;
/** The bar, the tiles and the plan. */
const MIN_BODY_HEIGHT = 330;

const drawProgressBar = ({ canvas, flow }: ReportContext, fraction: number): void => {
  const bounds = { x: 0, y: flow.getCursorY(), width: CONTENT_WIDTH, height: BAR_HEIGHT };
  canvas.fillRectangle(pageColors.divider, bounds);
  if (fraction > 0) canvas.fillRectangle(pageColors.primary, { ...bounds, width: CONTENT_WIDTH * fraction });
  flow.advanceCursor(BAR_HEIGHT + BLOCK_GAP);
};

const drawStatusTiles = ({ canvas, flow }: ReportContext, points: MissionPoint[]): void => {
  const y = flow.getCursorY();
  POINT_STATUSES.forEach((status, index) => {
    const x = index * (TILE_WIDTH + BLOCK_GAP);
    const pointCount = points.filter(({ visitOutcome }) => (visitOutcome ?? 'pending') === status).length;
    const color = pointCount > 0 ? statusStyles[status].color : pageColors.caption;
    const lines = [
      ...canvas.layOutText(String(pointCount), { ...textStyles.title, color }, TILE_WIDTH),
      ...canvas.layOutText(i18n.t(`missions.pointStatus.${status}`), textStyles.body, TILE_WIDTH),
    ];
    canvas.fillRectangle(pageColors.surface, { x, y, width: TILE_WIDTH, height: TILE_HEIGHT });
    canvas.drawLines(lines, { x: x + 12, y: y + 6 });
  });
  flow.advanceCursor(TILE_HEIGHT + BLOCK_GAP);
};

export const drawMissionProgress = (context: ReportContext, { mission, countedPoints }: ReportMission): void => {
  const { canvas, flow, content } = context;
  const pointCount = countedPoints.length;
  const visitedCount = countedPoints.filter(({ visited }) => visited).length;
  const progressKey = content.isPartial ? 'report.wholeMissionProgress' : 'report.progress';
  const rows = [
    buildTextRow(canvas, content.isMission ? context.labels.summary : mission.name, textStyles.heading),
    buildTextRow(canvas, i18n.t(progressKey, { visitedCount, pointCount }), textStyles.body),
  ];

  flow.advanceCursor(BLOCK_GAP);
  flow.reserveHeight(measureRowsHeight(rows) + MIN_BODY_HEIGHT);
  rows.forEach(flow.drawRow);
  drawProgressBar(context, visitedCount / Math.max(pointCount, 1));
  drawStatusTiles(context, countedPoints);
};
