import proj4 from 'proj4';
import type { Coordinates } from '@/types/geo.types';
import type { ProjectedPosition, ProjectedSystem } from './projectedSystems';

export interface Projection {
  toProjected: (coordinates: Coordinates) => ProjectedPosition;
  /** Returns null for a position outside the domain of the projection. */
  toCoordinates: (position: ProjectedPosition) => Coordinates | null;
}

/** Converts between WGS 84 and a system. Create one projection for a batch of points. */
export const createProjection = ({ projDefinition }: Pick<ProjectedSystem, 'projDefinition'>): Projection => {
  const converter = proj4('EPSG:4326', projDefinition);
  return {
    toProjected: ({ lat, lon }) => {
      const { x, y } = converter.forward({ x: lon, y: lat });
      return { x, y };
    },
    toCoordinates: ({ x, y }) => {
      // Depending on the projection, proj4 throws, returns null or returns NaN.
      try {
        const { x: lon, y: lat } = converter.inverse({ x, y });
        return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : null;
      } catch {
        return null;
      }
    },
  };
};
