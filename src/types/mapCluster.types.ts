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

/** One or more photos and mission points that share a marker. */
export interface MapCluster extends MercatorPosition {
  id: string;
  photoCount: number;
  pointCount: number;
  pendingPointCount: number;
  /** The highest-priority status among the points. Null if `pointCount` is 0. */
  pointStatus: VisitOutcome | 'pending' | null;
  /** Rectangles that together contain the members and nothing else. */
  memberBounds: MercatorBounds[];
}
