import { sql, type SQL } from 'drizzle-orm';
import { findTemplate } from '@/services/templates/templateQueries';
import type { Checklist } from '@/types/checklist.types';
import type { Database } from '@/types/storage.types';
import { findMissionSummary } from './missionQueries';
import { pointSummaryColumns, readPointsInBatches } from './pointQueries';

/** Extracts one attribute in SQL, so that the others are not parsed. A JSON path cannot express every column name. */
const selectAttribute = (columnName: string | null): SQL<string | null> =>
  columnName === null
    ? sql`null`
    : sql`(select nullif(value, '') from json_each(importedAttributes) where key = ${columnName})`;

/** Resolves to null if the mission has been deleted. */
export const readChecklist = async (database: Database, missionId: string): Promise<Checklist | null> => {
  const mission = findMissionSummary(database, missionId);
  if (!mission) return null;

  const template = findTemplate(database, mission.templateId);
  const points = await readPointsInBatches(database, missionId, {
    ...pointSummaryColumns,
    caption: selectAttribute(mission.captionColumn),
    instruction: selectAttribute(mission.instructionColumn),
  });
  const hasDefectAnswer = (template?.fields ?? []).some(({ defectAnswers = [] }) => defectAnswers.length > 0);
  const usesDefects = hasDefectAnswer || points.some(({ defectCount }) => defectCount > 0);
  return { mission, template, usesDefects, points };
};
