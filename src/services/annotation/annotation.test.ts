import { createTestServices } from '@test/support/createTestServices';
import { insertOrientationTag, inspectImage } from '@test/support/images';
import { captureDraftPhoto, createSavedPhoto } from '@test/support/records';
import { getPhoto } from '@/services/photos/photoQueries';
import { writeSetting } from '@/services/settings/storedSettings';
import { encodeJpeg, rasterizeImage } from '@/services/stamp/imageCodec';
import { discardDraft } from '@/services/surveys/closeDraft';
import { autosaveForm } from '@/services/surveys/editDraft';
import { openSurveyForm } from '@/services/surveys/openDraft';
import { findPhotoToAnnotate, saveAnnotation } from '@/services/surveys/storedAnnotation';

const PORTRAIT = { width: 750, height: 1000 };
const LANDSCAPE = { width: 1000, height: 750 };
const COLORS = { red: [255, 31, 31], yellow: [255, 230, 0], white: [255, 255, 255], grey: [128, 128, 128] };
const JPEG_TOLERANCE = 30;
const ROTATE_90_ORIENTATION = 6;

let services;

beforeEach(async () => {
  services = await createTestServices();
});

const buildLine = (y, penValues = {}) => ({
  color: 'red',
  width: 'thick',
  points: [
    [0.1, y],
    [0.4, y],
  ],
  ...penValues,
});

const createGreyJpeg = (size) => {
  const { skia } = services.graphics;
  return encodeJpeg(
    skia,
    rasterizeImage(skia, size, (canvas) => canvas.clear(skia.Skia.Color('#808080'))),
    90,
  );
};

const renderAnnotatedImage = async (strokes, image = createGreyJpeg(PORTRAIT)) => {
  const { id } = await createSavedPhoto(services, { image });
  saveAnnotation(services, id, strokes);
  const photo = await services.renderQueue.ensureRendered(id);
  const output = inspectImage(services.graphics.skia, await services.fileStorage.readFile(photo.stampedPath));
  const readColorName = (x, y) =>
    Object.keys(COLORS).find((name) =>
      output.readPixel(x, y).every((channel, index) => Math.abs(channel - COLORS[name][index]) < JPEG_TOLERANCE),
    );
  return { ...output, photo, readColorName };
};

describe('strokes in the stamped JPEG', () => {
  it.each([
    ['portrait', () => createGreyJpeg(PORTRAIT), PORTRAIT],
    ['landscape', () => createGreyJpeg(LANDSCAPE), LANDSCAPE],
    ['EXIF-rotated', () => insertOrientationTag(createGreyJpeg(LANDSCAPE), ROTATE_90_ORIENTATION), PORTRAIT],
  ])('cover only the drawn line: %s photo', async (_name, createImage, expectedSize) => {
    const { readColorName, width, height } = await renderAnnotatedImage([buildLine(0.2)], createImage());

    expect({ width, height }).toEqual(expectedSize);
    expect([0.08, 0.1, 0.4, 0.42].map((x) => readColorName(x, 0.2))).toEqual(['grey', 'red', 'red', 'grey']);
    expect([0.18, 0.2, 0.22].map((y) => readColorName(0.25, y))).toEqual(['grey', 'red', 'grey']);
  });

  it('have the colour of their pen', async () => {
    const strokes = ['red', 'yellow', 'white'].map((color, index) => buildLine(0.1 * (index + 1), { color }));

    const { readColorName } = await renderAnnotatedImage(strokes);

    expect([0.1, 0.2, 0.3].map((y) => readColorName(0.25, y))).toEqual(['red', 'yellow', 'white']);
  });

  it.each([
    ['thin', 4],
    ['medium', 8],
    ['thick', 16],
  ])('drawn with the %s pen are %d px wide on a 1000 px photo', async (width, expectedRowCount) => {
    const { readColorName, height } = await renderAnnotatedImage([buildLine(0.2, { color: 'white', width })]);

    const column = Array.from({ length: height / 2 }, (_, rowIndex) => readColorName(0.25, (rowIndex + 0.5) / height));

    expect(column.filter((name) => name === 'white')).toHaveLength(expectedRowCount);
  });

  it.each(['thin', 'medium', 'thick'])('cover every point of a dense circle drawn with the %s pen', async (width) => {
    const angles = Array.from({ length: 200 }, (_, index) => (index * Math.PI) / 100);
    const points = angles.map((angle) => [0.5 + 0.2 * Math.cos(angle), 0.4 + 0.15 * Math.sin(angle)]);
    const image = createGreyJpeg({ width: 1200, height: 1600 });

    const { readColorName } = await renderAnnotatedImage([{ color: 'white', width, points }], image);

    expect(points.filter(([x, y]) => readColorName(x, y) !== 'white')).toEqual([]);
  });

  it('show a single point as a dot', async () => {
    const { readColorName } = await renderAnnotatedImage([{ color: 'red', width: 'thick', points: [[0.5, 0.5]] }]);

    expect([0.48, 0.5, 0.52].map((x) => readColorName(x, 0.5))).toEqual(['grey', 'red', 'grey']);
  });

  it('lie under the band', async () => {
    const { readPixel } = await renderAnnotatedImage([buildLine(0.995, { color: 'white' })]);

    // The band transmits 38% of the white stroke and of the grey photo.
    expect([0.25, 0.75].map((x) => readPixel(x, 0.995)[0])).toEqual([97, 49]);
  });

  it('leave the original untouched', async () => {
    const { photo } = await renderAnnotatedImage([buildLine(0.2)]);

    expect(await services.fileStorage.readFile(photo.originalPath)).toEqual(createGreyJpeg(PORTRAIT));
  });
});

describe('saveAnnotation', () => {
  it('loses the strokes of a discarded edit', async () => {
    const { id, surveyId } = await createSavedPhoto(services);
    openSurveyForm(services, surveyId);

    saveAnnotation(services, id, [buildLine(0.2)]);
    discardDraft(services, surveyId);

    expect(getPhoto(services.database, id).annotationStrokes).toBeNull();
  });

  it('stores null for a cleared annotation', async () => {
    const { id } = await createSavedPhoto(services);
    saveAnnotation(services, id, [buildLine(0.2)]);

    saveAnnotation(services, id, []);

    expect(getPhoto(services.database, id).annotationStrokes).toBeNull();
  });
});

describe('findPhotoToAnnotate', () => {
  it('returns the note and strokes of the draft', async () => {
    const { id, surveyId } = await captureDraftPhoto(services);
    autosaveForm(services, surveyId, { notes: { [id]: 'Pole 12' }, templateInputs: {} });
    saveAnnotation(services, id, [buildLine(0.2)]);

    const photo = findPhotoToAnnotate(services.database, id);

    expect(photo).toMatchObject({ note: 'Pole 12', annotationStrokes: [buildLine(0.2)] });
  });

  it('returns the stamp position that saving will apply', async () => {
    const { id } = await createSavedPhoto(services);

    writeSetting(services.database, 'stampPosition', 'top');

    expect(findPhotoToAnnotate(services.database, id).stampOptions.stampPosition).toBe('top');
  });
});
