import fontkit, { type Font, type Glyph, type GlyphRun } from '@cantoo/fontkit';
import type { PDFDocument, PDFFont } from '@cantoo/pdf-lib';
import type { ServiceAdapters } from '@/types/adapters.types';
import { yieldToEventLoop } from '@/utils/scheduling';
import type { FontWeight } from './pageStyles';

/** U+FFFF terminates the cmap table and has no glyph. */
const TEXT_RANGE = [0x20, 0xfffe] as const;
/** The fallback font serves these blocks only: its other scripts need shaping, which the layout does not do. */
const SYMBOL_RANGE = [0x2010, 0x2bff] as const;

type FontName = FontWeight | 'symbols';

interface FontFile {
  bytes: Uint8Array;
  font: Font;
  glyphsByCharacter: Map<string, Glyph | null>;
}

export interface ReportFont {
  hasGlyph: (character: string) => boolean;
  measureWidth: (text: string, size: number) => number;
}

interface TextRun {
  /** In `pdfFonts`. */
  fontIndex: number;
  /** Four hexadecimal digits for each glyph. */
  glyphCodes: string;
}

export interface EmbeddedFonts {
  pdfFonts: PDFFont[];
  /** Splits `text` where it changes between the text font and the symbol font, and adds its glyphs to their subsets. */
  encodeRuns: Record<FontWeight, (text: string) => TextRun[]>;
}

export interface ReportFonts {
  metrics: Record<FontWeight, ReportFont>;
  /** Embeds the used glyphs only. */
  embedFonts: (document: PDFDocument) => Promise<EmbeddedFonts>;
}

/**
 * Looks up every glyph by its character now. fontkit caches a glyph with the characters of its first lookup, and
 * subsetting looks up the parts of an accented letter with none, which would leave them unsearchable in the next file.
 */
const parseFontFile = (bytes: Uint8Array, [minCodePoint, maxCodePoint]: readonly [number, number]): FontFile => {
  const font = fontkit.create(bytes) as Font;
  // pdf-lib reads only the glyphs of a layout. One for each character needs no shaping tables, which are slow to parse.
  font.layout = (text: string) => ({ glyphs: font.glyphsForString(text) }) as GlyphRun;
  const codePoints = font.characterSet.filter((codePoint) => codePoint >= minCodePoint && codePoint <= maxCodePoint);
  const glyphsByCharacter = new Map(
    codePoints.map((codePoint) => [String.fromCodePoint(codePoint), font.glyphForCodePoint(codePoint)]),
  );
  return { bytes, font, glyphsByCharacter };
};

const createMetrics = (fallbackFiles: FontFile[]): ReportFont => {
  const findFile = (character: string): FontFile | undefined =>
    fallbackFiles.find(({ glyphsByCharacter }) => glyphsByCharacter.has(character));

  const unitWidths = new Map<string, number>();
  const measureCharacter = (character: string): number => {
    const { font, glyphsByCharacter } = findFile(character) ?? {};
    const unitWidth = (glyphsByCharacter?.get(character)?.advanceWidth ?? 0) / (font?.unitsPerEm ?? 1);
    unitWidths.set(character, unitWidth);
    return unitWidth;
  };

  return {
    hasGlyph: (character) => findFile(character) !== undefined,
    measureWidth: (text, size) => {
      let unitWidth = 0;
      for (const character of text) unitWidth += unitWidths.get(character) ?? measureCharacter(character);
      return size * unitWidth;
    },
  };
};

const embedFontFiles = async (document: PDFDocument, files: Record<FontName, FontFile>): Promise<EmbeddedFonts> => {
  const embedFile = ({ font, bytes }: FontFile): Promise<PDFFont> => {
    // Hands pdf-lib the parsed font, so that a report of one file per point parses each font once.
    document.registerFontkit({ create: () => font });
    return document.embedFont(bytes, { subset: true });
  };
  const fonts = {
    regular: await embedFile(files.regular),
    bold: await embedFile(files.bold),
    symbols: await embedFile(files.symbols),
  };
  const pdfFonts = Object.values(fonts);

  const createEncoder = (weight: FontWeight): ((text: string) => TextRun[]) => {
    const runsByCharacter = new Map<string, TextRun>();
    const encodeCharacter = (character: string): TextRun => {
      const font = fonts[files[weight].glyphsByCharacter.has(character) ? weight : 'symbols'];
      const run = { fontIndex: pdfFonts.indexOf(font), glyphCodes: font.encodeText(character).asString() };
      runsByCharacter.set(character, run);
      return run;
    };
    return (text) => {
      const runs: TextRun[] = [];
      for (const character of text) {
        const { fontIndex, glyphCodes } = runsByCharacter.get(character) ?? encodeCharacter(character);
        const lastRun = runs.at(-1);
        if (lastRun?.fontIndex === fontIndex) lastRun.glyphCodes += glyphCodes;
        else runs.push({ fontIndex, glyphCodes });
      }
      return runs;
    };
  };
  return { pdfFonts, encodeRuns: { regular: createEncoder('regular'), bold: createEncoder('bold') } };
};

/** Parses the fonts once for all the files of a report. */
export const loadReportFonts = async (readFont: ServiceAdapters['readFont']): Promise<ReportFonts> => {
  const loadFile = async (name: FontName): Promise<FontFile> => {
    const file = parseFontFile(await readFont(name), name === 'symbols' ? SYMBOL_RANGE : TEXT_RANGE);
    await yieldToEventLoop();
    // This getter parses every glyph's name, which would otherwise double the time of the font's first embedding.
    void file.font.italicAngle;
    await yieldToEventLoop();
    return file;
  };
  const files = {
    regular: await loadFile('regular'),
    bold: await loadFile('bold'),
    symbols: await loadFile('symbols'),
  };
  return {
    metrics: {
      regular: createMetrics([files.regular, files.symbols]),
      bold: createMetrics([files.bold, files.symbols]),
    },
    embedFonts: (document) => embedFontFiles(document, files),
  };
};
