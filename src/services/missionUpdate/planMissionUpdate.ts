import type {
  MissionUpdateOptions,
  MissionUpdatePlan,
  PointPair,
  PointRevision,
  StoredPoint,
  ValueChange,
} from '@/types/missionUpdate.types';
import type { ImportedRoute, RoutePoint, SkippedRow } from '@/types/routeImport.types';
import { getAttribute, matchPoints } from './matchPoints';
import { measurePairDistance, SAME_POSITION_TOLERANCE_M } from './pairByPosition';
import { createListAttributeFilter, findPointTableLanguage, readTableVisit } from './pointTable';

type ListChanges = Omit<MissionUpdatePlan, 'isPointTable' | 'offeredVisits'>;
type PointMatches = ReturnType<typeof matchPoints>;

/** Farther away, a row with the same name is a point of another mission. */
const MAX_VISIT_DISTANCE_M = 100;

const NO_LIST_CHANGES: ListChanges = {
  revisions: [],
  addedPoints: [],
  removedPoints: [],
  ambiguousKeys: [],
  orderedPoints: [],
  isReordered: false,
};

/** A removed point is deleted only if nothing was recorded at it. */
export const isKeptWhenRemoved = ({ hasSurvey, hasVisit }: StoredPoint): boolean => hasSurvey || hasVisit;

export const isMoved = ({ movedDistanceM }: PointRevision): boolean => movedDistanceM !== null;

/** A point that returns to the list also counts as changed. */
export const isChanged = ({ valueChanges, storedPoint }: PointRevision): boolean =>
  valueChanges.length > 0 || storedPoint.isRemovedFromList;

export const hasListChanges = ({ revisions, addedPoints, removedPoints, isReordered }: ListChanges): boolean =>
  isReordered || addedPoints.length + removedPoints.length > 0 || revisions.some(isMoved) || revisions.some(isChanged);

const listValueChanges = ({ storedPoint, listedPoint }: PointPair): ValueChange[] => {
  const previousAttributes = storedPoint.importedAttributes;
  const nextAttributes = listedPoint.importedAttributes;
  const changes: ValueChange[] = [];
  if (!listedPoint.isNameGenerated && listedPoint.name !== storedPoint.listedName) {
    changes.push({ header: null, previousValue: storedPoint.listedName, nextValue: listedPoint.name });
  }
  for (const header of Object.keys({ ...previousAttributes, ...nextAttributes })) {
    if (previousAttributes[header] === nextAttributes[header]) continue;
    changes.push({
      header,
      previousValue: getAttribute(previousAttributes, header),
      nextValue: getAttribute(nextAttributes, header),
    });
  }
  return changes;
};

const buildRevision = (pair: PointPair): PointRevision => {
  const distanceM = measurePairDistance(pair);
  // A point that was added on site keeps the position where it was found.
  const hasMoved = distanceM > SAME_POSITION_TOLERANCE_M && pair.storedPoint.origin === 'list';
  return { ...pair, movedDistanceM: hasMoved ? distanceM : null, valueChanges: listValueChanges(pair) };
};

/** Gives each unnamed row that will be added a number that no other point has. */
const renumberUnnamedPoints = (addedPoints: RoutePoint[], storedPoints: StoredPoint[]): void => {
  const takenNames = new Set([
    ...storedPoints.flatMap(({ name, listedName }) => [name, listedName]),
    ...addedPoints.flatMap(({ name, isNameGenerated }) => (isNameGenerated ? [] : [name])),
  ]);
  let pointNumber = 1;
  for (const point of addedPoints.filter(({ isNameGenerated }) => isNameGenerated)) {
    while (takenNames.has(point.name)) point.name = `Point ${storedPoints.length + pointNumber++}`;
    takenNames.add(point.name);
  }
};

/** The route follows the list. A point that no row matches stays behind the point that it followed. */
const orderPoints = (
  keptPoints: StoredPoint[],
  listedPoints: RoutePoint[],
  { pairs, unmatched }: PointMatches,
): ListChanges['orderedPoints'] => {
  const rowsByPoint = new Map(pairs.map(({ storedPoint, listedPoint }) => [storedPoint, listedPoint]));
  const pointsByRow = new Map<RoutePoint, ListChanges['orderedPoints']>(
    unmatched.listedPoints.map((row) => [row, [row]]),
  );
  const leadingPoints: StoredPoint[] = [];
  let currentPoints = leadingPoints;
  for (const point of keptPoints) {
    const row = rowsByPoint.get(point);
    if (row) {
      currentPoints = [];
      pointsByRow.set(row, currentPoints);
    }
    currentPoints.push(point);
  }
  return [...leadingPoints, ...listedPoints.flatMap((row) => pointsByRow.get(row) ?? [])];
};

const planListChanges = (
  storedPoints: StoredPoint[],
  listedPoints: RoutePoint[],
  skippedRows: SkippedRow[],
  matches: PointMatches,
): ListChanges => {
  const { pairs, ambiguousKeys, unmatched } = matches;
  const addedPoints = unmatched.listedPoints;
  // A row with a faulty position is still in the list, so its point stays as it is.
  const skippedNames = new Set(skippedRows.map(({ name }) => name));
  const removedPoints = unmatched.storedPoints.filter(
    (point) => point.origin === 'list' && !point.isRemovedFromList && !skippedNames.has(point.listedName),
  );
  const deletedPoints = new Set(removedPoints.filter((point) => !isKeptWhenRemoved(point)));
  renumberUnnamedPoints(addedPoints, storedPoints);

  const keptPoints = storedPoints.filter((point) => !deletedPoints.has(point));
  const orderedPoints = orderPoints(keptPoints, listedPoints, matches);
  const previousOrders = orderedPoints.flatMap((point) => ('order' in point ? [point.order] : []));
  const isReordered = previousOrders.some((order, index) => order < (previousOrders[index - 1] ?? -1));
  return { revisions: pairs.map(buildRevision), addedPoints, removedPoints, ambiguousKeys, orderedPoints, isReordered };
};

/** Compares a mission's points, in route order, with a revised list or with a colleague's point table. */
export const planMissionUpdate = (
  storedPoints: StoredPoint[],
  { points, columns, skippedRows }: ImportedRoute,
  { keyHeader, updatesList }: MissionUpdateOptions,
): MissionUpdatePlan => {
  const headers = columns.map(({ header }) => header);
  const language = findPointTableLanguage(headers);
  if (!language) {
    // Copies, since an added point can be renumbered.
    const listedPoints = points.map((point) => ({ ...point }));
    const matches = matchPoints({ storedPoints, listedPoints }, keyHeader, false);
    return {
      ...planListChanges(storedPoints, listedPoints, skippedRows, matches),
      isPointTable: false,
      offeredVisits: [],
    };
  }

  const listHeaders = new Set(storedPoints.flatMap(({ importedAttributes }) => Object.keys(importedAttributes)));
  const listedPoints = points.map(createListAttributeFilter([...listHeaders], headers, language));
  const visitsByRow = new Map(points.map((point, index) => [listedPoints[index], readTableVisit(point, language)]));
  const matches = matchPoints({ storedPoints, listedPoints }, keyHeader, true);
  const changes = updatesList ? planListChanges(storedPoints, listedPoints, skippedRows, matches) : NO_LIST_CHANGES;
  const offeredVisits = [
    ...matches.pairs
      .filter((pair) => !pair.storedPoint.hasVisit && measurePairDistance(pair) <= MAX_VISIT_DISTANCE_M)
      .map(({ storedPoint, listedPoint }) => ({ point: storedPoint, visit: visitsByRow.get(listedPoint) })),
    ...changes.addedPoints.map((point) => ({ point, visit: visitsByRow.get(point) })),
  ].flatMap(({ point, visit }) => (visit ? [{ ...visit, point }] : []));
  return { ...changes, isPointTable: true, offeredVisits };
};
