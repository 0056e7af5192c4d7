import type { MissionPoint, PointVisit } from './mission.types';
import type { RoutePoint } from './routeImport.types';

/** A mission's point, as an update compares it. */
export interface StoredPoint extends Pick<
  MissionPoint,
  | 'id'
  | 'name'
  | 'order'
  | 'origin'
  | 'listedName'
  | 'listedLat'
  | 'listedLon'
  | 'isRemovedFromList'
  | 'importedAttributes'
> {
  hasVisit: boolean;
  hasSurvey: boolean;
}

export interface PointPair {
  storedPoint: StoredPoint;
  listedPoint: RoutePoint;
}

/** A key whose rows cannot be paired with its points. The points stay as they are, and the rows are not added. */
export interface AmbiguousKey {
  key: string;
  storedPoints: StoredPoint[];
  listedPoints: RoutePoint[];
}

export interface ValueChange {
  /** Null for the point's name. */
  header: string | null;
  previousValue: string;
  nextValue: string;
}

export interface PointRevision extends PointPair {
  /** Null if the point has not moved. */
  movedDistanceM: number | null;
  valueChanges: ValueChange[];
}

export type ColleagueVisit = Pick<PointVisit, 'comment' | 'surveyorName'> & {
  outcome: NonNullable<PointVisit['outcome']>;
  /** Null if the table's date cannot be read. */
  visitedAt: number | null;
  /** A point of the mission, or one that the update adds. */
  point: StoredPoint | RoutePoint;
};

export interface MissionUpdateOptions {
  /** The column that identifies a point. Null matches by name. */
  keyHeader: string | null;
  /** These two apply to a colleague's point table. Any other file only updates the list. */
  importsVisits: boolean;
  updatesList: boolean;
}

export interface MissionUpdatePlan {
  isPointTable: boolean;
  /** One for each matched point, changed or not. */
  revisions: PointRevision[];
  addedPoints: RoutePoint[];
  removedPoints: StoredPoint[];
  ambiguousKeys: AmbiguousKey[];
  /** Every point that the mission will have, in route order. */
  orderedPoints: (StoredPoint | RoutePoint)[];
  isReordered: boolean;
  /** The visits of a point table whose points have none here. */
  offeredVisits: ColleagueVisit[];
}
