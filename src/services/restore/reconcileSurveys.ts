import { sql, type SQL } from 'drizzle-orm';
import { isInList } from '@/services/database/conditions';
import { photos } from '@/services/database/schema';
import { selectValues } from '@/services/database/selectValues';
import { readPointLink } from '@/services/missions/pointQueries';
import { buildSearchText } from '@/services/photos/buildSearchText';
import { editPhoto } from '@/services/photos/editPhoto';
import { assignPhotos } from '@/services/surveys/photoAssignments';
import { getSurvey } from '@/services/surveys/surveyQueries';
import type { Photo } from '@/types/photo.types';
import type { Database } from '@/types/storage.types';
import { groupByKey } from '@/utils/groupByKey';
import { buildPendingTest } from './plannedRows';

/** Runs `updateRows`. A recovered row among those that match `condition` stays one, since the user has not edited it. */
const preserveRecoveredVersions = (
  transaction: Database,
  tableName: string,
  condition: SQL,
  updateRows: () => void,
): void => {
  const table = sql`main.${sql.identifier(tableName)}`;
  const recoveredIds = selectValues(
    transaction,
    sql`select id as value from ${table} where ${condition} and versionVector = '{}'`,
  );
  updateRows();
  transaction.run(sql`update ${table} set versionVector = '{}' where ${isInList(sql`id`, recoveredIds)}`);
};

/** A photo keeps its link when its point is deleted or lost, which tells its survey where it belongs. */
const relinkSurveys = (transaction: Database, surveyIds: string[]): void => {
  const stampedPointId = sql`(
    select point.id from main.photos photo cross join main.missionPoints point on point.id = photo.pointId
    where photo.surveyId = surveys.id)`;
  const unlinkedIds = selectValues(
    transaction,
    sql`select id as value from main.surveys where ${isInList(sql`id`, surveyIds)} and +pointId is null
      and ${stampedPointId} is not null and not ${buildPendingTest('surveys', sql`surveys.id`)}`,
  );
  if (unlinkedIds.length === 0) return;

  const isUnlinked = isInList(sql`id`, unlinkedIds);
  // A recovered survey is blank, so it goes first, where it hides no values.
  preserveRecoveredVersions(transaction, 'surveys', isUnlinked, () =>
    transaction.run(sql`
      update main.surveys set pointId = ${stampedPointId}, creationOrder = iif(versionVector = '{}', -1, creationOrder)
      where ${isUnlinked}`),
  );
};

const reconcilePhotos = (transaction: Database, surveyId: string, surveyPhotos: Photo[]): void => {
  const survey = getSurvey(transaction, surveyId);
  const { pointId, pointName } = readPointLink(transaction, survey.pointId);
  const isOutdated = (photo: Photo): boolean =>
    photo.templateId !== survey.templateId ||
    photo.pointId !== (pointId ?? photo.pointId) ||
    photo.searchText !== buildSearchText(photo, survey);
  assignPhotos(
    transaction,
    survey,
    isInList(
      photos.id,
      surveyPhotos.filter(isOutdated).map(({ id }) => id),
    ),
  );
  if (pointName !== null) surveyPhotos.forEach((photo) => editPhoto(transaction, photo, { pointName }));
};

/**
 * Makes the photos of `surveyIds` agree with their survey and its point, after a merge has taken these rows from
 * different sides. A photo loses its export mark only if this changes it. Runs inside a transaction.
 */
export const reconcileSurveys = (transaction: Database, surveyIds: string[]): void => {
  if (surveyIds.length === 0) return;
  relinkSurveys(transaction, surveyIds);

  const photoPairs = sql`
    main.photos photo
    cross join main.surveys survey on survey.id = photo.surveyId
    left join main.missionPoints point on point.id = survey.pointId
    left join backup.photos photoCopy on photoCopy.id = photo.id
    left join backup.surveys surveyCopy on surveyCopy.id = survey.id
    left join backup.missionPoints pointCopy on pointCopy.id = survey.pointId
    where ${isInList(sql`photo.surveyId`, surveyIds)}`;
  const isAsInBackup = sql`
    (photo.versionVector, photo.note, survey.pointId, survey.templateId, survey.templateValues, point.name) is
    (photoCopy.versionVector, photoCopy.note, surveyCopy.pointId, surveyCopy.templateId, surveyCopy.templateValues, pointCopy.name)`;

  // The backup has these photos with the survey's new values, so it knows whether they were exported with them.
  transaction.run(sql`
    update main.photos as target
    set (searchText, editedAt, exportedAt) = (select searchText, editedAt, exportedAt from backup.photos where id = target.id)
    where id in (select photo.id from ${photoPairs} and photo.searchText <> photoCopy.searchText and ${isAsInBackup})`);

  const mixedIds = selectValues(
    transaction,
    sql`select photo.id as value from ${photoPairs} and not (${isAsInBackup}) and not ${buildPendingTest('photos', sql`photo.id`)}`,
  );
  if (mixedIds.length === 0) return;
  const isMixed = isInList(photos.id, mixedIds);
  const photosBySurvey = groupByKey(transaction.select().from(photos).where(isMixed).all(), ({ surveyId }) => surveyId);
  preserveRecoveredVersions(transaction, 'photos', isMixed, () =>
    photosBySurvey.forEach((surveyPhotos, surveyId) => reconcilePhotos(transaction, surveyId, surveyPhotos)),
  );
};
