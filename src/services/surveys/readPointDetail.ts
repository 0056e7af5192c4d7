import { findMission } from '@/services/missions/missionQueries';
import { findPoint, readPointLink } from '@/services/missions/pointQueries';
import { listPointVisits } from '@/services/missions/pointVisits';
import { findTemplate } from '@/services/templates/templateQueries';
import type { Mission, MissionPoint, PointVisit } from '@/types/mission.types';
import type { HistoryEntry, PointDetail, SurveyComparison } from '@/types/pointDetail.types';
import type { Database } from '@/types/storage.types';
import type { Survey, SurveyRecord } from '@/types/survey.types';
import { hasUnsavedChanges } from './draftQueries';
import { findPreviousRecord } from './previousSurvey';
import { isProofOnly, listPointRecords } from './surveyQueries';

const buildEntry = (
  { id, createdAt, creationOrder, surveyorName }: PointVisit | Survey,
  content: Pick<HistoryEntry, 'visit' | 'record'>,
): HistoryEntry => ({ id, createdAt, creationOrder, surveyorName, ...content });

const buildHistory = (visits: PointVisit[], records: SurveyRecord[]): HistoryEntry[] => {
  const visitEntries = visits.map((visit) =>
    buildEntry(visit, { visit, record: records.find(({ survey }) => survey.id === visit.surveyId) ?? null }),
  );
  const surveyEntries = records
    .filter((record) => !visitEntries.some((entry) => entry.record === record))
    .map((record) => buildEntry(record.survey, { visit: null, record }));
  return [...visitEntries, ...surveyEntries].sort((first, second) => second.creationOrder - first.creationOrder);
};

const findComparison = (
  database: Database,
  point: MissionPoint,
  mission: Mission,
  currentRecords: SurveyRecord[],
): SurveyComparison | null => {
  const before = findPreviousRecord(database, point, mission.templateId);
  if (!before) return null;
  const candidates = currentRecords.filter(({ survey }) => !survey.hasProblem);
  return {
    previousMissionName: readPointLink(database, before.survey.pointId).missionName,
    before,
    after: candidates.find(({ survey }) => survey.templateId === before.survey.templateId) ?? candidates[0] ?? null,
  };
};

/** Returns null if the point has been deleted. */
export const readPointDetail = (database: Database, pointId: string): PointDetail | null => {
  const point = findPoint(database, pointId);
  const mission = point && findMission(database, point.missionId);
  if (!point || !mission) return null;

  const visits = listPointVisits(database, pointId);
  const [latestVisit = null] = visits;
  // The status of an unticked point does not show the untick, so its history does.
  const earlierVisits = point.visited ? visits.slice(1) : visits;
  const records = listPointRecords(database, pointId);
  const currentRecords = records.filter(
    ({ survey }) =>
      survey.state === 'saved' && (isProofOnly(survey) ? survey.id === latestVisit?.surveyId : survey.isCurrent),
  );
  const earlierRecords = records.filter((record) => record.survey.state !== 'open' && !currentRecords.includes(record));
  return {
    point,
    mission,
    missionTemplate: findTemplate(database, mission.templateId),
    latestVisit,
    currentRecords,
    unsavedSurveyId: records.find(({ survey }) => hasUnsavedChanges({ database }, survey.id))?.survey.id ?? null,
    history: buildHistory(earlierVisits, earlierRecords),
    comparison: findComparison(database, point, mission, currentRecords),
  };
};
