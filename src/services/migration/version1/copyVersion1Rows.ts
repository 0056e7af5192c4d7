import { sql } from 'drizzle-orm';
import { buildBulkUpdate } from '@/services/database/jsonRows';
import { buildPointSearchText } from '@/services/missions/pointRows';
import type { ImportedAttributes } from '@/types/mission.types';
import type { Database } from '@/types/storage.types';
import type { ProgressReporter } from '@/utils/createProgressReporter';
import { copyPhotos } from './copyPhotos';

// A migration names its columns in SQL and does not use the schema module, which describes only the latest version.

const COPIED_TABLES = [
  'appSettings',
  'photoSequences',
  'templates',
  'missions',
  'missionPoints',
  'photos',
  'voiceNotes',
  'photoDrafts',
];

/** These follow the copy of the photos, which some of them read. */
const COPY_STATEMENTS = [
  // The prefix makes the id a valid label in a JSON path.
  sql`insert into replica (id) values ('r' || lower(hex(randomblob(6))))`,
  sql`insert into appSettings (key, value) select key, value from v1_appSettings`,
  sql`insert into photoSequences (id, photoIds) select id, photoIds from v1_photoSequences`,
  sql`insert into templates (id, name, fields, photoSteps, createdAt, updatedAt)
    select id, name, fields, photoSteps, createdAt, updatedAt from v1_templates`,
  sql`insert into voiceNotes (id, photoId, path, durationSec, createdAt)
    select id, photoId, path, durationSec, createdAt from v1_voiceNotes`,
  sql`insert into photoDrafts (photoId, isNewPhoto, photoStep, note, voiceNote, annotationStrokes)
    select photoId, isNewPhoto, (select photoStep from photos where id = photoId), note, voiceNote, annotationStrokes
    from v1_photoDrafts`,
  sql`update surveyDrafts set isCapturing = true
    where surveyId = (select id from surveys where state = 'open' order by createdAt desc limit 1)`,
  sql`update surveyDrafts set isFormOpen = true where not isCapturing`,
  // A mission takes the template of its photos if they have only one.
  sql`insert into missions (id, name, sourceFile, crs, createdAt, templateId)
    select id, name, sourceFile, crs, createdAt, (
      select min(templateId) from photos where missionId = v1_missions.id and status = 'active'
      having count(distinct templateId) = 1
    ) from v1_missions`,
  // Version 1 did not record the origin. A point added on site has no attributes, and follows the imported ones.
  // That identifies it only if all of these have attributes.
  sql`insert into missionPoints (id, missionId, name, "order", origin, listedName, listedLat, listedLon,
      listedMercatorX, listedMercatorY, importedAttributes, searchText)
    select point.id, missionId, point.name, "order", iif(sourceFile = '' or "order" > lastListedOrder, 'site', 'list'),
      point.name, lat, lon, mercatorX, mercatorY, importedAttributes, ''
    from v1_missionPoints point
    join v1_missions on v1_missions.id = missionId
    left join (
      select missionId, max("order") filter (where importedAttributes <> '{}') as lastListedOrder from v1_missionPoints
      group by missionId having min("order") filter (where importedAttributes = '{}') > lastListedOrder
    ) using (missionId)`,
  // Exporting a photo listed every point of its mission. A problem or a comment may have been entered since.
  sql`insert into pointVisits (id, pointId, outcome, comment, creationOrder, createdAt, exportedAt)
    select id || '-' || visitedAt, id, visitOutcome, visitComment, visitedAt, visitedAt,
      iif(visitOutcome = 'done' and visitComment = '' and lastExportedAt >= visitedAt, lastExportedAt, null)
    from v1_missionPoints
    left join (select missionId, max(exportedAt) as lastExportedAt from photos group by missionId) using (missionId)
    where visited`,
];

const POINTS_PER_BATCH = 500;

const countRows = (database: Database, tableName: string): number =>
  database.all<{ rowCount: number }>(sql`select count(*) as rowCount from ${sql.identifier(tableName)}`)[0]?.rowCount ??
  0;

const writePointSearchTexts = async (database: Database, reportProgress: ProgressReporter): Promise<void> => {
  for (let offset = 0; offset < countRows(database, 'missionPoints'); offset += POINTS_PER_BATCH) {
    const points = database.all<{ id: string; name: string; attributes: string }>(sql`
      select id, name, importedAttributes as attributes from missionPoints where rowid > ${offset} limit ${POINTS_PER_BATCH}`);
    const rows = points.map(({ id, name, attributes }) => ({
      id,
      searchText: buildPointSearchText({ name, importedAttributes: JSON.parse(attributes) as ImportedAttributes }),
    }));
    database.run(buildBulkUpdate('missionPoints', rows));
    await reportProgress(1);
  }
};

/** Fills the tables of version 2 from those of version 1, then drops the latter. */
export const copyVersion1Rows = async (database: Database, reportProgress: ProgressReporter): Promise<void> => {
  await copyPhotos(database, reportProgress);
  for (const statement of COPY_STATEMENTS) database.run(statement);
  await writePointSearchTexts(database, reportProgress);

  for (const tableName of COPIED_TABLES) {
    const [expectedCount, rowCount] = [countRows(database, `v1_${tableName}`), countRows(database, tableName)];
    if (rowCount !== expectedCount) {
      throw new Error(`Incomplete copy: tableName=${tableName}, expectedCount=${expectedCount}, rowCount=${rowCount}`);
    }
  }
  for (const tableName of [...COPIED_TABLES, 'snapshots', 'assets']) {
    database.run(sql`drop table ${sql.identifier(`v1_${tableName}`)}`);
  }
};
