import type { ParseKeys } from 'i18next';
import type { DateRange } from './datePicker.types';
import type { Mission, MissionPoint, PointVisit } from './mission.types';
import type { Photo, RenderedPhoto } from './photo.types';
import type { SurveyRecord } from './survey.types';
import type { TaskControl } from './task.types';

/** The photos that the Export screen was opened for. */
export type ExportSource =
  { kind: 'library' } | { kind: 'mission'; missionId: string } | { kind: 'selection'; photoIds: string[] };

/** A source, or a subset of the library or of the mission `missionId`. */
export type ExportScope =
  | ExportSource
  | { kind: 'notExported'; missionId?: string }
  | { kind: 'dateRange'; range: DateRange; missionId?: string };

export interface ExportRequest {
  scope: ExportScope;
  includesOriginals: boolean;
}

export interface ExportSummary {
  photoCount: number;
  /** The photos that are left out because their survey has not been saved since they were taken. */
  unfinishedPhotoCount: number;
  voiceNoteCount: number;
  pointCount: number;
  missionNames: string[];
  /** Estimated size of the archive. */
  sizeBytes: number;
  /** Estimated size of the stamped JPEGs that the export must render first. */
  pendingRenderBytes: number;
}

export interface UnexportedCounts {
  photoCount: number;
  /** The points that have an unexported survey, visit or other change. */
  pointCount: number;
}

/** A point with its history, oldest first. */
export interface PointRecord {
  point: MissionPoint;
  surveys: SurveyRecord[];
  visits: PointVisit[];
}

/** The rows that an export or a report of one scope describes. */
export interface ExportContent {
  /** The database's revision before the first row was read. */
  revision: number;
  missions: Mission[];
  /** Every point of `missions`, in route order. */
  points: PointRecord[];
  /** The surveys of `points`, then those of the `photos` without a point. Each has all its saved photos. */
  surveys: SurveyRecord[];
  /** The photos of the scope, oldest first. */
  photos: Photo[];
}

/** A photo as it was archived. Paths are relative to the archive's root. */
export interface ArchivedPhoto {
  photo: RenderedPhoto;
  baseName: string;
  imagePath: string;
  originalPath: string | null;
  voiceNote: { path: string; durationSec: number } | null;
}

export interface PhotoName {
  /** Without an extension, like `relativePath`. */
  baseName: string;
  /** `baseName`, after the directory of the point if the delivery settings ask for one. */
  relativePath: string;
}

export type DeliveryDestination = 'shareSheet' | 'directory';

export type FileWrittenListener = (path: string) => Promise<void>;

/** Writes the parts of an archive or the volumes of a report to a share directory. */
export interface FileProducer<Result> {
  /** Awaits `onFileWritten` after closing each file, which may then be gone. */
  writeFiles: (control: TaskControl, onFileWritten: FileWrittenListener) => Promise<Result>;
  /** Explains a failed copy to an external directory. */
  saveFailureKey: ParseKeys;
}

export interface ExportArchive {
  path: string;
  marks: ExportMarks;
}

/** The rows that an archive holds as they were at `revision`. */
export interface ExportMarks {
  revision: number;
  photoIds: string[];
  surveyIds: string[];
  visitIds: string[];
  pointIds: string[];
}

export type CellValue = string | number | boolean | null;

export interface TableColumn<Row> {
  header: string;
  /** Of a `header` that is the user's text. Appended in parentheses when `header` alone is ambiguous. */
  qualifier?: string;
  /** What a text value stands for: `YYYY-MM-DD`, `HH:mm:ss`, both with a space between, or a path in the archive. */
  textFormat?: 'date' | 'time' | 'dateTime' | 'path';
  getValue: (row: Row) => CellValue;
  /** True if the cell of `row` reports a defect. */
  isDefect?: (row: Row) => boolean;
}

export interface Table<Row> {
  columns: TableColumn<Row>[];
  rows: Row[];
}
