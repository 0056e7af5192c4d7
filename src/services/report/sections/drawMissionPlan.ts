import type { ReportMission } from '@/types/report.types';
import { BLOCK_GAP, CONTENT_WIDTH, SECTION_GAP, textStyles } from '../layout/pageStyles';
import { createSketch, drawMarker } from './createSketch';
import type { ReportContext } from './reportContext.types';

const PLAN_HEIGHT = 230;
const LEGEND_HEIGHT = 18;
/** A larger mission has small markers, and labels only on points with defects. */
const MAX_LABEL_COUNT = 60;
const MARKER_DIAMETERS = { large: 5, small: 3 };

const drawLegend = (context: ReportContext, y: number): void => {
  const { canvas, labels, statusLabels } = context;
  const items = [
    { label: statusLabels.done, visitOutcome: 'done', defectCount: 0 },
    { label: `${statusLabels.inaccessible} / ${statusLabels.notFound}`, visitOutcome: 'notFound', defectCount: 0 },
    { label: statusLabels.pending, visitOutcome: null, defectCount: 0 },
    { label: labels.defects, visitOutcome: 'done', defectCount: 1 },
  ] as const;
  let x = BLOCK_GAP;
  for (const item of items) {
    const lines = canvas.layOutText(item.label, textStyles.caption, CONTENT_WIDTH);
    drawMarker(context, item, { x, y: y + textStyles.caption.lineHeight / 2 }, MARKER_DIAMETERS.large);
    canvas.drawLines(lines, { x: x + BLOCK_GAP, y });
    x += BLOCK_GAP + (lines[0]?.width ?? 0) + SECTION_GAP;
  }
};

export const drawMissionPlan = async (context: ReportContext, { countedPoints }: ReportMission): Promise<void> => {
  const { flow, navigation, advanceProgress } = context;
  const [firstPoint, ...otherPoints] = countedPoints;
  if (!firstPoint) return;

  flow.reserveHeight(PLAN_HEIGHT + LEGEND_HEIGHT);
  const frame = { x: 0, y: flow.getCursorY(), width: CONTENT_WIDTH, height: PLAN_HEIGHT };
  const { locatePosition, reserveMarker, drawLabel } = createSketch(context, frame, [firstPoint, ...otherPoints]);
  const isDense = countedPoints.length > MAX_LABEL_COUNT;
  const defectPoints = countedPoints.filter(({ defectCount }) => defectCount > 0);
  for (const point of [...countedPoints.filter(({ defectCount }) => defectCount === 0), ...defectPoints]) {
    drawMarker(context, point, locatePosition(point), MARKER_DIAMETERS[isDense ? 'small' : 'large']);
    await advanceProgress(0);
  }

  const labelledPoints = isDense ? defectPoints.slice(0, MAX_LABEL_COUNT) : countedPoints;
  labelledPoints.map(locatePosition).forEach(reserveMarker);
  for (const point of labelledPoints) {
    const bounds = drawLabel(point.name, locatePosition(point), textStyles.small);
    if (bounds) navigation.addLink({ anchorId: point.id, bounds });
  }
  drawLegend(context, frame.y + PLAN_HEIGHT + 4);
  flow.advanceCursor(PLAN_HEIGHT + LEGEND_HEIGHT);
};
