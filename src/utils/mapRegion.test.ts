import { computeViewOffset, MAX_MAP_ZOOM, panRegion, zoomRegion } from './mapRegion';
import { projectToMercator } from './mercator';

const REGION = { ...projectToMercator({ lat: 45.777222, lon: 3.087025 }), zoom: 15 };

it('keeps the focus of a pinch fixed on the screen', () => {
  const focus = { x: 120, y: -80 };

  const offset = computeViewOffset(zoomRegion(REGION, 1.7, focus), panRegion(REGION, focus));

  expect(offset).toEqual({ x: expect.closeTo(focus.x), y: expect.closeTo(focus.y) });
});

it('stops a pinch at the maximum zoom', () => {
  expect(zoomRegion(REGION, 30, { x: 0, y: 0 }).zoom).toBe(MAX_MAP_ZOOM);
});

it('stops a pan at the northern edge of the world', () => {
  expect(panRegion(REGION, { x: 0, y: -1e9 }).mercatorY).toBe(0);
});

it('measures an offset across the antimeridian', () => {
  const region = { ...projectToMercator({ lat: 0, lon: 135 }), zoom: 2 };

  expect(computeViewOffset(region, projectToMercator({ lat: 0, lon: -135 }))).toEqual({ x: 256, y: 0 });
});
