import type { PDFImage } from '@cantoo/pdf-lib';
import { i18n } from '@/i18n/i18n';
import { fitSize } from '@/utils/fitSize';
import { joinLabels } from '@/utils/photoLabels';
import { measureLinesHeight } from '../layout/createPageCanvas';
import { BLOCK_GAP, CONTENT_WIDTH, PAGE_MARGIN, PAGE_WIDTH, pageColors, textStyles } from '../layout/pageStyles';
import { buildTextRow, buildValueRows, drawFittedImage, formatTimestamp } from './commonRows';
import type { ReportContext } from './reportContext.types';

const ROD_WIDTH = 5;
const ROD_SEGMENT_COUNT = 5;
const TEXT_X = 20;
const BOTTOM_PADDING = 28;
const MAX_TITLE_LINE_COUNT = 4;
const MAX_LOGO_SIZE = { width: 120, height: 48 };

/** Draws the logo on a white plate, at the right of the band. */
const drawLogo = ({ canvas }: ReportContext, logo: PDFImage): void => {
  const { width } = fitSize(logo.width / logo.height, MAX_LOGO_SIZE);
  const { height } = MAX_LOGO_SIZE;
  const x = CONTENT_WIDTH - width - 2 * BLOCK_GAP;
  canvas.fillRectangle(pageColors.white, {
    x,
    y: PAGE_MARGIN,
    width: width + 2 * BLOCK_GAP,
    height: height + 2 * BLOCK_GAP,
  });
  drawFittedImage(canvas, logo, { x: x + BLOCK_GAP, y: PAGE_MARGIN + BLOCK_GAP, width, height });
};

const drawCredits = ({ canvas, flow, content, labels }: ReportContext): void => {
  const { companyName = '', orderReference = '' } = content.displayOptions;
  const credits = [
    { label: labels.company, value: companyName, style: textStyles.strong },
    { label: labels.order, value: orderReference, style: textStyles.strong },
    { label: labels.surveyor, value: content.surveyorNames.join(', '), style: textStyles.strong },
  ];
  buildValueRows(
    canvas,
    credits.filter(({ value }) => value !== ''),
    credits.length,
  ).forEach(flow.drawRow);
};

/** Draws the first page's navy band, with the ranging rod of the app's icon, then who made the report. */
export const drawTitleBand = (context: ReportContext, volumeLabel: string): void => {
  const { canvas, flow, content, logo } = context;
  const { title, createdAt, isMission, photoCount, unfinishedPhotoCount } = content;
  const pointCount = content.outlines.filter(({ point, partIndex }) => point && partIndex === 0).length;
  const reportKind = i18n.t(isMission ? 'report.missionReport' : 'report.photoReport');
  const details = joinLabels([
    pointCount > 0 && i18n.t('common.pointCount', { count: pointCount }),
    i18n.t('common.photoCount', { count: photoCount }),
    i18n.t('report.createdAt', { dateTime: formatTimestamp(createdAt) }),
  ]);
  const textWidth = CONTENT_WIDTH - TEXT_X - (logo ? MAX_LOGO_SIZE.width + 3 * BLOCK_GAP : 0);
  const detailStyle = { ...textStyles.body, size: 10, lineHeight: 18, color: pageColors.accent };
  const lines = [
    ...canvas.layOutText(joinLabels([reportKind, volumeLabel]), detailStyle, textWidth),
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
  if (logo) drawLogo(context, logo);

  flow.advanceCursor(BLOCK_GAP);
  drawCredits(context);
  if (unfinishedPhotoCount > 0) {
    const notice = i18n.t('report.unfinishedPhotos', { count: unfinishedPhotoCount });
    flow.drawRow(buildTextRow(canvas, `⚠ ${notice}`, textStyles.warning));
  }
};
