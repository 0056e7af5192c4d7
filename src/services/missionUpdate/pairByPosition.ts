import isDeepEqual from 'fast-deep-equal';
import type { PointPair, StoredPoint } from '@/types/missionUpdate.types';
import type { RoutePoint } from '@/types/routeImport.types';
import { computeGreatCircleDistance } from '@/utils/geodesy';
import { groupByKey } from '@/utils/groupByKey';

/** A smaller distance comes from rounding, or from saving the list in another coordinate system. */
export const SAME_POSITION_TOLERANCE_M = 0.5;

/** Bands of about 1.1 m. */
const getLatitudeBand = (lat: number): number => Math.round(lat * 1e5);

export const measurePairDistance = ({ storedPoint, listedPoint }: PointPair): number =>
  computeGreatCircleDistance({ lat: storedPoint.listedLat, lon: storedPoint.listedLon }, listedPoint);

const hasSameAttributes = ({ storedPoint, listedPoint }: PointPair): boolean =>
  isDeepEqual(storedPoint.importedAttributes, listedPoint.importedAttributes);

const isIdentical = (pair: PointPair): boolean =>
  (pair.listedPoint.isNameGenerated ?? pair.storedPoint.listedName === pair.listedPoint.name) &&
  hasSameAttributes(pair);

/** Returns a function that lists the possible pairs of a row: the points at its position, those of the list first. */
export const createPositionIndex = (storedPoints: StoredPoint[]): ((listedPoint: RoutePoint) => PointPair[]) => {
  const pointsByBand = groupByKey(storedPoints, ({ listedLat }) => getLatitudeBand(listedLat));
  return (listedPoint) =>
    [0, -1, 1]
      .flatMap((bandOffset) => pointsByBand.get(getLatitudeBand(listedPoint.lat) + bandOffset) ?? [])
      .map((storedPoint) => ({ storedPoint, listedPoint }))
      .filter((pair) => measurePairDistance(pair) <= SAME_POSITION_TOLERANCE_M)
      .sort((a, b) => Number(a.storedPoint.isRemovedFromList) - Number(b.storedPoint.isRemovedFromList));
};

/** Pairs the points that have the same position. Where several share one, those with equal values pair first. */
export const pairByPosition = (
  storedPoints: StoredPoint[],
  listedPoints: RoutePoint[],
  canPair: (pair: PointPair) => boolean = () => true,
): PointPair[] => {
  const candidatesByRow = listedPoints.map(createPositionIndex(storedPoints)).filter(({ length }) => length > 0);
  const pairedPoints = new Set<StoredPoint | RoutePoint>();
  const isAvailable = (pair: PointPair): boolean =>
    !pairedPoints.has(pair.storedPoint) && !pairedPoints.has(pair.listedPoint) && canPair(pair);
  const pairs: PointPair[] = [];

  for (const isAccepted of [isIdentical, hasSameAttributes, () => true]) {
    for (const candidates of candidatesByRow) {
      const pair = candidates.find((candidate) => isAvailable(candidate) && isAccepted(candidate));
      if (!pair) continue;
      pairedPoints.add(pair.storedPoint).add(pair.listedPoint);
      pairs.push(pair);
    }
  }
  return pairs;
};
