import fc from 'fast-check';
import { coordinatesArbitrary } from '@test/support/arbitraries';
import { computeRegionBounds, MAX_MAP_ZOOM, MIN_MAP_ZOOM } from '@/utils/mapRegion';
import { projectToMercator } from '@/utils/mercator';
import { buildGraticule, buildGraticuleGeometry } from './buildGraticule';

const CLERMONT = { lat: 45.777222, lon: 3.087025 };

const buildLines = (axis, center, zoom, coordFormat, marginDp = 0) => {
  const bounds = computeRegionBounds({ ...projectToMercator(center), zoom }, { width: 390, height: 630 }, marginDp);
  return buildGraticule(bounds, zoom, coordFormat).filter((line) => line.axis === axis);
};

const buildLabels = (...options) => buildLines(...options).map(({ label }) => label);

it('labels round decimal degrees', () => {
  expect(buildLabels('lon', CLERMONT, 18, 'dd')).toEqual(['3.086°', '3.087°', '3.088°']);
});

it('labels round seconds in DMS', () => {
  expect(buildLabels('lat', CLERMONT, 17, 'dms')).toEqual([
    '45°46′30.0″N',
    '45°46′35.0″N',
    '45°46′40.0″N',
    '45°46′45.0″N',
  ]);
});

it('positions a line at the value of its label', () => {
  expect(buildLines('lat', CLERMONT, 18, 'dd')[0]).toMatchObject({
    label: '45.7765°',
    mercatorY: projectToMercator({ lat: 45.7765, lon: 0 }).mercatorY,
  });
});

it('continues across the antimeridian', () => {
  expect(buildLabels('lon', { lat: -16.8, lon: 180 }, 11, 'dd')).toEqual(['179.9°', '-180.0°', '-179.9°']);
});

it('draws a parallel across the antimeridian by the shorter way', () => {
  const bounds = computeRegionBounds(
    { ...projectToMercator({ lat: 0, lon: 180 }), zoom: 3 },
    { width: 512, height: 512 },
    0,
  );
  const [parallel] = buildGraticuleGeometry(buildGraticule(bounds, 3, 'dd'), bounds).coordinates;

  expect(parallel.map(([lon]) => lon)).toEqual([expect.closeTo(135), expect.closeTo(225)]);
});

it('draws 2 to 12 distinct lines on each axis, anywhere and at any zoom', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('lat', 'lon'),
      coordinatesArbitrary,
      fc.integer({ min: MIN_MAP_ZOOM, max: MAX_MAP_ZOOM }),
      fc.constantFrom('dd', 'dms'),
      (axis, center, zoom, coordFormat) => {
        const labels = buildLabels(axis, center, zoom, coordFormat, 160);

        expect(new Set(labels).size).toBe(labels.length);
        expect(labels.length).toBeGreaterThanOrEqual(2);
        expect(labels.length).toBeLessThanOrEqual(12);
      },
    ),
  );
});
