import type { Mission, MissionPoint, PointVisit } from './mission.types';
import type { Photo, StampOptions } from './photo.types';
import type { ResolvedSpan, SurveyRecord } from './survey.types';

/** `pointArchive` is a ZIP file of the PDF files that `pointFiles` writes. */
export type ReportFormat = 'volumes' | 'pointFiles' | 'pointArchive';

/** One cell of a sheet's photo grid. */
export interface ReportFigure {
  /** Null for the empty side of a pair. */
  photo: Photo | null;
  /** Set in a repeated mission, whose figures alternate between the two sides. */
  side?: 'before' | 'after';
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
  spans: ResolvedSpan[];
  figures: ReportFigure[];
}

export interface ReportMission {
  mission: Mission;
  /** Every point of the mission, for its progress and its plan. */
  allPoints: MissionPoint[];
  /** The same from south to north, for the search of a point's neighbours. */
  pointsByLatitude: MissionPoint[];
}

/** A row of the point table and, if `hasSheet`, the pages of that point. */
export interface PointEntry extends ReportMission {
  point: MissionPoint;
  /** Latest first. */
  visits: PointVisit[];
  surveys: ReportSurvey[];
  /** The photos of an unfinished survey, which the report leaves out. */
  unfinishedPhotoCount: number;
  hasSheet: boolean;
}

/** The photos that have no point, or whose point has been deleted. */
interface UnassignedEntry {
  point: null;
  surveys: ReportSurvey[];
  hasSheet: true;
}

export type ReportEntry = PointEntry | UnassignedEntry;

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
  entries: ReportEntry[];
  surveyorNames: string[];
  /** Empty if there is no logo. */
  logoUri: string;
  /** The current settings, which may differ from those of a photo's stamp. */
  displayOptions: StampOptions;
  getBaseName: (photoId: string) => string;
}
