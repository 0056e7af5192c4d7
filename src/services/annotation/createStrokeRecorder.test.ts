import fc from 'fast-check';
import { createStrokeRecorder } from './createStrokeRecorder';

const SIZE = { width: 1000, height: 500 };
const PEN = { color: 'white', width: 'thick' };

const recordStroke = ({ shape = undefined, size = SIZE }, ...touches) => {
  const recorder = createStrokeRecorder();
  touches.forEach(([x, y]) => recorder.addTouch({ x, y }, size, { ...PEN, shape }));
  return recorder.finishStroke();
};

it('stores a touch to within half a pixel of a 4000 px photo', () => {
  const fractions = fc.double({ min: -0.5, max: 1.5, noNaN: true });
  const extents = fc.integer({ min: 100, max: 1400 });
  fc.assert(
    fc.property(fractions, fractions, extents, extents, (x, y, width, height) => {
      const [point] = recordStroke({ size: { width, height } }, [x * width, y * height], [50, 50]).points;

      expect(Math.hypot(point[0] - x, point[1] - y) * 4000).toBeLessThan(0.5);
    }),
  );
});

it('ignores a touch within 2 dp of the last point', () => {
  expect(recordStroke({}, [100, 100], [101, 100]).points).toHaveLength(1);
});

it('keeps only the first and last point of a shape', () => {
  expect(recordStroke({ shape: 'arrow' }, [100, 100], [900, 400], [500, 250]).points).toEqual([
    [0.1, 0.2],
    [0.5, 0.5],
  ]);
});

it('drops a shape that was not dragged', () => {
  expect(recordStroke({ shape: 'ellipse' }, [100, 100])).toBeNull();
});

it('drops a stroke that lies beside the image', () => {
  expect(recordStroke({}, [100, -50], [200, -20])).toBeNull();
});

it('ignores the touches that follow a cancellation', () => {
  const recorder = createStrokeRecorder();
  recorder.addTouch({ x: 100, y: 100 }, SIZE, PEN);

  recorder.cancelStroke();
  recorder.addTouch({ x: 200, y: 100 }, SIZE, PEN);

  expect(recorder.finishStroke()).toBeNull();
});
