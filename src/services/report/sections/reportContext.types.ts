import type { PDFImage } from '@cantoo/pdf-lib';
import type { ReportContent } from '@/types/report.types';
import type { Database } from '@/types/storage.types';
import type { ProgressTracker } from '../createProgressTracker';
import type { PageCanvas } from '../layout/createPageCanvas';
import type { PageFlow } from '../layout/createPageFlow';

/** The first parameter of every function that draws a section. */
export interface ReportContext {
  database: Database;
  content: ReportContent;
  canvas: PageCanvas;
  flow: PageFlow;
  embedPhoto: (photoId: string) => Promise<PDFImage>;
  advanceProgress: ProgressTracker;
}
