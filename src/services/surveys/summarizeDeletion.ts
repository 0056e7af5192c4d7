import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Services } from '@/services/createServices';
import { missionPoints, photos } from '@/services/database/schema';
import { countRows } from '@/services/database/selectValues';
import { hasNoPhoto } from '@/services/photos/deletePhotoRow';
import { isPhotoActive } from '@/services/photos/photoConditions';
import { countPhotos } from '@/services/photos/photoQueries';

export type DeletionScope = { missionId: string } | { pointId: string };

export interface DeletionSummary {
  /** The rows that are deleted with the mission or the point. */
  deletedCounts: { points: number; visits: number; surveys: number; layers: number };
  keptPhotoCount: number;
}

/** Counts what `deleteMission` or `deletePoint` would delete and keep. */
export const summarizeDeletion = ({ database }: Services, scope: DeletionScope): DeletionSummary => {
  const isMission = 'missionId' in scope;
  const isInScope = isMission ? eq(missionPoints.missionId, scope.missionId) : eq(missionPoints.id, scope.pointId);
  const pointIds = database.select({ id: missionPoints.id }).from(missionPoints).where(isInScope);
  return {
    deletedCounts: {
      points: isMission ? countRows(database, sql`missionPoints where ${isInScope}`) : 0,
      visits: countRows(database, sql`pointVisits where pointId in ${pointIds} and outcome is not null`),
      surveys: countRows(database, sql`surveys where pointId in ${pointIds} and +state = 'saved' and ${hasNoPhoto}`),
      layers: isMission ? countRows(database, sql`missionLayers where missionId = ${scope.missionId}`) : 0,
    },
    keptPhotoCount: countPhotos(database, and(inArray(photos.pointId, pointIds), isPhotoActive)),
  };
};
