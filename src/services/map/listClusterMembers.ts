import { and, between, desc, eq, inArray, or, sql, type SQL } from 'drizzle-orm';
import { missionPoints, missions, photos } from '@/services/database/schema';
import { photoSummaryColumns } from '@/services/library/photoSummaryColumns';
import { IS_VISITED_OR_LISTED } from '@/services/missions/pointQueries';
import type { MarkerFilter, MercatorBounds } from '@/types/mapCluster.types';
import type { MissionPoint } from '@/types/mission.types';
import type { Photo } from '@/types/photo.types';
import type { Database } from '@/types/storage.types';
import { splitAtAntimeridian } from '@/utils/mercatorBounds';
import { buildMissionCondition } from './positionQueries';

const PHOTO_COLUMNS = { ...photoSummaryColumns, accuracyM: photos.accuracyM };

const POINT_COLUMNS = {
  id: missionPoints.id,
  name: missionPoints.name,
  lat: missionPoints.lat,
  lon: missionPoints.lon,
  defectCount: missionPoints.defectCount,
  visitOutcome: missionPoints.visitOutcome,
  visitComment: missionPoints.visitComment,
};

export type ClusterPhoto = Pick<Photo, keyof typeof PHOTO_COLUMNS>;

export type ClusterPoint = Pick<MissionPoint, keyof typeof POINT_COLUMNS> & { missionName: string };

export interface ClusterMembers {
  /** By mission, in route order. */
  points: ClusterPoint[];
  /** Newest first. */
  photos: ClusterPhoto[];
}

export interface ClusterMemberQuery {
  memberBounds: MercatorBounds[];
  filter: MarkerFilter;
}

const isMember = (
  table: typeof photos | typeof missionPoints,
  { memberBounds, filter }: ClusterMemberQuery,
): SQL | undefined =>
  and(
    sql.raw(buildMissionCondition(filter.missionId)),
    or(
      ...memberBounds
        .flatMap(splitAtAntimeridian)
        .map(({ minX, maxX, minY, maxY }) =>
          and(between(table.mercatorX, minX, maxX), between(table.mercatorY, minY, maxY)),
        ),
    ),
  );

const listMemberPoints = (database: Database, query: ClusterMemberQuery): ClusterPoint[] => {
  const visitedValues = query.filter.markerLayers
    .filter((layer) => layer !== 'photos')
    .map((layer) => layer === 'visitedPoints');
  return database
    .select({ ...POINT_COLUMNS, missionName: missions.name })
    .from(missionPoints)
    .innerJoin(missions, eq(missions.id, missionPoints.missionId))
    .where(
      and(inArray(missionPoints.visited, visitedValues), sql.raw(IS_VISITED_OR_LISTED), isMember(missionPoints, query)),
    )
    .orderBy(desc(missions.createdAt), missionPoints.order)
    .all();
};

const listMemberPhotos = (database: Database, query: ClusterMemberQuery): ClusterPhoto[] =>
  database
    .select(PHOTO_COLUMNS)
    .from(photos)
    .where(and(eq(photos.status, 'active'), isMember(photos, query)))
    .all()
    // With ORDER BY, SQLite would scan the whole time index instead of searching the position index.
    .sort((a, b) => b.createdAt - a.createdAt);

export const listClusterMembers = (database: Database, query: ClusterMemberQuery): ClusterMembers => ({
  points: listMemberPoints(database, query),
  photos: query.filter.markerLayers.includes('photos') ? listMemberPhotos(database, query) : [],
});
