import { z } from 'zod';
import { createProjection } from '@/services/projection/createProjection';
import { type CoordinateSystem, type DeclaredCrs, resolveDeclaredCrs } from '@/services/projection/resolveDeclaredCrs';
import type { Coordinates } from '@/types/geo.types';
import type { SkipReason } from '@/types/routeImport.types';
import { RouteRejectionError } from '../routeRejectionError';
import { isDegreePosition, type SourcePosition } from '../sourceLayer';

export type PositionConverter = (position: SourcePosition) => Coordinates | SkipReason;

const latitudeSchema = z.compile(z.number().min(-90).max(90));
const longitudeSchema = z.compile(z.number().min(-180).max(180));
/** Exceeds any projected coordinate, in metres or feet. ArcGIS writes -1.8e308 for a point without a position. */
const MAX_PROJECTED_VALUE = 1e8;

/** Returns null if the declaration is absent or locates nothing. Rejects a system that cannot be converted. */
export const requireSupportedSystem = (declaredCrs: DeclaredCrs | null): CoordinateSystem | null => {
  const system = declaredCrs && resolveDeclaredCrs(declaredCrs);
  if (system && 'unsupportedName' in system) {
    throw new RouteRejectionError({ rejectionReason: 'unsupported_crs', crs: system.unsupportedName });
  }
  return system;
};

const validateDegrees: PositionConverter = ({ x, y }) => {
  if (!z.validate(latitudeSchema, y)) return 'latitude_out_of_range';
  return z.validate(longitudeSchema, x) ? { lat: y, lon: x } : 'longitude_out_of_range';
};

/** Returns a function that converts a position to WGS 84, or gives the reason that it cannot. */
export const createPositionConverter = ({
  projDefinition,
  isGeographic = false,
}: CoordinateSystem): PositionConverter => {
  if (projDefinition === null) return validateDegrees;
  const { toCoordinates } = createProjection({ projDefinition });
  return (position) => {
    // Projected values as small as degrees are a placeholder, or show that the system is declared wrongly.
    const isPlausible =
      isDegreePosition(position) === isGeographic && Math.abs(position.x) + Math.abs(position.y) < MAX_PROJECTED_VALUE;
    const coordinates = isPlausible ? toCoordinates(position) : null;
    return coordinates ?? 'outside_crs_bounds';
  };
};
