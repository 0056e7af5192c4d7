import { and, desc, eq, sql } from 'drizzle-orm';
import type { Services } from '@/services/createServices';
import { missionPoints, missions } from '@/services/database/schema';
import { IS_VISITED_OR_LISTED } from '@/services/missions/pointQueries';
import type { MapFile } from '@/types/mapFile.types';
import { coversPosition } from './mapFileCoverage';
import { listMapFiles } from './storedMapFiles';

export interface MapFileSummary {
  mapFile: MapFile;
  /** Null if there is no mission, or if it has no point. */
  missionCoverage: { missionName: string; pointCount: number; coveredCount: number } | null;
}

/** Lists the map files, each with its coverage of the mission `missionId` or else of the newest one. */
export const summarizeMapFiles = async (
  { database, fileStorage }: Services,
  missionId: string | null,
): Promise<MapFileSummary[]> => {
  const [mission] = database
    .select({ id: missions.id, name: missions.name })
    .from(missions)
    .where(eq(missions.isArchived, false))
    .orderBy(sql`${missions.id} is not ${missionId}`, desc(missions.createdAt))
    .limit(1)
    .all();
  const positions = database
    .select({ mercatorX: missionPoints.mercatorX, mercatorY: missionPoints.mercatorY })
    .from(missionPoints)
    .where(and(eq(missionPoints.missionId, mission?.id ?? ''), sql.raw(IS_VISITED_OR_LISTED)))
    .all();

  return (await listMapFiles(fileStorage)).map((mapFile) => {
    if (!mission || positions.length === 0) return { mapFile, missionCoverage: null };
    const coveredCount = positions.filter((position) => coversPosition(mapFile, position)).length;
    return { mapFile, missionCoverage: { missionName: mission.name, pointCount: positions.length, coveredCount } };
  });
};
