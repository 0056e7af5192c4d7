import { v4 as createUuid } from 'uuid';
import type { Services } from '@/services/createServices';
import { missionPoints, missions } from '@/services/database/schema';
import { projectToMercator } from '@/utils/mercator';
import { SAMPLE_POSITION } from './samplePosition';

/** Creates two missions near `SAMPLE_POSITION`. Each has about four visited points, which receive the sample photos. */
export const createSampleMissions = ({ database }: Services): void => {
  for (const [missionIndex, name] of ['Clermont nord', 'Rue Blatin'].entries()) {
    const missionId = createUuid();
    database
      .insert(missions)
      .values({ id: missionId, name, sourceFile: 'points.csv', createdAt: Date.now(), status: 'open' })
      .run();
    for (let order = 0; order < 24; order += 1) {
      const position = {
        lat: SAMPLE_POSITION.lat + (order - 4) * 0.0003 - missionIndex * 0.002,
        lon: SAMPLE_POSITION.lon + (order - 4) * 0.0002 + missionIndex * 0.002,
      };
      const visited = order < 4;
      const visit = {
        visited,
        visitedAt: visited ? Date.now() : null,
        visitOutcome: visited ? ('done' as const) : null,
        visitComment: '',
      };
      database
        .insert(missionPoints)
        .values({
          id: createUuid(),
          missionId,
          name: `${missionIndex ? 'CH' : 'P'}-${String(order + 1).padStart(3, '0')}`,
          order,
          importedAttributes: {},
          ...visit,
          ...position,
          ...projectToMercator(position),
        })
        .run();
    }
  }
};
