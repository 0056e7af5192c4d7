import type { Coordinates, MercatorPosition } from './geo.types';

export type MissionStatus = 'open' | 'completed';

export type VisitOutcome = 'done' | 'inaccessible' | 'notFound';

/** Columns or properties of the route file other than the name and the coordinates. */
export type ImportedAttributes = Record<string, string>;

export interface Mission {
  id: string;
  name: string;
  /** Name of the imported file. Empty for a mission created without one. */
  sourceFile: string;
  /** Projected system of the imported file, such as `EPSG:2154`. Null for WGS 84. */
  crs: string | null;
  createdAt: number;
  status: MissionStatus;
}

export interface MissionPoint extends Coordinates, MercatorPosition {
  id: string;
  missionId: string;
  name: string;
  order: number;
  visited: boolean;
  visitedAt: number | null;
  visitOutcome: VisitOutcome | null;
  visitComment: string;
  importedAttributes: ImportedAttributes;
}

export interface MissionSummary extends Mission {
  pointCount: number;
  visitedCount: number;
}

/** The columns that lists and guidance need, without the imported attributes. */
export type PointSummary = Pick<
  MissionPoint,
  'id' | 'missionId' | 'name' | 'lat' | 'lon' | 'visited' | 'visitedAt' | 'visitOutcome'
>;

export type PointVisit = Pick<MissionPoint, 'visited' | 'visitedAt' | 'visitOutcome' | 'visitComment'>;

/** What a point's active photos provide and lack. */
export interface PhotoCoverage {
  photoCount: number;
  noFixCount: number;
  missingSteps: string[];
  blankFieldLabels: string[];
}

/** A point without an active photo has no entry. */
export type CoverageByPointId = Record<string, PhotoCoverage>;
