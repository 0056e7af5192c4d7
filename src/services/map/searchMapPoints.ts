import { and, desc, eq, sql } from 'drizzle-orm';
import { missionPoints, missions } from '@/services/database/schema';
import { isMissionInScope } from '@/services/missions/missionQueries';
import { IS_VISITED_OR_LISTED } from '@/services/missions/pointQueries';
import { listMatchingValues } from '@/services/missions/pointSearch';
import type { MissionPoint } from '@/types/mission.types';
import type { Database } from '@/types/storage.types';
import { splitSearchTerms } from '@/utils/text';

const MAX_RESULT_COUNT = 100;

export type MapPoint = Pick<MissionPoint, 'id' | 'missionId' | 'name' | 'visitOutcome' | 'mercatorX' | 'mercatorY'>;

export interface MapPointSearch {
  searchText: string;
  missionId: string | null;
}

/** Returns the first points that contain every term. Those that match by name come before those that match by a value. */
export const searchMapPoints = (
  database: Database,
  { searchText, missionId }: MapPointSearch,
): (MapPoint & { missionName: string; matchingValues: string[] })[] => {
  const { id, name, visitOutcome, mercatorX, mercatorY, importedAttributes } = missionPoints;
  // A point's search text starts with its name.
  const termOffsets = splitSearchTerms(searchText).map((term) => sql`instr(${missionPoints.searchText}, ${term})`);
  return database
    .select({
      point: { id, name, visitOutcome, mercatorX, mercatorY, missionId: missionPoints.missionId },
      missionName: missions.name,
      attributes: importedAttributes,
    })
    .from(missionPoints)
    .innerJoin(missions, eq(missions.id, missionPoints.missionId))
    .where(and(isMissionInScope(missionId), sql.raw(IS_VISITED_OR_LISTED), ...termOffsets))
    .orderBy(
      ...termOffsets.map((offset) => sql`${offset} > length(${name})`),
      desc(missions.createdAt),
      missionPoints.order,
    )
    .limit(MAX_RESULT_COUNT)
    .all()
    .map(({ point, missionName, attributes }) => ({
      ...point,
      missionName,
      matchingValues: listMatchingValues(attributes, searchText),
    }));
};
