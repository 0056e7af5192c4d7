import { PDFDocument } from '@cantoo/pdf-lib';
import { i18n } from '@/i18n/i18n';
import type { Services } from '@/services/createServices';
import type { ReportContent } from '@/types/report.types';
import type { TaskControl } from '@/types/task.types';
import { yieldToEventLoop } from '@/utils/scheduling';
import { createProgressTracker } from './createProgressTracker';
import { encodeReportImage } from './encodeReportImage';
import { createPageCanvas } from './layout/createPageCanvas';
import { createPageFlow } from './layout/createPageFlow';
import { embedReportFonts } from './layout/embedReportFonts';
import { BLOCK_GAP, textStyles } from './layout/pageStyles';
import { REPLACEMENT_CHARACTER } from './layout/wrapText';
import { buildTextRow } from './sections/commonRows';
import { drawFooters } from './sections/drawFooters';
import { drawMissionProgress } from './sections/drawMissionProgress';
import { drawPhotoSection } from './sections/drawPhotoSection';
import { drawPointSections } from './sections/drawPointSections';
import { drawPointTable } from './sections/drawPointTable';
import { drawTitleBand } from './sections/drawTitleBand';
import type { ReportContext } from './sections/reportContext.types';

/** pdf-lib copies each image byte by byte, and yields after this many objects. */
const OBJECTS_PER_TICK = 20;

const drawSections = async (context: ReportContext): Promise<void> => {
  const { canvas, flow, content } = context;
  const { missions, unassignedPhotos } = content;

  drawTitleBand(context);
  for (const mission of missions) {
    drawMissionProgress(context, mission);
    await drawPointTable(context, mission.listedPoints);
  }
  for (const mission of missions) await drawPointSections(context, mission);
  if (unassignedPhotos.length > 0) {
    await drawPhotoSection(context, { title: i18n.t('report.withoutPoint'), detailRows: [], photos: unassignedPhotos });
  }
  if (canvas.hasReplacedGlyphs()) {
    const notice = i18n.t('report.replacedGlyphs', { symbol: REPLACEMENT_CHARACTER });
    flow.advanceCursor(BLOCK_GAP);
    flow.drawRow(buildTextRow(canvas, notice, textStyles.caption));
  }
};

/** Resolves to the bytes of the PDF file. */
export const renderReport = async (
  services: Services,
  content: ReportContent,
  control: TaskControl,
): Promise<Uint8Array> => {
  const document = await PDFDocument.create();
  document.setTitle(content.title, { showInWindowTitleBar: true });
  document.setCreator('Jalon');
  document.setLanguage(content.displayOptions.language);
  const canvas = createPageCanvas(document, await embedReportFonts(document, services.readFont));
  const context: ReportContext = {
    database: services.database,
    content,
    canvas,
    flow: createPageFlow(canvas),
    embedPhoto: async (photoId) => document.embedJpg(await encodeReportImage(services, photoId)),
    advanceProgress: createProgressTracker(control, content),
  };

  await drawSections(context);
  await drawFooters(context, document.getPageCount());
  // Subsets the fonts, which `save` would do in the same block as its first objects.
  await document.flush();
  await yieldToEventLoop();
  return document.save({ objectsPerTick: OBJECTS_PER_TICK });
};
