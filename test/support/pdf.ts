import { decodePDFRawStream, PDFDocument, PDFName } from '@cantoo/pdf-lib';

const TEXT_PATTERN = /\/(\S+) [\d.]+ Tf[^<]*? (\S+) Tm\s+<(\w*)> Tj/g;

const lookUpEntry = (dictionary, name) => dictionary.lookup(PDFName.of(name));

const readStreamText = (stream) => Buffer.from(decodePDFRawStream(stream).decode()).toString('latin1');

/** Returns the font's text by glyph id, from the map that viewers use for search and copy. */
const readUnicodeMap = (font) =>
  new Map(
    [...readStreamText(lookUpEntry(font, 'ToUnicode')).matchAll(/<(\w{4})> <(\w+)>/g)].map(([, glyphId, utf16]) => [
      glyphId,
      Buffer.from(utf16, 'hex').swap16().toString('utf16le'),
    ]),
  );

/** Returns each page's size, text runs in drawing order and JPEGs. `y` is a baseline's height above the bottom edge. */
export const readPdfPages = async (bytes) => {
  const unicodeMaps = new Map();
  const decodeText = (font, hexText) => {
    if (!unicodeMaps.has(font)) unicodeMaps.set(font, readUnicodeMap(font));
    return hexText.replace(/\w{4}/g, (glyphId) => unicodeMaps.get(font).get(glyphId));
  };

  const document = await PDFDocument.load(bytes);
  return document.getPages().map((page) => {
    const fonts = lookUpEntry(page.node.Resources(), 'Font');
    const images = lookUpEntry(page.node.Resources(), 'XObject');
    const contentReferences = page.node.Contents().asArray();
    const operators = contentReferences.map((reference) => readStreamText(document.context.lookup(reference)));
    const runs = [...operators.join('').matchAll(TEXT_PATTERN)].map(([, fontKey, y, hexText]) => ({
      text: decodeText(lookUpEntry(fonts, fontKey), hexText),
      y: Number(y),
    }));
    const jpegs = images.keys().map((key) => images.lookup(key).contents);
    return { ...page.getSize(), runs, lines: runs.map(({ text }) => text), jpegs };
  });
};
