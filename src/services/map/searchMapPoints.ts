import { desc, eq } from 'drizzle-orm';
import { missionPoints, missions } from '@/services/database/schema';
import type { MissionPoint } from '@/types/mission.types';
import type { Database } from '@/types/storage.types';
import { filterByName } from '@/utils/filterByName';

const MAX_RESULT_COUNT = 200;

export type MapPoint = Pick<MissionPoint, 'id' | 'missionId' | 'name' | 'visitOutcome' | 'mercatorX' | 'mercatorY'>;

export interface MapPointSearch {
  searchText: string;
  missionId: string | null;
}

/** Returns the first points whose name contains every term of `searchText`, by mission and in route order. */
export const searchMapPoints = (
  database: Database,
  { searchText, missionId }: MapPointSearch,
): (MapPoint & { missionName: string })[] => {
  const { id, name, visitOutcome, mercatorX, mercatorY } = missionPoints;
  const candidates = database
    .select({ id, name, visitOutcome, mercatorX, mercatorY, missionId: missions.id, missionName: missions.name })
    .from(missionPoints)
    .innerJoin(missions, eq(missions.id, missionPoints.missionId))
    .where(missionId === null ? undefined : eq(missions.id, missionId))
    .orderBy(desc(missions.createdAt), missionPoints.order)
    .all();
  return filterByName(candidates, searchText).slice(0, MAX_RESULT_COUNT);
};
