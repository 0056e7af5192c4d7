import { and, count, eq, inArray, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Services } from '@/services/createServices';
import { missionLayers, missionPoints, photos, pointVisits, surveys } from '@/services/database/schema';
import { hasNoPhoto } from '@/services/photos/deletePhotoRow';
import { isPhotoActive } from '@/services/photos/photoConditions';

export type DeletionScope = { missionId: string } | { pointId: string };

export interface DeletionSummary {
  /** The rows that are deleted with the mission or the point. */
  deletedCounts: { points: number; visits: number; surveys: number; layers: number };
  keptPhotoCount: number;
}

/** Counts what `deleteMission` or `deletePoint` would delete and keep. */
export const summarizeDeletion = ({ database }: Services, scope: DeletionScope): DeletionSummary => {
  const countRows = (table: SQLiteTable, condition: SQL | undefined): number =>
    database.select({ rowCount: count() }).from(table).where(condition).all()[0]?.rowCount ?? 0;

  const isMission = 'missionId' in scope;
  const isInScope = isMission ? eq(missionPoints.missionId, scope.missionId) : eq(missionPoints.id, scope.pointId);
  const pointIds = database.select({ id: missionPoints.id }).from(missionPoints).where(isInScope);
  return {
    deletedCounts: {
      points: isMission ? countRows(missionPoints, isInScope) : 0,
      visits: countRows(pointVisits, and(inArray(pointVisits.pointId, pointIds), isNotNull(pointVisits.outcome))),
      surveys: countRows(surveys, and(inArray(surveys.pointId, pointIds), sql`+state = 'saved'`, hasNoPhoto)),
      layers: isMission ? countRows(missionLayers, eq(missionLayers.missionId, scope.missionId)) : 0,
    },
    keptPhotoCount: countRows(photos, and(inArray(photos.pointId, pointIds), isPhotoActive)),
  };
};
