import type { PDFImage } from '@cantoo/pdf-lib';
import type { report } from '@/i18n/en/report';
import type { Services } from '@/services/createServices';
import type { ProjectedFormatter } from '@/services/projection/projectedFormat';
import type { VisitOutcome } from '@/types/mission.types';
import type { ReportContent } from '@/types/report.types';
import type { Navigation } from '../layout/createNavigation';
import type { PageCanvas } from '../layout/createPageCanvas';
import type { PageFlow } from '../layout/createPageFlow';
import type { ReportFonts } from '../layout/reportFonts';

/** What all the files of one report share. */
export interface ReportJob {
  services: Services;
  content: ReportContent;
  fonts: ReportFonts;
  /** Translated once, since each sheet uses dozens. */
  labels: typeof report.labels;
  statusLabels: Record<VisitOutcome | 'pending', string>;
  /** By mission id. Null for a mission in WGS 84. */
  projectedFormatters: Map<string, ProjectedFormatter | null>;
  /** Counts `itemCount` more drawn sheets or figures, and awaits the `ProgressReporter`. */
  advanceProgress: (itemCount: number) => Promise<void>;
}

/** The first parameter of every function that draws a section of one file. */
export interface ReportContext extends ReportJob {
  canvas: PageCanvas;
  flow: PageFlow;
  navigation: Navigation;
  logo: PDFImage | null;
  embedImage: (jpeg: Uint8Array) => Promise<PDFImage>;
}
