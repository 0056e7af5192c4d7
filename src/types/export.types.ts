import type { ParseKeys } from 'i18next';
import type { DateRange } from './datePicker.types';
import type { DeliveredFile, DeliveredFileKind, SizeLimits } from './delivery.types';
import type { Mission, MissionPoint, PointVisit } from './mission.types';
import type { Photo, VoiceNote } from './photo.types';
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

export interface ExportSummary {
  photoCount: number;
  /** Those of `photoCount` that are outside the scope, and are sent again under a new name. */
  resentPhotoCount: number;
  /** The photos that are left out because their survey has not been saved since they were taken. */
  unfinishedPhotoCount: number;
  /** The files that were sent, and whose photo has since been deleted or has left its mission. */
  withdrawnFileCount: number;
  voiceNoteCount: number;
  pointCount: number;
  missionNames: string[];
  /** Estimated size of the archive. */
  sizeBytes: number;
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
  /** The points at which the spans of `surveys` end, in any mission. */
  spanTargets: MissionPoint[];
  /** The photos of the scope and those that are sent again with it, oldest first. */
  photos: Photo[];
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

/**
 * With `lastGoodCopy` or `outdatedCopy`, the original is damaged and the archive has the last stamped JPEG, which in the
 * second case predates an edit. With any other reason, the file is left out.
 */
export interface FileProblem {
  kind: DeliveredFileKind;
  reason: 'missing' | 'damaged' | 'freed' | 'oversized' | 'lastGoodCopy' | 'outdatedCopy';
}

/** A photo and its files in an archive. */
export interface PhotoEntry extends PhotoName {
  photo: Photo;
  voiceNote: VoiceNote | null;
  sizeLimits: SizeLimits;
  /** Empty if the photo has no image to deliver. */
  includedKinds: DeliveredFileKind[];
  problems: FileProblem[];
}

/** What has become of a file that the office holds. */
export interface FileChange {
  file: DeliveredFile;
  /** `replaced` means that the archive has other content at the same path. */
  kind: 'renamed' | 'replaced' | 'deleted';
  /** The file's path now, if it has another. */
  newPath: string | null;
}

/** The content of all the parts of an archive. */
export interface WrittenArchive {
  scope: ExportScope;
  content: ExportContent;
  entries: PhotoEntry[];
  checksumsByPath: Map<string, string>;
}

export interface ExportResult extends WrittenArchive {
  changes: FileChange[];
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
