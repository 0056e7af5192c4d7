import type { MercatorPosition } from './geo.types';
import type { VisitOutcome } from './mission.types';

/** Inclusive, in Mercator units. Across the antimeridian, X continues outside [0, MERCATOR_WORLD_SIZE). */
export interface MercatorBounds {
  minX: number;
  maxX: number;
  minY: number;
  maxY: number;
}

export type MarkerLayer = 'photos' | 'pendingPoints' | 'visitedPoints';

export interface MarkerFilter {
  markerLayers: MarkerLayer[];
  /** Limits the points and the photos to one mission. */
  missionId: string | null;
}

/** One or more photos and mission points that share a marker. */
export interface MapCluster extends MercatorPosition {
  id: string;
  photoCount: number;
  pointCount: number;
  pendingPointCount: number;
  defectPointCount: number;
  /** Null unless `pointCount` is 1. */
  pointName: string | null;
  /** The worst outcome among the visited points, or else `pending`. Null if `pointCount` is 0. */
  pointStatus: VisitOutcome | 'pending' | null;
  /** Rectangles that together contain the members and nothing else. */
  memberBounds: MercatorBounds[];
}
