import fc from 'fast-check';
import { computeViewOffset } from '@/utils/mapRegion';
import { projectToMercator } from '@/utils/mercator';
import { BUTTON_COLUMN_HEIGHTS_DP, BUTTON_COLUMN_WIDTH_DP, computeFittedRegion } from './mapFraming';

const VIEW_SIZE = { width: 360, height: 460 };

/** Fits a rectangle of the given spans, and returns its distance in dp from each edge of the view. */
const computeFittedInsets = (latSpanDeg, lonSpanDeg) => {
  const northWest = projectToMercator({ lat: 45 + latSpanDeg, lon: 3 });
  const southEast = projectToMercator({ lat: 45, lon: 3 + lonSpanDeg });
  const region = computeFittedRegion(
    { minX: northWest.mercatorX, maxX: southEast.mercatorX, minY: northWest.mercatorY, maxY: southEast.mercatorY },
    VIEW_SIZE,
  );
  return {
    left: VIEW_SIZE.width / 2 + computeViewOffset(region, northWest).x,
    top: VIEW_SIZE.height / 2 + computeViewOffset(region, northWest).y,
    right: VIEW_SIZE.width / 2 - computeViewOffset(region, southEast).x,
    bottom: VIEW_SIZE.height / 2 - computeViewOffset(region, southEast).y,
  };
};

const spanArbitrary = fc.integer({ min: 0, max: 1000 }).map((step) => step / 10_000);
const insetsArbitrary = fc.tuple(spanArbitrary, spanArbitrary).map((spans) => computeFittedInsets(...spans));

describe('computeFittedRegion', () => {
  it('keeps the bounds inside the view', () => {
    fc.assert(fc.property(insetsArbitrary, (insets) => Math.min(...Object.values(insets)) > 0));
  });

  it.each([
    ['left', 'top'],
    ['right', 'bottom'],
  ])('keeps the bounds clear of the %s buttons', (side, end) => {
    fc.assert(
      fc.property(
        insetsArbitrary,
        (insets) => insets[side] > BUTTON_COLUMN_WIDTH_DP || insets[end] > BUTTON_COLUMN_HEIGHTS_DP[side],
      ),
    );
  });

  it('uses the full width for an east-west route', () => {
    expect(computeFittedInsets(0.001, 0.02).left).toBeCloseTo(32);
  });
});
