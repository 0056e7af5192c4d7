import { i18n } from '@/i18n/i18n';
import { joinLabels } from '@/utils/photoLabels';
import { measureLinesHeight } from '../layout/createPageCanvas';
import { CONTENT_WIDTH, PAGE_MARGIN, PAGE_WIDTH, pageColors, textStyles } from '../layout/pageStyles';
import { formatTimestamp } from './commonRows';
import type { ReportContext } from './reportContext.types';

const ROD_WIDTH = 5;
const ROD_SEGMENT_COUNT = 5;
const TEXT_X = 20;
const BOTTOM_PADDING = 28;
const MAX_TITLE_LINE_COUNT = 4;

/** Draws the first page's navy band, with the ranging rod of the app's icon. */
export const drawTitleBand = ({ canvas, flow, content }: ReportContext): void => {
  const { title, createdAt, isSelection, photoCount, pointCount } = content;
  const details = joinLabels([
    pointCount > 0 && i18n.t('common.pointCount', { count: pointCount }),
    i18n.t('common.photoCount', { count: photoCount }),
    i18n.t('report.createdAt', { dateTime: formatTimestamp(createdAt) }),
  ]);
  const textWidth = CONTENT_WIDTH - TEXT_X;
  const detailStyle = { ...textStyles.body, size: 10, lineHeight: 18, color: pageColors.accent };
  const lines = [
    ...canvas.layOutText(i18n.t(isSelection ? 'report.photoReport' : 'report.missionReport'), detailStyle, textWidth),
    ...canvas.layOutText(title, { ...textStyles.title, color: pageColors.white }, textWidth, MAX_TITLE_LINE_COUNT),
    ...canvas.layOutText(details, detailStyle, textWidth),
  ];
  const textHeight = measureLinesHeight(lines);
  const segmentHeight = textHeight / ROD_SEGMENT_COUNT;

  flow.advanceCursor(textHeight + BOTTOM_PADDING);
  canvas.fillRectangle(pageColors.navy, { x: -PAGE_MARGIN, y: 0, width: PAGE_WIDTH, height: flow.getCursorY() });
  for (let index = 0; index < ROD_SEGMENT_COUNT; index += 1) {
    const bounds = { x: 0, y: PAGE_MARGIN + index * segmentHeight, width: ROD_WIDTH, height: segmentHeight };
    canvas.fillRectangle(index % 2 === 0 ? pageColors.orange : pageColors.white, bounds);
  }
  canvas.drawLines(lines, { x: TEXT_X, y: PAGE_MARGIN });
};
