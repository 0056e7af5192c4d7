import { sql } from 'drizzle-orm';
import { buildBulkInsert, type JsonRow } from '@/services/database/jsonRows';
import type { Database } from '@/types/storage.types';
import type { TemplateVersion } from '@/types/template.types';
import type { ProgressReporter } from '@/utils/createProgressReporter';
import { groupByKey } from '@/utils/groupByKey';
import { buildSurveyRows } from './buildSurveyRows';
import { copyTemplateVersions } from './copyTemplateVersions';
import { groupLegacyPhotos } from './groupLegacyPhotos';
import type { LegacyPhoto } from './version1.types';

/** An asset is a point, a series without a point, or a single photo. */
const ASSETS_PER_BATCH = 100;

const UNCHANGED_COLUMNS = `status, trashedAt, exportedAt, createdAt, utcOffsetMinutes, localDate, lat, lon, mercatorX,
  mercatorY, altitude, accuracyM, accuracyClass, fixAgeMs, isMocked, azimuthDeg, azimuthRef, missionId, missionName,
  pointId, pointName, photoStep, originalPath, stampedPath, thumbnailPath, stampedSize, stampedCrc32, stampedSha256,
  stampRevision, renderedRevision, stampOptions, note, voiceNoteId, annotationStrokes`;

type AssetPhoto = LegacyPhoto & { assetNumber: number; snapshotRowid: number };

const listBatchPhotos = (database: Database, offset: number, versions: Map<number, TemplateVersion>): AssetPhoto[] =>
  database
    .all<{ json: string }>(
      sql`
      select json_object(
        'assetNumber', assetNumber, 'id', photo.id, 'status', status, 'createdAt', createdAt, 'exportedAt', exportedAt,
        'pointId', point.id, 'pointName', pointName, 'seriesId', seriesId, 'seriesSize', seriesSize,
        'photoStep', photoStep, 'note', photo.note, 'snapshotRowid', snapshot.rowid, 'values', json(templateValues),
        'draft', iif(photoId is null, null, json_object('isNewPhoto', isNewPhoto, 'templateInputs', json(templateInputs)))
      ) as json
      from v1_assets
      cross join v1_photos photo on photo.rowid = photoRowid
      left join v1_snapshots snapshot using (templateId, templateSnapshot)
      left join v1_missionPoints point on point.id = pointId
      left join v1_photoDrafts on photoId = photo.id
      where assetNumber > ${offset} and assetNumber <= ${offset + ASSETS_PER_BATCH}
      order by createdAt, photo.id`,
    )
    .map(({ json }) => {
      const photo = JSON.parse(json) as AssetPhoto;
      return { ...photo, template: versions.get(photo.snapshotRowid) ?? null };
    });

const insertPhotos = (database: Database, newColumns: JsonRow[]): void => {
  database.run(sql`
    insert into photos (id, surveyId, templateId, photoStepIndex, searchText, ${sql.raw(UNCHANGED_COLUMNS)})
    select photo.id, value ->> 'surveyId', value ->> 'templateId', value ->> 'photoStepIndex', value ->> 'searchText',
      ${sql.raw(UNCHANGED_COLUMNS)}
    from json_each(${JSON.stringify(newColumns)}) cross join v1_photos photo on photo.id = value ->> 'id'`);
};

/** Copies the photos, and builds the surveys, template versions and survey drafts that they imply. */
export const copyPhotos = async (database: Database, reportProgress: ProgressReporter): Promise<void> => {
  const versions = copyTemplateVersions(database);
  database.run(sql`
    create table v1_assets as
    select rowid as photoRowid, count(seriesId) over (partition by seriesId) as seriesSize,
      dense_rank() over (order by coalesce(pointId, seriesId, id)) as assetNumber
    from v1_photos`);
  database.run(sql`create index v1_assetsByNumber on v1_assets (assetNumber)`);
  const [{ assetCount } = { assetCount: 0 }] = database.all<{ assetCount: number }>(
    sql`select assetNumber as assetCount from v1_assets order by assetNumber desc limit 1`,
  );

  for (let offset = 0; offset < assetCount; offset += ASSETS_PER_BATCH) {
    await reportProgress(offset / assetCount);
    const assets = groupByKey(listBatchPhotos(database, offset, versions), ({ assetNumber }) => assetNumber);
    const rows = [...assets.values()].flatMap((photos) => groupLegacyPhotos(photos).map(buildSurveyRows));
    database.run(
      buildBulkInsert(
        'surveys',
        rows.map(({ survey }) => survey),
      ),
    );
    database.run(
      buildBulkInsert(
        'surveyDrafts',
        rows.flatMap(({ draft }) => draft ?? []),
      ),
    );
    insertPhotos(
      database,
      rows.flatMap(({ photos }) => photos),
    );
  }
};
