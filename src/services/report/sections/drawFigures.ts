import type { PDFImage } from '@cantoo/pdf-lib';
import { i18n } from '@/i18n/i18n';
import { findVoiceNote } from '@/services/photos/photoQueries';
import { buildPositionLine, buildTimeLine } from '@/services/stamp/buildStampLines';
import type { Photo } from '@/types/photo.types';
import type { ReportFigure } from '@/types/report.types';
import { formatAudioTime } from '@/utils/formatAudioTime';
import { joinLabels } from '@/utils/photoLabels';
import { measureRowsHeight, type Row } from '../layout/createPageFlow';
import { BLOCK_GAP, CONTENT_WIDTH, pageColors, textStyles, type TextStyle } from '../layout/pageStyles';
import { readReportImage, type ReportImage } from '../readReportImage';
import { drawFittedImage } from './commonRows';
import type { ReportContext } from './reportContext.types';

const ROW_GAP = 5;
const MAX_FRAME_HEIGHT = 245;
/** Fits three rows on a page. */
const FLOWING_FRAME_HEIGHT = 180;
/** Up to this many figures of a sheet's first survey shrink further, so that the point keeps to one page. */
const ONE_PAGE_FIGURE_COUNT = 4;
const MIN_FRAME_HEIGHTS = { onePage: 80, other: 150 };
/** More figures than this are not fitted to one page. */
const MAX_FITTED_FIGURE_COUNT = 8;

interface GridOptions {
  isUnassigned: boolean;
  isFirstSurvey: boolean;
}

interface EmbeddedFigure {
  image: PDFImage | null;
  caption: [text: string, style: TextStyle][];
}

interface Grid {
  columnWidth: number;
  frameHeight: number;
  rows: { figures: EmbeddedFigure[]; captionRow: Row }[];
}

const buildCaption = (
  { content, labels, services }: ReportContext,
  photo: Photo,
  { side, problem, isUnassigned }: Pick<ReportFigure, 'side'> & Pick<ReportImage, 'problem'> & GridOptions,
): EmbeddedFigure['caption'] => {
  const stampContent = { ...photo, stampOptions: content.displayOptions };
  const voiceNote = photo.voiceNoteId !== null && findVoiceNote(services.database, photo.id);
  const files = [
    side !== 'before' && `${content.getBaseName(photo.id)}.jpg`,
    voiceNote && i18n.t('report.voiceNote', { duration: formatAudioTime(voiceNote.durationSec) }),
  ];
  // A photo keeps the names of a deleted mission and its point.
  const stampedNames = isUnassigned ? [photo.pointName, photo.missionName] : [];
  return [
    [joinLabels([side && labels[side], ...stampedNames, photo.photoStep]), textStyles.strong],
    [problem ? `⚠ ${labels.imageProblems[problem]}` : '', textStyles.smallWarning],
    [buildTimeLine(stampContent, i18n.t), textStyles.small],
    [buildPositionLine(stampContent, i18n.t), textStyles.small],
    [joinLabels(files), textStyles.small],
    [photo.note, textStyles.body],
  ];
};

const embedFigure = async (
  context: ReportContext,
  { photo, side }: ReportFigure,
  options: GridOptions,
): Promise<EmbeddedFigure> => {
  if (!photo) return { image: null, caption: [[side ? context.labels[side] : '', textStyles.strong]] };
  const { jpeg, problem } = await readReportImage(context.services, photo);
  return {
    image: jpeg && (await context.embedImage(jpeg)),
    caption: buildCaption(context, photo, { ...options, side, problem }),
  };
};

const layOutGrid = ({ canvas }: ReportContext, figures: EmbeddedFigure[], columnCount: number): Grid => {
  const columnWidth = (CONTENT_WIDTH + BLOCK_GAP) / columnCount - BLOCK_GAP;
  const rows = Array.from({ length: Math.ceil(figures.length / columnCount) }, (_, rowIndex) => {
    const rowFigures = figures.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount);
    const cells = rowFigures.map(({ caption }, columnIndex) => ({
      x: columnIndex * (columnWidth + BLOCK_GAP),
      lines: caption.flatMap(([text, style]) => canvas.layOutText(text, style, columnWidth)),
    }));
    return { figures: rowFigures, captionRow: { cells, verticalPadding: 2 } };
  });
  const heights = figures.map(({ image }) =>
    image ? (columnWidth * image.height) / image.width : MIN_FRAME_HEIGHTS.onePage,
  );
  return { columnWidth, frameHeight: Math.min(MAX_FRAME_HEIGHT, Math.max(...heights)), rows };
};

/** Returns the grid of 2 or 4 columns whose images are largest on the rest of the page, or else one that spans pages. */
const chooseGrid = (context: ReportContext, figures: EmbeddedFigure[], { isFirstSurvey }: GridOptions): Grid => {
  const fullSizeGrid = layOutGrid(context, figures, 2);
  const flowingGrid = { ...fullSizeGrid, frameHeight: Math.min(fullSizeGrid.frameHeight, FLOWING_FRAME_HEIGHT) };
  if (figures.length > MAX_FITTED_FIGURE_COUNT) return flowingGrid;

  const shrinkToPage = (grid: Grid): Grid => {
    const captionsHeight = measureRowsHeight(grid.rows.map(({ captionRow }) => captionRow));
    const fittedHeight = (context.flow.getRemainingHeight() - captionsHeight) / grid.rows.length - ROW_GAP;
    return { ...grid, frameHeight: Math.min(grid.frameHeight, Math.ceil(fittedHeight) - 1) };
  };
  const wideGrid = shrinkToPage(fullSizeGrid);
  const narrowGrid =
    wideGrid.frameHeight >= MIN_FRAME_HEIGHTS.other ? wideGrid : shrinkToPage(layOutGrid(context, figures, 4));
  const grid = narrowGrid.frameHeight > wideGrid.frameHeight ? narrowGrid : wideGrid;
  const isOnePage = isFirstSurvey && figures.length <= ONE_PAGE_FIGURE_COUNT;
  return grid.frameHeight >= MIN_FRAME_HEIGHTS[isOnePage ? 'onePage' : 'other'] ? grid : flowingGrid;
};

/** Draws uncropped photos above their captions and notes. The column count is even, so a pair stays side by side. */
export const drawFigures = async (
  context: ReportContext,
  figures: ReportFigure[],
  options: GridOptions,
): Promise<void> => {
  const { canvas, flow, labels, advanceProgress } = context;
  if (figures.length === 0) return;
  const embeddedFigures: EmbeddedFigure[] = [];
  for (const figure of figures) {
    embeddedFigures.push(await embedFigure(context, figure, options));
    await advanceProgress(1);
  }

  const { columnWidth, frameHeight, rows } = chooseGrid(context, embeddedFigures, options);
  for (const row of rows) {
    flow.reserveHeight(ROW_GAP + frameHeight + measureRowsHeight([row.captionRow]));
    flow.advanceCursor(ROW_GAP);
    row.figures.forEach(({ image }, columnIndex) => {
      const x = columnIndex * (columnWidth + BLOCK_GAP);
      const frame = { x, y: flow.getCursorY(), width: columnWidth, height: frameHeight };
      canvas.fillRectangle(pageColors.surface, frame);
      if (image) return drawFittedImage(canvas, image, frame);
      const center = { x: x + columnWidth / 2, y: frame.y + (frameHeight - textStyles.caption.lineHeight) / 2 };
      canvas.drawLines(canvas.layOutText(labels.noImage, textStyles.caption, columnWidth), center, 'center');
    });
    flow.advanceCursor(frameHeight);
    flow.drawRow(row.captionRow);
    await advanceProgress(0);
  }
};
