import type { Mission, MissionPoint, PointVisit } from './mission.types';
import type { Photo, StampOptions } from './photo.types';
import type { ResolvedSpan, SurveyRecord } from './survey.types';
import type { TemplateField } from './template.types';

/** `pointArchive` is a ZIP file of the PDF files that `pointFiles` writes. */
export type ReportFormat = 'volumes' | 'pointFiles' | 'pointArchive';

/** One cell of a sheet's photo grid. */
export interface ReportFigure {
  /** Null for the empty side of a pair. */
  photo: Photo | null;
  /** Set in a repeated mission, whose figures alternate between the two sides. */
  side?: 'before' | 'after';
}

export interface ReportSpan extends ResolvedSpan {
  fields: TemplateField[];
  /** True if the survey of the other end holds it. Its azimuth is still from the point of the sheet. */
  isIncoming: boolean;
}

/** A survey as a sheet shows it. */
export interface ReportSurvey {
  /** An `unsaved` survey has never been saved, or was discarded, and holds only photos. */
  kind: 'current' | 'earlier' | 'unsaved';
  record: SurveyRecord;
  /** The visit that closed it. */
  visit: PointVisit | null;
  /** Its counterpart in the mission that this one repeats. */
  previousRecord: SurveyRecord | null;
  figures: ReportFigure[];
}

export interface ReportMission {
  mission: Mission;
  /** The points that are visited or need a visit, for the mission's progress and its plan. */
  countedPoints: MissionPoint[];
  /** Every point from south to north, for the search of a point's neighbours. */
  pointsByLatitude: MissionPoint[];
}

/** The content of the sheet of a point. */
export interface PointEntry extends ReportMission {
  point: MissionPoint;
  /** Latest first. */
  visits: PointVisit[];
  surveys: ReportSurvey[];
  /** The photos of an unfinished survey, which the report leaves out. */
  unfinishedPhotoCount: number;
}

/** The photos that have no point, or whose point has been deleted. */
interface UnassignedEntry {
  point: null;
  surveys: ReportSurvey[];
}

export type ReportEntry = PointEntry | UnassignedEntry;

interface OutlineCounts {
  /** The index among the results of `splitEntry`. */
  partIndex: number;
  hasSheet: boolean;
  figureCount: number;
}

/** A row of the point table. */
export interface PointOutline extends OutlineCounts, ReportMission {
  point: MissionPoint;
  /** Without those of the previous mission. */
  photoCount: number;
  defectLabels: string[];
}

interface UnassignedOutline extends OutlineCounts {
  point: null;
  surveyIds: string[];
}

/** What stays in memory of an entry. Its surveys and photos are read again when its sheet is drawn. */
export type EntryOutline = PointOutline | UnassignedOutline;

export interface ReportContent {
  title: string;
  createdAt: number;
  isMission: boolean;
  /** True if the scope leaves out points of `missions`. */
  isPartial: boolean;
  photoCount: number;
  unfinishedPhotoCount: number;
  missions: ReportMission[];
  /** In route order, then the photos without a point. */
  outlines: EntryOutline[];
  /** The ids of the points at which a span ends. */
  spanTargetIds: Set<string | null>;
  surveyorNames: string[];
  /** Empty if there is no logo. */
  logoUri: string;
  /** The current settings, which may differ from those of a photo's stamp. */
  displayOptions: StampOptions;
  /** Returns the entries in the order of `outlines`. */
  readEntries: (outlines: EntryOutline[], onBatchEnd: () => Promise<void>) => Promise<ReportEntry[]>;
  getBaseName: (photoId: string) => string;
}
