import fc from 'fast-check';
import { convertToContentPoint, scaleContent, translateContent } from './zoomTransform';

const LANDSCAPE_LAYOUT = { viewportSize: { width: 400, height: 800 }, contentSize: { width: 400, height: 300 } };
const CENTER = { x: 200, y: 400 };

it('converts a viewport position to a position on letterboxed content', () => {
  expect(convertToContentPoint({ scale: 1, x: 0, y: 0 }, LANDSCAPE_LAYOUT, { x: 10, y: 260 })).toEqual({
    x: 10,
    y: 10,
  });
});

it('keeps the content under the focal point while zooming in', () => {
  const focalPoints = fc.record({ x: fc.integer({ min: 0, max: 400 }), y: fc.integer({ min: 0, max: 800 }) });
  const transform = { scale: 3, x: 120, y: -30 };

  fc.assert(
    fc.property(focalPoints, fc.double({ min: 1, max: 10, noNaN: true }), (focalPoint, factor) => {
      const { x, y } = convertToContentPoint(transform, LANDSCAPE_LAYOUT, focalPoint);

      const newTransform = scaleContent(transform, LANDSCAPE_LAYOUT, factor, focalPoint);

      expect(convertToContentPoint(newTransform, LANDSCAPE_LAYOUT, focalPoint)).toEqual({
        x: expect.closeTo(x),
        y: expect.closeTo(y),
      });
    }),
  );
});

it('stops a drag at the corner of the content', () => {
  const transform = translateContent({ scale: 4, x: 0, y: 0 }, LANDSCAPE_LAYOUT, { x: 5000, y: 5000 });

  expect(convertToContentPoint(transform, LANDSCAPE_LAYOUT, { x: 0, y: 0 })).toEqual({ x: 0, y: 0 });
});

it('shows the whole content, centred, after zooming out', () => {
  expect(scaleContent({ scale: 4, x: 500, y: 100 }, LANDSCAPE_LAYOUT, 0.1, CENTER)).toEqual({ scale: 1, x: 0, y: 0 });
});
