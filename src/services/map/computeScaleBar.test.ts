import { projectToMercator } from '@/utils/mercator';
import { computeScaleBar } from './computeScaleBar';

// At latitude 60°, 1 dp covers 78,184 m / 2^zoom.
it.each([
  { zoom: 18, units: 'm', distanceM: 20 },
  { zoom: 10, units: 'm', distanceM: 10_000 },
  { zoom: 18, units: 'ft', distanceM: 100 * 0.3048 },
  { zoom: 10, units: 'ft', distanceM: 5 * 1609.344 },
])('measures a round distance in $units at zoom $zoom', ({ zoom, units, distanceM }) => {
  const scaleBar = computeScaleBar({ ...projectToMercator({ lat: 60, lon: 10 }), zoom }, units);

  expect(scaleBar).toEqual({
    distanceM: expect.closeTo(distanceM, 6),
    widthDp: expect.closeTo((distanceM * 2 ** zoom) / 78_184, 1),
  });
});
