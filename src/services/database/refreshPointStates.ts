import { sql } from 'drizzle-orm';
import type { Database } from '@/types/storage.types';

// These statements are plain text, since they follow most writes and Drizzle takes longer to build them than SQLite to
// run them. CROSS JOIN fixes the join order, so that each subquery starts from the point.

const IS_AT_STALE_POINT = 'pointId in (select id from missionPoints where isStale)';

// The proof of a problem, which has no values, does not hide the values of an earlier survey.
const CURRENT_SURVEY_IDS = `
  select first_value(id) over (
    partition by pointId, templateId order by hasProblem and templateValues = '{}', creationOrder desc, id desc
  ) from surveys where ${IS_AT_STALE_POINT} and +state = 'saved'`;

const UPDATE_SURVEYS = `
  update surveys set isCurrent = not isCurrent
  where ${IS_AT_STALE_POINT} and isCurrent <> (id in (${CURRENT_SURVEY_IDS}))`;

const IS_AT_POINT = 'surveys.pointId = missionPoints.id';
const IS_ACTIVE_PHOTO = `photos.surveyId = surveys.id and photos.status = 'active'`;
const MUST_BE_COMPLETE = `${IS_AT_POINT} and isCurrent and not hasProblem`;
const SURVEY_TEMPLATES = 'surveys cross join templateVersions on templateVersions.id = templateVersionId';

const UPDATE_POINTS = `
  update missionPoints set
    isStale = false,
    (visited, visitedAt, visitOutcome, visitComment) = (
      select outcome is not null, iif(outcome is null, null, createdAt), outcome, coalesce(comment, '')
      from (select 1) left join pointVisits on pointId = missionPoints.id
      order by creationOrder desc, pointVisits.id desc limit 1
    ),
    (lat, lon, mercatorX, mercatorY, measuredAccuracyM) = (
      select
        coalesce(measuredPosition ->> 'lat', listedLat), coalesce(measuredPosition ->> 'lon', listedLon),
        coalesce(measuredPosition ->> 'mercatorX', listedMercatorX),
        coalesce(measuredPosition ->> 'mercatorY', listedMercatorY),
        coalesce(measuredPosition ->> 'accuracyM', siteAccuracyM)
      from (select 1) left join surveys on ${IS_AT_POINT} and +state = 'saved' and measuredPosition is not null
      order by creationOrder desc, surveys.id desc limit 1
    ),
    (photoCount, noFixCount) = (
      select count(*), count(*) filter (where isCurrent and photos.lat is null)
      from surveys cross join photos on ${IS_ACTIVE_PHOTO} where ${IS_AT_POINT} and state <> 'open'
    ),
    defectCount = (select coalesce(sum(defectCount), 0) from surveys where ${IS_AT_POINT} and isCurrent),
    missingSteps = (
      select json_group_array(step.value) from ${SURVEY_TEMPLATES} cross join json_each(photoSteps) step
      where ${MUST_BE_COMPLETE} and not exists (select 1 from photos where ${IS_ACTIVE_PHOTO} and photoStep = step.value)
    ),
    blankFieldLabels = (
      select json_group_array(field.value ->> 'label') from ${SURVEY_TEMPLATES} cross join json_each(fields) field
      where ${MUST_BE_COMPLETE} and field.value ->> 'required'
        and not exists (select 1 from json_each(templateValues) answer where answer.key = field.value ->> 'id')
    ),
    isSurveyMissing = (
      select missions.templateId is not null
        and not exists (select 1 from surveys where ${MUST_BE_COMPLETE} and surveys.templateId = missions.templateId)
      from missions where missions.id = missionPoints.missionId
    )
  where isStale`;

export const REFRESH_STATEMENTS = [sql.raw(UPDATE_SURVEYS), sql.raw(UPDATE_POINTS)];

/**
 * Derives the status, position and completeness of each stale point from its visits and surveys. The results are stored
 * so that the map can index them and a list reads one row for each point. Returns whether a point was stale.
 */
export const refreshPointStates = (transaction: Database): boolean => {
  if (transaction.all(sql`select 1 from missionPoints where isStale limit 1`).length === 0) return false;
  for (const statement of REFRESH_STATEMENTS) transaction.run(statement);
  return true;
};
