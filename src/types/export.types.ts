import type { ParseKeys } from 'i18next';
import type { DateRange } from './datePicker.types';
import type { RenderedPhoto } from './photo.types';

/** The photos that the Export screen was opened for. */
export type ExportSource =
  { kind: 'library' } | { kind: 'mission'; missionId: string } | { kind: 'selection'; photoIds: string[] };

/** A source, or a subset of the library that the Export screen offers. */
export type ExportScope = ExportSource | { kind: 'notExported' } | { kind: 'dateRange'; range: DateRange };

export interface ExportRequest {
  scope: ExportScope;
  includesOriginals: boolean;
}

export interface ExportSummary {
  photoCount: number;
  voiceNoteCount: number;
  pointCount: number;
  missionNames: string[];
  /** Estimated size of the archive. */
  sizeBytes: number;
  /** Estimated size of the stamped JPEGs that the export must render first. */
  pendingRenderBytes: number;
}

/** A photo as it was archived. Paths are relative to the archive's root. */
export interface ArchivedPhoto {
  photo: RenderedPhoto;
  baseName: string;
  imagePath: string;
  originalPath: string | null;
  voiceNote: { path: string; durationSec: number } | null;
}

/** An archive or a report in a share directory. */
export interface ExportFile {
  path: string;
  fileName: string;
  /** Explains a failed copy to an external directory. */
  saveFailureKey: ParseKeys;
}

export interface ExportArchive extends ExportFile {
  photos: RenderedPhoto[];
}

type CellValue = string | number | boolean | null;

export interface TableColumn<Row> {
  header: string;
  /** Appended to `header` in parentheses when `header` alone is ambiguous. */
  qualifier?: string;
  /** Lets a spreadsheet convert the text to a date or a time. */
  isTemporal?: boolean;
  getValue: (row: Row) => CellValue;
}
