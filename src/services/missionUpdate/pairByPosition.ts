import isEqual from 'fast-deep-equal';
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
  isEqual(storedPoint.importedAttributes, listedPoint.importedAttributes);

const isIdentical = (pair: PointPair): boolean =>
  (pair.listedPoint.isNameGenerated ?? pair.storedPoint.listedName === pair.listedPoint.name) &&
  hasSameAttributes(pair);

/** Pairs the points that have the same position. Where several share one, those with equal values pair first. */
export const pairByPosition = (storedPoints: StoredPoint[], listedPoints: RoutePoint[]): PointPair[] => {
  const pointsByBand = groupByKey(storedPoints, ({ listedLat }) => getLatitudeBand(listedLat));
  const pairedPoints = new Set<StoredPoint | RoutePoint>();
  const pairs: PointPair[] = [];

  for (const isAccepted of [isIdentical, hasSameAttributes, () => true]) {
    for (const listedPoint of listedPoints.filter((point) => !pairedPoints.has(point))) {
      const pair = [0, -1, 1]
        .flatMap((bandOffset) => pointsByBand.get(getLatitudeBand(listedPoint.lat) + bandOffset) ?? [])
        .filter((storedPoint) => !pairedPoints.has(storedPoint))
        .map((storedPoint) => ({ storedPoint, listedPoint }))
        .find((candidate) => isAccepted(candidate) && measurePairDistance(candidate) <= SAME_POSITION_TOLERANCE_M);
      if (!pair) continue;
      pairedPoints.add(pair.storedPoint).add(listedPoint);
      pairs.push(pair);
    }
  }
  return pairs;
};
