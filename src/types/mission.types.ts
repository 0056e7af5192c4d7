import type { DeliverySettings } from './delivery.types';
import type { Coordinates, MercatorPosition } from './geo.types';
import type { ImportSettings } from './routeImport.types';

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
  /** The template of its surveys, which may have been deleted. */
  templateId: string | null;
  isArchived: boolean;
  /** The mission that this one repeats, which may have been deleted. */
  previousMissionId: string | null;
  /** Null if no list has been read for it since these were first stored. */
  importSettings: ImportSettings | null;
  /** The key of `ImportedAttributes` whose value is shown under each point's name. */
  captionColumn: string | null;
  /** The key of `ImportedAttributes` whose value is an instruction to the surveyor. */
  instructionColumn: string | null;
  /** The key of `ImportedAttributes` that prefills a field, by `getFieldKey`. Null is none, and no entry matches by name. */
  fieldColumns: Record<string, string | null>;
  /** The client's reference for the job. */
  orderReference: string;
  deliveryOverrides: Partial<DeliverySettings>;
}

export interface MissionSummary extends Mission {
  status: MissionStatus;
  /** Excludes the points that were removed from the list and are not visited. */
  pointCount: number;
  visitedCount: number;
}

/** What happened at a point. The latest visit gives the point's status, and the others are its history. */
export interface PointVisit {
  id: string;
  pointId: string;
  /** The survey that Done or Problem closed. */
  surveyId: string | null;
  /** Null for an untick. */
  outcome: VisitOutcome | null;
  comment: string;
  surveyorName: string;
  /** Orders the visits of a point, even if the clock has been set back. */
  creationOrder: number;
  createdAt: number;
  exportedAt: number | null;
}

/** What a point's current surveys provide and lack. */
export interface PointCoverage {
  /** The active photos of all its surveys but the open one. */
  photoCount: number;
  noFixCount: number;
  defectCount: number;
  missingSteps: string[];
  blankFieldLabels: string[];
  /** True if the mission has a template and the point has no survey of it, other than one closed through Problem. */
  isSurveyMissing: boolean;
}

/** The columns that `refreshPointStates` derives. The position is the latest measured one, or else the listed one. */
export interface PointState extends PointCoverage, Coordinates, MercatorPosition {
  /** Null unless the position is a measured one. */
  measuredAccuracyM: number | null;
  visited: boolean;
  visitedAt: number | null;
  visitOutcome: VisitOutcome | null;
  visitComment: string;
}

export interface MissionPoint extends PointState {
  id: string;
  missionId: string;
  name: string;
  order: number;
  origin: 'list' | 'site';
  /** The name and the position that the point was imported or added with. */
  listedName: string;
  listedLat: number;
  listedLon: number;
  listedMercatorX: number;
  listedMercatorY: number;
  /** The accuracy of the position that a point added on site was measured at. */
  siteAccuracyM: number | null;
  isRemovedFromList: boolean;
  /** The same point in the mission that this one repeats, which may have been deleted. */
  previousPointId: string | null;
  /** True after a change that leaves no unexported survey or visit behind, such as a rename or a deleted survey. */
  hasUnexportedChange: boolean;
  searchText: string;
  importedAttributes: ImportedAttributes;
}

/** The columns that lists and guidance need, without the imported attributes. */
export type PointSummary = PointCoverage &
  Pick<
    MissionPoint,
    'id' | 'missionId' | 'name' | 'lat' | 'lon' | 'isRemovedFromList' | 'visited' | 'visitedAt' | 'visitOutcome'
  >;
