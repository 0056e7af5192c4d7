import { listMissionPoints } from '@dev/sampleData/listMissionPoints';
import type { Services } from '@/services/createServices';
import { addMissionLayers, type NewMissionLayer } from '@/services/missionLayers/editMissionLayers';
import { listMissionSummaries } from '@/services/missions/missionQueries';
import { buildSegment } from '@/utils/shapeGeometry';

/** Gives each sample mission a cable from each point to the next. */
export const createSampleLayers = async (services: Services): Promise<void> => {
  for (const { id: missionId } of listMissionSummaries(services.database)) {
    const points = listMissionPoints(services.database, missionId);
    const features = points.flatMap((start, index): NewMissionLayer['features'] => {
      const end = points[index + 1];
      if (!end) return [];
      const properties = {
        Câble: `CAB-00${40 + Math.floor(index / 6)}`,
        Fibres: '48',
        Origine: start.name,
        Extrémité: end.name,
      };
      return [{ type: 'Feature', geometry: buildSegment(start, end), properties }];
    });
    await addMissionLayers(services, missionId, 'cables.geojson', [{ name: 'Câbles', features }]);
  }
};
