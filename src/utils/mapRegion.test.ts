import { computeViewOffset, panRegion } from './mapRegion';
import { projectToMercator } from './mercator';

const REGION = { ...projectToMercator({ lat: 45.777222, lon: 3.087025 }), zoom: 15 };

it('stops a pan at the northern edge of the world', () => {
  expect(panRegion(REGION, { x: 0, y: -1e9 }).mercatorY).toBe(0);
});

it('measures an offset across the antimeridian', () => {
  const region = { ...projectToMercator({ lat: 0, lon: 135 }), zoom: 2 };

  expect(computeViewOffset(region, projectToMercator({ lat: 0, lon: -135 }))).toEqual({ x: 256, y: 0 });
});
