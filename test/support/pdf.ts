import { decodePDFRawStream, PDFDocument, PDFName } from '@cantoo/pdf-lib';
import { createReport } from '@/services/report/createReport';
import { getFileName } from '@/services/storage/getFileName';
import { createTaskControl } from './taskControls';

const LINE_PATTERN = /(\S+) (\S+) Td (.*) ET/g;
const RUN_PATTERN = /\/(\S+) \S+ Tf <(\w*)> Tj ?/g;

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

/**
 * Returns each page's size, lines in drawing order, images, link targets and bookmark titles. `y` is a baseline's height
 * above the bottom edge.
 */
export const readPdfPages = async (bytes) => {
  const unicodeMaps = new Map();
  const decodeText = (font, hexText) => {
    if (!unicodeMaps.has(font)) unicodeMaps.set(font, readUnicodeMap(font));
    return hexText.replace(/\w{4}/g, (glyphId) => unicodeMaps.get(font).get(glyphId));
  };

  const document = await PDFDocument.load(bytes);
  const findTargetIndex = (item) =>
    document.getPages().findIndex(({ ref }) => ref === lookUpEntry(item, 'Dest').get(0));
  const listSiblings = (item) => (item ? [item, ...listSiblings(lookUpEntry(item, 'Next'))] : []);
  const bookmarks = listSiblings(lookUpEntry(lookUpEntry(document.catalog, 'Outlines'), 'First'));

  return document.getPages().map((page, pageIndex) => {
    const fonts = lookUpEntry(page.node.Resources(), 'Font');
    const imagesByName = lookUpEntry(page.node.Resources(), 'XObject');
    const images = imagesByName.keys().map((key) => imagesByName.lookup(key));
    const runs = [...readStreamText(page.node.Contents()).matchAll(LINE_PATTERN)].map(([, x, y, operators]) => ({
      text: operators.replace(RUN_PATTERN, (_, fontKey, hexText) => decodeText(lookUpEntry(fonts, fontKey), hexText)),
      x: Number(x),
      y: Number(y),
    }));
    const lines = runs.map(({ text }) => text);
    return {
      ...page.getSize(),
      runs,
      lines,
      text: lines.join(' '),
      jpegs: images.map(({ contents }) => contents),
      colorSpaces: images.map(({ dict }) => lookUpEntry(dict, 'ColorSpace')),
      linkedPageIndexes: (page.node.Annots()?.asArray() ?? []).map((ref) =>
        findTargetIndex(document.context.lookup(ref)),
      ),
      bookmarkTitles: bookmarks
        .filter((item) => findTargetIndex(item) === pageIndex)
        .map((item) => lookUpEntry(item, 'Title').decodeText()),
    };
  });
};

/** Resolves to the name and the bytes of each file of a report. */
export const createReportFiles = async (
  services,
  scope,
  { format = 'volumes', control = createTaskControl() } = {},
) => {
  const files = [];
  const onFileWritten = async (path) =>
    files.push({ fileName: getFileName(path), bytes: await services.fileStorage.readFile(path) });
  await createReport(services, { scope, format, onFileWritten }, control);
  return files;
};

export const renderReportPages = async (services, scope) =>
  readPdfPages((await createReportFiles(services, scope))[0].bytes);
