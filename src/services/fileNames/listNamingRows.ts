import { and, eq, inArray, not, or, sql } from 'drizzle-orm';
import { isInList } from '@/services/database/conditions';
import { missionPoints, missions, photos, surveys } from '@/services/database/schema';
import { isPhotoActive, isPhotoUnfinished } from '@/services/photos/photoConditions';
import { readDeliverySettings } from '@/services/settings/readDeliverySettings';
import { findTemplateVersion } from '@/services/templates/templateVersions';
import type { DeliverySettings } from '@/types/delivery.types';
import type { ImportedAttributes } from '@/types/mission.types';
import type { Photo } from '@/types/photo.types';
import type { Database } from '@/types/storage.types';
import type { Survey } from '@/types/survey.types';
import type { TemplateVersion } from '@/types/template.types';
import { memoizeByKey } from '@/utils/memoizeByKey';

const PHOTO_COLUMNS = {
  id: photos.id,
  surveyId: photos.surveyId,
  createdAt: photos.createdAt,
  utcOffsetMinutes: photos.utcOffsetMinutes,
  missionId: photos.missionId,
  // The name on the stamp predates a rename, but survives a deletion.
  missionName: sql<string | null>`coalesce(${missions.name}, ${photos.missionName})`,
  pointId: photos.pointId,
  pointName: photos.pointName,
  photoStep: photos.photoStep,
  photoStepIndex: photos.photoStepIndex,
  note: photos.note,
};

const SURVEY_COLUMNS = {
  isCurrent: surveys.isCurrent,
  surveyorName: surveys.surveyorName,
  templateValues: surveys.templateValues,
};

/** Everything that the name of one photo can depend on. */
export interface NamingRow extends Pick<Photo, keyof typeof PHOTO_COLUMNS>, Pick<Survey, keyof typeof SURVEY_COLUMNS> {
  orderReference: string | null;
  listedName: string | null;
  importedAttributes: ImportedAttributes | null;
  template: TemplateVersion | null;
  settings: DeliverySettings;
}

/** Returns the photos of `photoIds` and the other saved, active photos of their points, oldest first. */
export const listNamingRows = (database: Database, photoIds: string[]): NamingRow[] => {
  const isRequested = isInList(photos.id, photoIds);
  const requestedPointIds = database.select({ pointId: photos.pointId }).from(photos).where(isRequested);
  const getTemplate = memoizeByKey((versionId: string | null) => findTemplateVersion(database, versionId));
  const getSettings = memoizeByKey((missionId: string | null) => readDeliverySettings(database, missionId));
  return database
    .select({
      ...PHOTO_COLUMNS,
      ...SURVEY_COLUMNS,
      templateVersionId: surveys.templateVersionId,
      orderReference: missions.orderReference,
      listedName: missionPoints.listedName,
      importedAttributes: missionPoints.importedAttributes,
    })
    .from(photos)
    .innerJoin(surveys, eq(surveys.id, photos.surveyId))
    .leftJoin(missions, eq(missions.id, photos.missionId))
    .leftJoin(missionPoints, eq(missionPoints.id, photos.pointId))
    .where(or(isRequested, and(inArray(photos.pointId, requestedPointIds), isPhotoActive, not(isPhotoUnfinished))))
    .orderBy(photos.createdAt, photos.id)
    .all()
    .map((row) => ({ ...row, template: getTemplate(row.templateVersionId), settings: getSettings(row.missionId) }));
};
