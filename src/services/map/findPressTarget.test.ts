import fc from 'fast-check';
import { GOOD_FIX } from '@test/fakes/createFakeLocation';
import { computeGreatCircleDistance } from '@/utils/geodesy';
import { toLngLat } from '@/utils/mapLibreCamera';
import { panRegion } from '@/utils/mapRegion';
import { projectToMercator } from '@/utils/mercator';
import { findPressedShapes } from './findPressTarget';
import { buildCircle, buildSegment } from '@/utils/shapeGeometry';
import { serializeShapes } from '@/utils/shapeText';

const REGION = { ...projectToMercator(GOOD_FIX), zoom: 18 };

/** A horizontal line `y` dp below the press, from `startX` to `endX`. */
const buildLine = (y, startX = -500, endX = 500) => ({
  type: 'LineString',
  coordinates: [startX, endX].map((x) => toLngLat(panRegion(REGION, { x, y }))),
});

const buildRing = (outerRadiusM, innerRadiusM) => ({
  type: 'MultiPolygon',
  coordinates: [[outerRadiusM, innerRadiusM].map((radiusM) => buildCircle(GOOD_FIX, radiusM).coordinates[0])],
});

it.each([
  ['a line between its vertices', [buildLine(27)], [0]],
  ['no line beyond the touch target', [buildLine(30)], []],
  ['no line beyond its end', [buildLine(0, 40)], []],
  ['the nearer of two lines', [buildLine(-5), buildLine(20)], [0]],
  ['overlapping lines from the top down', [buildLine(9), buildLine(10), buildLine(20)], [1, 0]],
  ['the inner of two areas', [buildCircle(GOOD_FIX, 100), buildCircle(GOOD_FIX, 900)], [0]],
  ['a line over the area around it', [buildLine(20), buildCircle(GOOD_FIX, 100)], [0]],
  ['no area through its hole', [buildRing(900, 100)], []],
])('finds %s', (_name, geometries, expectedIndexes) => {
  const layers = [{ id: 'layer', geojson: serializeShapes(geometries) }];

  expect(findPressedShapes(layers, REGION, REGION.zoom).map(({ featureIndex }) => featureIndex)).toEqual(
    expectedIndexes,
  );
});

it('draws a circle to scale at any latitude', () => {
  fc.assert(
    fc.property(fc.integer({ min: -80, max: 80 }), fc.integer({ min: 1, max: 1000 }), (lat, radiusM) => {
      const center = { lat, lon: 3 };
      for (const [vertexLon, vertexLat] of buildCircle(center, radiusM).coordinates[0]) {
        expect(computeGreatCircleDistance(center, { lat: vertexLat, lon: vertexLon }) / radiusM).toBeCloseTo(1, 3);
      }
    }),
    { numRuns: 20 },
  );
});

it('draws a segment across the antimeridian by the shorter way', () => {
  expect(buildSegment({ lat: 0, lon: 179 }, { lat: 0, lon: -179 }).coordinates[1]).toEqual([181, 0]);
});
