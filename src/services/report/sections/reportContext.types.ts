import type { PDFImage } from '@cantoo/pdf-lib';
import type { ReportContent } from '@/types/report.types';
import type { Database } from '@/types/storage.types';
import type { PageCanvas } from '../layout/createPageCanvas';
import type { PageFlow } from '../layout/createPageFlow';

/** The first parameter of every function that draws a section. */
export interface ReportContext {
  database: Database;
  content: ReportContent;
  canvas: PageCanvas;
  flow: PageFlow;
  /** Embeds the downscaled photo and reports progress. Rejects if the report is cancelled. */
  embedPhoto: (photoId: string) => Promise<PDFImage>;
  /** Call it once per listed point in the table, and once in the details. Rejects if the report is cancelled. */
  advancePointProgress: () => Promise<void>;
}
