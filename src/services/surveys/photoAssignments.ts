import { eq, type SQL } from 'drizzle-orm';
import { buildBulkUpdate } from '@/services/database/jsonRows';
import { photos } from '@/services/database/schema';
import { readPointLink } from '@/services/missions/pointQueries';
import { buildSearchText } from '@/services/photos/buildSearchText';
import type { Photo, PointLink } from '@/types/photo.types';
import type { Database } from '@/types/storage.types';
import type { Survey } from '@/types/survey.types';

const ASSIGNED_COLUMNS = {
  id: photos.id,
  surveyId: photos.surveyId,
  templateId: photos.templateId,
  missionId: photos.missionId,
  missionName: photos.missionName,
  pointId: photos.pointId,
  pointName: photos.pointName,
  photoStepIndex: photos.photoStepIndex,
  searchText: photos.searchText,
  stampRevision: photos.stampRevision,
  editedAt: photos.editedAt,
  exportedAt: photos.exportedAt,
};

/** The columns of a photo that depend on its survey. */
export type PhotoAssignment = Pick<Photo, keyof typeof ASSIGNED_COLUMNS>;

export type AssignablePhoto = PhotoAssignment & Pick<Photo, 'note' | 'photoStep' | 'status'>;

export type AssignedSurvey = Pick<Survey, 'id' | 'templateId' | 'searchText'>;

export const listAssignablePhotos = (database: Database, condition: SQL): AssignablePhoto[] =>
  database
    .select({ ...ASSIGNED_COLUMNS, note: photos.note, photoStep: photos.photoStep, status: photos.status })
    .from(photos)
    .where(condition)
    .all();

/** Returns the columns that make `photo` a photo of `survey`, stamped with the names of `link`. */
export const buildPhotoAssignment = (
  photo: AssignablePhoto,
  survey: AssignedSurvey,
  { missionId, missionName, pointId, pointName }: PointLink,
): PhotoAssignment => ({
  id: photo.id,
  surveyId: survey.id,
  templateId: survey.templateId,
  missionId,
  missionName,
  pointId,
  pointName,
  photoStepIndex: photo.photoStepIndex,
  searchText: buildSearchText({ note: photo.note, photoStep: photo.photoStep, pointName }, survey),
  stampRevision: photo.stampRevision + (pointName === photo.pointName && missionName === photo.missionName ? 0 : 1),
  editedAt: Date.now(),
  exportedAt: null,
});

export const writePhotoAssignments = (transaction: Database, assignments: PhotoAssignment[]): void => {
  if (assignments.length > 0) transaction.run(buildBulkUpdate('photos', assignments));
};

/**
 * Gives the point and the values of `survey` to the photos that match `condition`, by default its own, and clears their
 * export marks. A photo that is already at that point keeps the names on its stamp. Runs inside `commitWrite`.
 */
export const assignPhotos = (
  transaction: Database,
  survey: Survey,
  condition = eq(photos.surveyId, survey.id),
): void => {
  const link = readPointLink(transaction, survey.pointId);
  const assignments = listAssignablePhotos(transaction, condition).map((photo) =>
    buildPhotoAssignment(photo, survey, link.pointId === null || link.pointId === photo.pointId ? photo : link),
  );
  writePhotoAssignments(transaction, assignments);
};
