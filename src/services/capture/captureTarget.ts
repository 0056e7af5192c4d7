import { eq } from 'drizzle-orm';
import { v4 as createUuid } from 'uuid';
import { missionPoints, missions } from '@/services/database/schema';
import { listSeriesPhotos } from '@/services/drafts/draftQueries';
import { findTemplate } from '@/services/templates/templateQueries';
import type { CaptureTarget, PointLink } from '@/types/photo.types';
import type { Database } from '@/types/storage.types';
import { EMPTY_CAPTURE_TARGET, EMPTY_POINT_LINK } from './captureRecord';

/** What the user has selected in Capture's header. Either row may have been deleted since. */
export interface CaptureSelection {
  templateId: string | null;
  pointId: string | null;
}

/** Returns an empty link if `pointId` is null or unknown. */
export const readPointLink = (database: Database, pointId: string | null): PointLink => {
  if (pointId === null) return EMPTY_POINT_LINK;
  const [link] = database
    .select({
      missionId: missions.id,
      missionName: missions.name,
      pointId: missionPoints.id,
      pointName: missionPoints.name,
    })
    .from(missionPoints)
    .innerJoin(missions, eq(missions.id, missionPoints.missionId))
    .where(eq(missionPoints.id, pointId))
    .all();
  return link ?? EMPTY_POINT_LINK;
};

/** Returns the job of the next photo. A series in progress keeps the point and the template that it started with. */
export const readCaptureJob = (database: Database, selection: CaptureSelection): CaptureTarget => {
  const [seriesPhoto] = listSeriesPhotos(database);
  if (seriesPhoto) {
    const { missionId, missionName, pointId, pointName, templateId, templateSnapshot, seriesId } = seriesPhoto;
    return {
      ...EMPTY_CAPTURE_TARGET,
      missionId,
      missionName,
      pointId,
      pointName,
      templateId,
      templateSnapshot,
      seriesId,
    };
  }

  const template = selection.templateId === null ? null : findTemplate(database, selection.templateId);
  return {
    ...EMPTY_CAPTURE_TARGET,
    ...readPointLink(database, selection.pointId),
    ...(template && {
      templateId: template.id,
      templateSnapshot: { name: template.name, fields: template.fields, photoSteps: template.photoSteps },
    }),
  };
};

/** Returns the job of the next photo, at `photoStepIndex` if its template has photo steps. */
export const resolveCaptureTarget = (
  database: Database,
  selection: CaptureSelection,
  photoStepIndex: number,
): CaptureTarget => {
  const job = readCaptureJob(database, selection);
  const photoStep = job.templateSnapshot?.photoSteps[photoStepIndex];
  return photoStep === undefined ? job : { ...job, seriesId: job.seriesId ?? createUuid(), photoStep, photoStepIndex };
};
