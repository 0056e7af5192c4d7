import type { Mission, MissionPoint, PointVisit } from './mission.types';
import type { SurveyRecord } from './survey.types';
import type { Template } from './template.types';

/** An earlier visit, an earlier survey, or a visit with the survey that it closed. */
export interface HistoryEntry {
  /** That of the visit, or else of the survey, like `createdAt`, `creationOrder` and `surveyorName`. */
  id: string;
  createdAt: number;
  creationOrder: number;
  surveyorName: string;
  visit: PointVisit | null;
  record: SurveyRecord | null;
}

/** A point's survey in the mission that this one repeats, and its counterpart in this one. */
export interface SurveyComparison {
  previousMissionName: string | null;
  before: SurveyRecord;
  after: SurveyRecord | null;
}

export interface PointDetail {
  point: MissionPoint;
  mission: Mission;
  /** Null if the mission has none, or it has been deleted. */
  missionTemplate: Template | null;
  latestVisit: PointVisit | null;
  /** The surveys that give the point's values, and the proof of its latest visit. Latest first. */
  currentRecords: SurveyRecord[];
  /** A survey of the point that has unsaved photos or edits. */
  unsavedSurveyId: string | null;
  /** Latest first. */
  history: HistoryEntry[];
  comparison: SurveyComparison | null;
}
