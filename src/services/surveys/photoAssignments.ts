import { eq, sql, type SQL } from 'drizzle-orm';
import { isInList } from '@/services/database/conditions';
import { photos } from '@/services/database/schema';
import { readPointLink } from '@/services/missions/pointQueries';
import { POINT_TEXT_SEPARATOR, SURVEY_TEXT_SEPARATOR } from '@/services/photos/buildSearchText';
import { selectStampOptions } from '@/services/photos/editPhoto';
import type { PointLink } from '@/types/photo.types';
import type { Database } from '@/types/storage.types';
import type { Survey } from '@/types/survey.types';
import { normalizeSearchText } from '@/utils/text';

// This module writes the columns of a photo that depend on its survey.

/** A photo that joins a survey loses its `photoStepIndex`, so that it does not displace the one taken for that step. */
export type PhotoAssignment = [photoId: string, surveyId: string, isJoining: boolean];

const RESTORED_COLUMNS = sql.raw(
  `surveyId, templateId, missionId, missionName, pointId, pointName, photoStepIndex, stampOptions, searchText,
  editedAt, exportedAt`,
);

const searchTextWithValues = sql`
  substr(photos.searchText, 1, instr(photos.searchText, ${SURVEY_TEXT_SEPARATOR})) || surveys.searchText`;

/** A photo that changes mission takes the stamp settings of that mission, but keeps its surveyor. */
const buildLinkAssignments = (
  database: Database,
  { missionId, missionName, pointId, pointName }: PointLink,
): SQL => sql`
  stampOptions = iif(missionId is ${missionId}, stampOptions, ${selectStampOptions(database, missionId)}),
  missionId = ${missionId}, pointId = ${pointId}, pointName = ${pointName},
  missionName = iif(photos.pointId is ${pointId}, missionName, ${missionName}),
  stampRevision = stampRevision + ((photos.pointId, pointName) is not (${pointId}, ${pointName})),
  searchText = ${normalizeSearchText(pointName ?? '')}
    || substr(${searchTextWithValues}, instr(photos.searchText, ${POINT_TEXT_SEPARATOR}))`;

/** Applies `assignments`, and clears their export marks. A null `link` keeps the stamped names. */
export const buildAssignmentUpdate = (
  database: Database,
  assignments: PhotoAssignment[],
  link: PointLink | null,
): SQL => sql`
  update photos set
    surveyId = surveys.id, templateId = surveys.templateId, photoStepIndex = iif(value ->> 2, null, photoStepIndex),
    editedAt = ${Date.now()}, exportedAt = null,
    ${link ? buildLinkAssignments(database, link) : sql`searchText = ${searchTextWithValues}`}
  from json_each(${JSON.stringify(assignments)}) cross join surveys on surveys.id = value ->> 1
  where photos.id = value ->> 0`;

/**
 * Gives the point and the values of the stored `survey` to the photos that match `condition`, by default its own. Runs
 * inside `commitWrite`.
 */
export const assignPhotos = (
  transaction: Database,
  survey: Pick<Survey, 'id' | 'pointId'>,
  condition = eq(photos.surveyId, survey.id),
): void => {
  const rows = transaction.select({ id: photos.id }).from(photos).where(condition).all();
  const assignments = rows.map(({ id }): PhotoAssignment => [id, survey.id, false]);
  const link = survey.pointId === null ? null : readPointLink(transaction, survey.pointId);
  transaction.run(buildAssignmentUpdate(transaction, assignments, link));
};

/** Copies what `assignments` will overwrite to a temporary table, replacing the previous snapshot. */
export const buildAssignmentSnapshot = (assignments: PhotoAssignment[]): SQL[] => {
  const photoIds = assignments.map(([photoId]) => photoId);
  return [
    sql`create temp table if not exists assignmentSnapshot (id text primary key, ${RESTORED_COLUMNS})`,
    sql`delete from assignmentSnapshot`,
    sql`insert into assignmentSnapshot select id, ${RESTORED_COLUMNS} from photos where ${isInList(photos.id, photoIds)}`,
  ];
};

export const RESTORE_ASSIGNMENT_SNAPSHOT = sql`
  update photos set
    (${RESTORED_COLUMNS}) = (select ${RESTORED_COLUMNS} from assignmentSnapshot where id = photos.id),
    stampRevision = stampRevision + 1
  where id in (select id from assignmentSnapshot)`;
