import type { MissionPoint } from '@/types/mission.types';
import type { PointEntry, ReportSpan } from '@/types/report.types';
import { METRES_PER_DEGREE } from '@/utils/geodesy';
import type { Bounds } from '../layout/createPageCanvas';
import { pageColors, textStyles } from '../layout/pageStyles';
import { createLocalProjection, createSketch, drawMarker } from './createSketch';
import type { ReportContext } from './reportContext.types';

const MAX_NEIGHBOUR_COUNT = 4;
/** A farther point would shrink the spans until they could not be read. */
const MAX_NEIGHBOUR_DISTANCE_M = 500;
const MARKER_DIAMETER = 4;
const SUBJECT_DIAMETER = 11;

/** `pointsByLatitude` is sorted. Returns the index of its first point whose latitude is at least `lat`. */
const findLatitudeIndex = (pointsByLatitude: MissionPoint[], lat: number): number => {
  let [lowIndex, highIndex] = [0, pointsByLatitude.length];
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >> 1;
    if ((pointsByLatitude[middleIndex]?.lat ?? lat) < lat) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
};

const listNeighbours = ({ point, pointsByLatitude }: PointEntry, radiusM: number): MissionPoint[] => {
  const projectLocally = createLocalProjection(point);
  const radiusDeg = radiusM / METRES_PER_DEGREE;
  return pointsByLatitude
    .slice(
      findLatitudeIndex(pointsByLatitude, point.lat - radiusDeg),
      findLatitudeIndex(pointsByLatitude, point.lat + radiusDeg),
    )
    .map((neighbour) => {
      const { x, y } = projectLocally(neighbour);
      return { neighbour, distanceM: Math.hypot(x, y) };
    })
    .filter(({ neighbour, distanceM }) => neighbour.id !== point.id && distanceM <= radiusM)
    .sort((first, second) => first.distanceM - second.distanceM)
    .slice(0, MAX_NEIGHBOUR_COUNT)
    .map(({ neighbour }) => neighbour);
};

/** Searches a small radius first, which in a dense mission holds enough points and far fewer candidates. */
const findNearestPoints = (entry: PointEntry): MissionPoint[] => {
  const closePoints = listNeighbours(entry, MAX_NEIGHBOUR_DISTANCE_M / 5);
  return closePoints.length === MAX_NEIGHBOUR_COUNT ? closePoints : listNeighbours(entry, MAX_NEIGHBOUR_DISTANCE_M);
};

/** Draws the point, its nearest neighbours and `spans`. */
export const drawPointSketch = (
  context: ReportContext,
  entry: PointEntry,
  spans: ReportSpan[],
  frame: Bounds,
): void => {
  const { canvas } = context;
  const { point } = entry;
  const neighbours = findNearestPoints(entry);
  const spanEnds = spans.flatMap(({ line, targetLabel, targetPointId }) =>
    line ? { ...line[1], name: targetLabel, id: targetPointId } : [],
  );
  const otherEnds = spanEnds.filter((end) => !neighbours.some(({ id }) => id === end.id));
  const landmarks = [...neighbours, ...otherEnds];
  const { locatePosition, reserveMarker, drawLabel } = createSketch(context, frame, [point, ...landmarks]);
  const center = locatePosition(point);

  for (const end of spanEnds) canvas.strokePolyline(pageColors.accent, [center, locatePosition(end)], 1.5);
  for (const end of otherEnds) canvas.fillCircle(pageColors.navy, locatePosition(end), MARKER_DIAMETER - 1);
  for (const neighbour of neighbours) drawMarker(context, neighbour, locatePosition(neighbour), MARKER_DIAMETER);
  canvas.fillCircle(pageColors.navy, center, SUBJECT_DIAMETER);
  canvas.fillCircle(pageColors.white, center, SUBJECT_DIAMETER - 3);
  drawMarker(context, point, center, MARKER_DIAMETER);

  reserveMarker(center);
  drawLabel(point.name, center, textStyles.smallStrong);
  landmarks.map(locatePosition).forEach(reserveMarker);
  for (const landmark of landmarks) drawLabel(landmark.name, locatePosition(landmark), textStyles.small);
};
