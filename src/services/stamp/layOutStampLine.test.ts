import { createTestServices } from '@test/support/createTestServices';
import { rasterizeImage } from './imageCodec';
import { layOutStampLine } from './layOutStampLine';

// The text area of a portrait photo.
const LAYOUT = { width: 2900, fontSize: 100 };
const REFERENCE = '[REF:CAB-0043/B 12]';

let graphics;

beforeAll(async () => {
  ({ graphics } = await createTestServices());
});

afterEach(() => jest.restoreAllMocks());

const layOutLines = (text) => {
  const builder = graphics.skia.Skia.ParagraphBuilder.Make({}, graphics.fontProvider);
  const addText = jest.spyOn(Object.getPrototypeOf(builder), 'addText');
  const lineMetrics = layOutStampLine(graphics, text, LAYOUT).getLineMetrics();
  const [drawnText] = addText.mock.lastCall;
  return lineMetrics.map(({ startIndex, endIndex }) =>
    drawnText.slice(startIndex, endIndex).replaceAll('\u2060', '').trim(),
  );
};

const renderText = (text) =>
  rasterizeImage(graphics.skia, { width: 120, height: 120 }, (canvas) =>
    layOutStampLine(graphics, text, LAYOUT).paint(canvas, 0, 0),
  ).encodeToBase64();

it('draws a distinct glyph for each symbol, unlike for a missing character', () => {
  const characters = [...'✓✗→←⌀⚠✅❌', '电'];

  expect(new Set(characters.map(renderText)).size).toBe(characters.length);
});

it('draws a symbol from an emoji keyboard like the plain one', () => {
  expect(renderText('⚠\ufe0f')).toBe(renderText('⚠'));
});

it('moves a whole reference to the second line', () => {
  const text = 'Slack guy wire on the road side, to be fixed before the fibre';

  expect(layOutLines(`${text} ${REFERENCE}`)).toEqual([text, REFERENCE]);
});

it('wraps a reference that is longer than a line', () => {
  const text = `See [REF:${'1234567890'.repeat(10)}]`;

  expect(layOutLines(text).join('').replaceAll(' ', '')).toBe(text.replaceAll(' ', ''));
});

it('omits a reference that wide characters push past the second line', () => {
  const lines = layOutLines(`${'WWW '.repeat(21)}${REFERENCE}`);

  expect(lines).toHaveLength(2);
  expect(lines.join(' ')).toBe(`${'WWW '.repeat(21)}…`);
});
