import { inspectImage } from '@test/support/images';
import { loadHeadlessSkia } from '@test/support/loadHeadlessSkia';
import { drawStrokes } from './drawStrokes';

const SIZE = { width: 1000, height: 500 };
const PEN = { color: 'white', width: 'thick' };

describe('drawStrokes', () => {
  /** Returns whether the stroke covers each of `probePoints`. */
  const probeStroke = async (shape, points, probePoints) => {
    const skia = await loadHeadlessSkia();
    const surface = skia.Skia.Surface.Make(SIZE.width, SIZE.height);
    drawStrokes(skia, surface.getCanvas(), SIZE, [{ ...PEN, shape, points }]);
    const { readPixel } = inspectImage(skia, surface.makeImageSnapshot().encodeToBytes());
    return probePoints.map(([x, y]) => readPixel(x, y)[0] === 255);
  };

  const HORIZONTAL_DRAG = [
    [0.2, 0.5],
    [0.8, 0.5],
  ];
  const HEAD_POINTS = [
    [0.757, 0.45],
    [0.757, 0.55],
  ];

  it('draws the head of an arrow at its last point', async () => {
    const tailPoint = [0.243, 0.45];

    expect(await probeStroke('arrow', HORIZONTAL_DRAG, [...HEAD_POINTS, tailPoint])).toEqual([true, true, false]);
  });

  it('draws a stroke without a shape as a plain line', async () => {
    expect(await probeStroke(undefined, HORIZONTAL_DRAG, [[0.5, 0.5], ...HEAD_POINTS])).toEqual([true, false, false]);
  });

  it('inscribes a hollow ellipse between its two points, in either order', async () => {
    const corners = [
      [0.8, 0.7],
      [0.2, 0.3],
    ];
    const [leftEdge, topEdge, center] = [
      [0.2, 0.5],
      [0.5, 0.3],
      [0.5, 0.5],
    ];

    expect(await probeStroke('ellipse', corners, [leftEdge, topEdge, center, corners[0]])).toEqual([
      true,
      true,
      false,
      false,
    ]);
  });
});
