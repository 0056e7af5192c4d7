import type { Coordinates } from '@/types/geo.types';
import type { SpanPoint } from '@/types/span.types';
import type { ResolvedSpan, Span } from '@/types/survey.types';
import { computeDestination, computeGreatCircleDistance, computeInitialBearing } from '@/utils/geodesy';

type SpanTarget = Omit<SpanPoint, 'id'>;

/** Updates the target's name and each value that was not measured. Two points at one position have no azimuth. */
export const recomputeSpan = (span: Span, origin: Coordinates | null, target: SpanTarget | null): Span => {
  if (!target) return span;
  if (!origin) return { ...span, targetLabel: target.name };
  const distanceM = computeGreatCircleDistance(origin, target);
  const computedAzimuth: Pick<Span, 'azimuthDeg' | 'azimuthRef'> =
    distanceM > 0
      ? { azimuthDeg: computeInitialBearing(origin, target), azimuthRef: 'true' }
      : { azimuthDeg: null, azimuthRef: null };
  return {
    ...span,
    targetLabel: target.name,
    ...(!span.isLengthMeasured && { lengthM: distanceM }),
    ...(!span.isAzimuthMeasured && computedAzimuth),
  };
};

/** An azimuth from magnetic north gives no position, since the declination is unknown. */
const computeUnlistedEnd = (origin: Coordinates, { lengthM, azimuthDeg, azimuthRef }: Span): Coordinates | null =>
  azimuthRef === 'true' && azimuthDeg !== null && lengthM !== null
    ? computeDestination(origin, azimuthDeg, lengthM)
    : null;

const toCoordinates = ({ lat, lon }: Coordinates): Coordinates => ({ lat, lon });

/** `origin` is the point of the span's survey, and `target` the point that `targetPointId` names. */
export const resolveSpan = (span: Span, origin: Coordinates | null, target: SpanTarget | null): ResolvedSpan => {
  const end = target ?? (origin && computeUnlistedEnd(origin, span));
  return {
    ...recomputeSpan(span, origin, target),
    line: origin && end && [toCoordinates(origin), toCoordinates(end)],
  };
};
