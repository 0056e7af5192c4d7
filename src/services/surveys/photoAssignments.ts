import { eq, sql, type SQL } from 'drizzle-orm';
import { isInList } from '@/services/database/conditions';
import { photos } from '@/services/database/schema';
import { readPointLink } from '@/services/missions/pointQueries';
import { POINT_TEXT_SEPARATOR, SURVEY_TEXT_SEPARATOR } from '@/services/photos/buildSearchText';
import { readStampOptions } from '@/services/settings/readStampOptions';
import type { PointLink } from '@/types/photo.types';
import type { Database } from '@/types/storage.types';
import type { Survey } from '@/types/survey.types';
import { normalizeSearchText } from '@/utils/text';

// This module writes the columns of a photo that depend on its survey. Every function runs inside `commitWrite`.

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
  stampOptions = iif(missionId is ${missionId}, stampOptions, json_patch(
    ${JSON.stringify(readStampOptions(database, { missionId }))},
    json_object('surveyorName', stampOptions ->> 'surveyorName')
  )),
  missionId = ${missionId}, pointId = ${pointId}, pointName = ${pointName},
  missionName = iif(photos.pointId is ${pointId}, missionName, ${missionName}),
  stampRevision = stampRevision + ((photos.pointId, pointName) is not (${pointId}, ${pointName})),
  searchText = ${normalizeSearchText(pointName ?? '')}
    || substr(${searchTextWithValues}, instr(photos.searchText, ${POINT_TEXT_SEPARATOR}))`;

/** Applies `assignments` in one statement, and clears their export marks. A null `link` keeps the stamped names. */
export const writePhotoAssignments = (
  transaction: Database,
  assignments: PhotoAssignment[],
  link: PointLink | null,
): void => {
  transaction.run(sql`
    update photos set
      surveyId = surveys.id, templateId = surveys.templateId, photoStepIndex = iif(value ->> 2, null, photoStepIndex),
      editedAt = ${Date.now()}, exportedAt = null,
      ${link ? buildLinkAssignments(transaction, link) : sql`searchText = ${searchTextWithValues}`}
    from json_each(${JSON.stringify(assignments)}) cross join surveys on surveys.id = value ->> 1
    where photos.id = value ->> 0`);
};

/** Gives the point and the values of the stored `survey` to the photos that match `condition`, by default its own. */
export const assignPhotos = (
  transaction: Database,
  survey: Pick<Survey, 'id' | 'pointId'>,
  condition = eq(photos.surveyId, survey.id),
): void => {
  const rows = transaction.select({ id: photos.id }).from(photos).where(condition).all();
  const link = survey.pointId === null ? null : readPointLink(transaction, survey.pointId);
  writePhotoAssignments(
    transaction,
    rows.map(({ id }) => [id, survey.id, false]),
    link,
  );
};

/** Copies what `assignments` will overwrite to a temporary table, replacing the previous snapshot. */
export const snapshotAssignments = (transaction: Database, assignments: PhotoAssignment[]): void => {
  const isAssigned = isInList(
    photos.id,
    assignments.map(([photoId]) => photoId),
  );
  transaction.run(sql`drop table if exists temp.assignmentSnapshot`);
  transaction.run(sql`create temp table assignmentSnapshot (id text primary key, ${RESTORED_COLUMNS})`);
  transaction.run(sql`insert into assignmentSnapshot select id, ${RESTORED_COLUMNS} from photos where ${isAssigned}`);
};

export const restoreAssignmentSnapshot = (transaction: Database): void => {
  transaction.run(sql`
    update photos set
      (${RESTORED_COLUMNS}) = (select ${RESTORED_COLUMNS} from assignmentSnapshot where id = photos.id),
      stampRevision = stampRevision + 1
    where id in (select id from assignmentSnapshot)`);
};
