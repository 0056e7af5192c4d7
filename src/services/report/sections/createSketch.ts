import type { Coordinates } from '@/types/geo.types';
import type { MissionPoint } from '@/types/mission.types';
import { abbreviatePointName } from '@/utils/abbreviatePointName';
import { METRES_PER_DEGREE, normalizeDegrees, toRadians } from '@/utils/geodesy';
import { METRES_PER_FOOT } from '@/utils/geoFormatting';
import type { Bounds, Position } from '../layout/createPageCanvas';
import { pageColors, statusStyles, textStyles, type TextStyle } from '../layout/pageStyles';
import type { ReportContext } from './reportContext.types';

/** Keeps markers clear of the north arrow and the scale bar. */
const FRAME_PADDING = 26;
const MIN_EXTENT_M = 20;
const MAX_SCALE_BAR_WIDTH = 60;
const LABEL_OFFSET = 6;

type MarkerState = Pick<MissionPoint, 'visitOutcome' | 'defectCount'>;

interface Sketch {
  locatePosition: (coordinates: Coordinates) => Position;
  /** Keeps later labels off a marker. */
  reserveMarker: (center: Position) => void;
  /** Draws `pointName` beside `anchor`, and returns its bounds, unless every side is outside the frame or taken. */
  drawLabel: (pointName: string, anchor: Position, style: TextStyle) => Bounds | undefined;
}

/** Returns the function that gives metres east and south of `origin`, in an equirectangular projection. */
export const createLocalProjection = (origin: Coordinates): ((coordinates: Coordinates) => Position) => {
  const metresPerLonDegree = METRES_PER_DEGREE * Math.cos(toRadians(origin.lat));
  return ({ lat, lon }) => ({
    x: (normalizeDegrees(lon - origin.lon + 180) - 180) * metresPerLonDegree,
    y: (origin.lat - lat) * METRES_PER_DEGREE,
  });
};

/** The states differ in shape too, for a print without colour. */
export const drawMarker = ({ canvas }: ReportContext, point: MarkerState, center: Position, diameter: number): void => {
  const { visitOutcome, defectCount } = point;
  const { color } = statusStyles[visitOutcome ?? 'pending'];
  if (defectCount > 0) canvas.fillCircle(pageColors.orange, center, 2 * diameter);
  if (visitOutcome === 'inaccessible' || visitOutcome === 'notFound') {
    const corner = { x: center.x - diameter / 2, y: center.y - diameter / 2 };
    return canvas.fillRectangle(color, { ...corner, width: diameter, height: diameter });
  }
  canvas.fillCircle(color, center, diameter);
  if (visitOutcome === null) canvas.fillCircle(pageColors.white, center, diameter - 1.25);
};

const drawNorthArrow = ({ canvas }: ReportContext, frame: Bounds): void => {
  const x = frame.x + frame.width - 11;
  const y = frame.y + 14;
  canvas.drawLines(canvas.layOutText('N', textStyles.smallStrong, FRAME_PADDING), { x, y: y - 10 }, 'center');
  canvas.strokePolyline(
    pageColors.navy,
    [
      { x: x - 3, y: y + 5 },
      { x, y },
      { x: x + 3, y: y + 5 },
    ],
    1,
  );
  canvas.strokePolyline(
    pageColors.navy,
    [
      { x, y },
      { x, y: y + 15 },
    ],
    1,
  );
};

/** Draws the longest bar of 1, 2 or 5 times a power of ten units that fits. `scale` is in PDF points per metre. */
const drawScaleBar = ({ canvas, content }: ReportContext, frame: Bounds, scale: number): void => {
  const { units } = content.displayOptions;
  const unitWidth = scale * (units === 'ft' ? METRES_PER_FOOT : 1);
  const maxLength = MAX_SCALE_BAR_WIDTH / unitWidth;
  const magnitude = 10 ** Math.floor(Math.log10(maxLength));
  const length = magnitude * ([5, 2].find((factor) => factor * magnitude <= maxLength) ?? 1);
  const startX = frame.x + 7;
  const endX = startX + length * unitWidth;
  const y = frame.y + frame.height - 6;
  const vertices = [
    { x: startX, y: y - 3 },
    { x: startX, y },
    { x: endX, y },
    { x: endX, y: y - 3 },
  ];
  canvas.strokePolyline(pageColors.navy, vertices, 0.75);
  canvas.drawLines(canvas.layOutText(`${length} ${units}`, textStyles.small, frame.width), { x: endX + 4, y: y - 7 });
};

const hasOverlap = (first: Bounds, second: Bounds): boolean =>
  first.x < second.x + second.width &&
  second.x < first.x + first.width &&
  first.y < second.y + second.height &&
  second.y < first.y + first.height;

/** Draws an empty north-up frame with a scale bar, fitted to `coordinates`. */
export const createSketch = (
  context: ReportContext,
  frame: Bounds,
  coordinates: [Coordinates, ...Coordinates[]],
): Sketch => {
  const { canvas } = context;
  const projectLocally = createLocalProjection(coordinates[0]);
  const positions = coordinates.map(projectLocally);
  const measureAxis = (values: number[]): { center: number; extent: number } => {
    const [min, max] = [Math.min(...values), Math.max(...values)];
    return { center: (min + max) / 2, extent: Math.max(MIN_EXTENT_M, max - min) };
  };
  const xAxis = measureAxis(positions.map(({ x }) => x));
  const yAxis = measureAxis(positions.map(({ y }) => y));
  const scale = Math.min(
    (frame.width - 2 * FRAME_PADDING) / xAxis.extent,
    (frame.height - 2 * FRAME_PADDING) / yAxis.extent,
  );
  const northArrowBounds = { x: frame.x + frame.width - 17, y: frame.y, width: 17, height: 31 };
  const reservedBounds: Bounds[] = [northArrowBounds];

  canvas.fillRectangle(pageColors.surface, frame);
  drawNorthArrow(context, frame);
  drawScaleBar(context, frame, scale);

  return {
    locatePosition: (target) => {
      const { x, y } = projectLocally(target);
      return {
        x: frame.x + frame.width / 2 + (x - xAxis.center) * scale,
        y: frame.y + frame.height / 2 + (y - yAxis.center) * scale,
      };
    },
    reserveMarker: ({ x, y }) => void reservedBounds.push({ x: x - 3, y: y - 3, width: 6, height: 6 }),
    drawLabel: (pointName, { x, y }, style) => {
      const lines = canvas.layOutText(abbreviatePointName(pointName), style, frame.width, 1);
      const width = lines[0]?.width ?? 0;
      const height = style.lineHeight;
      const bounds = [
        { x: x - width / 2, y: y - LABEL_OFFSET - height, width, height },
        { x: x + LABEL_OFFSET, y: y - height / 2, width, height },
        { x: x - LABEL_OFFSET - width, y: y - height / 2, width, height },
        { x: x - width / 2, y: y + LABEL_OFFSET, width, height },
      ].find(
        (candidate) =>
          candidate.x >= frame.x &&
          candidate.x + width <= frame.x + frame.width &&
          !reservedBounds.some((reserved) => hasOverlap(candidate, reserved)),
      );
      if (!bounds) return undefined;
      reservedBounds.push(bounds);
      canvas.drawLines(lines, bounds);
      return bounds;
    },
  };
};
