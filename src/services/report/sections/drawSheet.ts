import { i18n } from '@/i18n/i18n';
import type { EntryOutline, PointEntry, ReportEntry, ReportSpan } from '@/types/report.types';
import { computeGreatCircleDistance } from '@/utils/geodesy';
import { formatAccuracy, formatCoordinates, formatLength } from '@/utils/geoFormatting';
import { joinLabels } from '@/utils/photoLabels';
import { BLOCK_GAP, CELL_PADDING, CONTENT_WIDTH, pageColors, statusStyles, textStyles } from '../layout/pageStyles';
import { resolveIncomingSpans, resolveSurveySpans } from '../reportSpans';
import {
  buildBarRow,
  buildTextRow,
  buildValueRows,
  drawFittedImage,
  formatOutcome,
  formatTimestamp,
  type LabelledValue,
} from './commonRows';
import { drawFigures } from './drawFigures';
import { drawPointSketch } from './drawPointSketch';
import { drawSpans, drawSurveyValues } from './drawSurveyValues';
import { drawTable } from './drawTable';
import type { ReportContext, ReportJob } from './reportContext.types';

const TITLE_PADDING = 5;
const MAX_TITLE_LINE_COUNT = 2;
const MAX_LOGO_WIDTH = 110;
const SKETCH_SIZE = { width: 200, height: 140 };
/** The heading of a further survey and the start of its content, which stay on one page. */
const MIN_SURVEY_HEIGHTS = { withFigures: 300, withoutFigures: 60 };
/** More attributes than this take one small line each, which leaves the page's height to the photos. */
const MAX_STACKED_ATTRIBUTE_COUNT = 12;

export const formatSheetTitle = ({ content, labels }: ReportJob, entry: ReportEntry | EntryOutline): string =>
  entry.point ? joinLabels([entry.point.name, !content.isMission && entry.mission.name]) : labels.withoutPoint;

const drawTitleBar = ({ canvas, flow, logo }: ReportContext, title: string, defectCount: number): void => {
  const y = flow.getCursorY();
  const barHeight = textStyles.inverseHeading.lineHeight + 2 * TITLE_PADDING;
  const logoWidth = logo ? Math.min(MAX_LOGO_WIDTH, (barHeight * logo.width) / logo.height) : 0;
  const width = CONTENT_WIDTH - (logo ? logoWidth + BLOCK_GAP : 0);
  const defectLabel = defectCount > 0 ? `⚠ ${i18n.t('report.defectCount', { count: defectCount })}` : '';
  const defectLines = canvas.layOutText(defectLabel, textStyles.inverseStrong, width);
  const titleWidth = width - 3 * CELL_PADDING - (defectLines[0]?.width ?? 0);
  const titleLines = canvas.layOutText(title, textStyles.inverseHeading, titleWidth, MAX_TITLE_LINE_COUNT);
  const height = barHeight + Math.max(0, titleLines.length - 1) * textStyles.inverseHeading.lineHeight;

  canvas.fillRectangle(pageColors.navy, { x: 0, y, width, height });
  canvas.drawLines(titleLines, { x: CELL_PADDING, y: y + TITLE_PADDING });
  canvas.drawLines(defectLines, { x: width - CELL_PADDING, y: y + TITLE_PADDING }, 'right');
  if (logo) drawFittedImage(canvas, logo, { x: CONTENT_WIDTH - logoWidth, y, width: logoWidth, height: barHeight });
  flow.advanceCursor(height + BLOCK_GAP / 2);
};

const listPointFacts = (context: ReportContext, { point, mission, visits, surveys }: PointEntry): LabelledValue[] => {
  const { labels, projectedFormatters } = context;
  const { coordFormat, units } = context.content.displayOptions;
  const status = point.visitOutcome ?? 'pending';
  const formatter = projectedFormatters.get(mission.id);
  const coordinates = formatCoordinates(point, coordFormat);
  const listedPosition = { lat: point.listedLat, lon: point.listedLon };
  const { measuredAccuracyM } = point;
  const isMeasured = measuredAccuracyM !== null;
  return [
    { label: labels.outcome, value: formatOutcome(context, point), style: statusStyles[status] },
    { label: labels.visitedAt, value: formatTimestamp(point.visitedAt) },
    isMeasured
      ? { label: labels.measuredPosition, value: joinLabels([coordinates, formatAccuracy(measuredAccuracyM)]) }
      : { label: labels.coordinates, value: coordinates },
    { label: formatter?.displayName ?? '', value: formatter?.formatPosition(point) ?? '' },
    { label: labels.listedPosition, value: isMeasured ? formatCoordinates(listedPosition, coordFormat) : '' },
    {
      label: labels.offset,
      value: isMeasured ? formatLength(computeGreatCircleDistance(listedPosition, point), units) : '',
    },
    { label: labels.surveyor, value: (surveys[0]?.record.survey ?? visits[0])?.surveyorName ?? '' },
    { label: labels.order, value: mission.orderReference },
    {
      label: labels.origin,
      value: joinLabels([
        point.origin === 'site' && labels.addedOnSite,
        point.isRemovedFromList && labels.removedFromList,
      ]),
    },
  ].filter(({ value }) => value !== '');
};

const inlineLabel = ({ label, value }: LabelledValue): LabelledValue => ({
  label: '',
  value: i18n.t('spans.answer', { label, value }),
  style: { ...textStyles.small, color: pageColors.navy },
});

const drawPointDetails = async (context: ReportContext, entry: PointEntry, spans: ReportSpan[]): Promise<void> => {
  const { canvas, flow, labels, statusLabels } = context;
  const { point, visits, unfinishedPhotoCount } = entry;
  const frame = { x: CONTENT_WIDTH - SKETCH_SIZE.width, y: flow.getCursorY(), ...SKETCH_SIZE };
  buildValueRows(canvas, listPointFacts(context, entry), 2, frame.x - BLOCK_GAP).forEach(flow.drawRow);
  drawPointSketch(context, entry, spans, frame);
  flow.advanceCursor(Math.max(0, frame.y + frame.height - flow.getCursorY()) + BLOCK_GAP / 2);

  if (point.visitComment !== '') {
    buildValueRows(canvas, [{ label: labels.comment, value: point.visitComment }], 1).forEach(flow.drawRow);
  }
  if (unfinishedPhotoCount > 0) {
    const notice = i18n.t('report.unfinishedPhotos', { count: unfinishedPhotoCount });
    flow.drawRow(buildTextRow(canvas, `⚠ ${notice}`, textStyles.warning));
  }
  const attributes = Object.entries(point.importedAttributes)
    .map(([label, value]) => ({ label, value }))
    .filter(({ value }) => value !== '');
  if (attributes.length > 0) {
    flow.drawRow(buildBarRow(canvas, labels.importedAttributes, textStyles.strong));
    const values = attributes.length > MAX_STACKED_ATTRIBUTE_COUNT ? attributes.map(inlineLabel) : attributes;
    buildValueRows(canvas, values, 4).forEach(flow.drawRow);
  }
  await drawTable(context, {
    columns: [
      { header: labels.earlierVisits, width: 129, getText: ({ createdAt }) => formatTimestamp(createdAt) },
      { header: labels.outcome, width: 70, getText: ({ outcome }) => statusLabels[outcome ?? 'pending'] },
      { header: labels.surveyor, width: 100, getText: ({ surveyorName }) => surveyorName },
      { header: labels.comment, getText: ({ comment }) => comment },
    ],
    items: visits.slice(1).filter(({ outcome }) => outcome !== null),
  });
};

/** Draws the sheet of `entry` from the top of the current page, and continues on further pages if it needs them. */
export const drawSheet = async (context: ReportContext, entry: ReportEntry): Promise<void> => {
  const { canvas, flow, navigation, labels } = context;
  const title = formatSheetTitle(context, entry);
  navigation.addBookmark(title, entry.point?.id);
  drawTitleBar(context, title, entry.point?.defectCount ?? 0);
  flow.pushRepeatedRow(
    buildBarRow(canvas, `${title} (${labels.continued})`, textStyles.inverseHeading, pageColors.navy),
  );
  const { database } = context.services;
  const surveys = entry.surveys.map((survey) => ({
    ...survey,
    spans: resolveSurveySpans(database, entry.point, survey.record),
  }));
  if (entry.point) {
    const incomingSpans = context.content.spanTargetIds.has(entry.point.id)
      ? resolveIncomingSpans(database, entry.point)
      : [];
    const currentSurveys = surveys.filter(({ kind }) => kind === 'current');
    await drawPointDetails(context, entry, [...currentSurveys.flatMap(({ spans }) => spans), ...incomingSpans]);
    if (currentSurveys[0]) currentSurveys[0].spans.push(...incomingSpans);
    else await drawSpans(context, incomingSpans);
  }
  for (const [index, survey] of surveys.entries()) {
    if (index > 0) {
      flow.advanceCursor(BLOCK_GAP);
      flow.reserveHeight(MIN_SURVEY_HEIGHTS[survey.figures.length > 0 ? 'withFigures' : 'withoutFigures']);
    }
    await drawSurveyValues(context, entry, survey);
    if (survey.kind !== 'unsaved') await drawSpans(context, survey.spans);
    await drawFigures(context, survey.figures, { isUnassigned: !entry.point, isFirstSurvey: index === 0 });
  }
  flow.popRepeatedRow();
  await context.advanceProgress(1);
};
