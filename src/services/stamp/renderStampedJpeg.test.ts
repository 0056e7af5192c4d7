import exifr from 'exifr';
import { buildStampContent } from '@test/support/buildStampContent';
import { createTestServices } from '@test/support/createTestServices';
import { insertOrientationTag, inspectImage } from '@test/support/images';
import { encodeJpeg, rasterizeImage } from './imageCodec';
import { renderStampedJpeg } from './renderStampedJpeg';

const SAMPLE_POINTS = {
  'top left': [0.2, 0.3],
  'top right': [0.8, 0.3],
  'bottom left': [0.2, 0.7],
  'bottom right': [0.8, 0.7],
};

let graphics;

beforeAll(async () => {
  ({ graphics } = await createTestServices());
});

/** A white 400 × 300 JPEG whose stored top-left quadrant is red. */
const createOrientedJpeg = (orientation) => {
  const { skia } = graphics;
  const image = rasterizeImage(skia, { width: 400, height: 300 }, (canvas) => {
    const paint = skia.Skia.Paint();
    paint.setColor(skia.Skia.Color('red'));
    canvas.clear(skia.Skia.Color('white'));
    canvas.drawRect(skia.Skia.XYWHRect(0, 0, 200, 150), paint);
  });
  return insertOrientationTag(encodeJpeg(skia, image, 95), orientation);
};

const renderJpeg = async (orientation, overrides) =>
  (await renderStampedJpeg(graphics, createOrientedJpeg(orientation), buildStampContent(overrides))).jpeg;

it.each([
  [1, 400, 'top left'],
  [2, 400, 'top right'],
  [3, 400, 'bottom right'],
  [4, 400, 'bottom left'],
  [5, 300, 'top left'],
  [6, 300, 'top right'],
  [7, 300, 'bottom right'],
  [8, 300, 'bottom left'],
])('renders EXIF orientation %d upright', async (orientation, expectedWidth, expectedQuadrant) => {
  const { width, readPixel } = inspectImage(graphics.skia, await renderJpeg(orientation));

  const redQuadrants = Object.keys(SAMPLE_POINTS).filter((quadrant) => readPixel(...SAMPLE_POINTS[quadrant])[1] < 50);
  expect({ width, redQuadrants }).toEqual({ width: expectedWidth, redQuadrants: [expectedQuadrant] });
});

it('resets the orientation tag of a rotated original', async () => {
  expect(await exifr.orientation(await renderJpeg(6))).toBe(1);
});

it.each([
  ['bottom', [255, 97]],
  ['top', [97, 255]],
])('draws a semi-transparent band at the %s', async (stampPosition, expected) => {
  const { readPixel } = inspectImage(graphics.skia, await renderJpeg(1, { stampOptions: { stampPosition } }));

  expect([0.02, 0.98].map((y) => readPixel(0.95, y)[1])).toEqual(expected);
});

it('names the photo whose original cannot be decoded', async () => {
  await expect(renderStampedJpeg(graphics, new Uint8Array(9), buildStampContent())).rejects.toMatchObject({
    messageKey: 'errors.unreadableImage',
    messageValues: { photo: '2027-01-07 14:32:05' },
  });
});
