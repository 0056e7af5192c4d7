import type { Coordinates } from '@/types/geo.types';
import { createProjection } from './createProjection';
import { findProjectedSystem, findUtmZone, listUtmSystems } from './projectedSystems';

export interface ProjectedFormatter {
  displayName: string;
  /** Returns `X 706761.3 Y 6519734.6`, in metres. */
  formatPosition: (coordinates: Coordinates) => string;
}

export const findUtmCrs = ({ lat, lon }: Coordinates): string | undefined =>
  listUtmSystems(findUtmZone(lon))[lat < 0 ? 1 : 0]?.crs;

/** Returns null unless `crs` is one of `PROJECTED_SYSTEMS`. */
export const createProjectedFormatter = (crs: string | null | undefined): ProjectedFormatter | null => {
  const system = findProjectedSystem(crs ?? '');
  if (!system) return null;
  const { toProjected } = createProjection(system);
  return {
    displayName: system.displayName,
    formatPosition: (coordinates) => {
      const { x, y } = toProjected(coordinates);
      return `X ${x.toFixed(1)} Y ${y.toFixed(1)}`;
    },
  };
};
