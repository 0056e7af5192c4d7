import proj4 from 'proj4';
import type { Coordinates } from '@/types/geo.types';
import type { ProjectedPosition, ProjectedSystem } from './projectedSystems';

export interface Projection {
  toProjected: (coordinates: Coordinates) => ProjectedPosition;
  toCoordinates: (position: ProjectedPosition) => Coordinates;
}

/** Converts between WGS 84 and `system`, with no datum shift. Create one projection for a batch of points. */
export const createProjection = (system: ProjectedSystem): Projection => {
  const converter = proj4('EPSG:4326', system.projDefinition);
  return {
    toProjected: ({ lat, lon }) => {
      const { x, y } = converter.forward({ x: lon, y: lat });
      return { x, y };
    },
    toCoordinates: ({ x, y }) => {
      const { x: lon, y: lat } = converter.inverse({ x, y });
      return { lat, lon };
    },
  };
};
