import type { ImportedAttributes } from '@/types/mission.types';
import type { AmbiguousKey, PointPair, StoredPoint } from '@/types/missionUpdate.types';
import type { RoutePoint } from '@/types/routeImport.types';
import { groupByKey } from '@/utils/groupByKey';
import { collapseWhitespace } from '@/utils/text';
import { createPositionIndex, measurePairDistance, pairByPosition } from './pairByPosition';

interface UnmatchedPoints {
  storedPoints: StoredPoint[];
  listedPoints: RoutePoint[];
}

interface Matches {
  pairs: PointPair[];
  ambiguousKeys: AmbiguousKey[];
}

/** Matches some of the points that the earlier rules have left. */
type MatchRule = (points: UnmatchedPoints, keyHeader: string | null) => Matches;

const GENERATED_NAME_PATTERN = /^Point \d+$/;
/** Farther apart, the office and the surveyor may have given one name to two different points. */
const MAX_ADOPTED_POINT_DISTANCE_M = 30;

export const getAttribute = (attributes: ImportedAttributes, header: string): string =>
  Object.hasOwn(attributes, header) ? (attributes[header] ?? '') : '';

const normalizeKey = (text: string): string => collapseWhitespace(text).normalize().toLowerCase();

/** A key is empty for a point that has no name of its own, or no value under `keyHeader`. */
const getListedKey = (point: RoutePoint, keyHeader: string | null): string => {
  if (keyHeader !== null) return getAttribute(point.importedAttributes, keyHeader);
  return point.isNameGenerated ? '' : point.name;
};

const getStoredKey = (point: StoredPoint, keyHeader: string | null): string =>
  keyHeader === null ? point.listedName : getAttribute(point.importedAttributes, keyHeader);

const isFromList = ({ origin }: StoredPoint): boolean => origin === 'list';

const hasNumberedName = ({ listedName }: StoredPoint): boolean => GENERATED_NAME_PATTERN.test(listedName);

const mergeMatches = (matches: Matches[]): Matches => ({
  pairs: matches.flatMap(({ pairs }) => pairs),
  ambiguousKeys: matches.flatMap(({ ambiguousKeys }) => ambiguousKeys),
});

const omitMatched = (points: UnmatchedPoints, { pairs, ambiguousKeys }: Matches): UnmatchedPoints => {
  const matchedPoints = new Set([
    ...pairs.flatMap(({ storedPoint, listedPoint }) => [storedPoint, listedPoint]),
    ...ambiguousKeys.flatMap(({ storedPoints, listedPoints }) => [...storedPoints, ...listedPoints]),
  ]);
  return {
    storedPoints: points.storedPoints.filter((point) => !matchedPoints.has(point)),
    listedPoints: points.listedPoints.filter((point) => !matchedPoints.has(point)),
  };
};

/** Only its position can identify a point among several that have one key. */
const matchKeyGroup = (group: UnmatchedPoints, keyHeader: string | null): Matches => {
  const activePoints = group.storedPoints.filter(({ isRemovedFromList }) => !isRemovedFromList);
  const [storedPoint, otherStoredPoint] = activePoints.length > 0 ? activePoints : group.storedPoints;
  const [listedPoint, otherListedPoint] = group.listedPoints;
  if (!storedPoint || !listedPoint) return { pairs: [], ambiguousKeys: [] };
  if (!otherStoredPoint && !otherListedPoint) return { pairs: [{ storedPoint, listedPoint }], ambiguousKeys: [] };

  const matches = { pairs: pairByPosition(group.storedPoints, group.listedPoints), ambiguousKeys: [] };
  const unpairedPoints = omitMatched(group, matches);
  if (unpairedPoints.listedPoints.length === 0) return matches;

  // A row is also ambiguous if one of the remaining points has its position.
  const listOtherPairs = createPositionIndex(unpairedPoints.storedPoints);
  const pairs = matches.pairs.filter((pair) => listOtherPairs(pair.listedPoint).length === 0);
  const ambiguousPoints = omitMatched(group, { pairs, ambiguousKeys: [] });
  return { pairs, ambiguousKeys: [{ key: getListedKey(listedPoint, keyHeader), ...ambiguousPoints }] };
};

const matchByKey: MatchRule = ({ storedPoints, listedPoints }, keyHeader) => {
  const storedByKey = groupByKey(storedPoints.filter(isFromList), (point) =>
    normalizeKey(getStoredKey(point, keyHeader)),
  );
  const listedByKey = groupByKey(listedPoints, (point) => normalizeKey(getListedKey(point, keyHeader)));
  listedByKey.delete('');
  return mergeMatches(
    [...listedByKey].map(([key, group]) =>
      matchKeyGroup({ storedPoints: storedByKey.get(key) ?? [], listedPoints: group }, keyHeader),
    ),
  );
};

/**
 * A point named `Point 2` can come from an unnamed row or from a row with that name. Both kinds of row are paired in
 * one pass, so that neither takes the point of the other. A name that is listed at a new position is left as a key.
 */
const matchNumberedPoints: MatchRule = ({ storedPoints, listedPoints }, keyHeader) => {
  const numberedPoints = storedPoints.filter(isFromList).filter(hasNumberedName);
  if (keyHeader !== null || numberedPoints.length === 0) return { pairs: [], ambiguousKeys: [] };

  const hasSameName = ({ storedPoint, listedPoint }: PointPair): boolean => storedPoint.listedName === listedPoint.name;
  const listPairs = createPositionIndex(numberedPoints);
  const movedNames = new Set(
    listedPoints.filter((point) => !listPairs(point).some(hasSameName)).map((point) => getListedKey(point, null)),
  );
  const pairs = pairByPosition(
    numberedPoints.filter(({ listedName }) => !movedNames.has(listedName)),
    listedPoints,
    (pair) => pair.listedPoint.isNameGenerated ?? hasSameName(pair),
  );
  return { pairs, ambiguousKeys: [] };
};

/** A generated name changes whenever a row is inserted above, so it is no key. */
const matchKeylessByPosition: MatchRule = ({ storedPoints, listedPoints }, keyHeader) => {
  const isKeyless = (point: StoredPoint): boolean =>
    keyHeader === null ? hasNumberedName(point) : getStoredKey(point, keyHeader) === '';
  return { pairs: pairByPosition(storedPoints.filter(isFromList).filter(isKeyless), listedPoints), ambiguousKeys: [] };
};

/** Pairs each row with the point that now has its name, if that name is unique on both sides. */
const pairByCurrentName = ({ storedPoints, listedPoints }: UnmatchedPoints): PointPair[] => {
  const storedByName = groupByKey(storedPoints, ({ name }) => normalizeKey(name));
  const listedByName = groupByKey(listedPoints, (point) => normalizeKey(getListedKey(point, null)));
  return [...listedByName].flatMap(([name, [listedPoint, otherListedPoint]]) => {
    const [storedPoint, otherStoredPoint] = storedByName.get(name) ?? [];
    return storedPoint && listedPoint && !otherStoredPoint && !otherListedPoint ? [{ storedPoint, listedPoint }] : [];
  });
};

/** The office can add to its list a point that was added on site. */
const matchAdoptedPoints: MatchRule = (points, keyHeader) => {
  const allKeys = [
    ...points.storedPoints.filter(isFromList).map((point) => getStoredKey(point, keyHeader)),
    ...points.listedPoints.map((point) => getListedKey(point, keyHeader)),
  ].map(normalizeKey);
  const hasSharedKey = (point: RoutePoint): boolean => {
    const key = normalizeKey(getListedKey(point, keyHeader));
    return key !== '' && allKeys.indexOf(key) !== allKeys.lastIndexOf(key);
  };
  const isNear = (pair: PointPair): boolean => measurePairDistance(pair) <= MAX_ADOPTED_POINT_DISTANCE_M;
  const pairs = pairByCurrentName(points).filter(
    ({ storedPoint, listedPoint }) => !isFromList(storedPoint) && !hasSharedKey(listedPoint),
  );
  return {
    pairs: pairs.filter(isNear),
    ambiguousKeys: pairs
      .filter((pair) => !isNear(pair))
      .map(({ storedPoint, listedPoint }) => ({
        key: listedPoint.name,
        storedPoints: [storedPoint],
        listedPoints: [listedPoint],
      })),
  };
};

/** The office can take over a name that was corrected on site, or give a key to a point that had none. */
const matchByCurrentName: MatchRule = ({ storedPoints, listedPoints }, keyHeader) => {
  const hasDifferentKeys = ({ storedPoint, listedPoint }: PointPair): boolean =>
    keyHeader !== null && getStoredKey(storedPoint, keyHeader) !== '' && getListedKey(listedPoint, keyHeader) !== '';
  const pairs = pairByCurrentName({ storedPoints: storedPoints.filter(isFromList), listedPoints });
  return { pairs: pairs.filter((pair) => !hasDifferentKeys(pair)), ambiguousKeys: [] };
};

/** A point table has its author's names, which can differ, and the listed positions. */
const matchByPosition: MatchRule = ({ storedPoints, listedPoints }) => ({
  pairs: pairByPosition(storedPoints, listedPoints),
  ambiguousKeys: [],
});

/** Pairs a mission's points with the rows of a list, and returns the points of each side that remain. */
export const matchPoints = (
  points: UnmatchedPoints,
  keyHeader: string | null,
  isPointTable: boolean,
): Matches & { unmatched: UnmatchedPoints } => {
  const rules = [
    matchAdoptedPoints,
    matchNumberedPoints,
    matchByKey,
    matchKeylessByPosition,
    matchByCurrentName,
    ...(isPointTable ? [matchByPosition] : []),
  ];
  const ruleMatches: Matches[] = [];
  let unmatched = points;
  for (const applyRule of rules) {
    const matches = applyRule(unmatched, keyHeader);
    ruleMatches.push(matches);
    unmatched = omitMatched(unmatched, matches);
  }
  return { ...mergeMatches(ruleMatches), unmatched };
};
