import { i18n } from '@/i18n/i18n';
import { joinLabels } from '@/utils/photoLabels';
import { drawDivider } from '../layout/createPageFlow';
import { BLOCK_GAP, CONTENT_BOTTOM, CONTENT_WIDTH, textStyles } from '../layout/pageStyles';
import type { ReportContext } from './reportContext.types';

const DIVIDER_Y = CONTENT_BOTTOM + BLOCK_GAP;
const TEXT_Y = DIVIDER_Y + 4;
const PAGE_NUMBER_WIDTH = 100;

/** Draws the footer of each page, which finishes it. */
export const drawFooters = async (
  { canvas, content, advanceProgress }: ReportContext,
  title: string,
  pageCount: number,
): Promise<void> => {
  const text = joinLabels([content.displayOptions.companyName ?? 'Jalon', title]);
  const titleLines = canvas.layOutText(text, textStyles.caption, CONTENT_WIDTH - PAGE_NUMBER_WIDTH, 1);
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    const pageLabel = i18n.t('report.pageNumber', { pageNumber: pageIndex + 1, pageCount });
    const pageLabelLines = canvas.layOutText(pageLabel, textStyles.caption, PAGE_NUMBER_WIDTH);
    canvas.selectPage(pageIndex);
    drawDivider(canvas, DIVIDER_Y);
    canvas.drawLines(titleLines, { x: 0, y: TEXT_Y });
    canvas.drawLines(pageLabelLines, { x: CONTENT_WIDTH, y: TEXT_Y }, 'right');
    canvas.finishPage();
    await advanceProgress(0);
  }
};
