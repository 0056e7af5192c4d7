import { i18n } from '@/i18n/i18n';
import { formatTemplateValue } from '@/i18n/localizedFormats';
import type { Photo } from '@/types/photo.types';
import type { SurveyRecord } from '@/types/survey.types';
import { groupPhotosBySurvey } from '../groupPhotos';
import type { PageCanvas } from '../layout/createPageCanvas';
import { measureRowsHeight, type Row } from '../layout/createPageFlow';
import { BLOCK_GAP, pageColors, SECTION_GAP, textStyles } from '../layout/pageStyles';
import { buildBarRow, buildContinuationRow, buildValueRows, type LabelledValue } from './commonRows';
import { drawPhotoRow, estimatePhotoRowHeight, PHOTOS_PER_ROW } from './drawPhotoRow';
import type { ReportContext } from './reportContext.types';

const VALUES_PER_ROW = 3;

interface PhotoSection {
  title: string;
  /** Drawn between the title and the photos. */
  detailRows: Row[];
  photos: Photo[];
}

const buildTemplateRows = (canvas: PageCanvas, { template, survey }: SurveyRecord): Row[] => {
  if (!template) return [];
  const values = template.fields.map(({ id, label }): LabelledValue => {
    const value = survey.templateValues[id];
    return value === undefined
      ? { label, value: i18n.t('templates.blankValue'), style: textStyles.caption }
      : { label, value: formatTemplateValue(value), style: textStyles.strong };
  });
  return [buildBarRow(canvas, template.name, textStyles.strong), ...buildValueRows(canvas, values, VALUES_PER_ROW)];
};

/** Returns the height that keeps a group's values on the same page as its first photos. */
const estimateLeadingHeight = (context: ReportContext, group: SurveyRecord): number =>
  measureRowsHeight(buildTemplateRows(context.canvas, group)) +
  estimatePhotoRowHeight(context, group.photos.slice(0, PHOTOS_PER_ROW));

const drawValueGroup = async (context: ReportContext, group: SurveyRecord): Promise<void> => {
  buildTemplateRows(context.canvas, group).forEach(context.flow.drawRow);
  for (let startIndex = 0; startIndex < group.photos.length; startIndex += PHOTOS_PER_ROW) {
    await drawPhotoRow(context, group.photos.slice(startIndex, startIndex + PHOTOS_PER_ROW));
  }
};

/** Draws a title bar, which further pages repeat, then each set of template values above its photos. */
export const drawPhotoSection = async (
  context: ReportContext,
  { title, detailRows, photos }: PhotoSection,
): Promise<void> => {
  const { canvas, flow } = context;
  const titleRow = buildBarRow(canvas, title, { ...textStyles.heading, color: pageColors.white }, pageColors.navy);
  const [firstGroup, ...otherGroups] = groupPhotosBySurvey(context.database, photos);
  const firstGroupHeight = firstGroup ? estimateLeadingHeight(context, firstGroup) : 0;

  flow.advanceCursor(SECTION_GAP);
  flow.reserveHeight(measureRowsHeight([titleRow, ...detailRows]) + firstGroupHeight);
  flow.drawRow(titleRow);
  flow.setRepeatedRow(buildContinuationRow(canvas, title));
  detailRows.forEach(flow.drawRow);
  if (firstGroup) await drawValueGroup(context, firstGroup);
  for (const group of otherGroups) {
    flow.reserveHeight(BLOCK_GAP + estimateLeadingHeight(context, group));
    flow.advanceCursor(BLOCK_GAP);
    // Without a bar, the previous group's values would seem to apply to these photos.
    if (!group.template) flow.drawRow(buildBarRow(canvas, i18n.t('templates.none'), textStyles.strong));
    await drawValueGroup(context, group);
  }
  flow.setRepeatedRow(null);
};
