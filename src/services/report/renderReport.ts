import { PDFDocument } from '@cantoo/pdf-lib';
import { i18n } from '@/i18n/i18n';
import { POINTS_PER_BATCH } from '@/services/export/readExportContent';
import type { EntryOutline } from '@/types/report.types';
import { joinLabels } from '@/utils/photoLabels';
import { createImageEmbedder } from './layout/createImageEmbedder';
import { createNavigation } from './layout/createNavigation';
import { createPageCanvas } from './layout/createPageCanvas';
import { createPageFlow } from './layout/createPageFlow';
import { BLOCK_GAP, textStyles } from './layout/pageStyles';
import { REPLACEMENT_CHARACTER } from './layout/wrapText';
import { buildTextRow } from './sections/commonRows';
import { drawDefectTable } from './sections/drawDefectTable';
import { drawFooters } from './sections/drawFooters';
import { drawMissionPlan } from './sections/drawMissionPlan';
import { drawMissionProgress } from './sections/drawMissionProgress';
import { drawPointTable } from './sections/drawPointTable';
import { drawSheet, formatSheetTitle } from './sections/drawSheet';
import { drawTitleBand } from './sections/drawTitleBand';
import type { ReportContext, ReportJob } from './sections/reportContext.types';
import { groupBySize } from './splitIntoVolumes';

/** Resolves to the bytes of a PDF file whose pages `drawContent` has drawn. */
const renderDocument = async (
  job: ReportJob,
  subtitle: string,
  drawContent: (context: ReportContext) => Promise<void>,
): Promise<Uint8Array> => {
  const { content, advanceProgress } = job;
  const title = joinLabels([content.title, subtitle]);
  await advanceProgress(0);
  const document = await PDFDocument.create();
  document.setTitle(title, { showInWindowTitleBar: true });
  document.setAuthor(joinLabels([content.displayOptions.companyName, ...content.surveyorNames]));
  document.setCreator('Jalon');
  document.setLanguage(content.displayOptions.language);
  const embeddedFonts = await job.fonts.embedFonts(document);
  const canvas = createPageCanvas(document, job.fonts.metrics, embeddedFonts);
  const flow = createPageFlow(canvas);
  const navigation = createNavigation(document, canvas);
  const logo = content.logoUri === '' ? null : await document.embedJpg(content.logoUri);
  const context = { ...job, canvas, flow, navigation, logo, embedImage: createImageEmbedder(document) };

  await drawContent(context);
  if (canvas.hasReplacedGlyphs()) {
    const notice = i18n.t('report.replacedGlyphs', { symbol: REPLACEMENT_CHARACTER });
    flow.advanceCursor(BLOCK_GAP);
    flow.drawRow(buildTextRow(canvas, notice, textStyles.caption));
  }
  await navigation.writeLinks(() => advanceProgress(0));
  await navigation.writeBookmarks(() => advanceProgress(0));
  await drawFooters(context, title, document.getPageCount());
  // `save` would subset all the fonts without yielding.
  for (const font of embeddedFonts.pdfFonts) {
    await font.embed();
    await advanceProgress(0);
  }
  return document.save({ useObjectStreams: false });
};

/** Each volume has the summary of the whole report, then the sheets and the table of its own points. */
export const renderVolume = (job: ReportJob, volumes: EntryOutline[][], volumeIndex: number): Promise<Uint8Array> => {
  const { content, labels } = job;
  const outlines = volumes[volumeIndex] ?? [];
  const volumeCount = volumes.length;
  const volumeLabel = volumeCount > 1 ? i18n.t('report.volume', { volumeNumber: volumeIndex + 1, volumeCount }) : '';

  return renderDocument(job, volumeLabel, async (context) => {
    context.navigation.addBookmark(labels.summary);
    drawTitleBand(context, volumeLabel);
    for (const mission of content.missions) {
      await job.advanceProgress(0);
      drawMissionProgress(context, mission);
      await drawMissionPlan(context, mission);
      await drawDefectTable(context, mission, volumes);
    }
    const sheetOutlines = outlines.filter(({ hasSheet }) => hasSheet);
    for (const batch of groupBySize(sheetOutlines, () => 1, POINTS_PER_BATCH)) {
      for (const entry of await content.readEntries(batch, () => job.advanceProgress(0))) {
        context.flow.startPage();
        await drawSheet(context, entry);
      }
    }
    await drawPointTable(context, outlines);
  });
};

export const renderPointFile = (job: ReportJob, outline: EntryOutline): Promise<Uint8Array> =>
  renderDocument(job, formatSheetTitle(job, outline), async (context) => {
    for (const entry of await job.content.readEntries([outline], () => job.advanceProgress(0))) {
      await drawSheet(context, entry);
    }
  });
